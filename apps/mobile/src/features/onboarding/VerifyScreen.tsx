import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { InlineError } from '@/components/InlineError';
import { RaisedButton } from '@/components/RaisedButton';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { formatTimestamp } from '@/formatting';
import { spacing } from '@/theme';

import { CodeInput } from './CodeInput';
import { OnboardingHeader } from './OnboardingHeader';
import { CODE_LENGTH } from './signInCode';
import { useCodeVerification } from './useCodeVerification';

/** Below this window height, the icon would push the code's error under the keyboard. */
const MIN_HEIGHT_FOR_ICON = 760;

function returnToWelcome() {
  router.dismissTo('/sign-in');
}

export function VerifyScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email }: { email: string }) {
  const { height } = useWindowDimensions();
  const verification = useCodeVerification(email);
  const { code, errorMessage, resendDelaySec } = verification;

  return (
    <Screen
      isScrollable
      header={<OnboardingHeader step={2} onBack={returnToWelcome} />}
      contentStyle={styles.content}
    >
      {height >= MIN_HEIGHT_FOR_ICON && <IconTile icon={MailOpen} tone="action" size={58} />}
      <View>
        <AppText role="heading" variant="display" style={styles.title}>
          Check your email
        </AppText>
        <AppText>Enter the {CODE_LENGTH}-digit code we sent to</AppText>
        <View style={styles.emailRow}>
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.email}>
            {email}
          </AppText>
          <TextButton
            label="Change"
            accessibilityLabel="Change email address"
            size="large"
            onPress={returnToWelcome}
          />
        </View>
      </View>
      <CodeInput
        value={code}
        isInvalid={verification.isCodeInvalid}
        onChange={verification.changeCode}
      />
      {errorMessage ? (
        <InlineError message={errorMessage} />
      ) : (
        <TextButton
          label="Paste code"
          icon={ClipboardPaste}
          onPress={verification.pasteCode}
          style={styles.pasteButton}
        />
      )}
      <RaisedButton
        label="Verify code"
        disabled={code.length < CODE_LENGTH}
        isLoading={verification.isVerifying}
        onPress={verification.submitCode}
      />
      <View style={styles.resendRow}>
        <AppText variant="bodySmall" color="foregroundSubtle">
          Nothing arrived?
        </AppText>
        <TextButton
          label={
            resendDelaySec > 0
              ? `Send again in ${formatTimestamp(resendDelaySec)}`
              : 'Send a new code'
          }
          disabled={resendDelaySec > 0 || verification.isResending}
          onPress={verification.resendCode}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  title: { marginBottom: spacing.sm },
  emailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
    marginTop: -10,
    marginBottom: -6,
  },
  email: { flexShrink: 1, paddingVertical: spacing.gap },
  pasteButton: { alignSelf: 'center', marginVertical: -3 },
  resendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.md,
  },
});

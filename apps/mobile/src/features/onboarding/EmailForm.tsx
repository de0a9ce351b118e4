import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { FormInput } from '@/components/FormInput';
import { RaisedButton } from '@/components/RaisedButton';
import { useRequestCodeMutation } from '@/features/session/sessionApi';
import { spacing } from '@/theme';

import { getFormErrorMessage } from './formErrorMessage';

// Catches typing slips without a request. The server decides what a valid address is.
const emailSchema = v.pipe(v.string(), v.trim(), v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/));

export function EmailForm() {
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [requestCode, { isLoading }] = useRequestCodeMutation();

  async function submitEmail() {
    if (isLoading) return;
    const { success, output: email } = v.safeParse(emailSchema, emailText);
    setErrorMessage(success ? null : 'Enter a valid email address.');
    if (!success) return;

    const { error } = await requestCode({ email });
    if (error) setErrorMessage(getFormErrorMessage(error));
    else router.push({ pathname: '/verify', params: { email } });
  }

  return (
    <View style={styles.form}>
      <FormInput
        variant="inverse"
        label="Email address"
        isLabelHidden
        placeholder="Your email address"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={254}
        value={emailText}
        error={errorMessage}
        onChangeText={(text) => {
          setEmailText(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitEmail}
      />
      <RaisedButton
        variant="inverse"
        label="Send me a code"
        trailingIcon={ArrowRight}
        isLoading={isLoading}
        onPress={submitEmail}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gap, marginTop: spacing.sm },
});

import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { LightStatusBar } from '@/components/LightStatusBar';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { createThemedStyles, spacing, useTheme } from '@/theme';

import { CoverCollage } from './CoverCollage';
import { EmailForm } from './EmailForm';
import { useOpenLegalPage } from './legalPages';

export function WelcomeScreen() {
  const styles = useStyles();
  const { inverseBackground } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <Screen edges={[]} style={styles.screen}>
      <LightStatusBar />
      <CoverCollage />
      <ScrollView
        ref={scrollRef}
        style={{ marginTop: insets.top }}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        // Keeps the form in view when the keyboard shrinks the scroll view.
        onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <LinearGradient
          colors={[`${inverseBackground}00`, inverseBackground]}
          style={styles.gradient}
        />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.brand}>
            <Logo size={40} />
            <AppText variant="titleMedium" color="inverseForeground">
              Tangent
            </AppText>
          </View>
          <AppText role="heading" variant="display" color="inverseForeground">
            Follow your curiosity{' '}
            <AppText variant="display" color="premiumBackground">
              somewhere good.
            </AppText>
          </AppText>
          <AppText color="inverseForegroundSubtle">
            Podcasts, books, videos and articles in one feed that learns what you love. No ads,
            ever.
          </AppText>
          <EmailForm />
          <LegalNotice />
        </View>
      </ScrollView>
    </Screen>
  );
}

function LegalNotice() {
  const styles = useStyles();
  const openLegalPage = useOpenLegalPage();
  const textProps = { variant: 'caption', color: 'inverseForegroundSubtle' } as const;
  return (
    <AppText {...textProps} align="center">
      By continuing you accept the{' '}
      <AppText
        {...textProps}
        role="link"
        style={styles.link}
        onPress={() => openLegalPage('termsUrl')}
      >
        Terms
      </AppText>
      {' and '}
      <AppText
        {...textProps}
        role="link"
        style={styles.link}
        onPress={() => openLegalPage('privacyUrl')}
      >
        Privacy Policy
      </AppText>
      .
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.inverseBackground },
  scrollContent: { flexGrow: 1, justifyContent: 'flex-end' },
  gradient: { height: 110, marginBottom: -1 },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.inverseBackground,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  link: { textDecorationLine: 'underline' },
}));

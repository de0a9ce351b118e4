import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppToaster } from '@/components/AppToaster';
import { useTheme } from '@/theme';

import { RootNavigator } from './RootNavigator';

/** Gives navigators the app's background, which shows during transitions. */
function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.screenBackground } };
  }, [colors, isDark]);
}

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={useNavigationTheme()}>
        <BottomSheetModalProvider>
          <RootNavigator />
        </BottomSheetModalProvider>
      </ThemeProvider>
      <AppToaster />
    </GestureHandlerRootView>
  );
}

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { selectAppearance } from '@/features/settings/settingsSlice';
import { useAppSelector } from '@/store/hooks';
import { ThemeProvider, useTheme } from '@/theme';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Sits above the router, so that the error screen is themed too. */
export function AppTheme({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider appearance={useAppSelector(selectAppearance)}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}

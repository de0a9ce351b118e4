import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ThemeProvider, useTheme } from '@/theme';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Sits above the router, so that the error screen is themed too. */
export function AppTheme({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider appearance="system">
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}

import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** Keeps the status bar readable over dark artwork while the enclosing screen is focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

import type { ErrorBoundaryProps } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

/** Replaces one screen of a stack. The navigator stays mounted, so the user can go back. */
export function StackErrorScreen(props: ErrorBoundaryProps) {
  return <ErrorScreen {...props} header={<ScreenHeader navigation="back" />} />;
}

/** Replaces a layout or screen that threw while rendering. */
export function ErrorScreen({ retry, header }: ErrorBoundaryProps & { header?: ReactNode }) {
  return (
    <Screen isScrollable header={header}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your library and highlights are safe. Try again to pick up where you left off."
        action={{ label: 'Try again', icon: RefreshCw, onPress: retry }}
      />
    </Screen>
  );
}

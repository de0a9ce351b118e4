import type { ErrorBoundaryProps } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen isScrollable>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your library and highlights are safe. Try again to pick up where you left off."
        action={{ label: 'Try again', icon: RefreshCw, onPress: retry }}
      />
    </Screen>
  );
}

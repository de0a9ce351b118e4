import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { ErrorState } from '@/components/ErrorState';

/** In a shorter window the illustration would push Retry below the composer. */
const MIN_ILLUSTRATED_HEIGHT = 760;
const LIBRARY_ACTION = { label: 'Open my library', onPress: () => router.navigate('/library') };

interface AskOfflineStateProps {
  /** A sentence that follows "Ask needs a connection." */
  detail: string;
  onRetry: () => void;
}

export function AskOfflineState({ detail, onRetry }: AskOfflineStateProps) {
  const { height } = useWindowDimensions();
  return (
    <ErrorState
      isOffline
      isCompact={height < MIN_ILLUSTRATED_HEIGHT}
      message={`Ask needs a connection. ${detail}`}
      onRetry={onRetry}
      secondaryAction={LIBRARY_ACTION}
    />
  );
}

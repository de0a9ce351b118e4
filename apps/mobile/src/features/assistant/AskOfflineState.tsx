import { useWindowDimensions } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { OPEN_LIBRARY_ACTION } from '@/features/navigation/openTab';

/** In a shorter window the illustration would push Retry below the composer. */
const MIN_ILLUSTRATED_HEIGHT = 760;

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
      secondaryAction={OPEN_LIBRARY_ACTION}
    />
  );
}

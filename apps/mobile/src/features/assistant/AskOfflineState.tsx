import { router } from 'expo-router';

import { ErrorState } from '@/components/ErrorState';

const LIBRARY_ACTION = { label: 'Open my library', onPress: () => router.navigate('/library') };

interface AskOfflineStateProps {
  /** A sentence that follows "Ask needs a connection." */
  detail: string;
  onRetry: () => void;
}

export function AskOfflineState({ detail, onRetry }: AskOfflineStateProps) {
  return (
    <ErrorState
      isOffline
      message={`Ask needs a connection. ${detail}`}
      onRetry={onRetry}
      secondaryAction={LIBRARY_ACTION}
    />
  );
}

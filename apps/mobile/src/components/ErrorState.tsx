import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState, type EmptyStateProps } from './EmptyState';

const OFFLINE_CONTENT = {
  icon: WifiOff,
  title: "You're offline",
  message: 'Check your connection, then try again.',
};
const FAILURE_CONTENT = {
  icon: CloudAlert,
  title: 'That didn’t load',
  message: 'Something went wrong on our side. Try again in a moment.',
};

interface ErrorStateProps extends Pick<
  EmptyStateProps,
  'message' | 'secondaryAction' | 'isCompact' | 'style'
> {
  isOffline: boolean;
  onRetry: () => void;
}

export function ErrorState({ isOffline, message, onRetry, ...stateProps }: ErrorStateProps) {
  const content = isOffline ? OFFLINE_CONTENT : FAILURE_CONTENT;
  return (
    <EmptyState
      {...content}
      {...stateProps}
      message={message ?? content.message}
      action={{ label: 'Retry', icon: RefreshCw, onPress: onRetry }}
    />
  );
}

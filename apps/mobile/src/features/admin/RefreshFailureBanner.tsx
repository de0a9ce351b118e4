import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { mapFailure } from '@/api/failure';
import { OfflineBanner, StatusBanner } from '@/components/StatusBanner';

interface RefreshFailureBannerProps {
  query: { error?: unknown; refetch: () => unknown };
}

/** Says that the data on screen could not be refreshed. */
export function RefreshFailureBanner({ query }: RefreshFailureBannerProps) {
  if (!query.error) return null;
  const { kind, message } = mapFailure(query.error);
  if (kind === 'offline') {
    return <OfflineBanner message="Changes need a connection." onRetry={query.refetch} />;
  }
  return (
    <StatusBanner
      icon={CloudAlert}
      title="Couldn’t refresh"
      message={message}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}

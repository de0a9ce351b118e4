import CircleSlash from 'lucide-react-native/icons/circle-slash';

import { mapFailure } from '@/api/failure';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonRows } from '@/components/Skeleton';

import { returnToConsole } from './navigation';

interface QueryPlaceholderProps {
  query: { error?: unknown; refetch: () => unknown };
  isCompact?: boolean;
}

/** The loading, offline, refused and failed states of a query that has no data. */
export function QueryPlaceholder({ query, isCompact }: QueryPlaceholderProps) {
  if (!query.error) return <SkeletonRows />;
  const { kind, message } = mapFailure(query.error);
  if (kind === 'notFound' || kind === 'rejected') {
    return (
      <EmptyState
        isCompact={isCompact}
        icon={CircleSlash}
        title="Couldn’t open this"
        message={message}
        action={isCompact ? undefined : { label: 'Back to the console', onPress: returnToConsole }}
      />
    );
  }
  return (
    <ErrorState isCompact={isCompact} isOffline={kind === 'offline'} onRetry={query.refetch} />
  );
}

import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonRows } from '@/components/Skeleton';
import { useIsOnline } from '@/features/connectivity/hooks';
import { BROWSE_FEED_ACTION } from '@/features/navigation/openTab';
import { pullRequested } from '@/features/sync/replicaSlice';
import { selectHasPullFailed, selectIsLibraryLoaded } from '@/features/sync/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface ReplicaEmptyStateProps extends Pick<EmptyStateProps, 'icon' | 'title' | 'message'> {
  query: string;
}

/** Why a list from the replica has no entries: no match, not loaded yet, or nothing added. */
export function ReplicaEmptyState({ query, ...emptyStateProps }: ReplicaEmptyStateProps) {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectIsLibraryLoaded);
  const hasPullFailed = useAppSelector(selectHasPullFailed);
  const isOnline = useIsOnline();

  if (query.trim()) {
    return (
      <EmptyState isCompact icon={SearchX} title="No matches" message="Try fewer or other words." />
    );
  }
  if (isLoaded) return <EmptyState {...emptyStateProps} action={BROWSE_FEED_ACTION} />;
  if (isOnline && !hasPullFailed) return <SkeletonRows rowCount={6} />;
  return (
    <ErrorState
      isOffline={!isOnline}
      message={isOnline ? undefined : 'Connect once, and your library will stay on this phone.'}
      onRetry={() => dispatch(pullRequested())}
    />
  );
}

import { ErrorState } from '@/components/ErrorState';
import { SkeletonRows } from '@/components/Skeleton';

import { useCollections } from './hooks';

/** The loading, error or offline state while there is no list of collections. */
export function CollectionsPlaceholder({ isCompact }: { isCompact?: boolean }) {
  const { failure, refetch } = useCollections();
  if (!failure) return <SkeletonRows rowCount={3} />;
  return (
    <ErrorState isCompact={isCompact} isOffline={failure.kind === 'offline'} onRetry={refetch} />
  );
}

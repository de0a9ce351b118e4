import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { mapFailure } from '@/api/failure';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useGetItemQuery, useGetSegmentsQuery } from '@/features/catalog/catalogApi';
import { recordView } from '@/features/sync/interactionThunks';
import { useAppDispatch } from '@/store/hooks';
import { radii, spacing } from '@/theme';

import type { ItemContent } from './itemContent';

interface ItemLoaderProps {
  itemId: string;
  children: (content: ItemContent) => ReactNode;
}

/** Loads an item and its segments, records the view, and renders every state without content. */
export function ItemLoader({ itemId, children }: ItemLoaderProps) {
  const dispatch = useAppDispatch();
  const itemQuery = useGetItemQuery(itemId);
  const segmentsQuery = useGetSegmentsQuery(itemId);
  const { currentData: item } = itemQuery;
  const { currentData: segmentList } = segmentsQuery;
  const content = useMemo(() => item && segmentList && { item, segmentList }, [item, segmentList]);
  const queries = [itemQuery, segmentsQuery];
  const failures = queries.flatMap(({ error }) => (error ? mapFailure(error) : []));
  const isWithdrawn = failures.some(({ kind }) => kind === 'notFound');

  useEffect(() => {
    if (item && !isWithdrawn) dispatch(recordView(item));
  }, [dispatch, isWithdrawn, item]);

  if (content && !isWithdrawn) return children(content);

  const failure = queries.some(({ isFetching }) => isFetching) ? undefined : failures[0];
  return (
    <Screen isScrollable header={<ScreenHeader navigation="back" />}>
      {isWithdrawn ? (
        <EmptyState
          icon={CircleSlash}
          title="No longer available"
          message="This has been taken out of Tangent. Your highlights from it stay in your library."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : failure ? (
        <ErrorState
          isOffline={failure.kind === 'offline'}
          onRetry={() => queries.forEach((query) => void query.refetch())}
        />
      ) : (
        <ItemSkeleton />
      )}
    </Screen>
  );
}

function ItemSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={200} height={200} radius={radii.card} />
      <Skeleton width="75%" height={26} />
      <Skeleton width="45%" />
      <Skeleton height={44} style={styles.skeletonSection} />
      <Skeleton height={200} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md },
  skeletonSection: { marginTop: spacing.xl },
});

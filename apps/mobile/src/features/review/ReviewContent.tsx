import Check from 'lucide-react-native/icons/check';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { navigateBack } from '@/components/navigateBack';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { OfflineBanner } from '@/components/StatusBanner';
import { StepIndicator } from '@/components/StepIndicator';
import { useToday } from '@/features/activity/useToday';
import { WeekCard } from '@/features/activity/WeekCard';
import { useIsOnline } from '@/features/connectivity/hooks';
import { BROWSE_FEED_ACTION } from '@/features/navigation/openTab';
import { pullRequested } from '@/features/sync/replicaSlice';
import { selectHasPullFailed } from '@/features/sync/selectors';
import { formatCount } from '@/formatting';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { radii, spacing } from '@/theme';

import { useReviewSession, type useReviewRefresh } from './hooks';
import { REVIEW_CARD_HEIGHT } from './ReviewCard';
import { ReviewStep } from './ReviewStep';
import { formatRelativeDate } from './reviewText';
import { selectIsReviewLoaded } from './selectors';

const CHART_HEIGHT = 76;

/** The review of a user with access, in each of its states. */
export function ReviewContent({ query }: { query: ReturnType<typeof useReviewRefresh> }) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isOnline = useIsOnline();
  const { isError, isFetching, refetch } = query;
  const hasPullFailed = useAppSelector(selectHasPullFailed);
  const isLoaded = useAppSelector(selectIsReviewLoaded);
  const { dueHighlights, reviewedCount, nextDate } = useReviewSession();
  const [highlight] = dueHighlights;

  function retry() {
    dispatch(pullRequested());
    void refetch();
  }

  if (!isLoaded) {
    const hasFailed = (isError || hasPullFailed || !isOnline) && !isFetching;
    return hasFailed ? <ErrorState isOffline={!isOnline} onRetry={retry} /> : <ReviewSkeleton />;
  }
  if (!nextDate) {
    return (
      <EmptyState
        icon={Highlighter}
        title="Nothing to review yet"
        message="Press and hold a transcript line or a paragraph to save it. It will show up here."
        action={BROWSE_FEED_ACTION}
      />
    );
  }

  const summary =
    reviewedCount > 0 ? `You revisited ${formatCount(reviewedCount, 'highlight')}. ` : '';
  return (
    <>
      {highlight && (
        <StepIndicator step={reviewedCount + 1} stepCount={reviewedCount + dueHighlights.length} />
      )}
      {!isOnline && <OfflineBanner message="Your answers will sync when you’re back." />}
      {highlight ? (
        <ReviewStep
          key={highlight.id}
          highlight={highlight}
          followingCount={dueHighlights.length - 1}
        />
      ) : (
        <EmptyState
          icon={Check}
          title={reviewedCount > 0 ? 'Done for today' : 'All caught up'}
          message={`${summary}Your next review is ${formatRelativeDate(nextDate, today)}.`}
          action={{ label: 'Done', onPress: navigateBack }}
        />
      )}
      <WeekCard title="This week" chartHeight={CHART_HEIGHT} />
    </>
  );
}

function ReviewSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={5} />
      <Skeleton height={REVIEW_CARD_HEIGHT} radius={radii.card} />
      <Skeleton height={52} radius={radii.full} />
      <Skeleton width="30%" height={20} />
      <Skeleton height={190} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });

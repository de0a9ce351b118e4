import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { OfflineBanner, StatusBanner } from '@/components/StatusBanner';
import { useIsOnline } from '@/features/connectivity/hooks';
import { BROWSE_FEED_ACTION } from '@/features/navigation/openTab';
import { useAppSelector } from '@/store/hooks';
import { radii, spacing } from '@/theme';
import { MiniPlayer } from '@/features/player/MiniPlayer';

import { DailyGoalRow } from './DailyGoalRow';
import { formatLocalDate, listWeekDates, type LocalDate } from './localDate';
import { selectIsWeekEmpty } from './selectors';
import { TodayCard } from './TodayCard';
import { TopTopics } from './TopTopics';
import { useRecentActivity } from './useRecentActivity';
import { useToday } from './useToday';
import { WeekCard } from './WeekCard';

const CHART_HEIGHT = 120;

function formatWeekRange(today: LocalDate): string {
  const labels = listWeekDates(today).map((date) => formatLocalDate(date, 'MMM d'));
  return `${labels[0]} – ${labels.at(-1)}`;
}

export function WeekScreen() {
  return (
    <Screen
      accessory={<MiniPlayer />}
      isScrollable
      header={<ScreenHeader title="This week" navigation="back" />}
      contentStyle={styles.content}
    >
      <WeekContent />
    </Screen>
  );
}

function WeekContent() {
  const today = useToday();
  const isOnline = useIsOnline();
  const { isError, isFetching, refetch } = useRecentActivity();
  const isLoaded = useAppSelector((state) => state.activity.history !== null);
  const isEmpty = useAppSelector((state) => selectIsWeekEmpty(state, today));
  const hasFailed = isError && !isFetching;
  const retry = () => void refetch();

  if (!isLoaded && isEmpty) {
    return hasFailed ? <ErrorState isOffline={!isOnline} onRetry={retry} /> : <WeekSkeleton />;
  }
  return (
    <>
      {!isOnline && <OfflineBanner message="Your minutes still count." onRetry={retry} />}
      {isOnline && hasFailed && (
        <StatusBanner
          icon={CloudAlert}
          title="Couldn’t update"
          message="Showing what’s on this phone."
          action={{ label: 'Retry', icon: RefreshCw, onPress: retry }}
        />
      )}
      <TodayCard />
      {isEmpty ? (
        <EmptyState
          icon={ChartColumn}
          title="A fresh week"
          message="Your minutes, finished items and top topics will appear here."
          action={BROWSE_FEED_ACTION}
        />
      ) : (
        <>
          <WeekCard title={formatWeekRange(today)} chartHeight={CHART_HEIGHT} />
          <TopTopics />
        </>
      )}
      <ListGroup style={styles.goal}>
        <DailyGoalRow />
      </ListGroup>
    </>
  );
}

function WeekSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={134} radius={radii.card} />
      <Skeleton width="40%" height={20} />
      <Skeleton height={240} radius={radii.card} />
      <Skeleton width="30%" height={20} />
      <Skeleton height={170} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  goal: { marginTop: spacing.sm },
  skeleton: { gap: spacing.lg },
});

import { router, useLocalSearchParams } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';

import { mapFailure } from '@/api/failure';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@/components/Skeleton';
import { useAppDispatch } from '@/store/hooks';
import { radii, spacing } from '@/theme';
import { MiniPlayer } from '@/features/player/MiniPlayer';

import { useGetRoadmapQuery } from '../assistantApi';
import { RoadmapSummary } from './RoadmapSummary';
import { shareRoadmap } from './shareRoadmap';
import { StepTimeline } from './StepTimeline';

export function RoadmapScreen() {
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData, error, refetch } = useGetRoadmapQuery(id);
  const failureKind = error && mapFailure(error).kind;
  const isUnavailable = failureKind === 'notFound' || currentData?.steps.length === 0;
  const roadmap = isUnavailable ? undefined : currentData;

  function renderContent() {
    if (roadmap) {
      return (
        <>
          <RoadmapSummary roadmap={roadmap} />
          <StepTimeline roadmap={roadmap} />
        </>
      );
    }
    if (isUnavailable) {
      return (
        <EmptyState
          icon={RouteOff}
          title="No longer available"
          message="This roadmap or its steps were removed. You can build a new one in Ask."
          action={{ label: 'Go to Ask', onPress: () => router.dismissTo('/ask') }}
        />
      );
    }
    if (failureKind) {
      return <ErrorState isOffline={failureKind === 'offline'} onRetry={() => void refetch()} />;
    }
    return (
      <>
        <SkeletonGroup>
          <Skeleton height={132} radius={radii.card} />
        </SkeletonGroup>
        <SkeletonRows />
      </>
    );
  }

  const shareButton = roadmap && (
    <IconButton icon={Share} label="Share" onPress={() => void dispatch(shareRoadmap(roadmap))} />
  );
  return (
    <Screen
      accessory={<MiniPlayer />}
      isScrollable
      header={<ScreenHeader title="Roadmap" navigation="back" actions={shareButton} />}
      contentStyle={styles.content}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { mapFailure } from '@/api/failure';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useGetTopicsQuery } from '@/features/session/sessionApi';
import { radii, spacing, useIsNarrow } from '@/theme';

import { TopicOption } from './TopicOption';

const SKELETON_COUNT = 12;

interface TopicGridProps {
  selectedIds: string[];
  onToggle: (topicId: string) => void;
}

export function TopicGrid({ selectedIds, onToggle }: TopicGridProps) {
  const { data: topics, error, isFetching, refetch } = useGetTopicsQuery();
  const columnCount = useIsNarrow() ? 2 : 3;
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const optionWidth = Math.floor((gridWidth - (columnCount - 1) * spacing.sm) / columnCount);

  if (topics) {
    return (
      <View style={styles.grid}>
        {topics.map((topic) => (
          <TopicOption
            key={topic.id}
            topic={topic}
            width={optionWidth}
            isSelected={selectedIds.includes(topic.id)}
            onPress={() => onToggle(topic.id)}
          />
        ))}
      </View>
    );
  }
  if (error && !isFetching) {
    return <ErrorState isOffline={mapFailure(error).kind === 'offline'} onRetry={refetch} />;
  }
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Skeleton
          key={index}
          width={optionWidth}
          height={optionWidth + 8}
          radius={radii.compactCard}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});

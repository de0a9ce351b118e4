import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Roadmap } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { LinearProgress } from '@/components/LinearProgress';
import { PromotionCard } from '@/components/PromotionCard';
import { formatCount, formatDuration, joinDetails } from '@/formatting';
import { spacing } from '@/theme';

import { useStepStatuses } from './useStepStatuses';

interface RoadmapSummaryProps {
  roadmap: Pick<Roadmap, 'title' | 'steps'>;
  children?: ReactNode;
}

export function RoadmapSummary({ roadmap: { title, steps }, children }: RoadmapSummaryProps) {
  const completedCount = useStepStatuses(steps).filter((status) => status === 'complete').length;
  const progress = completedCount / Math.max(steps.length, 1);
  const totalSec = steps.reduce((sum, { durationSec }) => sum + durationSec, 0);
  const stepCountText = formatCount(steps.length, 'step');

  return (
    <PromotionCard>
      <View style={styles.heading}>
        <AppText variant="overline" color="premiumBackground">
          {joinDetails(stepCountText, formatDuration(totalSec))}
        </AppText>
        <AppText role="heading" variant="titleLarge" color="inverseForeground" numberOfLines={3}>
          {title}
        </AppText>
      </View>
      <LinearProgress progress={progress} height={8} isInverse label="Roadmap progress" />
      <View style={styles.counts}>
        <AppText variant="caption" color="inverseForeground">
          {progress === 1 ? 'Roadmap complete' : `${completedCount} of ${stepCountText} complete`}
        </AppText>
        <AppText variant="caption" color="inverseForeground">
          {Math.round(progress * 100)}%
        </AppText>
      </View>
      {children}
    </PromotionCard>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  counts: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.xs },
});

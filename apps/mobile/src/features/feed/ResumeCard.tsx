import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { CoverArt, getCoverAspectRatio } from '@/components/CoverArt';
import { LinearProgress } from '@/components/LinearProgress';
import { SurfaceCard } from '@/components/SurfaceCard';
import { openItem } from '@/features/navigation/openItem';
import { useItemProgress } from '@/features/sync/hooks';
import { formatTimeLeft } from '@/formatting';
import { spacing } from '@/theme';

import { getCardLabel } from './cardLabel';

const COVER_HEIGHT = 64;

export const ResumeCard = memo(function ResumeCard({ card, width }: { card: Card; width: number }) {
  const { progress } = useItemProgress(card.id);
  const timeLeft = formatTimeLeft(card, progress);
  const coverWidth = COVER_HEIGHT * Math.min(1.2, getCoverAspectRatio(card.type));

  return (
    <SurfaceCard
      isCompact
      testID="resume-card"
      aria-label={`Continue ${getCardLabel(card, timeLeft)}`}
      onPress={() =>
        openItem(card.id, { autoplay: card.type === 'podcast' || card.type === 'video' })
      }
      style={[styles.card, { width }]}
    >
      <CoverArt item={card} width={coverWidth} height={COVER_HEIGHT} />
      <View style={styles.text}>
        <AppText variant="controlLabel" numberOfLines={2}>
          {card.title}
        </AppText>
        <View style={styles.progressRow}>
          <LinearProgress progress={progress} style={styles.progress} />
          <AppText variant="caption">{timeLeft}</AppText>
        </View>
      </View>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.gap },
  text: { flex: 1, gap: 6 },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { SurfaceCard } from '@/components/SurfaceCard';
import { radii, spacing } from '@/theme';

import { FEATURED_CARD_HEIGHT } from './FeaturedCard';

const COVER_WIDTHS = [56, 128, 76];

function SkeletonCard({ coverWidth }: { coverWidth: number }) {
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.row}>
        <View style={styles.lines}>
          <Skeleton width={84} height={22} />
          <Skeleton width="85%" />
          <Skeleton width="55%" />
        </View>
        <Skeleton width={coverWidth} height={72} radius={radii.thumbnail} />
      </View>
      <Skeleton height={10} />
      <Skeleton width="70%" height={10} />
      <View style={styles.actions}>
        <Skeleton width={22} height={22} />
        <Skeleton width={22} height={22} />
        <Skeleton width={22} height={22} />
      </View>
    </SurfaceCard>
  );
}

export function FeedSkeleton({ hasRail }: { hasRail: boolean }) {
  return (
    <SkeletonGroup style={styles.container}>
      {hasRail && (
        <>
          <Skeleton width={84} height={18} style={styles.heading} />
          <View style={styles.row}>
            <Skeleton width="90%" height={FEATURED_CARD_HEIGHT} radius={radii.card} />
            <Skeleton width="90%" height={FEATURED_CARD_HEIGHT} radius={radii.card} />
          </View>
          <Skeleton width={70} height={18} style={styles.heading} />
        </>
      )}
      {COVER_WIDTHS.map((coverWidth) => (
        <SkeletonCard key={coverWidth} coverWidth={coverWidth} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, overflow: 'hidden' },
  heading: { marginTop: 13, marginBottom: 5 },
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.gap },
  lines: { flex: 1, gap: spacing.gap },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 22 },
});

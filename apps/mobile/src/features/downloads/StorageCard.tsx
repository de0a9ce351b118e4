import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SurfaceCard } from '@/components/SurfaceCard';
import { formatBytes } from '@/formatting';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles, radii, spacing } from '@/theme';

import { selectStorageUse } from './selectors';

const LOW_STORAGE_BYTES = 500_000_000;
const CATEGORIES = [
  { type: 'podcast', label: 'Podcasts', color: '#ec4899' },
  { type: 'book', label: 'Book audio', color: '#f59e0b' },
] as const;

export function StorageCard() {
  const styles = useStyles();
  const { fileStore } = useServices();
  const storageUse = useAppSelector(selectStorageUse);
  const { bytesByType, totalBytes } = storageUse;
  const usedCategories = CATEGORIES.filter(({ type }) => bytesByType[type] > 0);
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  const isLow = freeBytes !== null && freeBytes < LOW_STORAGE_BYTES;
  const capacity = Math.max(1, totalBytes + (freeBytes ?? Infinity));

  useEffect(() => {
    void fileStore.getFreeBytes().then(setFreeBytes);
  }, [fileStore, storageUse]);

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="caption">
          <AppText variant="titleMedium">{formatBytes(totalBytes)}</AppText> in downloads
        </AppText>
        {freeBytes !== null && (
          <AppText
            variant="caption"
            weight={isLow ? 'extraBold' : undefined}
            color={isLow ? 'dangerForeground' : undefined}
          >
            {formatBytes(freeBytes)} free on phone
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.bar}>
        {usedCategories.map(({ type, color }) => (
          <View
            key={type}
            style={[styles.share, { flex: bytesByType[type] / capacity, backgroundColor: color }]}
          />
        ))}
        <View style={[styles.share, { flex: 1 - totalBytes / capacity }]} />
      </View>
      <View style={styles.legend}>
        {usedCategories.map(({ type, label, color }) => (
          <View key={type} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="caption">
              {label} {formatBytes(bytesByType[type])}
            </AppText>
          </View>
        ))}
      </View>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.gap, paddingVertical: 14 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bar: { height: 10, flexDirection: 'row', gap: 3 },
  share: { minWidth: 10, borderRadius: radii.full, backgroundColor: colors.controlBackground },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
}));

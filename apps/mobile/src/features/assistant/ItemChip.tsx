import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CoverThumbnail } from '@/components/CoverArt';
import { IconButton } from '@/components/IconButton';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useGetItemQuery } from '@/features/catalog/catalogApi';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/theme';

import { itemCleared } from './assistantSlice';

/** The item that the next question is about. */
export function ItemChip({ itemId }: { itemId: string }) {
  const dispatch = useAppDispatch();
  const { currentData: item } = useGetItemQuery(itemId);
  return (
    <SurfaceCard tone="accent" isCompact testID="item-chip" style={styles.chip}>
      {item && <CoverThumbnail item={item} size={28} />}
      <AppText variant="controlLabel" numberOfLines={1} style={styles.title}>
        About {item ? `“${item.title}”` : 'this item'}
      </AppText>
      <IconButton
        icon={X}
        label="Ask about anything instead"
        variant="plain"
        size={36}
        onPress={() => dispatch(itemCleared())}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  title: { flex: 1 },
});

import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { createThemedStyles, spacing, useIsNarrow } from '@/theme';

import { useGetItemPreviewQuery, type PreviewTier } from '../api/itemsApi';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { PREVIEWS_BY_TYPE, PreviewFrame } from './ItemPreviews';

const TIERS = [
  { value: 'free', label: 'Free' },
  { value: 'premium', label: 'Premium' },
] as const;

export function PreviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  const [tier, setTier] = useState<PreviewTier>('free');
  const previewQuery = useGetItemPreviewQuery({ itemId: id, tier });
  // The other tier's data keeps the scroll position while this one loads, but not after a failure.
  const preview = previewQuery.error ? previewQuery.currentData : previewQuery.data;
  const content = useMemo(
    () => preview && { item: preview.item, segmentList: preview.segments },
    [preview],
  );
  const ItemPreview = content && PREVIEWS_BY_TYPE[content.item.type];

  return (
    <View testID={content && 'preview'} style={styles.screen}>
      {/* The tier bar covers the bottom inset. */}
      <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
        {ItemPreview ? (
          <ItemPreview content={content} />
        ) : (
          <PreviewFrame isScrollable>
            <QueryPlaceholder query={previewQuery} />
          </PreviewFrame>
        )}
      </SafeAreaInsetsContext>
      <View style={[styles.tierBar, { paddingBottom: insets.bottom + spacing.gap }]}>
        <Icon icon={Eye} size={18} color="linkForeground" />
        {!isNarrow && <AppText variant="label">Preview as</AppText>}
        <SegmentedControl options={TIERS} value={tier} onChange={setTier} style={styles.tiers} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  tierBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  tiers: { flex: 1, marginLeft: spacing.sm },
}));

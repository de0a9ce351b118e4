import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { mapFailure } from '@/api/failure';
import type { Card } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { CONTENT_TYPES } from '@/components/contentTypes';
import { CoverArt, getCoverAspectRatio } from '@/components/CoverArt';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { getCardLabel } from '@/features/feed/cardLabel';
import { askAboutItem } from '@/features/item/useItemMenuActions';
import { openItem } from '@/features/navigation/openItem';
import { TEXT_MARGIN } from '@/features/reading/TextBlockList';
import { selectHiddenItemIds } from '@/features/sync/selectors';
import { formatItemLength } from '@/formatting';
import { useAppSelector } from '@/store/hooks';
import { radii, spacing } from '@/theme';

import { useGetRelatedItemsQuery } from './wikiApi';

const COVER_HEIGHT = 124;
/** Fits a word such as "Meditations" at the default text size. */
const MIN_TITLE_WIDTH = 88;

export function ConnectedRail({ itemId }: { itemId: string }) {
  return (
    <View testID="connected-rail">
      <SectionHeading
        title="Connected"
        action={{ label: 'Ask about this', icon: Sparkles, onPress: () => askAboutItem(itemId) }}
        style={styles.heading}
      />
      <RelatedCards itemId={itemId} />
    </View>
  );
}

function RelatedCards({ itemId }: { itemId: string }) {
  const { data, error, isFetching, refetch } = useGetRelatedItemsQuery(itemId);
  const hiddenItemIds = useAppSelector(selectHiddenItemIds);
  const cards = data?.items.filter(({ id }) => !hiddenItemIds.has(id));

  if (cards?.length) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {cards.map((card) => (
          <RelatedCard key={card.id} card={card} />
        ))}
      </ScrollView>
    );
  }
  if (!cards && (isFetching || !error)) {
    return (
      <SkeletonGroup style={styles.row}>
        <Skeleton width={COVER_HEIGHT} height={COVER_HEIGHT} radius={radii.compactCard} />
        <Skeleton width={COVER_HEIGHT} height={COVER_HEIGHT} radius={radii.compactCard} />
      </SkeletonGroup>
    );
  }
  return (
    <View style={[styles.row, styles.notice]}>
      <AppText style={styles.message}>
        {cards ? 'No podcasts, books or videos connect to this yet.' : mapFailure(error).message}
      </AppText>
      {!cards && <PillButton label="Retry" onPress={refetch} />}
    </View>
  );
}

function RelatedCard({ card }: { card: Card }) {
  const { icon, label, foreground } = CONTENT_TYPES[card.type];
  const { fontScale } = useWindowDimensions();
  const width = Math.round(COVER_HEIGHT * getCoverAspectRatio(card.type));
  return (
    <Touchable
      aria-label={getCardLabel(card)}
      onPress={() => openItem(card.id)}
      style={[styles.card, { width: Math.max(width, MIN_TITLE_WIDTH * fontScale) }]}
    >
      <CoverArt item={card} width={width} height={COVER_HEIGHT} />
      <View style={styles.caption}>
        <Icon icon={icon} size={13} color={foreground} />
        <AppText variant="caption" weight="extraBold" color={foreground} numberOfLines={1}>
          {formatItemLength(card) || label}
        </AppText>
      </View>
      <AppText variant="controlLabel" numberOfLines={3}>
        {card.title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, paddingHorizontal: TEXT_MARGIN },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: TEXT_MARGIN },
  notice: { alignItems: 'center' },
  message: { flex: 1 },
  card: { gap: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
});

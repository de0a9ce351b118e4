import BookOpen from 'lucide-react-native/icons/book-open';
import Crown from 'lucide-react-native/icons/crown';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { CONTENT_TYPES } from '@/components/contentTypes';
import { CoverBackdrop } from '@/components/CoverBackdrop';
import { Icon } from '@/components/Icon';
import { PromotionCard } from '@/components/PromotionCard';
import { RaisedButton } from '@/components/RaisedButton';
import { Touchable } from '@/components/Touchable';
import { openItem } from '@/features/navigation/openItem';
import { openPaywall } from '@/features/navigation/openPaywall';
import { formatCount, formatItemLength, joinDetails } from '@/formatting';
import { MAX_CONTROL_FONT_SCALE, radii, spacing, useIsNarrow } from '@/theme';

import { getCardLabel } from './cardLabel';

export const FEATURED_CARD_HEIGHT = 212;
/** Longer titles and narrower cards use a smaller size to fit beside the artwork. */
const MAX_LARGE_TITLE_LENGTH = 32;
const MIN_LARGE_TITLE_CARD_WIDTH = 300;
/** A larger title would break inside words, because the artwork limits its width. */
const MAX_TITLE_FONT_SCALE = 1.1;

const ACTIONS = {
  podcast: { label: 'Play episode', isPlayable: true },
  book: { label: 'Read the lens', isPlayable: false },
  video: { label: 'Watch now', isPlayable: true },
  wiki: { label: 'Read article', isPlayable: false },
};

export const FeaturedCard = memo(function FeaturedCard({
  card,
  width,
}: {
  card: Card;
  width: number;
}) {
  const { label: typeLabel, icon } = CONTENT_TYPES[card.type];
  const { label, isPlayable } = ACTIONS[card.type];
  const isTitleSmall =
    card.title.length > MAX_LARGE_TITLE_LENGTH || width < MIN_LARGE_TITLE_CARD_WIDTH;

  return (
    <View testID="featured-card" style={[styles.card, { width }]}>
      <Touchable
        aria-label={getCardLabel(card)}
        onPress={() => openItem(card.id)}
        style={styles.content}
      >
        <CoverBackdrop item={card} aspectRatio={width / FEATURED_CARD_HEIGHT} hasText />
        <View style={styles.typeRow}>
          <Icon icon={icon} size={14} color="inverseForeground" />
          <AppText
            variant="overline"
            color="inverseForeground"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {joinDetails(typeLabel, formatItemLength(card))}
          </AppText>
        </View>
        <AppText
          variant={isTitleSmall ? 'titleMedium' : 'titleLarge'}
          color="inverseForeground"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          numberOfLines={isTitleSmall ? 4 : 3}
          style={styles.title}
        >
          {card.title}
        </AppText>
      </Touchable>
      <RaisedButton
        variant="inverse"
        size="small"
        label={label}
        accessibilityLabel={`${label}: ${card.title}`}
        icon={isPlayable ? Play : BookOpen}
        isIconFilled={isPlayable}
        onPress={() => openItem(card.id, { autoplay: isPlayable })}
        style={styles.button}
      />
    </View>
  );
});

export function FeaturedUpgradeCard({
  lockedCount,
  width,
}: {
  lockedCount: number;
  width: number;
}) {
  const isNarrow = useIsNarrow();
  return (
    <PromotionCard
      icon={Crown}
      title={formatCount(lockedCount, 'more featured pick')}
      subtitle="With Premium"
      style={[styles.upgradeCard, { width }]}
    >
      {!isNarrow && (
        <AppText color="inverseForeground">
          See everything our editors have chosen, and every chapter and transcript in full.
        </AppText>
      )}
      <RaisedButton
        variant="inverse"
        label="See Premium"
        onPress={() => openPaywall('featured_locked')}
      />
    </PromotionCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: FEATURED_CARD_HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
  content: { flexGrow: 1, gap: spacing.sm, padding: 18, paddingBottom: 64 },
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { maxWidth: '64%' },
  button: { position: 'absolute', left: 18, bottom: 14 },
  upgradeCard: { minHeight: FEATURED_CARD_HEIGHT, justifyContent: 'space-between' },
});

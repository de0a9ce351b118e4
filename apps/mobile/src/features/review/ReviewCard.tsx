import { StyleSheet, View } from 'react-native';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { CoverThumbnail } from '@/components/CoverArt';
import { getLocalDate } from '@/features/activity/localDate';
import { useToday } from '@/features/activity/useToday';
import { formatHighlightLocation, formatHighlightQuote } from '@/features/highlights/highlightText';
import { MAX_SHORT_QUOTE_LENGTH, QuoteFrame } from '@/features/highlights/QuoteFrame';
import { joinDetails } from '@/formatting';
import { gradients, radii, spacing, useIsNarrow, type TextVariant } from '@/theme';

import { formatRelativeDate } from './reviewText';

export const REVIEW_CARD_HEIGHT = 300;
/** A longer title or creator reaches the artwork's motif. */
const MAX_SHORT_SOURCE_LENGTH = 24;

function getQuoteVariant(characterCount: number): TextVariant {
  if (characterCount <= MAX_SHORT_QUOTE_LENGTH) return 'titleLarge';
  return characterCount <= 180 ? 'titleMedium' : 'titleSmall';
}

interface ReviewCardProps {
  card: Card;
  highlight: SavedHighlight;
  /** The number of cards after this one. Up to two show below it. */
  followingCount: number;
}

/** The whole quote and its note, over the item's artwork. */
export function ReviewCard({ card, highlight, followingCount }: ReviewCardProps) {
  const savedDate = formatRelativeDate(getLocalDate(highlight.createdAt), useToday());
  const quote = formatHighlightQuote(highlight);
  const isNarrow = useIsNarrow();
  const hasLongText =
    quote.length > MAX_SHORT_QUOTE_LENGTH ||
    Math.max(card.title.length, card.creator?.length ?? 0) > MAX_SHORT_SOURCE_LENGTH;

  return (
    <View style={styles.stack}>
      {followingCount > 1 && <View style={[styles.followingCard, styles.thirdCard]} />}
      {followingCount > 0 && <View style={styles.followingCard} />}
      <QuoteFrame
        testID="review-card"
        card={card}
        minHeight={REVIEW_CARD_HEIGHT}
        isDimmed={isNarrow || hasLongText || Boolean(highlight.note)}
      >
        <View aria-live="polite" style={styles.text}>
          <AppText variant="overline" color="premiumBackground">
            You saved this {savedDate}
          </AppText>
          <AppText variant={getQuoteVariant(quote.length)} color="inverseForeground">
            {quote}
          </AppText>
          {highlight.note ? (
            <AppText weight="italic" color="inverseForeground">
              {highlight.note}
            </AppText>
          ) : null}
        </View>
        <View style={styles.source}>
          <CoverThumbnail item={card} size={40} />
          <View style={styles.sourceText}>
            <AppText variant="controlLabel" color="inverseForeground" numberOfLines={1}>
              {card.title}
            </AppText>
            <AppText variant="caption" color="inverseForeground" numberOfLines={1}>
              {card.available
                ? joinDetails(card.creator, formatHighlightLocation(highlight))
                : 'No longer available'}
            </AppText>
          </View>
        </View>
      </QuoteFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { paddingBottom: 14 },
  followingCard: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 7,
    left: spacing.lg,
    height: 2 * radii.card,
    borderRadius: radii.card,
    backgroundColor: gradients.progress[0],
  },
  thirdCard: {
    right: spacing.xxl,
    bottom: 0,
    left: spacing.xxl,
    backgroundColor: gradients.premium[0],
  },
  text: { gap: spacing.gap },
  source: { maxWidth: '76%', flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  sourceText: { flexShrink: 1 },
});

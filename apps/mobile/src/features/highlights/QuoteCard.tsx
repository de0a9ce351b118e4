import { StyleSheet, View } from 'react-native';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { joinDetails } from '@/formatting';
import { MAX_CONTROL_FONT_SCALE, spacing, useIsNarrow, type TextVariant } from '@/theme';

import { formatHighlightLocation, formatHighlightQuote } from './highlightText';
import { MAX_SHORT_QUOTE_LENGTH, QuoteFrame } from './QuoteFrame';

const MIN_HEIGHT = 210;
const MAX_LINE_COUNT = 8;

function getQuoteVariant(characterCount: number): TextVariant {
  if (characterCount <= 110) return 'titleMedium';
  return characterCount <= 220 ? 'titleSmall' : 'subtitle';
}

/** A highlight over its item's artwork. */
export function QuoteCard({ card, highlight }: { card: Card; highlight: SavedHighlight }) {
  const quote = formatHighlightQuote(highlight);
  const isNarrow = useIsNarrow();
  return (
    <QuoteFrame
      card={card}
      minHeight={MIN_HEIGHT}
      isDimmed={isNarrow || quote.length > MAX_SHORT_QUOTE_LENGTH}
    >
      <AppText
        variant={getQuoteVariant(quote.length)}
        color="inverseForeground"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        numberOfLines={MAX_LINE_COUNT}
      >
        {quote}
      </AppText>
      <View style={[styles.source, !isNarrow && styles.besideArtwork]}>
        <Logo size={30} />
        <View style={styles.sourceText}>
          <AppText variant="bodySmall" weight="bold" color="inverseForeground" numberOfLines={1}>
            {card.title}
          </AppText>
          <AppText variant="caption" color="inverseForeground" numberOfLines={1}>
            {joinDetails(card.creator, formatHighlightLocation(highlight))}
          </AppText>
        </View>
      </View>
    </QuoteFrame>
  );
}

const styles = StyleSheet.create({
  besideArtwork: { maxWidth: '64%' },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sourceText: { flexShrink: 1 },
});

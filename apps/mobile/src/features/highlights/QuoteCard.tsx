import { StyleSheet, View } from 'react-native';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { CoverBackdrop } from '@/components/CoverBackdrop';
import { Logo } from '@/components/Logo';
import { joinDetails } from '@/formatting';
import { createThemedStyles, radii, spacing, type TextVariant } from '@/theme';

import { formatHighlightLocation, formatHighlightQuote } from './highlightText';

const ASPECT_RATIO = 1.6;
const MAX_LINE_COUNT = 8;
/** A longer quote runs over the artwork's motif, which is then dimmed. */
const MAX_SHORT_QUOTE_LENGTH = 70;

function getQuoteVariant(characterCount: number): TextVariant {
  if (characterCount <= 110) return 'titleMedium';
  return characterCount <= 220 ? 'titleSmall' : 'subtitle';
}

/** A highlight over its item's artwork. */
export function QuoteCard({ card, highlight }: { card: Card; highlight: SavedHighlight }) {
  const styles = useStyles();
  const quote = formatHighlightQuote(highlight);
  return (
    <View style={styles.card}>
      <CoverBackdrop hasText item={card} aspectRatio={ASPECT_RATIO} />
      {quote.length > MAX_SHORT_QUOTE_LENGTH && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]} />
      )}
      <AppText
        variant={getQuoteVariant(quote.length)}
        color="inverseForeground"
        numberOfLines={MAX_LINE_COUNT}
      >
        {quote}
      </AppText>
      <View style={styles.source}>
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
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: 210,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: 20,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseBackground,
    overflow: 'hidden',
  },
  overlay: { backgroundColor: colors.inverseBackground, opacity: 0.55 },
  source: { maxWidth: '76%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sourceText: { flexShrink: 1 },
}));

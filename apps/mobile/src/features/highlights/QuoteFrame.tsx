import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/api/generated/schema';
import { CoverBackdrop } from '@/components/CoverBackdrop';
import { createThemedStyles, radii, spacing } from '@/theme';

/** A longer quote runs over the artwork's motif. */
export const MAX_SHORT_QUOTE_LENGTH = 70;

const LAYOUT_WIDTH = 336;

interface QuoteFrameProps {
  card: Card;
  minHeight: number;
  /** Dims the artwork, for text that runs over its motif. */
  isDimmed: boolean;
  /** The quote, then its source. */
  children: ReactNode;
  testID?: string;
}

/** An item's artwork as the background of `inverseForeground` text. */
export function QuoteFrame({ card, minHeight, isDimmed, children, testID }: QuoteFrameProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.frame, { minHeight }]}>
      <CoverBackdrop hasText item={card} aspectRatio={LAYOUT_WIDTH / minHeight} />
      {isDimmed && <View style={[StyleSheet.absoluteFill, styles.overlay]} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: 20,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseBackground,
    overflow: 'hidden',
  },
  overlay: { backgroundColor: colors.inverseBackground, opacity: 0.55 },
}));

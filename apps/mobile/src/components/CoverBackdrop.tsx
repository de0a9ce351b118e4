import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme';

import { Artwork } from './cover/Artwork';
import { selectCoverStyle, type CoverStyle } from './cover/coverStyle';
import { DARK_PALETTE_NAMES, PALETTES } from './cover/palettes';
import type { CoverItem } from './CoverArt';

const LAYOUT_WIDTH = 360;

interface CoverBackdropProps {
  item: Pick<CoverItem, 'id' | 'topics'>;
  /** The approximate width / height of the parent. The artwork is cropped to the exact size. */
  aspectRatio: number;
  /** Moves the motif to the bottom right and darkens the artwork for `inverseForeground` text. */
  hasText?: boolean;
  /** Replaces the style that is derived from `item`. */
  coverStyle?: CoverStyle;
}

/** Fills its parent with the item's generated artwork, for heroes, banners and quote cards. */
export const CoverBackdrop = memo(function CoverBackdrop({
  item,
  aspectRatio,
  hasText,
  coverStyle = selectCoverStyle(item),
}: CoverBackdropProps) {
  const size = { width: LAYOUT_WIDTH, height: Math.round(LAYOUT_WIDTH / aspectRatio) };
  if (!hasText) {
    return (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Artwork coverStyle={coverStyle} layout={size} />
      </View>
    );
  }

  const paletteName = DARK_PALETTE_NAMES[coverStyle.paletteName] ?? coverStyle.paletteName;
  const { shade } = PALETTES[paletteName];
  const radius = Math.min(58, size.height * 0.26);
  const anchor = { x: size.width * 0.78, y: size.height - radius * 1.45, radius };
  const textArea = { right: size.width * 0.6, bottom: size.height };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Artwork coverStyle={{ ...coverStyle, paletteName }} layout={{ ...size, anchor, textArea }} />
      <LinearGradient
        colors={[`${shade}99`, `${shade}73`, `${shade}00`]}
        locations={[0, 0.5, 0.85]}
        start={{ x: 0, y: 0.35 }}
        end={{ x: 1, y: 0.65 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

/** Returns a `Screen` tint that matches the item's generated cover. */
export function getCoverTint(item: Pick<CoverItem, 'id' | 'topics'>, { isDark }: Theme): string {
  const palette = PALETTES[selectCoverStyle(item).paletteName];
  if (isDark) return palette.shade;
  return `${palette.end}${palette.isLight ? '99' : '40'}`;
}

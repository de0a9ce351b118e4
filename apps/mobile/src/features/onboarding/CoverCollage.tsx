import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentType } from '@/components/contentTypes';
import type { PaletteName } from '@/components/cover/palettes';
import type { MotifName } from '@/components/cover/renderArtwork';
import { CoverArt } from '@/components/CoverArt';
import { spacing, useTheme } from '@/theme';

const COVER_WIDTH = 132;

type CollageCover = [
  type: ContentType,
  title: string,
  palette: PaletteName,
  motif: MotifName,
  author?: string,
];

const COLUMNS: { offset: number; covers: CollageCover[] }[] = [
  {
    offset: 60,
    covers: [
      ['podcast', 'Night Sky Notes', 'navy', 'orbits'],
      ['book', 'Self-Reliance', 'pink', 'peaks', 'Ralph W. Emerson'],
      ['podcast', 'Common Threads', 'yellow', 'tiles'],
      ['podcast', 'Deep Water', 'blue', 'waves'],
    ],
  },
  {
    offset: 0,
    covers: [
      ['podcast', 'Field Season', 'lime', 'peaks'],
      ['podcast', 'Mind at Work', 'purple', 'eye'],
      ['book', 'Meditations', 'orange', 'arches', 'Marcus Aurelius'],
      ['podcast', 'Night Sky Notes', 'blue', 'orbits'],
    ],
  },
  {
    offset: -20,
    covers: [
      ['podcast', 'The Slow Question', 'violet', 'sunrise'],
      ['book', 'Walden', 'green', 'leaves', 'Henry D. Thoreau'],
      ['podcast', 'Form and Colour', 'pink', 'tiles'],
      ['podcast', 'Empires in Brief', 'yellow', 'rays'],
    ],
  },
  {
    offset: 50,
    covers: [
      ['book', 'The Wealth of Nations', 'navy', 'steps', 'Adam Smith'],
      ['podcast', 'Small Steps Daily', 'blue', 'steps'],
      ['book', 'Enchiridion', 'yellow', 'balance', 'Epictetus'],
    ],
  },
];

/** The Welcome screen's background illustration. */
export const CoverCollage = memo(function CoverCollage() {
  const { inverseBackground } = useTheme().colors;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.columns}>
        {COLUMNS.map(({ offset, covers }) => (
          <View key={offset} style={[styles.column, { marginTop: offset }]}>
            {covers.map(([type, title, paletteName, motifName, creator], seed) => (
              <CoverArt
                key={title}
                item={{ id: title, type, title, creator, topics: [] }}
                coverStyle={{ paletteName, motifName, seed }}
                width={COVER_WIDTH}
              />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[`${inverseBackground}f2`, `${inverseBackground}00`]}
        style={styles.statusBarOverlay}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', overflow: 'hidden' },
  columns: {
    flexDirection: 'row',
    gap: spacing.gap,
    marginTop: -66,
    transform: [{ rotate: '-12deg' }],
  },
  column: { gap: spacing.gap },
  statusBarOverlay: { position: 'absolute', top: 0, right: 0, left: 0, height: 120 },
});

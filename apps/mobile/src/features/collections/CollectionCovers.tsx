import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/api/generated/schema';
import { Badge } from '@/components/Badge';
import { CoverArt, getCoverAspectRatio } from '@/components/CoverArt';
import { Icon } from '@/components/Icon';
import { spacing, tones, useTheme, type Tone } from '@/theme';

import type { Collection } from './hooks';

const BACKGROUND_TONES: Tone[] = ['accent', 'wiki', 'video', 'podcast', 'book'];
const SIDE_ROTATION_DEG = 11;

function selectTone({ id, readOnly }: Collection): Tone {
  const index = id.charCodeAt(0) % BACKGROUND_TONES.length;
  return readOnly ? 'neutral' : (BACKGROUND_TONES[index] ?? 'accent');
}

/** Books keep their shape; wider covers are cropped to a square. */
function getCoverSize(card: Card, size: number) {
  return card.type === 'book'
    ? { width: size * getCoverAspectRatio('book'), height: size }
    : { width: size * 0.82, height: size * 0.82 };
}

/** A fan of the first three available covers. `height` also scales them. */
export function CollectionCovers({
  collection,
  height,
}: {
  collection: Collection;
  height: number;
}) {
  const { colors } = useTheme();
  const tone = tones[selectTone(collection)];
  const [frontCard, ...sideCards] = collection.cards.filter((card) => card.available).slice(0, 3);

  return (
    <View style={[styles.panel, { height, backgroundColor: colors[tone.background] }]}>
      <View style={[styles.covers, collection.readOnly && styles.dimmed]}>
        {sideCards.map((card, index) => {
          const direction = index === 0 ? -1 : 1;
          const transform = [
            { translateX: direction * height * 0.24 },
            { translateY: height * 0.03 },
            { rotate: `${direction * SIDE_ROTATION_DEG}deg` },
          ];
          return (
            <CoverArt
              key={card.id}
              item={card}
              {...getCoverSize(card, height * 0.58)}
              hasTitle={false}
              style={[styles.sideCover, { transform }]}
            />
          );
        })}
        {frontCard ? (
          <CoverArt
            item={frontCard}
            {...getCoverSize(frontCard, height * 0.7)}
            hasTitle={frontCard.type !== 'video'}
            style={styles.frontCover}
          />
        ) : (
          <Icon icon={FolderOpen} size={height * 0.28} color={tone.foreground} />
        )}
      </View>
      {collection.readOnly && (
        <Badge label="Read-only" icon={Lock} tone="strong" style={styles.badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: 18, overflow: 'hidden' },
  covers: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
  sideCover: { position: 'absolute' },
  frontCover: { boxShadow: '0 6px 12px rgba(0, 0, 0, 0.28)' },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { View } from 'react-native';

import type { SavedHighlight } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { ContentTypeCaption } from '@/components/ContentRow';
import { CoverThumbnail } from '@/components/CoverArt';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SurfaceCard } from '@/components/SurfaceCard';
import { Touchable } from '@/components/Touchable';
import { formatHighlightLocation, formatHighlightQuote } from '@/features/highlights/highlightText';
import { useHighlightSheet } from '@/features/highlights/useHighlightSheet';
import { openItem } from '@/features/navigation/openItem';
import { ShareButton } from '@/features/sharing/ShareButton';
import { selectCardsById } from '@/features/sync/selectors';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles, radii, spacing } from '@/theme';

/** Extends a one-line quote into the card's padding, to the minimum touch target. */
const PASSAGE_HIT_SLOP = { top: 14, bottom: 8 };

export const HighlightCard = memo(function HighlightCard({
  highlight,
}: {
  highlight: SavedHighlight;
}) {
  const styles = useStyles();
  const card = useAppSelector((state) => selectCardsById(state)[highlight.itemId]);
  const { openHighlight } = useHighlightSheet();
  if (!card) return null;

  const openSheet = () => openHighlight(highlight);
  const openPassage = card.available ? () => openItem(card.id, highlight) : openSheet;

  return (
    <SurfaceCard testID="highlight-card" style={styles.card}>
      <Touchable
        hitSlop={PASSAGE_HIT_SLOP}
        onPress={openPassage}
        onLongPress={openSheet}
        style={styles.passage}
      >
        <AppText weight="semiBold" color="foregroundStrong" numberOfLines={8} style={styles.quote}>
          {formatHighlightQuote(highlight)}
        </AppText>
        {highlight.note ? (
          <View style={styles.note}>
            <Icon icon={PenLine} size={16} color="bookForeground" />
            <AppText variant="bodySmall" numberOfLines={4} style={styles.noteText}>
              {highlight.note}
            </AppText>
          </View>
        ) : null}
      </Touchable>
      <ListRow
        title={card.title}
        titleVariant="controlLabel"
        subtitle={
          card.available ? (
            <ContentTypeCaption type={card.type} detail={formatHighlightLocation(highlight)} />
          ) : (
            'No longer available'
          )
        }
        leading={<CoverThumbnail item={card} size={36} />}
        onPress={openPassage}
        style={styles.source}
        trailing={
          <>
            {card.available && (
              <ShareButton
                key={highlight.id}
                card={card}
                highlight={highlight}
                variant="plain"
                size={36}
              />
            )}
            <IconButton
              icon={Ellipsis}
              label="Edit highlight"
              variant="plain"
              size={36}
              onPress={openSheet}
            />
          </>
        }
      />
    </SurfaceCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingTop: 14, paddingBottom: 2 },
  passage: { gap: spacing.sm },
  quote: { fontSize: 16, lineHeight: 23 },
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: 7,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.controlBackground,
  },
  noteText: { flex: 1 },
  source: { marginRight: -spacing.sm },
}));

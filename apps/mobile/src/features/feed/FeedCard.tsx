import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ContentTypeBadge } from '@/components/ContentTypeBadge';
import { selectCoverStyle } from '@/components/cover/coverStyle';
import { CoverArt, CoverImage } from '@/components/CoverArt';
import { CoverBackdrop } from '@/components/CoverBackdrop';
import { Icon } from '@/components/Icon';
import { SurfaceCard } from '@/components/SurfaceCard';
import { Touchable } from '@/components/Touchable';
import { DownloadedMark } from '@/features/downloads/DownloadedMark';
import { openItem } from '@/features/navigation/openItem';
import { formatItemLength } from '@/formatting';
import { spacing, useIsNarrow } from '@/theme';

import { getCardLabel } from './cardLabel';
import { FeedCardActions } from './FeedCardActions';
import type { FeedEntry } from './feedEntries';

const COVER_WIDTHS = { podcast: 76, book: 56, video: 128, wiki: 128 };
/** Below this window width the covers shrink to leave room for the title. */
const MIN_WIDTH_FOR_FULL_COVER = 350;
const SMALL_COVER_SCALE = 0.7;
const BANNER_ASPECT_RATIO = 2.5;

interface FeedCardProps extends FeedEntry {
  onLayoutChange: () => void;
}

export const FeedCard = memo(function FeedCard({
  card,
  isLarge,
  hasAlternateCover,
  onLayoutChange,
}: FeedCardProps) {
  const isNarrow = useIsNarrow();
  const coverScale = useIsNarrow(MIN_WIDTH_FOR_FULL_COVER) ? SMALL_COVER_SCALE : 1;
  const coverItem = hasAlternateCover ? { ...card, coverUrl: null } : card;
  const coverStyle = hasAlternateCover ? selectCoverStyle(card, 1) : undefined;

  const title = (
    <View style={isNarrow && styles.fullWidthTitle}>
      <AppText variant="titleSmall" numberOfLines={3} style={styles.title}>
        {card.title}
      </AppText>
      {card.type === 'book' && card.creator ? (
        <AppText variant="caption" numberOfLines={1}>
          {card.creator}
        </AppText>
      ) : null}
    </View>
  );

  return (
    <SurfaceCard testID="feed-card" style={styles.card}>
      <Touchable
        aria-label={getCardLabel(card)}
        accessibilityHint={card.teaserText}
        onPress={() => openItem(card.id)}
      >
        {isLarge && (
          <View style={styles.banner}>
            <CoverBackdrop item={card} aspectRatio={BANNER_ASPECT_RATIO} coverStyle={coverStyle} />
            {/* Podcast and book images carry lettering that a wide crop would cut. */}
            {(card.type === 'video' || card.type === 'wiki') && <CoverImage item={coverItem} />}
          </View>
        )}
        <View style={[styles.summary, isNarrow && styles.narrowSummary]}>
          <View style={styles.heading}>
            <ContentTypeBadge type={card.type} detail={formatItemLength(card)} />
            {!isNarrow && title}
          </View>
          {!isLarge && (
            <CoverArt
              item={coverItem}
              width={Math.round(COVER_WIDTHS[card.type] * coverScale)}
              coverStyle={coverStyle}
            />
          )}
        </View>
        {isNarrow && title}
        {card.teaserText ? (
          <AppText variant="bodySmall" numberOfLines={2} style={styles.teaser}>
            {card.teaserText}
          </AppText>
        ) : null}
      </Touchable>
      <View style={styles.footer}>
        <View style={[styles.reason, isNarrow && styles.fullWidthReason]}>
          <Icon icon={Sparkles} size={13} color="linkForeground" />
          <AppText variant="caption" numberOfLines={2} style={styles.reasonText}>
            {card.reason}
          </AppText>
        </View>
        <DownloadedMark itemId={card.id} />
        <FeedCardActions card={card} onLayoutChange={onLayoutChange} />
      </View>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm, padding: 0 },
  banner: {
    aspectRatio: BANNER_ASPECT_RATIO,
    margin: 6,
    marginBottom: 0,
    borderRadius: 18,
    overflow: 'hidden',
  },
  summary: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingTop: spacing.md,
    paddingRight: spacing.md,
    paddingLeft: spacing.lg,
  },
  narrowSummary: { alignItems: 'center' },
  heading: { flex: 1 },
  title: { marginTop: 6 },
  fullWidthTitle: { paddingHorizontal: spacing.lg },
  teaser: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 5,
    marginTop: -spacing.xs,
    paddingRight: 6,
    paddingLeft: spacing.lg,
  },
  reason: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 6,
  },
  fullWidthReason: { flexBasis: '100%', paddingTop: spacing.gap, paddingBottom: 0 },
  reasonText: { flex: 1 },
});

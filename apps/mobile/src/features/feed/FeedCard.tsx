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
import { spacing } from '@/theme';

import { getCardLabel } from './cardLabel';
import { FeedCardActions } from './FeedCardActions';
import type { FeedEntry } from './feedEntries';

const COVER_WIDTHS = { podcast: 76, book: 56, video: 112, wiki: 112 };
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
  const coverItem = hasAlternateCover ? { ...card, coverUrl: null } : card;
  const coverStyle = hasAlternateCover ? selectCoverStyle(card, 1) : undefined;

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
        <View style={styles.summary}>
          <View style={styles.heading}>
            <ContentTypeBadge type={card.type} detail={formatItemLength(card)} />
            <AppText variant="titleSmall" numberOfLines={3} style={styles.title}>
              {card.title}
            </AppText>
            {card.type === 'book' && card.creator ? (
              <AppText variant="caption" numberOfLines={1}>
                {card.creator}
              </AppText>
            ) : null}
          </View>
          {!isLarge && (
            <CoverArt item={coverItem} width={COVER_WIDTHS[card.type]} coverStyle={coverStyle} />
          )}
        </View>
        {card.teaserText ? (
          <AppText variant="bodySmall" numberOfLines={2} style={styles.teaser}>
            {card.teaserText}
          </AppText>
        ) : null}
      </Touchable>
      <View style={styles.footer}>
        <Icon icon={Sparkles} size={13} color="linkForeground" />
        <AppText variant="caption" numberOfLines={2} style={styles.reason}>
          {card.reason}
        </AppText>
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
  heading: { flex: 1, gap: 2 },
  title: { marginTop: 5 },
  teaser: { marginTop: 6, paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingRight: 6,
    paddingBottom: 2,
    paddingLeft: spacing.lg,
  },
  reason: { flex: 1 },
});

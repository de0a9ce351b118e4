import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ItemSegment } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { SectionHeading } from '@/components/SectionHeading';
import { SurfaceCard } from '@/components/SurfaceCard';
import { getLockedCount, getSegments, type ItemContent } from '@/features/item/itemContent';
import { openPaywall } from '@/features/navigation/openPaywall';
import { HighlightScope } from '@/features/reading/HighlightScope';
import { formatCount } from '@/formatting';
import { spacing, tones } from '@/theme';

import { HighlightButton } from './HighlightButton';

const CARD_WIDTH_RATIO = 0.75;
const CARD_TONES = ['book', 'accent', 'wiki', 'podcast', 'video'] as const;
const LONG_TAKEAWAY_LENGTH = 120;

interface TakeawayCarouselProps {
  content: ItemContent;
  /** The takeaway to scroll to. */
  targetId?: string;
  isPreview: boolean;
}

export function TakeawayCarousel({ content, targetId, isPreview }: TakeawayCarouselProps) {
  const takeaways = getSegments(content, 'takeaway');
  const lockedCount = getLockedCount(content, 'takeaway');
  const totalCount = takeaways.length + lockedCount;
  const width = Math.round(useWindowDimensions().width * CARD_WIDTH_RATIO);
  const pageWidth = width + spacing.gap;
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const targetIndex = takeaways.findIndex(({ id }) => id === targetId);

  useEffect(() => {
    if (targetIndex > 0) scrollRef.current?.scrollTo({ x: targetIndex * pageWidth });
  }, [pageWidth, targetIndex]);

  if (totalCount === 0) return null;
  return (
    <View>
      <SectionHeading
        title="Key takeaways"
        trailing={<AppText variant="caption">{`${pageIndex + 1} of ${totalCount}`}</AppText>}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setPageIndex(
            Math.max(0, Math.min(totalCount - 1, Math.round(contentOffset.x / pageWidth))),
          )
        }
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {takeaways.map((takeaway) => (
          <TakeawayCard key={takeaway.id} takeaway={takeaway} width={width}>
            {!isPreview && (
              <HighlightScope card={content.item} segment={takeaway}>
                <HighlightButton text={takeaway.body ?? ''} />
              </HighlightScope>
            )}
          </TakeawayCard>
        ))}
        {lockedCount > 0 && <LockedTakeawaysCard lockedCount={lockedCount} width={width} />}
      </ScrollView>
    </View>
  );
}

interface TakeawayCardProps {
  takeaway: ItemSegment;
  width: number;
  /** Shown beside the number. */
  children: ReactNode;
}

function TakeawayCard({ takeaway: { order, body }, width, children }: TakeawayCardProps) {
  const tone = CARD_TONES[order % CARD_TONES.length] ?? 'book';
  const isLong = (body?.length ?? 0) > LONG_TAKEAWAY_LENGTH;
  return (
    <SurfaceCard testID="takeaway" tone={tone} style={[styles.card, { width }]}>
      <View style={styles.cardHeader}>
        <AppText variant="overline" color={tones[tone].foreground}>
          {`Takeaway ${order + 1}`}
        </AppText>
        {children}
      </View>
      <AppText variant={isLong ? 'subtitle' : 'titleSmall'}>{body}</AppText>
    </SurfaceCard>
  );
}

function LockedTakeawaysCard({ lockedCount, width }: { lockedCount: number; width: number }) {
  const label = formatCount(lockedCount, 'more takeaway');
  return (
    <SurfaceCard
      aria-label={`Unlock ${label}`}
      onPress={() => openPaywall('chapter_locked')}
      style={[styles.lockedCard, { width }]}
    >
      <IconTile icon={Lock} tone="premium" size={44} />
      <View style={styles.lockedText}>
        <AppText variant="titleSmall">{label}</AppText>
        <AppText variant="bodySmall" weight="bold" color="linkForeground">
          Unlock with Premium
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.gap, paddingHorizontal: spacing.lg },
  card: { paddingTop: spacing.sm },
  cardHeader: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
  },
  lockedCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lockedText: { flex: 1, gap: 2 },
});

import Highlighter from 'lucide-react-native/icons/highlighter';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';

import type { Card, ItemSegment } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { SurfaceCard } from '@/components/SurfaceCard';
import { Touchable } from '@/components/Touchable';
import { useHighlightSheet } from '@/features/highlights/useHighlightSheet';
import { useItemHighlights } from '@/features/sync/hooks';
import { formatCount, formatTimestamp } from '@/formatting';
import { spacing } from '@/theme';

import { getLockedCount, getSegments, type ItemContent } from './itemContent';
import { LockedSegmentsRow, TimestampChip } from './SegmentRow';

interface InsightListProps {
  content: ItemContent;
  onSeek: (positionSec: number) => void;
}

export function InsightList({ content, onSeek }: InsightListProps) {
  const insights = getSegments(content, 'insight');
  const lockedCount = getLockedCount(content, 'insight');
  if (insights.length === 0 && lockedCount === 0) {
    return (
      <EmptyState
        isCompact
        icon={Lightbulb}
        title="No insights"
        message="Insights come from a transcript, and this one has none."
      />
    );
  }

  return (
    <View style={styles.list}>
      {insights.map((insight) => (
        <InsightCard key={insight.id} card={content.item} insight={insight} onSeek={onSeek} />
      ))}
      {lockedCount > 0 && (
        <ListGroup>
          <LockedSegmentsRow
            label={formatCount(lockedCount, 'more insight')}
            paywallReason="insights_locked"
          />
        </ListGroup>
      )}
    </View>
  );
}

interface InsightCardProps extends Pick<InsightListProps, 'onSeek'> {
  card: Card;
  insight: ItemSegment;
}

function InsightCard({ card, insight, onSeek }: InsightCardProps) {
  const { id, title, body, startSec, order } = insight;
  const { openHighlight, createHighlight } = useHighlightSheet();
  const highlight = useItemHighlights(card.id).find(({ segmentId }) => segmentId === id);

  return (
    <SurfaceCard testID="insight" style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={Lightbulb} tone="book" size={28} />
        <AppText variant={title ? 'label' : 'overline'} style={styles.title}>
          {title ?? `Insight ${order + 1}`}
        </AppText>
        {startSec !== null && (
          <Touchable
            aria-label={`Play from ${formatTimestamp(startSec)}`}
            hitSlop={spacing.sm}
            onPress={() => onSeek(startSec)}
          >
            <TimestampChip startSec={startSec} />
          </Touchable>
        )}
        <IconButton
          icon={Highlighter}
          label={highlight ? 'Open highlight' : 'Highlight this insight'}
          variant={highlight ? 'tinted' : 'plain'}
          size={32}
          onPress={() =>
            highlight
              ? openHighlight(highlight)
              : createHighlight(card, { segmentId: id, text: body ?? '', startSec })
          }
        />
      </View>
      <AppText color="foregroundStrong">{body}</AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

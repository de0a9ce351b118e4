import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemSegment } from '@/api/generated/schema';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Touchable } from '@/components/Touchable';
import { getLockedCount, getSegments, type ItemContent } from '@/features/item/itemContent';
import { LockedSegmentsRow, TimestampChip } from '@/features/item/SegmentRow';
import { useActiveSegmentIndex } from '@/features/item/useActiveSegmentIndex';
import type { MediaClock } from '@/features/player/mediaClock';
import { formatCount, formatTimestamp } from '@/formatting';
import { spacing } from '@/theme';

const ROW_HEIGHT = 50;

interface BreakdownProps {
  content: ItemContent;
  clock: MediaClock;
  /** The part that is expanded at first. */
  initialPartId?: string;
  onSeek: (positionSec: number) => void;
}

export function Breakdown({ content, clock, initialPartId, onSeek }: BreakdownProps) {
  const parts = getSegments(content, 'breakdown');
  const lockedCount = getLockedCount(content, 'breakdown');
  const [expandedIds, setExpandedIds] = useState(initialPartId ? [initialPartId] : []);
  const activeIndex = useActiveSegmentIndex(content, 'breakdown', clock);
  if (parts.length + lockedCount === 0) return null;

  const isAllExpanded = parts.every(({ id }) => expandedIds.includes(id));
  const toggleAll = () => setExpandedIds(isAllExpanded ? [] : parts.map(({ id }) => id));
  const togglePart = (id: string) =>
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  return (
    <View>
      <SectionHeading
        title="Breakdown"
        action={
          parts.length > 1
            ? { label: isAllExpanded ? 'Collapse all' : 'Expand all', onPress: toggleAll }
            : undefined
        }
      />
      <ListGroup>
        {parts.map((part, index) => (
          <BreakdownRow
            key={part.id}
            part={part}
            isActive={index === activeIndex}
            isExpanded={expandedIds.includes(part.id)}
            onToggle={() => togglePart(part.id)}
            onSeek={onSeek}
          />
        ))}
        {lockedCount > 0 && (
          <LockedSegmentsRow
            label={formatCount(lockedCount, 'more part')}
            paywallReason="breakdown_locked"
          />
        )}
      </ListGroup>
    </View>
  );
}

interface BreakdownRowProps extends Pick<BreakdownProps, 'onSeek'> {
  part: ItemSegment;
  isActive: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

function BreakdownRow({ part, isActive, isExpanded, onToggle, onSeek }: BreakdownRowProps) {
  const { startSec, title, body, order } = part;
  return (
    <View testID="breakdown-part" style={styles.row}>
      {startSec !== null && (
        <Touchable
          aria-label={`Play from ${formatTimestamp(startSec)}`}
          onPress={() => onSeek(startSec)}
          style={styles.timestamp}
        >
          <TimestampChip startSec={startSec} isActive={isActive} />
        </Touchable>
      )}
      <View style={styles.text}>
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.titleRow}>
          <AppText
            variant="label"
            color={isActive ? 'linkForeground' : undefined}
            numberOfLines={isExpanded ? undefined : 2}
            style={styles.text}
          >
            {title ?? `Part ${order + 1}`}
          </AppText>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="foregroundDefault" />
        </Touchable>
        {isExpanded && <AppText style={styles.body}>{body}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  timestamp: { minHeight: ROW_HEIGHT, justifyContent: 'center' },
  text: { flex: 1 },
  titleRow: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  body: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});

import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import type { AdminSegment } from '@/api/generated/schema';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { formatTimestamp, joinDetails } from '@/formatting';
import { MIN_TOUCH_TARGET } from '@/theme';

import { useUpdateSegmentMutation } from '../api/itemsApi';
import { reportFailure } from '../reportFailure';
import { describeNarration } from './NarrationRow';

/** Enough to proofread a takeaway or an insight without opening it. */
const MAX_TEXT_LINES = 8;
const EXCERPT_LENGTH = 160;

export function getSegmentLabel({ title, body }: AdminSegment): string {
  return title ?? body.slice(0, EXCERPT_LENGTH);
}

function describeSegment(segment: AdminSegment): string {
  const { kind, title, body, speaker, startSec, chapterOrder } = segment;
  if (kind === 'chapter') return describeNarration(segment);
  return joinDetails(
    startSec !== null && formatTimestamp(startSec),
    chapterOrder !== null && `Chapter ${chapterOrder + 1}`,
    speaker,
    title && body.slice(0, EXCERPT_LENGTH),
  );
}

interface EditableSegmentRowProps {
  itemId: string;
  segment: AdminSegment;
  onEdit: () => void;
}

export function EditableSegmentRow({ itemId, segment, onEdit }: EditableSegmentRowProps) {
  const [updateSegment, { isLoading }] = useUpdateSegmentMutation();
  const { id: segmentId, locked, premium } = segment;
  const label = getSegmentLabel(segment);

  function togglePremium(): void {
    if (locked && !premium) return void toast('This is past the free limit, so it stays Premium');
    updateSegment({ itemId, segmentId, changes: { premium: !premium } })
      .unwrap()
      .catch(reportFailure);
  }

  return (
    <ListRow
      testID="segment-row"
      title={segment.title ?? segment.body}
      maxTitleLines={segment.kind === 'section' ? 3 : MAX_TEXT_LINES}
      titleVariant={segment.title ? 'label' : 'bodySmall'}
      subtitle={describeSegment(segment)}
      accessibilityLabel={`Edit ${label}`}
      onPress={onEdit}
      trailing={
        <Touchable
          role="switch"
          aria-label={`Premium: ${label}`}
          aria-checked={locked}
          haptic="selection"
          disabled={isLoading}
          onPress={togglePremium}
          style={styles.tier}
        >
          {locked ? (
            <Badge label="Premium" icon={Lock} tone="accent" />
          ) : (
            <Badge label="Free" icon={LockOpen} tone="success" />
          )}
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  tier: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});

import Flag from 'lucide-react-native/icons/flag';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { getLockedCount, getSegments, type ItemContent } from '@/features/item/itemContent';
import { LockedSegmentsRow, SegmentRow } from '@/features/item/SegmentRow';
import { useActiveSegmentIndex } from '@/features/item/useActiveSegmentIndex';
import type { MediaClock } from '@/features/player/mediaClock';
import { formatCount } from '@/formatting';

interface KeyMomentListProps {
  content: ItemContent;
  clock: MediaClock;
  onSeek: (positionSec: number) => void;
}

export function KeyMomentList({ content, clock, onSeek }: KeyMomentListProps) {
  const moments = getSegments(content, 'key_moment');
  const lockedCount = getLockedCount(content, 'key_moment');
  const activeIndex = useActiveSegmentIndex(content, 'key_moment', clock);

  if (moments.length === 0 && lockedCount === 0) {
    return (
      <EmptyState
        isCompact
        icon={Flag}
        title="No key moments"
        message="Tap Save passage while you listen to mark your own."
      />
    );
  }
  return (
    <ListGroup>
      {moments.map(({ id, title, body, startSec }, index) => (
        <SegmentRow
          key={id}
          testID="key-moment"
          title={title ?? body ?? ''}
          subtitle={title ? body : null}
          startSec={startSec}
          isActive={index === activeIndex}
          onPress={() => onSeek(startSec ?? 0)}
        />
      ))}
      {lockedCount > 0 && (
        <LockedSegmentsRow
          label={formatCount(lockedCount, 'more key moment')}
          paywallReason="moments_locked"
        />
      )}
    </ListGroup>
  );
}

import type { Card, Citation, SegmentKind } from '@/api/generated/schema';
import { openItem } from '@/features/navigation/openItem';
import { formatTimestamp } from '@/formatting';

/** Where a search passage or a citation is in its item. Every field is null for the summary. */
type Position = Omit<Citation, 'number' | 'itemId'>;

const SEGMENT_LABELS: Partial<Record<SegmentKind, string>> = {
  insight: 'Insights',
  takeaway: 'Key takeaways',
  breakdown: 'Breakdown',
  transcript_line: 'Transcript',
  section: 'Introduction',
};

export function hasTimestamp(position: Position): position is Position & { startSec: number } {
  return position.startSec !== null;
}

/** "Play from 1:35", "Open chapter 2", or the title of the section. */
export function formatPosition(type: Card['type'], position: Position): string {
  const { chapterNumber, sectionTitle, segmentKind } = position;
  if (hasTimestamp(position)) {
    return `${type === 'video' ? 'Watch' : 'Play'} from ${formatTimestamp(position.startSec)}`;
  }
  if (chapterNumber !== null) return `Open chapter ${chapterNumber}`;
  const summaryLabel = type === 'wiki' ? 'Introduction' : 'Summary';
  return sectionTitle ?? (segmentKind && SEGMENT_LABELS[segmentKind]) ?? summaryLabel;
}

export function openPosition(itemId: string, position: Position): void {
  const { segmentId, startSec } = position;
  openItem(itemId, { segmentId, startSec, autoplay: hasTimestamp(position) });
}

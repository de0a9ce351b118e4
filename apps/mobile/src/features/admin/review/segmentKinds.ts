import type { AdminItem, AdminSegment, ItemType, SegmentKind } from '@/api/generated/schema';

interface SegmentKindRules {
  name: string;
  pluralName: string;
  title?: 'required' | 'optional';
  startTime?: 'required' | 'optional';
  /** Whether a title alone is enough. */
  isBodyOptional?: boolean;
  /** Other kinds follow their start times or their chapters. */
  isReorderable?: boolean;
}

const TIMED_HEADING = { title: 'required', startTime: 'required', isBodyOptional: true } as const;

export const SEGMENT_KINDS: Record<SegmentKind, SegmentKindRules> = {
  key_moment: { name: 'key moment', pluralName: 'Key moments', ...TIMED_HEADING },
  breakdown: { name: 'part', pluralName: 'Breakdown', ...TIMED_HEADING },
  insight: {
    name: 'insight',
    pluralName: 'Insights',
    title: 'optional',
    startTime: 'optional',
    isReorderable: true,
  },
  transcript_line: { name: 'line', pluralName: 'Transcript', startTime: 'required' },
  takeaway: { name: 'takeaway', pluralName: 'Takeaways', title: 'optional', isReorderable: true },
  chapter: { name: 'chapter', pluralName: 'Chapters', title: 'required', isReorderable: true },
  chapter_highlight: { name: 'highlight', pluralName: 'Chapter highlights' },
  section: {
    name: 'section',
    pluralName: 'Sections',
    title: 'optional',
    isBodyOptional: true,
    isReorderable: true,
  },
};

/** The kinds that have a tab on the Review screen. */
export const TAB_KINDS: Record<ItemType, [SegmentKind, ...SegmentKind[]]> = {
  podcast: ['key_moment', 'insight'],
  video: ['breakdown', 'insight'],
  book: ['takeaway', 'chapter'],
  wiki: ['section'],
};

export function filterSegments(item: AdminItem, kind: SegmentKind): AdminSegment[] {
  return item.segments.filter((segment) => segment.kind === kind);
}

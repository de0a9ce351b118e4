import type { Item, ItemSegment, SegmentList } from '@/api/generated/schema';

export type SegmentKind = ItemSegment['kind'];

export interface ItemContent {
  item: Item;
  segmentList: SegmentList;
}

export function getSegments({ segmentList }: ItemContent, kind: SegmentKind): ItemSegment[] {
  return segmentList.items.filter((segment) => segment.kind === kind);
}

export function getLockedCount({ segmentList }: ItemContent, kind: SegmentKind): number {
  return segmentList.lockedCounts[kind] ?? 0;
}

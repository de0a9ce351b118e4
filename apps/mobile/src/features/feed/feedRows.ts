import type { FeedEntry } from './feedEntries';
import type { Feed } from './useFeed';

type SectionName = 'header' | 'filter' | 'continue' | 'featured' | 'heading';

export type FeedRow = SectionName | FeedEntry;

export const FILTER_ROW_INDEX = 1;

export function buildFeedRows({
  entries,
  continueCards,
  featuredCards,
}: Pick<Feed, 'entries' | 'continueCards' | 'featuredCards'>): FeedRow[] {
  const rows: FeedRow[] = ['header', 'filter'];
  if (!entries) return rows;
  if (continueCards.length > 0) rows.push('continue');
  if (featuredCards.length > 0) rows.push('featured');
  if (entries.length > 0) rows.push('heading');
  return rows.concat(entries);
}

export function getRowKey(row: FeedRow): string {
  return typeof row === 'string' ? row : row.card.id;
}

/** Rows of the same type recycle each other's views. */
export function getRowType(row: FeedRow): string {
  if (typeof row === 'string') return row;
  return row.isLarge ? 'largeCard' : 'compactCard';
}

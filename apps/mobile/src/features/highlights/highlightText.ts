import type { SavedHighlight } from '@/api/generated/schema';
import { formatTimestamp } from '@/formatting';

/** "7:52", "Chapter 2", or an empty string. */
export function formatHighlightLocation({ startSec, chapterOrder }: SavedHighlight): string {
  if (typeof chapterOrder === 'number') return `Chapter ${chapterOrder + 1}`;
  return startSec === null ? '' : formatTimestamp(startSec);
}

/** The text in quotation marks, or a description of a highlight that is only a timestamp. */
export function formatHighlightQuote(highlight: SavedHighlight): string {
  return highlight.text
    ? `“${highlight.text}”`
    : `The moment at ${formatHighlightLocation(highlight)}`;
}

import { format } from 'date-fns/format';
import * as Linking from 'expo-linking';

import type { Card, SavedHighlight } from '@/api/generated/schema';
import { CONTENT_TYPES } from '@/components/contentTypes';
import { formatHighlightLocation, formatHighlightQuote } from '@/features/highlights/highlightText';
import { formatCount, joinDetails } from '@/formatting';

const DATE_FORMAT = 'MMM d, yyyy';

/** Escapes inline syntax, HTML, and the markers that start a block. */
function escapeMarkdown(text: string): string {
  return text
    .trim()
    .replace(/[\\`*_[\]<>&~|#]/g, '\\$&')
    .replace(/^[ \t]+/gm, '')
    .replace(/^[-+=]/gm, '\\$&')
    .replace(/^(\d+)([.)])/gm, '$1\\$2');
}

function formatLink(label: string, card: Card, highlight?: SavedHighlight): string {
  const text = escapeMarkdown(label.replace(/\s+/g, ' '));
  if (!card.available) return text;
  const queryParams = {
    segmentId: highlight?.segmentId ?? undefined,
    startSec: highlight?.startSec?.toString(),
  };
  return `[${text}](${Linking.createURL(`item/${card.id}`, { queryParams })})`;
}

function formatHighlight(card: Card, highlight: SavedHighlight): string[] {
  const quote = escapeMarkdown(highlight.text || formatHighlightQuote(highlight));
  const location = formatHighlightLocation(highlight) || 'Passage';
  return [
    quote.replace(/^/gm, '> '),
    ...(highlight.note ? [`**Note:** ${escapeMarkdown(highlight.note)}`] : []),
    joinDetails(
      formatLink(location, card, highlight),
      `Saved ${format(highlight.createdAt, DATE_FORMAT)}`,
    ),
  ];
}

function compareByPosition(first: SavedHighlight, second: SavedHighlight): number {
  return (
    (first.chapterOrder ?? 0) - (second.chapterOrder ?? 0) ||
    (first.startSec ?? 0) - (second.startSec ?? 0) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

function formatItem(card: Card, highlights: SavedHighlight[]): string[] {
  const { label } = CONTENT_TYPES[card.type];
  return [
    `## ${formatLink(card.title, card)}`,
    escapeMarkdown(joinDetails(label, card.creator, !card.available && 'No longer available')),
    ...highlights.sort(compareByPosition).flatMap((highlight) => formatHighlight(card, highlight)),
  ];
}

/** Items appear in the order of their first entry in `highlights`, passages in the item's order. */
export function buildHighlightsMarkdown(
  highlights: SavedHighlight[],
  cardsById: Record<string, Card>,
): string {
  const highlightsByCard = new Map<Card, SavedHighlight[]>();
  for (const highlight of highlights) {
    const card = cardsById[highlight.itemId];
    if (!card) throw new Error(`cardsById has no card for item ${highlight.itemId}.`);
    const group = highlightsByCard.get(card) ?? [];
    group.push(highlight);
    highlightsByCard.set(card, group);
  }
  const blocks = [
    '# Tangent highlights',
    `${formatCount(highlights.length, 'highlight')}, exported ${format(Date.now(), DATE_FORMAT)}`,
    ...[...highlightsByCard].flatMap(([card, group]) => formatItem(card, group)),
  ];
  return `${blocks.join('\n\n')}\n`;
}

import type { Card } from '@/api/generated/schema';
import { CONTENT_TYPES } from '@/components/contentTypes';
import { formatItemLength } from '@/formatting';

/** What a screen reader announces for a card. */
export function getCardLabel(card: Card, detail = formatItemLength(card)): string {
  return [card.title, CONTENT_TYPES[card.type].label, card.creator, detail]
    .filter(Boolean)
    .join(', ');
}

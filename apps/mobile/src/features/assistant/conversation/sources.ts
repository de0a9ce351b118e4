import type { Card, Citation, Message } from '@/api/generated/schema';

export interface Source {
  card: Card;
  /** Undefined for a relevant item that no claim cites. */
  citation?: Citation;
}

/** One source per citation, then the uncited items. An item without a card is left out. */
export function listSources(message: Message, cardsById: Map<string, Card>): Source[] {
  const citedIds = new Set(message.citations.map(({ itemId }) => itemId));
  const references: { itemId: string; citation?: Citation }[] = [
    ...message.citations.map((citation) => ({ itemId: citation.itemId, citation })),
    ...message.itemIds.filter((itemId) => !citedIds.has(itemId)).map((itemId) => ({ itemId })),
  ];
  return references.flatMap(({ itemId, citation }) => {
    const card = cardsById.get(itemId);
    return card ? [{ card, citation }] : [];
  });
}

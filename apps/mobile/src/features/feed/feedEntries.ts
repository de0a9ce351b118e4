import type { Card, FeedCard } from '@/api/generated/schema';
import { selectCoverStyle } from '@/components/cover/coverStyle';

/** No item appears twice within this many cards. */
const REPEAT_WINDOW_SIZE = 50;
const LARGE_CARD_INTERVAL = 5;

export interface FeedEntry {
  card: FeedCard;
  isLarge: boolean;
  /** True when the card's own cover would look the same as the previous card's. */
  hasAlternateCover: boolean;
}

function getCoverKey(card: Card, isAlternate: boolean): string {
  if (card.coverUrl && !isAlternate) return card.coverUrl;
  const { paletteName, motifName } = selectCoverStyle(card, isAlternate ? 1 : 0);
  return `${paletteName} ${motifName}`;
}

export function buildFeedEntries(
  cards: FeedCard[],
  hiddenIds: ReadonlySet<string>,
  railIds: ReadonlySet<string>,
): FeedEntry[] {
  const entries: FeedEntry[] = [];
  // The size depends on the unfiltered index, so that hiding a card does not resize the others.
  cards.forEach((card, index) => {
    const isInRail = entries.length < REPEAT_WINDOW_SIZE && railIds.has(card.id);
    if (isInRail || hiddenIds.has(card.id)) return;
    const previous = entries.at(-1);
    entries.push({
      card,
      isLarge: (index + 1) % LARGE_CARD_INTERVAL === 0,
      hasAlternateCover:
        previous !== undefined &&
        getCoverKey(previous.card, previous.hasAlternateCover) === getCoverKey(card, false),
    });
  });
  return entries;
}

/** Returns the most recently seen ids, oldest first, without duplicates. */
export function appendSeenIds(seenIds: string[], visibleIds: string[]): string[] {
  return [...seenIds.filter((id) => !visibleIds.includes(id)), ...visibleIds].slice(
    -REPEAT_WINDOW_SIZE,
  );
}

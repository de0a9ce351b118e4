import { selectCoverStyle } from '@/components/cover/coverStyle';
import { buildCard } from '@/testing/factories';

import { appendSeenIds, buildFeedEntries } from './feedEntries';

const NO_IDS = new Set<string>();
const buildIds = (count) => Array.from({ length: count }, (_, index) => `item-${index}`);
const buildCards = (count) => buildIds(count).map((id) => buildCard({ id }));
const listIds = (entries) => entries.map(({ card }) => card.id);

test('a rail item is left out of the first 50 cards only', () => {
  const ids = listIds(buildFeedEntries(buildCards(60), NO_IDS, new Set(['item-3', 'item-55'])));
  expect(ids).not.toContain('item-3');
  expect(ids).toContain('item-55');
});

test('hiding a card does not change which cards are large', () => {
  const entries = buildFeedEntries(buildCards(10), new Set(['item-0']), NO_IDS);
  expect(listIds(entries.filter(({ isLarge }) => isLarge))).toEqual(['item-4', 'item-9']);
});

test('episodes of one show alternate between its image and generated artwork', () => {
  const cards = buildIds(3).map((id) =>
    buildCard({ id, coverUrl: 'https://example.com/show.jpg' }),
  );
  const entries = buildFeedEntries(cards, NO_IDS, NO_IDS);
  expect(entries.map(({ hasAlternateCover }) => hasAlternateCover)).toEqual([false, true, false]);
});

test('adjacent cards of one topic never show the same artwork', () => {
  const artworks = buildFeedEntries(buildCards(2000), NO_IDS, NO_IDS).map(
    ({ card, hasAlternateCover }) => {
      const { paletteName, motifName } = selectCoverStyle(card, hasAlternateCover ? 1 : 0);
      return `${paletteName} ${motifName}`;
    },
  );
  expect(artworks.filter((artwork, index) => artwork === artworks[index - 1])).toEqual([]);
});

test('the seen ids are the last 50, with a card seen again moved to the end', () => {
  const seenIds = appendSeenIds(buildIds(50), ['item-0', 'item-50']);
  expect(seenIds).toHaveLength(50);
  expect([seenIds[0], ...seenIds.slice(-2)]).toEqual(['item-2', 'item-0', 'item-50']);
});

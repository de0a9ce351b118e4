/** Tags a response so that it is refetched when the tier or one of `cards` changes. */
export function buildContentTags(cards: { id: string }[] = []) {
  return ['Tier' as const, ...cards.map(({ id }) => ({ type: 'Item' as const, id }))];
}

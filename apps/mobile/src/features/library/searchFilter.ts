import type { Card } from '@/api/generated/schema';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .toLowerCase();
}

/**
 * Returns a function that keeps the entries whose text contains every word of a query, ignoring
 * case and accents. The texts are normalized once, on the first non-empty query.
 */
export function createSearchFilter<Entry>(
  entries: Entry[],
  getText: (entry: Entry) => string,
): (query: string) => Entry[] {
  let normalizedTexts: string[] | undefined;
  return (query) => {
    const words = normalizeText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return entries;
    const texts = (normalizedTexts ??= entries.map((entry) => normalizeText(getText(entry))));
    return entries.filter((_entry, index) => words.every((word) => texts[index]?.includes(word)));
  };
}

export function getCardSearchText({ title, creator }: Card): string {
  return `${title} ${creator ?? ''}`;
}

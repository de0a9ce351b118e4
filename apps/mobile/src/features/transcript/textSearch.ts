const MIN_QUERY_LENGTH = 2;
const APOSTROPHES = /['’]/g;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;

/**
 * A case-insensitive pattern for the literal `query`, or null if it is too short. Straight and
 * curly apostrophes match each other. Its one group makes `split` return matches at odd indexes.
 */
export function buildSearchPattern(query: string): RegExp | null {
  const text = query.trim();
  if (text.length < MIN_QUERY_LENGTH) return null;
  const source = text.replace(REGEXP_SYNTAX, '\\$&').replace(APOSTROPHES, APOSTROPHES.source);
  return new RegExp(`(${source})`, 'i');
}

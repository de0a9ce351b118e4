import { useMemo, useState } from 'react';

import { buildSearchPattern } from './textSearch';
import type { TranscriptLine } from './transcriptLines';

export type TranscriptSearch = ReturnType<typeof useTranscriptSearch>;

export function useTranscriptSearch(lines: readonly TranscriptLine[], isOpen: boolean) {
  const [{ query, matchIndex }, setSearch] = useState({ query: '', matchIndex: 0 });
  const pattern = useMemo(() => (isOpen ? buildSearchPattern(query) : null), [isOpen, query]);
  const lineIndexes = useMemo(
    () => (pattern ? lines.flatMap(({ text }, index) => (pattern.test(text) ? index : [])) : []),
    [lines, pattern],
  );
  const matchCount = lineIndexes.length;

  return {
    query,
    pattern,
    matchCount,
    matchIndex,
    /** The index in `lines` of the selected match. */
    selectedLineIndex: lineIndexes[matchIndex],
    changeQuery: (nextQuery: string) => setSearch({ query: nextQuery, matchIndex: 0 }),
    /** Selects the next (1) or previous (-1) match, and wraps around. */
    moveSelection(step: 1 | -1) {
      if (matchCount > 0) {
        setSearch({ query, matchIndex: (matchIndex + step + matchCount) % matchCount });
      }
    },
  };
}

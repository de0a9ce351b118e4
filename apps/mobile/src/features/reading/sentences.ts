import { MAX_HIGHLIGHT_LENGTH } from '@/features/sync/highlightThunks';

/** Offsets in a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

const SENTENCE_END = /[.!?…]["”’')\]]*\s+(?=[^\sa-z])|[。！？]/g;
const ABBREVIATION = /(?:^|[\s(.])(?:[A-Z]|Mrs?|Ms|Dr|St|Jr|No|vs|c|e\.g|i\.e)\.$/;
const ABBREVIATION_WINDOW_LENGTH = 6;

function findSentenceEnds(text: string): number[] {
  const ends = [...text.matchAll(SENTENCE_END)]
    .filter(({ index }) => {
      const windowStart = Math.max(0, index - ABBREVIATION_WINDOW_LENGTH);
      return !ABBREVIATION.test(text.slice(windowStart, index + 1));
    })
    .map((match) => match.index + match[0].length);
  return [...ends, text.length];
}

/** The last word boundary within MAX_HIGHLIGHT_LENGTH of `start`, or `end` if that is nearer. */
export function limitPassageEnd(text: string, { start, end }: TextRange): number {
  const limit = start + MAX_HIGHLIGHT_LENGTH;
  if (end <= limit) return end;
  const spaceIndex = text.lastIndexOf(' ', limit - 1);
  return spaceIndex > start ? spaceIndex + 1 : limit;
}

/** Consecutive ranges that cover `text`. A sentence too long for a highlight gives several. */
export function splitSentences(text: string): TextRange[] {
  const sentences: TextRange[] = [];
  let start = 0;
  for (const sentenceEnd of findSentenceEnds(text)) {
    while (start < sentenceEnd) {
      const end = limitPassageEnd(text, { start, end: sentenceEnd });
      sentences.push({ start, end });
      start = end;
    }
  }
  return sentences;
}

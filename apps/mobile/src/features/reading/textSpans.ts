import type { StyleProp, TextStyle } from 'react-native';

import type { SavedHighlight } from '@/api/generated/schema';

import { splitSentences, type TextRange } from './sentences';

/** A part of a paragraph with one style. */
export interface TextRun {
  text: string;
  style?: StyleProp<TextStyle>;
  /** Makes the run a link. */
  onPress?: () => void;
}

/** A part of a run that lies in one sentence and in at most one highlight. */
interface TextSpan extends TextRun {
  start: number;
  sentence: string;
  highlight?: SavedHighlight;
}

export function joinRuns(runs: readonly TextRun[]): string {
  return runs.map(({ text }) => text).join('');
}

function findRange<Range extends TextRange>(ranges: Range[], offset: number): Range | undefined {
  return ranges.find(({ start, end }) => start <= offset && offset < end);
}

/** Splits `runs` at every boundary of a sentence and of a highlight that quotes them. */
export function buildTextSpans(
  runs: readonly TextRun[],
  highlights: readonly SavedHighlight[],
): TextSpan[] {
  const text = joinRuns(runs);
  const sentenceRanges = splitSentences(text);
  const highlightRanges = highlights.flatMap((highlight) => {
    const start = text.indexOf(highlight.text);
    return start < 0 ? [] : { start, end: start + highlight.text.length, highlight };
  });
  let runEnd = 0;
  const runRanges = runs.map((run) => ({ run, start: runEnd, end: (runEnd += run.text.length) }));
  const ranges = [...runRanges, ...sentenceRanges, ...highlightRanges];
  const offsets = [...new Set(ranges.flatMap(({ start, end }) => [start, end]))].sort(
    (first, second) => first - second,
  );

  return offsets.slice(0, -1).map((start, index) => {
    const sentenceRange = findRange(sentenceRanges, start);
    return {
      ...findRange(runRanges, start)?.run,
      start,
      text: text.slice(start, offsets[index + 1]),
      sentence: text.slice(sentenceRange?.start, sentenceRange?.end).trim(),
      highlight: findRange(highlightRanges, start)?.highlight,
    };
  });
}

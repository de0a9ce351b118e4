import type { SavedHighlight } from '@/api/generated/schema';
import { MAX_HIGHLIGHT_LENGTH, type Passage } from '@/features/sync/highlightThunks';
import { findLineIndex, type TranscriptLine } from '@/features/transcript/transcriptLines';

/** How far back "the passage just heard" reaches. */
const HEARD_WINDOW_SEC = 10;
/** A line that began this recently has not been heard yet. */
const REACTION_TIME_SEC = 1.5;
/** The length of a replay whose lines are unknown. */
const DEFAULT_REPLAY_SEC = 30;

type HighlightPassage = Pick<SavedHighlight, 'segmentId' | 'text'>;

function joinLines(lines: readonly TranscriptLine[]): string {
  return lines.map(({ text }) => text).join(' ');
}

/** The lines that end at `positionSec`, or only a timestamp where no line is readable. */
export function getHeardPassage(lines: readonly TranscriptLine[], positionSec: number): Passage {
  const heardSec = Math.max(0, positionSec - REACTION_TIME_SEC);
  const windowStartSec = Math.max(0, positionSec - HEARD_WINDOW_SEC);
  const lastIndex = findLineIndex(lines, heardSec);
  const firstIndex = Math.max(0, findLineIndex(lines, windowStartSec));
  const heardLines = lines.slice(firstIndex, lastIndex + 1);
  while (heardLines.length > 1 && joinLines(heardLines).length > MAX_HIGHLIGHT_LENGTH) {
    heardLines.shift();
  }
  const [firstLine] = heardLines;
  if (!firstLine) return { text: '', startSec: Math.floor(windowStartSec) };
  return { text: joinLines(heardLines), segmentId: firstLine.id, startSec: firstLine.startSec };
}

/** The consecutive lines that `highlight` quotes. */
export function findHighlightLines(
  lines: readonly TranscriptLine[],
  highlight: HighlightPassage,
): TranscriptLine[] {
  const firstIndex = lines.findIndex(({ id }) => id === highlight.segmentId);
  if (firstIndex < 0) return [];
  let endIndex = firstIndex + 1;
  while (
    endIndex < lines.length &&
    highlight.text.startsWith(joinLines(lines.slice(firstIndex, endIndex + 1)))
  ) {
    endIndex += 1;
  }
  return lines.slice(firstIndex, endIndex);
}

export function getReplayEndSec(
  lines: readonly TranscriptLine[],
  highlight: HighlightPassage,
  startSec: number,
): number {
  return findHighlightLines(lines, highlight).at(-1)?.endSec ?? startSec + DEFAULT_REPLAY_SEC;
}

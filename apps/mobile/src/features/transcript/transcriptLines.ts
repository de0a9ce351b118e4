import type { SegmentList } from '@/api/generated/schema';

export interface TranscriptLine {
  id: string;
  text: string;
  startSec: number;
  /** The start of the next line, readable or locked. Infinity for the last line of all. */
  endSec: number;
  /** Set only on the first line of a speaker's turn. */
  speaker: string | null;
}

export function buildTranscriptLines(segmentList: SegmentList): TranscriptLine[] {
  const segments = segmentList.items.filter(({ kind }) => kind === 'transcript_line');
  return segments.map(({ id, body, startSec, speaker }, index) => ({
    id,
    text: body ?? '',
    startSec: startSec ?? 0,
    endSec:
      segments[index + 1]?.startSec ?? segmentList.lockStartSeconds.transcript_line ?? Infinity,
    speaker: speaker === segments[index - 1]?.speaker ? null : speaker,
  }));
}

/** Binary search for the line spoken at `positionSec`. Returns -1 outside the readable lines. */
export function findLineIndex(lines: readonly TranscriptLine[], positionSec: number): number {
  let lowIndex = 0;
  let highIndex = lines.length - 1;
  while (lowIndex <= highIndex) {
    const index = (lowIndex + highIndex) >> 1;
    const { startSec, endSec } = lines[index] as TranscriptLine;
    if (positionSec < startSec) highIndex = index - 1;
    else if (positionSec >= endSec) lowIndex = index + 1;
    else return index;
  }
  return -1;
}

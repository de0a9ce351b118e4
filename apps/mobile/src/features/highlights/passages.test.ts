import { buildTranscriptLines } from '@/features/transcript/transcriptLines';
import { buildSegmentList, buildTranscript } from '@/testing/playerFixtures';

import { findHighlightLines, getHeardPassage } from './passages';

const lines = buildTranscriptLines(
  buildSegmentList(buildTranscript(10), { lockStartSeconds: { transcript_line: 40 } }),
);

test('the heard passage covers the lines of the last 10 seconds', () => {
  expect(getHeardPassage(lines, 23)).toEqual({
    text: 'Line 3. Line 4. Line 5.',
    segmentId: 'transcript_line-3',
    startSec: 12,
  });
});

test('the heard passage leaves out a line that has only just begun', () => {
  expect(getHeardPassage(lines, 24.5).text).toBe('Line 3. Line 4. Line 5.');
});

test('the heard passage at the start is the first line', () => {
  expect(getHeardPassage(lines, 0).text).toBe('Line 0.');
});

test('the heard passage drops its earliest lines to fit 1,000 characters', () => {
  const longLines = lines.map((line) => ({ ...line, text: 'x'.repeat(400) }));
  expect(getHeardPassage(longLines, 23).segmentId).toBe('transcript_line-4');
});

test.each([
  ['past the free lines', lines],
  ['without a transcript', []],
])('the heard passage %s is a timestamp without text', (_name, readableLines) => {
  expect(getHeardPassage(readableLines, 45)).toEqual({ text: '', startSec: 35 });
});

test('a highlight covers every line that it quotes', () => {
  const quotedLines = findHighlightLines(lines, getHeardPassage(lines, 23));
  expect(quotedLines.map(({ text }) => text)).toEqual(['Line 3.', 'Line 4.', 'Line 5.']);
});

test('a highlight of another segment covers no line', () => {
  expect(findHighlightLines(lines, { segmentId: 'insight-0', text: 'Line 1.' })).toEqual([]);
});

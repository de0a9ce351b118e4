import { buildSegmentList, buildTranscript } from '@/testing/playerFixtures';

import { buildSearchPattern } from './textSearch';
import { buildTranscriptLines, findLineIndex } from './transcriptLines';

test('a speaker is named at the start of each turn only', () => {
  const speakers = ['Host', 'Host', 'Guest', 'Host'];
  const segments = buildTranscript(4).map((line, index) => ({ ...line, speaker: speakers[index] }));
  const lines = buildTranscriptLines(buildSegmentList(segments));
  expect(lines.map(({ speaker }) => speaker)).toEqual(['Host', null, 'Guest', 'Host']);
});

test.each([
  [3.9, -1],
  [4, 0],
  [11.9, 1],
  [12, 2],
  [16, -1],
])('the line at %d s has index %d', (positionSec, expectedIndex) => {
  const segmentList = buildSegmentList(buildTranscript(4).slice(1), {
    lockStartSeconds: { transcript_line: 16 },
  });
  expect(findLineIndex(buildTranscriptLines(segmentList), positionSec)).toBe(expectedIndex);
});

test.each([
  ['ARCHER', 'The archer aims', true],
  ["don't", 'I don’t know', true],
  ['(c++)', 'We use (C++) here', true],
  ['a.c', 'abc', false],
  ['[\\', 'a [\\ b', true],
])('the query %s in "%s" matches: %s', (query, text, expectedMatch) => {
  expect(buildSearchPattern(query).test(text)).toBe(expectedMatch);
});

test('a query of one character does not search', () => {
  expect(buildSearchPattern(' a ')).toBeNull();
});

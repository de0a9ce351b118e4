import { formatBytes, formatDuration, formatItemLength, formatTimeLeft, formatTimestamp } from '.';

it.each([
  [0, '0 min'],
  [10, '1 min'],
  [2520, '42 min'],
  [3590, '1 hr'],
  [4740, '1 hr 19 min'],
])('formats a duration of %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  [NaN, '0:00'],
  [-3, '0:00'],
  [422.9, '7:02'],
  [4022, '1:07:02'],
])('formats a timestamp of %d seconds as %s', (seconds, expected) => {
  expect(formatTimestamp(seconds)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [999_900, '1 MB'],
  [1_240_000, '1.2 MB'],
  [47_300_000, '47 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it('prefers the reading time of an item to its narration time', () => {
  expect(formatItemLength({ readMinutes: 12, durationSec: 900 })).toBe('12 min');
});

it('reports a percentage when the length of an item is unknown', () => {
  expect(formatTimeLeft({ durationSec: null }, 0.4)).toBe('40% done');
});

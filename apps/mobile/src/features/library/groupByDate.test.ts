import { groupByDate } from './groupByDate';

/** The times have no offset, so they are local. */
const listTitles = (now, times) =>
  groupByDate(
    times.map((createdAt) => ({ createdAt })),
    new Date(now),
  ).map(({ title, entries }) => `${title}: ${entries.length}`);

test('entries are grouped by day, week and month', () => {
  const times = [
    '03-19T08:00',
    '03-19T00:00',
    '03-18T23:59',
    '03-16T00:00',
    '03-15T23:59',
    '02-28T12:00',
    '02-01T00:00',
  ];
  expect(
    listTitles('2026-03-19T12:00', [...times.map((time) => `2026-${time}`), '2025-02-10T12:00']),
  ).toEqual([
    'Today: 2',
    'Yesterday: 1',
    'Earlier this week: 1',
    'Earlier this month: 1',
    'February 2026: 2',
    'February 2025: 1',
  ]);
});

test('on the first Monday of a month, older entries go to the previous month', () => {
  expect(listTitles('2026-06-01T12:00', ['2026-05-31T12:00', '2026-05-30T12:00'])).toEqual([
    'Yesterday: 1',
    'May 2026: 1',
  ]);
});

test('a time in the future counts as today', () => {
  expect(listTitles('2026-03-19T12:00', ['2026-03-25T12:00'])).toEqual(['Today: 1']);
});

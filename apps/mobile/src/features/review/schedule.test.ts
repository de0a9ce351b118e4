import { buildHighlight } from '@/testing/factories';
import { setTimeZone } from '@/testing/timeZone';

import { buildReviewSession, getDueDate } from './schedule';

const TODAY = '2026-03-10';

/** `ids` is ordered newest first; `reviews` maps an id to [recallCount, reviewedOn]. */
function buildSession(ids, reviews = {}, today = TODAY) {
  const records = Object.entries(reviews).map(([id, [recallCount, reviewedOn]]) => [
    id,
    { recallCount, reviewedOn },
  ]);
  const highlights = ids.map((id) => buildHighlight({ id }));
  const session = buildReviewSession(highlights, Object.fromEntries(records), today);
  return { ...session, dueIds: session.dueHighlights.map(({ id }) => id) };
}

test.each([
  [0, '2026-01-02'],
  [1, '2026-01-04'],
  [2, '2026-01-08'],
  [3, '2026-01-15'],
  [4, '2026-01-31'],
  [5, '2026-03-02'],
  [6, '2026-05-01'],
  [20, '2026-05-01'],
])('a recall count of %i on 1 January is due on %s', (recallCount, expected) => {
  expect(getDueDate({ recallCount, reviewedOn: '2026-01-01' })).toBe(expected);
});

test('the day after a 25-hour day is the next date', () => {
  setTimeZone('America/New_York');
  expect(getDueDate({ recallCount: 0, reviewedOn: '2026-11-01' })).toBe('2026-11-02');
});

test('a day has the five oldest new highlights', () => {
  expect(buildSession([...'gfedcba']).dueIds).toEqual([...'abcde']);
});

test('the least recalled highlight comes first and new ones last', () => {
  const reviews = { known: [3, '2026-01-01'], forgotten: [0, '2026-03-09'] };
  const { dueIds } = buildSession(['forgotten', 'known', 'new'], reviews);
  expect(dueIds).toEqual(['forgotten', 'known', 'new']);
});

test('today’s answers count toward the limit', () => {
  const session = buildSession([...'gfedcba'], { a: [1, TODAY], b: [0, TODAY] });
  expect(session).toMatchObject({ dueIds: [...'cde'], reviewedCount: 2, nextDate: '2026-03-11' });
});

test('without due highlights, the next date is the earliest due date', () => {
  const session = buildSession([...'ba'], { a: [2, '2026-03-09'], b: [1, '2026-03-09'] });
  expect(session).toMatchObject({ dueIds: [], nextDate: '2026-03-12' });
});

test('a time zone that moves the date back does not repeat a highlight', () => {
  expect(buildSession(['a'], { a: [0, TODAY] }, '2026-03-09').dueIds).toEqual([]);
});

test('a deleted highlight is not scheduled', () => {
  expect(buildSession([], { a: [0, '2026-03-01'] })).toMatchObject({ dueIds: [], nextDate: null });
});

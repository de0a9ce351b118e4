import { createSelector } from '@reduxjs/toolkit';

import { selectCardsById, selectCompletions, selectHighlights } from '@/features/sync/selectors';
import type { RootState } from '@/store/types';

import { getLocalDate, listWeekDates, shiftDate, type LocalDate } from './localDate';
import { sumMinutes } from './spans';

const TOP_TOPIC_COUNT = 3;

export interface DayTotal {
  date: LocalDate;
  minutes: number;
}

const selectSpans = (state: RootState) => state.activity.spans;
const selectToday = (_state: RootState, today: LocalDate) => today;
const selectWeekDates = createSelector([selectToday], listWeekDates);

const selectMinutesByDate = createSelector([selectSpans], (spans) =>
  sumMinutes(spans, ({ date }) => [date]),
);

export function selectDayMinutes(state: RootState, date: LocalDate): number {
  return selectMinutesByDate(state).get(date) ?? 0;
}

/** Monday to Sunday. */
export const selectWeekDays = createSelector(
  [selectWeekDates, selectMinutesByDate],
  (dates, minutesByDate): DayTotal[] =>
    dates.map((date) => ({ date, minutes: minutesByDate.get(date) ?? 0 })),
);

/** Consecutive days with a minute or more. Today adds to the streak, but cannot end it. */
export const selectStreakDays = createSelector(
  [selectMinutesByDate, (state: RootState) => state.activity.history, selectToday],
  (minutesByDate, history, today) => {
    let dayCount = minutesByDate.get(today) ? 1 : 0;
    for (let date = shiftDate(today, -1); ; date = shiftDate(date, -1)) {
      if (history && date < history.since) return dayCount + history.earlierStreakDays;
      if (!minutesByDate.get(date)) return dayCount;
      dayCount += 1;
    }
  },
);

function countTimesInDates(times: string[], dates: LocalDate[]): number {
  // A local date is within a day of the UTC date, and comparing text avoids parsing older times.
  const earliestDate = shiftDate(dates[0] ?? '', -1);
  return times.filter((time) => time >= earliestDate && dates.includes(getLocalDate(time))).length;
}

export const selectWeekCounts = createSelector(
  [selectWeekDates, selectCompletions, selectHighlights],
  (dates, completions, highlights) => ({
    finishedCount: countTimesInDates(
      completions.map(({ at }) => at),
      dates,
    ),
    highlightCount: countTimesInDates(
      highlights.map(({ createdAt }) => createdAt),
      dates,
    ),
  }),
);

/** An item's minutes count toward each of its topics. */
export const selectTopTopics = createSelector(
  [selectWeekDates, selectSpans, selectCardsById],
  (dates, spans, cardsById) => {
    const weekSpans = spans.filter(({ date }) => dates.includes(date));
    return [...sumMinutes(weekSpans, ({ itemId }) => cardsById[itemId]?.topics ?? [])]
      .map(([topicId, minutes]) => ({ topicId, minutes }))
      .filter(({ minutes }) => minutes > 0)
      .sort((first, second) => second.minutes - first.minutes)
      .slice(0, TOP_TOPIC_COUNT);
  },
);

export function selectIsWeekEmpty(state: RootState, today: LocalDate): boolean {
  const { finishedCount, highlightCount } = selectWeekCounts(state, today);
  const hasMinutes = selectWeekDays(state, today).some(({ minutes }) => minutes > 0);
  return !hasMinutes && finishedCount === 0 && highlightCount === 0;
}

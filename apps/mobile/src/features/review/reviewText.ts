import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { DAYS_PER_WEEK, formatLocalDate, type LocalDate } from '@/features/activity/localDate';

/** "today", "tomorrow", "yesterday", "on Tuesday" within a week, otherwise "on Mar 3". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(today));
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return `on ${formatLocalDate(date, Math.abs(dayCount) < DAYS_PER_WEEK ? 'EEEE' : 'MMM d')}`;
}

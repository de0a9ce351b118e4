import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

export const DAYS_PER_WEEK = 7;

/** A calendar date in the device's time zone, as "2026-03-08". It sorts as text. */
export type LocalDate = string;

export function getLocalDate(time: Date | number | string = Date.now()): LocalDate {
  return format(time, 'yyyy-MM-dd');
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const monday = getLocalDate(startOfWeek(parseISO(date), { weekStartsOn: 1 }));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(monday, index));
}

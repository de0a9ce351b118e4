import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subDays } from 'date-fns/subDays';

import type { ListSection } from '@/components/GroupedList';

/** Returns the title and the start of the period that contains `time`. */
function findPeriod(time: number, now: Date): { title: string; start: Date } {
  const recentPeriods = [
    { title: 'Today', start: startOfDay(now) },
    { title: 'Yesterday', start: startOfDay(subDays(now, 1)) },
    { title: 'Earlier this week', start: startOfWeek(now, { weekStartsOn: 1 }) },
    { title: 'Earlier this month', start: startOfMonth(now) },
  ];
  return (
    recentPeriods.find(({ start }) => time >= start.getTime()) ?? {
      title: format(time, 'MMMM yyyy'),
      start: startOfMonth(time),
    }
  );
}

/** Groups `entries`, which are ordered newest first, by local day, week and then month. */
export function groupByDate<Entry extends { createdAt: string }>(
  entries: Entry[],
  now: Date,
): ListSection<Entry>[] {
  const sections: ListSection<Entry>[] = [];
  let sectionStartTime = Infinity;
  for (const entry of entries) {
    const time = Date.parse(entry.createdAt);
    if (time < sectionStartTime) {
      const { title, start } = findPeriod(time, now);
      sections.push({ title, entries: [] });
      sectionStartTime = start.getTime();
    }
    sections.at(-1)?.entries.push(entry);
  }
  return sections;
}

import { startOfDay } from 'date-fns/startOfDay';
import * as v from 'valibot';

import { getLocalDate } from './localDate';

const MS_PER_MINUTE = 60_000;

/** An interval spent on one item. Its times are on the server's clock, its date on the device's. */
export const spanSchema = v.object({
  itemId: v.string(),
  date: v.string(),
  startMs: v.number(),
  endMs: v.number(),
});

export type Span = v.InferOutput<typeof spanSchema>;

/** Returns the `durationMs` before the current time: one span, or two across local midnight. */
export function buildSpans(itemId: string, durationMs: number, clockOffsetMs: number): Span[] {
  const endMs = Date.now();
  const startMs = endMs - Math.round(durationMs);
  const splitMs = Math.max(startMs, startOfDay(endMs).getTime());
  return [
    { startMs, endMs: splitMs },
    { startMs: splitMs, endMs },
  ]
    .filter((interval) => interval.endMs > interval.startMs)
    .map((interval) => ({
      itemId,
      date: getLocalDate(interval.startMs),
      startMs: interval.startMs + clockOffsetMs,
      endMs: interval.endMs + clockOffsetMs,
    }));
}

/** Returns the union of `spans`. Overlapping time belongs to the span that started first. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of [...spans].sort((first, second) => first.startMs - second.startMs)) {
    const previous = merged.at(-1);
    const startMs = Math.max(span.startMs, previous?.endMs ?? span.startMs);
    if (span.endMs <= startMs) continue;
    if (
      previous?.endMs === startMs &&
      previous.itemId === span.itemId &&
      previous.date === span.date
    ) {
      previous.endMs = span.endMs;
    } else {
      merged.push({ ...span, startMs });
    }
  }
  return merged;
}

/** Totals whole minutes for each key. A span counts toward every key that `getKeys` returns. */
export function sumMinutes(spans: Span[], getKeys: (span: Span) => string[]): Map<string, number> {
  const totalsMs = new Map<string, number>();
  for (const span of spans) {
    for (const key of getKeys(span)) {
      totalsMs.set(key, (totalsMs.get(key) ?? 0) + span.endMs - span.startMs);
    }
  }
  return new Map([...totalsMs].map(([key, totalMs]) => [key, Math.floor(totalMs / MS_PER_MINUTE)]));
}

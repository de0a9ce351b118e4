const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** "42 min", "1 hr 19 min". A positive length below one minute reads "1 min". */
export function formatDuration(seconds: number): string {
  const totalMinutes = seconds > 0 ? Math.max(1, Math.round(seconds / SECONDS_PER_MINUTE)) : 0;
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** "7:02", "1:07:02". Players report NaN before media has loaded, which reads "0:00". */
export function formatTimestamp(seconds: number): string {
  const totalSeconds = Number.isFinite(seconds) ? Math.max(0, Math.floor(seconds)) : 0;
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const secondsText = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  if (hours === 0) return `${totalMinutes}:${secondsText}`;
  return `${hours}:${String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0')}:${secondsText}`;
}

/** "1.2 MB", "47 MB", in the decimal units that phones use for storage. */
export function formatBytes(byteCount: number): string {
  let value = Math.max(0, byteCount);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** "1 item", "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot: "Podcast · 42 min". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

interface ItemLength {
  durationSec?: number | null;
  readMinutes?: number | null;
}

/** Returns the reading time of `item`, else its playing time, else 0. */
export function getItemSeconds(item: ItemLength): number {
  return item.readMinutes ? item.readMinutes * SECONDS_PER_MINUTE : (item.durationSec ?? 0);
}

/** "12 min", or an empty string when the length of `item` is unknown. */
export function formatItemLength(item: ItemLength): string {
  const seconds = getItemSeconds(item);
  return seconds > 0 ? formatDuration(seconds) : '';
}

/** "35 min left" for a `progress` from 0 to 1, or "40% done" when the length is unknown. */
export function formatTimeLeft(item: ItemLength, progress: number): string {
  const seconds = getItemSeconds(item);
  return seconds > 0
    ? `${formatDuration(seconds * (1 - progress))} left`
    : `${Math.round(progress * 100)}% done`;
}

import memoize from 'lodash/memoize';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../lib/time';

const LOCALE = 'en-GB';
const NUMBER_FORMAT = new Intl.NumberFormat(LOCALE);

/** A DateTimeFormat is slow to create and keeps its time zone, so one is kept for each offset. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
  const getFormat = memoize<(offsetMinutes: number) => Intl.DateTimeFormat>(
    () => new Intl.DateTimeFormat(LOCALE, options),
  );
  return (timeMs) => getFormat(new Date(timeMs).getTimezoneOffset()).format(timeMs);
}

/** `9 Jan` */
const formatDay = createDateFormatter({ day: 'numeric', month: 'short' });

/** `09:41` */
export const formatTime = createDateFormatter({ hour: '2-digit', minute: '2-digit' });

export function roundUpToMinute(timeMs: number): number {
  return Math.ceil(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** For the time from which something is possible, so that it is possible at the minute shown. */
export function formatTimeRoundedUp(timeMs: number): string {
  return formatTime(roundUpToMinute(timeMs));
}

/** `9 Jan 2027` */
export const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

export function isSameDay(timeMs: number, otherTimeMs: number): boolean {
  return new Date(timeMs).toDateString() === new Date(otherTimeMs).toDateString();
}

/** `09:41` on the day of nowMs, otherwise `10 Jan, 09:41`. */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  return isSameDay(timeMs, nowMs)
    ? formatTime(timeMs)
    : `${formatDay(timeMs)}, ${formatTime(timeMs)}`;
}

/** `30 min`, `2 h` or `1 h 45 min` */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `1 role` or `1,284 roles` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${NUMBER_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** `a, b and c`. Hermes lacks Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Joins the parts that are present with a middle dot. */
export function joinCaptions(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../lib/time';

const LOCALE = 'en-GB';
const TIME_FORMAT = new Intl.DateTimeFormat(LOCALE, { hour: '2-digit', minute: '2-digit' });
const DAY_FORMAT = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short' });
const DATE_FORMAT = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const NUMBER_FORMAT = new Intl.NumberFormat(LOCALE);

/** `09:41` */
export function formatTime(timeMs: number): string {
  return TIME_FORMAT.format(timeMs);
}

export function roundUpToMinute(timeMs: number): number {
  return Math.ceil(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** For the time from which something is possible, so that it is possible at the minute shown. */
export function formatTimeRoundedUp(timeMs: number): string {
  return formatTime(roundUpToMinute(timeMs));
}

/** `9 Jan 2027` */
export function formatDate(timeMs: number): string {
  return DATE_FORMAT.format(timeMs);
}

export function isSameDay(timeMs: number, otherTimeMs: number): boolean {
  return new Date(timeMs).toDateString() === new Date(otherTimeMs).toDateString();
}

/** `09:41` on the day of nowMs, otherwise `10 Jan, 09:41`. */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  return isSameDay(timeMs, nowMs)
    ? formatTime(timeMs)
    : `${DAY_FORMAT.format(timeMs)}, ${formatTime(timeMs)}`;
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

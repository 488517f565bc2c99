import { formatDate, isSameDay } from '../../../ui/format';

/** `Today`, `Yesterday` or `9 Jan 2027` */
export function formatDay(timeMs: number, nowMs: number): string {
  if (isSameDay(timeMs, nowMs)) {
    return 'Today';
  }
  // Not nowMs minus 24 hours, because a day is 23 or 25 hours long when the clocks change.
  const endOfYesterdayMs = new Date(nowMs).setHours(0, 0, 0, 0) - 1;
  return isSameDay(timeMs, endOfYesterdayMs) ? 'Yesterday' : formatDate(timeMs);
}

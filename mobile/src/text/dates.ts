import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidyround/core';
import { format } from 'date-fns/format';
import { countOf } from './counts';

type Time = string | number | Date;

/** "7 Jan", with the year when it is not the present one. */
export function formatDate(time: Time, now: Date): string {
  const date = new Date(time);
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** "7 Jan, 14:05", in the phone's time zone. */
export function formatDateTime(time: Time, now: Date): string {
  return `${formatDate(time, now)}, ${format(new Date(time), 'HH:mm')}`;
}

/** Names a YYYY-MM month. It is no instant, so no time zone shifts it. */
export function formatMonth(
  month: string,
  pattern: 'MMMM yyyy' | 'MMMM' | 'MMM' = 'MMMM yyyy',
): string {
  return format(new Date(`${month}-15T12:00:00Z`), pattern);
}

/** "40 minutes", "3 hours", "9 days". */
export function formatDuration(seconds: number): string {
  const ms = seconds * 1000;
  if (ms < MINUTE_MS) return 'less than a minute';
  const minutes = Math.round(ms / MINUTE_MS);
  if (minutes < 60) return countOf(minutes, 'minute');
  const hours = Math.round(ms / HOUR_MS);
  return hours < 24 ? countOf(hours, 'hour') : countOf(Math.round(ms / DAY_MS), 'day');
}

/** "just now", "5 min ago", "3 h ago", "6 days ago", and after a month the date. */
export function formatAgo(time: Time, now: Date): string {
  const ms = now.getTime() - new Date(time).getTime();
  if (ms < MINUTE_MS) return 'just now';
  if (ms < HOUR_MS) return `${Math.floor(ms / MINUTE_MS)} min ago`;
  if (ms < DAY_MS) return `${Math.floor(ms / HOUR_MS)} h ago`;
  const days = Math.floor(ms / DAY_MS);
  return days <= 30 ? `${countOf(days, 'day')} ago` : formatDate(time, now);
}

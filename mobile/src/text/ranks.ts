import { monthStart, type Standing } from '@tidyround/core';
import { countOf, formatCount } from './counts';
import { formatDateTime } from './dates';

/** "1st", "12th", "1,023rd". */
export function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const ending = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][rank % 10];
  return formatCount(rank) + (ending ?? 'th');
}

/** "2nd · 45 points". */
export function formatStanding({ rank, points }: Standing): string {
  return rank === null ? 'No points' : `${formatRank(rank)} · ${countOf(points, 'point')}`;
}

/** When a UTC month ends, by the phone's time zone. */
export function formatMonthEnd(month: string, now: Date): string {
  return `Ends ${formatDateTime(monthStart(new Date(month), 1), now)} your time`;
}

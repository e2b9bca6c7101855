import { secondsBetween, type Update } from '@tidyround/core';
import { statusLook } from '../styles/statusLook';
import { formatCount } from '../text/counts';
import { formatDate, formatDateTime, formatDuration } from '../text/dates';
import type { RunRow } from './timeline';

const LATE_FROM_S = 15 * 60;

/** Whether the entry began one of the spot's littered or clear periods. */
export function isMilestone({ kind, turn }: Update): boolean {
  return kind === 'initial' || turn !== null;
}

/** What an entry did to the spot: "Cleared after 6 days", "Litter is back", "No change". */
export function headlineOf({ kind, turn, status_reported }: Update): string {
  const { word } = statusLook[status_reported];
  if (kind === 'initial') return 'Trash first reported';
  if (turn?.to === 'has_trash') return 'Litter is back';
  return turn && turn.after_s !== null && turn.after_s >= 60
    ? `${word} after ${formatDuration(turn.after_s)}`
    : word;
}

/** An entry's small print: both its times if it waited on the phone, and whether it was edited. */
export function footnotesOf({ observed_at, created_at, edited_at }: Update, now: Date): string {
  const times =
    secondsBetween(observed_at, created_at) >= LATE_FROM_S
      ? [`Seen ${formatDateTime(observed_at, now)}`, `sent ${formatDateTime(created_at, now)}`]
      : [];
  return [...times, ...(edited_at ? ['edited'] : [])].join(' · ');
}

export function describeRun({ ids, from, to, mayGoOn }: RunRow, now: Date) {
  const days = new Set([formatDate(from, now), formatDate(to, now)]);
  return {
    title: `No change on ${formatCount(ids.length)}${mayGoOn ? '+' : ''} visits`,
    dates: [...days].join(' – '),
  };
}

export function nameOf(author: Update['author']): string {
  return author?.username ?? 'deleted user';
}

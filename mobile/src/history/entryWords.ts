import { secondsBetween, type Update } from '@tidyround/core';
import { statusLook } from '../styles/statusLook';
import { formatDateTime, formatDuration } from '../text/dates';

const LATE_FROM_S = 15 * 60;

/** What an entry did to the spot: "Cleared after 6 days", "Litter is back", "No change". */
export function headlineOf({ kind, turn, status_reported }: Update): string {
  const { word } = statusLook[status_reported];
  if (kind === 'initial') return `${word} · first report`;
  if (turn?.to === 'has_trash') return 'Litter is back';
  return turn && turn.after_s !== null && turn.after_s >= 60
    ? `${word} after ${formatDuration(turn.after_s)}`
    : word;
}

/** Both times of an entry that waited on its author's phone, and null for any other. */
export function latenessOf({ observed_at, created_at }: Update, now: Date): string | null {
  if (secondsBetween(observed_at, created_at) < LATE_FROM_S) return null;
  return `Seen ${formatDateTime(observed_at, now)} · sent ${formatDateTime(created_at, now)}`;
}

import { DAY_MS, displayStatus, metresBetween, type Point } from '@tidyround/core';
import type { ShownSpot } from '../offline/shown';
import { statusLook } from '../styles/statusLook';
import { countOf } from '../text/counts';
import { formatAgo } from '../text/dates';
import { formatDistance } from '../text/distances';

const LAST_KNOWN = { has_trash: 'had trash', cleared: 'was cleared' };

/** "Cleared", or for a spot long unchecked "Unknown, was cleared". */
export function statusWords(spot: ShownSpot, now: Date): string {
  const status = displayStatus(spot, now);
  const { word } = statusLook[status];
  return status === 'unknown' ? `${word}, ${LAST_KNOWN[spot.status]}` : word;
}

/** "Updated 3 h ago · 120 m away" */
export function updatedAndDistance(spot: ShownSpot, now: Date, from?: Point): string {
  const updated = `Updated ${formatAgo(spot.last_update_at, now)}`;
  if (!from) return updated;
  const away = `${formatDistance(metresBetween(from, spot))} away`;
  return `${updated} · ${away.replaceAll(' ', '\u00a0')}`;
}

export function daysSinceUpdate(spot: ShownSpot, now: Date): string {
  const days = Math.floor((now.getTime() - Date.parse(spot.last_update_at)) / DAY_MS);
  return days < 1 ? updatedAndDistance(spot, now) : `${countOf(days, 'day')} since last update`;
}

export const NO_SPOTS_YET = 'No spots here yet. Add the first one.';
export const NO_POSITION = 'Your position was not found. Check that location is switched on.';

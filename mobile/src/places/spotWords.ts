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

/** The two short lines on a spot's card, the weightier first. */
export type SpotFacts = [string, string];

const updated = (spot: ShownSpot, now: Date) => `Updated ${formatAgo(spot.last_update_at, now)}`;
const visits = (spot: ShownSpot) => (spot.pinOnly ? '' : countOf(spot.update_count, 'visit'));

export function listFacts(spot: ShownSpot, now: Date, from: Point | undefined): SpotFacts {
  if (!from) return [updated(spot, now), visits(spot)];
  return [`${formatDistance(metresBetween(from, spot))} away`, updated(spot, now)];
}

export function savedFacts(spot: ShownSpot, now: Date): SpotFacts {
  const days = Math.floor((now.getTime() - Date.parse(spot.last_update_at)) / DAY_MS);
  return [
    days < 1 ? updated(spot, now) : `${countOf(days, 'day')} since last update`,
    visits(spot),
  ];
}

export const NO_SPOTS_YET = 'No spots here yet. Add the first one.';
export const NO_POSITION = 'Your position was not found. Check that location is switched on.';

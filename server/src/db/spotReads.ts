import { type Spot, type SpotDetail, type SpotSummary, spotSummarySchema } from '@tidyround/core';
import { isoTime } from './json';
import type { Queryable } from './pool';
import { rowsOf } from './statement';
import { spotVisibleTo, type Viewer, viewerValues } from './visibility';

/** A spot `s` as replies show it. */
export const SPOT_COLUMNS = `s.id, s.lat, s.lng, s.region_id, s.status, s.created_by,
  ${isoTime('s.created_at')} AS created_at, ${isoTime('s.last_update_at')} AS last_update_at,
  ${isoTime('s.cleared_at')} AS cleared_at, NOT s.visible AS hidden,
  s.description, s.description_by, s.photo_key, s.photo_by, s.update_count`;

export const SUMMARY_FIELDS = spotSummarySchema.keyof().options;

export function savedBy(userId: string): string {
  return `EXISTS (SELECT FROM saved_spots WHERE user_id = ${userId} AND spot_id = s.id)`;
}

function visitedBy(userId: string, spotId: string): string {
  return `EXISTS (
    SELECT FROM updates WHERE spot_id = ${spotId} AND author_id = ${userId} AND NOT hidden)`;
}

export async function hasVisited(db: Queryable, userId: string, spotId: string): Promise<boolean> {
  return (await rowsOf(db, `SELECT WHERE ${visitedBy('$1', '$2')}`, [userId, spotId])).length > 0;
}

export interface SpotView extends Pick<SpotDetail, 'spot' | 'summary' | 'saved' | 'visited'> {
  /** False when the spot is hidden from this viewer. */
  allowed: boolean;
}

export async function viewSpot(
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<SpotView | undefined> {
  const [row] = await rowsOf<Spot & SpotSummary & Omit<SpotView, 'spot' | 'summary'>>(
    db,
    `SELECT ${SPOT_COLUMNS}, ${SUMMARY_FIELDS}, ${savedBy('$1')} AS saved,
       ${visitedBy('$1', '$3')} AS visited, ${spotVisibleTo('$1', '$2')} AS allowed
     FROM spots s WHERE s.id = $3`,
    [...viewerValues(viewer), id],
  );
  if (!row) return undefined;
  const { saved, visited, allowed, photo_at, periods, ...rest } = row;
  const { visitor_count, clear_count, littered_s, return_count, clear_s, ...spot } = rest;
  return {
    spot,
    summary: { visitor_count, clear_count, littered_s, return_count, clear_s, photo_at, periods },
    saved,
    visited,
    allowed,
  };
}

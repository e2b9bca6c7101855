import { type SpotDetail, spotSummarySchema } from '@tidyround/core';
import { isoTime, jsonObject } from './json';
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

const SUMMARY_COLUMNS = SUMMARY_FIELDS.map(field =>
  field === 'photo_at' ? `${isoTime(field)} AS ${field}` : field,
).join();

const SPOT_VIEW = `
  SELECT ${jsonObject(SPOT_COLUMNS)} AS spot, ${jsonObject(SUMMARY_COLUMNS)} AS summary,
    ${savedBy('$1')} AS saved, ${visitedBy('$1', '$3')} AS visited,
    ${spotVisibleTo('$1', '$2')} AS allowed
  FROM spots s WHERE s.id = $3`;

export async function viewSpot(
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<SpotView | undefined> {
  const [view] = await rowsOf<SpotView>(db, SPOT_VIEW, [...viewerValues(viewer), id]);
  return view;
}

import { SCORING_WINDOW_MS, type ScoredUpdate, type Update } from '@tidyround/core';
import { isoTime, jsonRow, type JsonRow } from './json';
import type { Queryable } from './pool';
import { PAGE_LIMIT, parameters, rowsOf } from './statement';
import {
  entryVisibleTo,
  spotVisibleTo,
  updateVisibleTo,
  type Viewer,
  viewerValues,
} from './visibility';

/**
 * An update `u` as replies show it. It counts as hidden while its spot is. Its turn tells of other
 * people's updates, so it goes only to those who see the spot.
 */
function updateColumns(isSpotHidden: string, seesSpot: string): string {
  return `u.id, u.spot_id,
    (SELECT row_to_json(person) FROM (SELECT id, username FROM profiles) person
     WHERE id = u.author_id) AS author,
    u.kind, u.status_reported, u.text, u.photo_key, u.points_awarded,
    u.hidden OR ${isSpotHidden} AS hidden, ${isoTime('u.observed_at')} AS observed_at,
    ${isoTime('u.created_at')} AS created_at, ${isoTime('u.edited_at')} AS edited_at,
    CASE WHEN ${seesSpot} THEN u.turn END AS turn`;
}

function activityColumns(seesSpot: string): string {
  return `${updateColumns('s.hidden', seesSpot)},
    CASE WHEN ${seesSpot} THEN s.description END AS spot_description,
    CASE WHEN ${seesSpot} THEN s.description_by END AS spot_description_by`;
}

/** An `Activity` as the public sees it: `SELECT ACTIVITY_COLUMNS FROM updates u UPDATE_JOINS`. */
export const ACTIVITY_COLUMNS = activityColumns('s.visible');
export const UPDATE_JOINS = 'JOIN spots s ON s.id = u.spot_id';

/** Lists of updates run by a time, and then by arrival. */
export type ArrivalRow = JsonRow & { time: string; arrival: number };
export type ArrivalKey = [time: string, arrival: number];

export async function viewUpdate(
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<Update | undefined> {
  const [update] = await rowsOf<Update>(
    db,
    `SELECT ${updateColumns('s.hidden', spotVisibleTo('$1', '$2'))} FROM updates u ${UPDATE_JOINS}
     WHERE u.id = $3 AND ${updateVisibleTo('$1', '$2')}`,
    [...viewerValues(viewer), id],
  );
  return update;
}

interface HistorySearch {
  /** A spot that the viewer may see. */
  spot: { id: string; hidden: boolean };
  photosOnly?: boolean;
  after?: ArrivalKey;
}

/** Newest observed first. */
export function listHistory(
  db: Queryable,
  viewer: Viewer,
  { spot, photosOnly, after }: HistorySearch,
): Promise<ArrivalRow[]> {
  const { values, bind } = parameters(...viewerValues(viewer), spot.id, spot.hidden);
  return rowsOf(
    db,
    `SELECT ${jsonRow(updateColumns('$4', 'true'))}, u.observed_at AS time, u.arrival FROM updates u
     WHERE u.spot_id = $3 AND ${entryVisibleTo('$1', '$2')}
       ${photosOnly ? 'AND u.photo_key IS NOT NULL' : ''}
       ${after ? `AND (u.observed_at, u.arrival) < (${after.map(bind)})` : ''}
     ORDER BY u.observed_at DESC, u.arrival DESC LIMIT ${PAGE_LIMIT}`,
    values,
  );
}

/** Newest received first. */
export function listOwnUpdates(
  db: Queryable,
  viewer: Viewer,
  after?: ArrivalKey,
): Promise<ArrivalRow[]> {
  const { values, bind } = parameters(...viewerValues(viewer));
  return rowsOf(
    db,
    `SELECT ${jsonRow(activityColumns(spotVisibleTo('$1', '$2')))}, u.created_at AS time, u.arrival
     FROM updates u ${UPDATE_JOINS}
     WHERE u.author_id = $1 ${after ? `AND (u.created_at, u.arrival) < (${after.map(bind)})` : ''}
     ORDER BY u.created_at DESC, u.arrival DESC LIMIT ${PAGE_LIMIT}`,
    values,
  );
}

/** The updates that bear on a person's next award. Hidden ones keep their place. */
export function listScored(db: Queryable, userId: string, now: Date): Promise<ScoredUpdate[]> {
  return rowsOf(
    db,
    `SELECT spot_id, kind, created_at FROM updates
     WHERE author_id = $1 AND points_awarded > 0 AND created_at > $2 ORDER BY created_at`,
    [userId, new Date(now.getTime() - SCORING_WINDOW_MS)],
  );
}

import type { Spot, SpotStatus } from '@tidyround/core';
import { jsonRow, type JsonRow } from './json';
import type { Queryable } from './pool';
import { savedBy, SPOT_COLUMNS } from './spotReads';
import { type Bind, PAGE_LIMIT, parameters, rowsOf } from './statement';
import { spotVisibleTo, type Viewer, viewerValues } from './visibility';

export interface SpotFilter {
  status?: SpotStatus;
  /** Only the spots that this user has saved. */
  saverId?: string;
}

export type TimeKey = [lastUpdateAt: string, id: string];
export type TimedRow = JsonRow & Pick<Spot, 'last_update_at' | 'id'>;
const TIMED_ROW = `${jsonRow(SPOT_COLUMNS)}, s.last_update_at, s.id`;

export function matching({ status, saverId }: SpotFilter, bind: Bind): string {
  return `s.visible
    ${status ? `AND s.status = ${bind(status)}` : ''}
    ${saverId ? `AND ${savedBy(bind(saverId))}` : ''}`;
}

/** Latest update first. */
export function listSpotsInRegion(
  db: Queryable,
  regionId: string,
  filter: SpotFilter,
  after?: TimeKey,
): Promise<TimedRow[]> {
  const { values, bind } = parameters(regionId);
  return rowsOf(
    db,
    `SELECT ${TIMED_ROW} FROM spots s
     WHERE s.region_id = $1 AND ${matching(filter, bind)}
       ${after ? `AND (s.last_update_at, s.id) < (${after.map(bind)})` : ''}
     ORDER BY s.last_update_at DESC, s.id DESC LIMIT ${PAGE_LIMIT}`,
    values,
  );
}

/** Longest unchecked first. */
export function listSavedSpots(
  db: Queryable,
  viewer: Viewer,
  after?: TimeKey,
): Promise<TimedRow[]> {
  const { values, bind } = parameters(...viewerValues(viewer));
  return rowsOf(
    db,
    `SELECT ${TIMED_ROW} FROM spots s
     WHERE ${savedBy('$1')} AND ${spotVisibleTo('$1', '$2')}
       ${after ? `AND (s.last_update_at, s.id) > (${after.map(bind)})` : ''}
     ORDER BY s.last_update_at, s.id LIMIT ${PAGE_LIMIT}`,
    values,
  );
}

import type { Point, Spot, SpotStatus } from '@tidyround/core';
import type { Queryable } from './pool';
import { savedBy, SPOT_COLUMNS } from './spotReads';
import { type Bind, PAGE_LIMIT, parameters, rowsOf } from './statement';
import { spotVisibleTo, type Viewer, viewerValues } from './visibility';

export interface SpotFilter {
  status?: SpotStatus;
  /** Only the spots that this user has saved. */
  saverId?: string;
}

export type NearSpot = Spot & { distance_m: number };
export type TimeKey = [lastUpdateAt: string, id: string];
export type DistanceKey = [metres: number, id: string];

function matching({ status, saverId }: SpotFilter, bind: Bind): string {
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
): Promise<Spot[]> {
  const { values, bind } = parameters(regionId);
  return rowsOf(
    db,
    `SELECT ${SPOT_COLUMNS} FROM spots s
     WHERE s.region_id = $1 AND ${matching(filter, bind)}
       ${after ? `AND (s.last_update_at, s.id) < (${after.map(bind)})` : ''}
     ORDER BY s.last_update_at DESC, s.id DESC LIMIT ${PAGE_LIMIT}`,
    values,
  );
}

/** Longest unchecked first. */
export function listSavedSpots(db: Queryable, viewer: Viewer, after?: TimeKey): Promise<Spot[]> {
  const { values, bind } = parameters(...viewerValues(viewer));
  return rowsOf(
    db,
    `SELECT ${SPOT_COLUMNS} FROM spots s
     WHERE ${savedBy('$1')} AND ${spotVisibleTo('$1', '$2')}
       ${after ? `AND (s.last_update_at, s.id) > (${after.map(bind)})` : ''}
     ORDER BY s.last_update_at, s.id LIMIT ${PAGE_LIMIT}`,
    values,
  );
}

interface NearSearch extends SpotFilter {
  centre: Point;
  radiusM: number;
  limit: number;
  after?: DistanceKey;
}

/** Nearest first. */
export function listSpotsNear(db: Queryable, search: NearSearch): Promise<NearSpot[]> {
  const { centre, radiusM, limit, after } = search;
  const { values, bind } = parameters(centre.lat, centre.lng, radiusM);
  const distance = '(geocentric(s.lat, s.lng) <<->> geocentric($1, $2))';
  return rowsOf(
    db,
    `SELECT * FROM (
       SELECT ${SPOT_COLUMNS}, ${distance} AS distance_m FROM spots s
       WHERE geocentric(s.lat, s.lng) &&& ST_Expand(geocentric($1, $2), $3)
         AND ${distance} <= $3 AND ${matching(search, bind)}
         ${after ? `AND (${distance}, s.id) > (${after.map(bind)})` : ''}
       ORDER BY ${distance} FETCH FIRST ${limit} ROWS WITH TIES
     ) nearest ORDER BY distance_m, id LIMIT ${limit}`,
    values,
  );
}

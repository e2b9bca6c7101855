import {
  idSchema,
  NEARBY_RADIUS_M,
  type Point,
  type Spot,
  type SpotPage,
  type SpotsQuery,
} from '@tidyround/core';
import { z } from 'zod';
import type { Context } from '../context';
import {
  type DistanceKey,
  listSavedSpots,
  listSpotsInRegion,
  listSpotsNear,
  type NearSpot,
  type SpotFilter,
  type TimeKey,
} from '../db/spotLists';
import { PAGE_LIMIT } from '../db/statement';
import type { Viewer } from '../db/visibility';
import { cursorTime, readPage } from './paging';

const BY_LAST_UPDATE = {
  keySchema: z.tuple([cursorTime, idSchema]),
  keyOf: (spot: Spot): TimeKey => [spot.last_update_at, spot.id],
};
const BY_DISTANCE = {
  keySchema: z.tuple([z.number().min(0).max(NEARBY_RADIUS_M), idSchema]),
  keyOf: (spot: NearSpot): DistanceKey => [spot.distance_m, spot.id],
};

function filterOf(viewer: Viewer, { status, saved }: SpotsQuery): SpotFilter {
  return { status, saverId: saved ? viewer.id : undefined };
}

function asSpotPage(page: { rows: Spot[]; next_cursor: string | null }): SpotPage {
  return { spots: page.rows, next_cursor: page.next_cursor };
}

export function readNearby({ db }: Context, viewer: Viewer, centre: Point, query: SpotsQuery) {
  const radiusM = query.r ?? NEARBY_RADIUS_M;
  return readPage(query.cursor, BY_DISTANCE, after =>
    listSpotsNear(db, { centre, radiusM, limit: PAGE_LIMIT, after, ...filterOf(viewer, query) }),
  ).then(asSpotPage);
}

export function readRegion({ db }: Context, viewer: Viewer, regionId: string, query: SpotsQuery) {
  return readPage(query.cursor, BY_LAST_UPDATE, after =>
    listSpotsInRegion(db, regionId, filterOf(viewer, query), after),
  ).then(asSpotPage);
}

export function readSaved({ db }: Context, viewer: Viewer, cursor?: string) {
  return readPage(cursor, BY_LAST_UPDATE, after => listSavedSpots(db, viewer, after)).then(
    asSpotPage,
  );
}

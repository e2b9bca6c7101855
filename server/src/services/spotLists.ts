import { idSchema, NEARBY_RADIUS_M, type Point, type SpotsQuery } from '@tidyround/core';
import { z } from 'zod';
import type { Context } from '../context';
import {
  listSavedSpots,
  listSpotsInRegion,
  type SpotFilter,
  type TimedRow,
  type TimeKey,
} from '../db/spotLists';
import { type DistanceKey, listSpotsNear, type NearRow } from '../db/spotsNear';
import type { Viewer } from '../db/visibility';
import { cursorTime, pageJson, readPage } from './paging';

// Each gives a `SpotPage` as JSON text.

const BY_LAST_UPDATE = {
  keySchema: z.tuple([cursorTime, idSchema]),
  keyOf: (row: TimedRow): TimeKey => [row.last_update_at, row.id],
};
const BY_DISTANCE = {
  keySchema: z.tuple([z.number().min(0).max(NEARBY_RADIUS_M), idSchema]),
  keyOf: (row: NearRow): DistanceKey => [row.distance_m, row.id],
};

function filterOf(viewer: Viewer, { status, saved }: SpotsQuery): SpotFilter {
  return { status, saverId: saved ? viewer.id : undefined };
}

export async function readNearby(
  { db }: Context,
  viewer: Viewer,
  centre: Point,
  query: SpotsQuery,
) {
  const search = { centre, radiusM: query.r ?? NEARBY_RADIUS_M, ...filterOf(viewer, query) };
  const read = (after?: DistanceKey) => listSpotsNear(db, { ...search, after });
  return pageJson('spots', await readPage(query.cursor, BY_DISTANCE, read));
}

export async function readRegion({ db }: Context, viewer: Viewer, id: string, query: SpotsQuery) {
  const read = (after?: TimeKey) => listSpotsInRegion(db, id, filterOf(viewer, query), after);
  return pageJson('spots', await readPage(query.cursor, BY_LAST_UPDATE, read));
}

export async function readSaved({ db }: Context, viewer: Viewer, cursor?: string) {
  const read = (after?: TimeKey) => listSavedSpots(db, viewer, after);
  return pageJson('spots', await readPage(cursor, BY_LAST_UPDATE, read));
}

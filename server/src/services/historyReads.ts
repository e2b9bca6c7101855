import type { ScoringReply, Update } from '@tidyround/core';
import type { Context } from '../context';
import type { Queryable } from '../db/pool';
import { viewSpot } from '../db/spotReads';
import { listHistory, listOwnUpdates, listScored, viewUpdate } from '../db/updateReads';
import type { Viewer } from '../db/visibility';
import { Refusal } from '../errors';
import { BY_ARRIVAL, pageJson, readPage } from './paging';

// Hidden and deleted things get the same answer, so that nobody learns what was flagged.
export const noSuchSpot = () => new Refusal(404, 'not_found', 'This spot is no longer on the map.');
export const noSuchUpdate = () => new Refusal(404, 'not_found', 'This update is no longer there.');

export async function requireSpot(db: Queryable, viewer: Viewer, id: string) {
  const view = await viewSpot(db, viewer, id);
  if (!view?.allowed) throw noSuchSpot();
  return view;
}

export async function requireUpdate(db: Queryable, viewer: Viewer, id: string): Promise<Update> {
  const update = await viewUpdate(db, viewer, id);
  if (!update) throw noSuchUpdate();
  return update;
}

/** A `SpotDetail` as JSON text. */
export async function readSpot({ db }: Context, viewer: Viewer, id: string): Promise<string> {
  const { spot, summary, saved, visited } = await requireSpot(db, viewer, id);
  const page = await readPage(undefined, BY_ARRIVAL, () => listHistory(db, viewer, { spot }));
  return pageJson('updates', page, { spot, summary, saved, visited });
}

/** An `UpdatePage` as JSON text. */
export async function readHistory(
  { db }: Context,
  viewer: Viewer,
  spotId: string,
  { cursor, photos }: { cursor?: string; photos?: boolean },
): Promise<string> {
  const page = await readPage(cursor, BY_ARRIVAL, async after => {
    const { spot } = await requireSpot(db, viewer, spotId);
    return listHistory(db, viewer, { spot, photosOnly: photos, after });
  });
  return pageJson('updates', page);
}

/** An `ActivityPage` as JSON text. */
export async function readOwnUpdates(
  { db }: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<string> {
  const page = await readPage(cursor, BY_ARRIVAL, after => listOwnUpdates(db, viewer, after));
  return pageJson('updates', page);
}

export async function readScoring({ db, clock }: Context, userId: string): Promise<ScoringReply> {
  return { scored: await listScored(db, userId, clock.now()) };
}

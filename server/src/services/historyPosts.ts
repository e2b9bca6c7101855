import {
  awardFor,
  DUPLICATE_RADIUS_M,
  emptyHistory,
  type NewSpotRequest,
  observedAt,
  type PostedReply,
  postedReply,
  type RevisitRequest,
  stepHistory,
  turnOf,
  type UpdateKind,
} from '@tidyround/core';
import type { Context } from '../context';
import { moveCounters } from '../db/counters';
import { recordAward } from '../db/points';
import type { Queryable } from '../db/pool';
import type { Member } from '../db/signIns';
import { hasVisited } from '../db/spotReads';
import { listSpotsNear } from '../db/spotsNear';
import {
  insertSpot,
  isInPublicView,
  lockLatitude,
  lockSpot,
  saveSpotState,
  type StoredSpot,
} from '../db/spotWrites';
import { listScored } from '../db/updateReads';
import { insertUpdate, type NewUpdate } from '../db/updateWrites';
import { Refusal } from '../errors';
import { rewriteHistory } from './historyFold';
import { noSuchSpot } from './historyReads';
import { claimPhoto } from './photos';
import { type Posted, postOnce } from './postOnce';
import { requireRegionAt } from './regions';

async function refuseDuplicates(tx: Queryable, request: NewSpotRequest): Promise<void> {
  await lockLatitude(tx, request.lat);
  const near = await listSpotsNear(tx, { centre: request, radiusM: DUPLICATE_RADIUS_M, all: true });
  const ruledOut = new Set(request.different_from);
  if (near.some(({ id }) => !ruledOut.has(id))) {
    const message = `There is already a spot within ${DUPLICATE_RADIUS_M} m. Is it one of these?`;
    const spots = near.map(({ json }) => JSON.parse(json));
    throw new Refusal(409, 'duplicate_spot', message, { spots });
  }
}

interface Report extends RevisitRequest {
  kind: UpdateKind;
}

/** The update that a report becomes at `now`, with its photo claimed and its points decided. */
async function admitReport(
  tx: Queryable,
  author: Member,
  spot: StoredSpot,
  { id, kind, status_reported, text, photo_key = null, waited_s = 0 }: Report,
  now: Date,
): Promise<NewUpdate> {
  if (photo_key) await claimPhoto(tx, { key: photo_key, ownerId: author.id, updateId: id });
  const scored = await listScored(tx, author.id, now);
  const award = awardFor({ kind, spot_id: spot.id, has_photo: photo_key !== null }, scored, now);
  return {
    id,
    spot_id: spot.id,
    author_id: author.id,
    kind,
    status_reported,
    text: text ?? '',
    photo_key,
    points_awarded: award.points,
    observed_at: observedAt(now, waited_s, new Date(spot.found_at)).toISOString(),
    created_at: now.toISOString(),
    turn: null,
  };
}

async function storeUpdate(tx: Queryable, update: NewUpdate): Promise<void> {
  await insertUpdate(tx, update);
  await recordAward(tx, update, new Date(update.created_at));
}

/** An update that is the newest of its history takes one step, however long that history is. */
async function append(tx: Queryable, before: StoredSpot, entry: NewUpdate) {
  const isNewSpot = entry.kind === 'initial';
  const isFirstVisit = isNewSpot || !(await hasVisited(tx, entry.author_id, before.id));
  const spot = { ...before, ...stepHistory(before, entry, isFirstVisit) };
  const update = { ...entry, turn: turnOf(before, entry) };
  await (isNewSpot ? insertSpot : saveSpotState)(tx, spot);
  await storeUpdate(tx, update);
  await moveCounters(tx, { spot: before, updates: [] }, { spot, updates: [update] });
  return { spot, update };
}

async function insertLate(tx: Queryable, before: StoredSpot, entry: NewUpdate) {
  const { spot, updates } = await rewriteHistory(tx, before, () => storeUpdate(tx, entry));
  const turn = updates.find(({ id }) => id === entry.id)?.turn ?? null;
  return { spot, update: { ...entry, turn } };
}

/** Parsing leaves out what only the server keeps. */
function replyOf(author: Member, stored: { spot: StoredSpot; update: NewUpdate }): PostedReply {
  const update = { ...stored.update, author, hidden: false, edited_at: null };
  return postedReply.parse({ spot: stored.spot, update } satisfies PostedReply);
}

export function placeSpot(
  context: Context,
  author: Member,
  request: NewSpotRequest,
): Promise<Posted> {
  return postOnce(context, author, request.id, async tx => {
    const region = await requireRegionAt(tx, request);
    await refuseDuplicates(tx, request);
    const now = context.clock.now();
    const spot: StoredSpot = {
      id: request.id,
      created_by: author.id,
      lat: request.lat,
      lng: request.lng,
      region_id: region.id,
      created_at: now.toISOString(),
      found_at: observedAt(now, request.waited_s ?? 0).toISOString(),
      hidden: false,
      ...emptyHistory(now.toISOString()),
    };
    const report: Report = { ...request, kind: 'initial', status_reported: 'has_trash' };
    const entry = await admitReport(tx, author, spot, report, now);
    return replyOf(author, await append(tx, spot, entry));
  });
}

export function revisitSpot(
  context: Context,
  author: Member,
  spotId: string,
  request: RevisitRequest,
): Promise<Posted> {
  return postOnce(context, author, request.id, async tx => {
    const spot = await lockSpot(tx, spotId);
    if (!spot || !isInPublicView(spot)) throw noSuchSpot();
    // Read under the lock, so that updates which arrive together are never late to each other.
    const now = context.clock.now();
    const entry = await admitReport(tx, author, spot, { ...request, kind: 'revisit' }, now);
    const isLate = entry.observed_at < spot.last_update_at;
    return replyOf(author, await (isLate ? insertLate : append)(tx, spot, entry));
  });
}

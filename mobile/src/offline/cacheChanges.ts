import {
  boundsContain,
  type Bounds,
  type MapReply,
  type MapSpot,
  type PostedReply,
  type Spot,
  type SpotDetail,
  type SpotPage,
  type Update,
} from '@tidyround/core';
import type { Asked } from '../lib/api';
import type { SpotSource } from '../lib/spots';
import { put, without, type Cache } from './cacheTables';
import { knownSpots } from './known';
import { isWithin, rankIn, reachOf } from './sources';
import { inHistory, stateOf, stepWith, summaryOf, withEntry } from './steps';

export function withSpots(cache: Cache, spots: readonly Spot[], at: number): Cache {
  // A distance holds for one position only, and no position is stored.
  const entries = spots.map(spot => [spot.id, { ...spot, distance_m: undefined }] as const);
  return { ...cache, spots: put(cache.spots, entries, at) };
}

export function withSaved(cache: Cache, ids: string[], saved: boolean, at: number): Cache {
  const entries = ids.map(id => [id, saved] as const);
  return { ...cache, saved: put(cache.saved, entries, at) };
}

function withoutSpots(cache: Cache, ids: string[], at: number): Cache {
  const gone = ids.map(id => [id, null] as const);
  return {
    ...cache,
    spots: put(cache.spots, gone, at),
    pins: without(cache.pins, ids),
    histories: without(cache.histories, ids),
  };
}

/** The known spots that a reply asked for at `at` ought to hold, and doesn't. */
function missingFrom(
  cache: Cache,
  reply: readonly MapSpot[],
  at: number,
  isCovered: (spot: Spot) => boolean,
): string[] {
  const present = new Set(reply.map(spot => spot.id));
  return Object.entries(knownSpots(cache))
    .filter(([id, seen]) => seen.value && seen.at < at && !present.has(id) && isCovered(seen.value))
    .map(([id]) => id);
}

export function withList(before: Cache, source: SpotSource, pages: (SpotPage & Asked)[]): Cache {
  const at = Math.min(...pages.map(page => page.askedAt));
  const spots = pages.flatMap(page => page.spots);
  const reach = reachOf(source, pages);
  const isCovered = (spot: Spot) => isWithin(source, spot) && rankIn(source, spot) < reach;
  const missing = source.status ? [] : missingFrom(before, spots, at, isCovered);

  const cache = pages.reduce((sum, page) => withSpots(sum, page.spots, page.askedAt), before);
  if (source.kind !== 'saved' && !source.savedOnly) return withoutSpots(cache, missing, at);
  const unsaved = missing.filter(id => cache.saved[id]?.value);
  const saved = spots.map(spot => spot.id);
  return withSaved(withSaved(cache, unsaved, false, at), saved, true, at);
}

export function withMap(before: Cache, bounds: Bounds, reply: MapReply & Asked): Cache {
  const { spots, clusters, askedAt } = reply;
  const isCovered = (spot: Spot) => clusters.length === 0 && boundsContain(bounds, spot);
  const cache = withoutSpots(before, missingFrom(before, spots, askedAt, isCovered), askedAt);
  const entries = spots.map(pin => [pin.id, pin] as const);
  return { ...cache, pins: put(cache.pins, entries, askedAt) };
}

function withHistoryOf(cache: Cache, id: string, detail: SpotDetail | null, at: number): Cache {
  return { ...cache, histories: put(cache.histories, [[id, detail]], at) };
}

export function withDetail(before: Cache, detail: SpotDetail, at: number): Cache {
  const { spot, saved } = detail;
  const cache = withSaved(withSpots(before, [spot], at), [spot.id], saved, at);
  return withHistoryOf(cache, spot.id, detail, at);
}

export function withSpotGone(cache: Cache, id: string, at: number): Cache {
  if ((cache.spots[id]?.at ?? 0) > at) return cache;
  return withHistoryOf(withoutSpots(cache, [id], at), id, null, at);
}

/** The history with one more update, until the server's own account of it arrives. */
function detailAfter(before: SpotDetail | null | undefined, { spot, update }: PostedReply) {
  if (!before && update.kind !== 'initial') return undefined;
  if (before?.updates.some(({ id }) => id === update.id)) return before;
  const start = before
    ? stateOf(before.spot, before.summary)
    : stateOf({ ...spot, update_count: 0 });
  return {
    spot,
    summary: summaryOf(stepWith(start, update, !before?.visited).state),
    saved: before?.saved ?? false,
    visited: true,
    updates: inHistory(before?.updates ?? [], update),
    next_cursor: before?.next_cursor ?? null,
  };
}

function withScore(cache: Cache, update: Update, at: number): Cache {
  const { spot_id, kind, created_at } = update;
  const others = cache.scored.value?.filter(
    each => each.spot_id !== spot_id || each.kind !== kind || each.created_at !== created_at,
  );
  if (!others || update.points_awarded === 0) return cache;
  return { ...cache, scored: { at, value: [...others, { spot_id, kind, created_at }] } };
}

export function withPosted(before: Cache, reply: PostedReply, at: number): Cache {
  const { spot, update } = reply;
  const cache = withScore(withSpots(before, [spot], at), update, at);
  const detail = detailAfter(cache.histories[spot.id]?.value, reply);
  return detail ? withHistoryOf(cache, spot.id, detail, at) : cache;
}

/** Replaces an entry of a cached history, or removes it. */
export function withUpdate(cache: Cache, id: string, update: Update | null, at: number): Cache {
  const detail = Object.values(cache.histories).find(({ value }) =>
    value?.updates.some(each => each.id === id),
  )?.value;
  if (!detail) return cache;
  const updates = withEntry(detail.updates, id, update);
  return updates.length === 0
    ? withSpotGone(cache, detail.spot.id, at)
    : withHistoryOf(cache, detail.spot.id, { ...detail, updates }, at);
}

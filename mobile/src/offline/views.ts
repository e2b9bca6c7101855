import {
  boundsContain,
  MAX_MAP_ITEMS,
  type Bounds,
  type Cluster,
  type MapReply,
  type SpotPage,
  type Update,
} from '@tidyround/core';
import type { Asked } from '../lib/api';
import type { SpotSource } from '../lib/spots';
import type { Seen, Table } from './cacheTables';
import { spotOfPin } from './known';
import type { Outbox } from './outbox';
import type { ShownSpot, ShownUpdate } from './shown';
import { isWithin, rankIn, reachOf } from './sources';
import { inHistory } from './steps';

function latestOf(replied: ShownSpot, askedAt: number, seen: Seen<ShownSpot> | undefined) {
  if (!seen || seen.at < askedAt) return replied;
  if (!seen.value?.pinOnly || replied.pinOnly) return seen.value;
  const { status, last_update_at, pending } = seen.value;
  return { ...replied, status, last_update_at, pending };
}

/** The spots of a reply as they are now, and those that the phone has learnt of since. */
function caughtUp(replied: readonly ShownSpot[], askedAt: number, shown: Table<ShownSpot>) {
  const byId = new Map(replied.map(spot => [spot.id, spot]));
  return {
    listed: [...byId].flatMap(([id, spot]) => latestOf(spot, askedAt, shown[id]) ?? []),
    newer: Object.values(shown).flatMap(({ at, value }) =>
      value && at > askedAt && !value.hidden && !byId.has(value.id) ? value : [],
    ),
  };
}

/** A list from the server's pages, or with none from all that the phone knows. */
export function listView(
  source: SpotSource,
  pages: readonly (SpotPage & Asked)[],
  shown: Table<ShownSpot>,
  saved: Table<boolean>,
): ShownSpot[] {
  const replied = pages.flatMap(page => page.spots);
  const { listed, newer } = caughtUp(replied, pages[0]?.askedAt ?? 0, shown);
  const reach = reachOf(source, pages);
  const needsSaved = source.kind === 'saved' || source.savedOnly;
  const additions = newer.filter(
    spot =>
      (!needsSaved || saved[spot.id]?.value) &&
      isWithin(source, spot) &&
      rankIn(source, spot) <= reach,
  );

  return [...listed.filter(spot => !needsSaved || saved[spot.id]?.value !== false), ...additions]
    .filter(spot => !source.status || spot.status === source.status)
    .map((spot, index) => ({ spot, index, rank: rankIn(source, spot) }))
    .sort((one, other) => one.rank - other.rank || one.index - other.index)
    .map(({ spot, rank }) => (source.kind === 'near' ? { ...spot, distance_m: rank } : spot));
}

export interface MapView {
  spots: ShownSpot[];
  clusters: Cluster[];
}

/** The map from the server's reply, or with none from all that the phone knows. */
export function mapView(
  bounds: Bounds,
  reply: (MapReply & Asked) | undefined,
  shown: Table<ShownSpot>,
  finished: Outbox['finished'],
): MapView {
  const { spots = [], clusters = [], askedAt = 0 } = reply ?? {};
  const { listed, newer } = caughtUp(spots.map(spotOfPin), askedAt, shown);
  const placedSince = new Set(finished.filter(({ at }) => at > askedAt).map(({ id }) => id));
  const isOwn = (spot: ShownSpot) => spot.unsent || placedSince.has(spot.id);
  // Any other spot that the reply doesn't name is counted in one of its clusters.
  const additions = newer.filter(
    spot => (clusters.length === 0 || isOwn(spot)) && boundsContain(bounds, spot),
  );

  const all = [...listed, ...additions];
  const room = MAX_MAP_ITEMS - clusters.length;
  if (all.length > room) all.sort((one, other) => Number(!one.pending) - Number(!other.pending));
  return { spots: all.slice(0, room), clusters };
}

/** The server's entries, newest first and each once, with the pending ones in their places. */
export function historyView(
  posted: readonly Update[],
  pending: readonly ShownUpdate[],
  items: Outbox['items'],
): ShownUpdate[] {
  const byId = new Map<string, ShownUpdate>();
  for (const update of posted) {
    if (!byId.has(update.id) && !items[update.id]?.discarded) byId.set(update.id, update);
  }
  const unposted = pending.filter(entry => {
    const landed = byId.get(entry.id);
    if (landed) byId.set(entry.id, { ...landed, text: entry.text, pending: entry.pending });
    return !landed;
  });
  return unposted.reduce<ShownUpdate[]>(inHistory, [...byId.values()]);
}

/** When the stalest of these spots was last confirmed. */
export function oldestSighting(spots: readonly ShownSpot[], known: Table<unknown>) {
  const times = spots.flatMap(spot => known[spot.id]?.at ?? []);
  return times.length > 0 ? Math.min(...times) : undefined;
}

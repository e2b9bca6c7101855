import type { MapSpot, ScoredUpdate, Spot, SpotDetail } from '@tidyround/core';

/** What the server said at a moment on the phone's clock. Null: it no longer shows this. */
export interface Seen<Value> {
  at: number;
  value: Value | null;
}

export type Table<Value> = Record<string, Seen<Value>>;

/** Each table goes by spot id. */
export interface Cache {
  spots: Table<Spot>;
  pins: Table<MapSpot>;
  histories: Table<SpotDetail>;
  saved: Table<boolean>;
  scored: Seen<ScoredUpdate[]>;
}

export const EMPTY_CACHE: Cache = {
  spots: {},
  pins: {},
  histories: {},
  saved: {},
  scored: { at: 0, value: null },
};

export const CACHE_LIMITS = { spots: 1000, pins: 1500, histories: 80, saved: 500 };

/** Replies can arrive in any order, so an entry gives way only to a later one. */
export function put<Value>(
  table: Table<Value>,
  entries: readonly (readonly [id: string, value: Value | null])[],
  at: number,
): Table<Value> {
  const news = entries.filter(([id]) => (table[id]?.at ?? 0) < at);
  if (news.length === 0) return table;
  return { ...table, ...Object.fromEntries(news.map(([id, value]) => [id, { at, value }])) };
}

export function without<Value>(table: Table<Value>, ids: readonly string[]): Table<Value> {
  if (!ids.some(id => id in table)) return table;
  const rest = { ...table };
  for (const id of ids) delete rest[id];
  return rest;
}

/** Lets go of what was seen longest ago, and of saved spots last. */
export function withinLimits(cache: Cache): Cache {
  const savedRank = (id: string) => (cache.saved[id]?.value ? 1 : 0);

  function trim<Value>(table: Table<Value>, limit: number, spareSaved = true) {
    if (Object.keys(table).length <= limit) return table;
    const ranked = Object.entries(table).sort(
      ([oneId, one], [otherId, other]) =>
        (spareSaved ? savedRank(otherId) - savedRank(oneId) : 0) || other.at - one.at,
    );
    return Object.fromEntries(ranked.slice(0, limit));
  }

  return {
    ...cache,
    spots: trim(cache.spots, CACHE_LIMITS.spots),
    pins: trim(cache.pins, CACHE_LIMITS.pins),
    // Saved spots could fill this table and push out the history that is on screen.
    histories: trim(cache.histories, CACHE_LIMITS.histories, false),
    saved: trim(cache.saved, CACHE_LIMITS.saved),
  };
}

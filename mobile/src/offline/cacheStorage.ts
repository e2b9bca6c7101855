import { mapSpotSchema, scoredUpdateSchema, spotDetailReply, spotSchema } from '@tidyround/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/storage';
import { readRecords, recordFormat, storageUnder } from '../lib/records';
import { oneAtATime } from '../lib/turns';
import { withAccountStorage } from '../store/account';
import type { Job } from '../store/jobs';
import { EMPTY_CACHE, type Cache } from './cacheTables';

const cacheIn = (account: KeyValueStorage) => storageUnder(account, 'cache');

/** Each record is a part of the cache, so that a change rewrites only that part. */
function partFormat(now: number) {
  // A time ahead of the clock, which has then been set back, would outrank every new reply.
  const at = z.number().transform(time => Math.min(time, now));
  const seen = <Value>(value: z.ZodType<Value>) => z.object({ at, value: value.nullable() });
  const table = <Value>(value: z.ZodType<Value>) => z.record(z.string(), seen(value));
  const cache = z.object({
    spots: table(spotSchema),
    pins: table(mapSpotSchema),
    histories: table(spotDetailReply),
    saved: table(z.boolean()),
    scored: seen(z.array(scoredUpdateSchema)),
  });
  return recordFormat<Partial<Cache>>(cache.partial());
}

export async function readCache(account: KeyValueStorage, now: number): Promise<Cache> {
  const parts = await readRecords(cacheIn(account), partFormat(now).decode);
  return Object.values(parts).reduce<Cache>(
    (cache, part) => ({ ...cache, ...part, histories: { ...cache.histories, ...part.histories } }),
    EMPTY_CACHE,
  );
}

/** The records to write, by key. Null removes one. */
function changedParts(before: Cache, after: Cache): [string, Partial<Cache> | null][] {
  const parts: [string, Partial<Cache> | null][] = [];
  for (const name of ['spots', 'pins', 'saved', 'scored'] as const) {
    if (before[name] !== after[name]) parts.push([name, { [name]: after[name] }]);
  }
  for (const id of Object.keys({ ...before.histories, ...after.histories })) {
    const history = after.histories[id];
    if (history === before.histories[id]) continue;
    parts.push([`histories/${id}`, history ? { histories: { [id]: history } } : null]);
  }
  return parts;
}

export const storeCache: Job = ({ dispatch, getState, watch, signal }) => {
  const { encode } = partFormat(Infinity);
  let stored = getState().cache;

  const store = oneAtATime(async () => {
    const parts = changedParts(stored, getState().cache);
    stored = getState().cache;
    // A turn for each record, so that a report never waits behind more than one.
    for (const [key, part] of parts) {
      if (signal.aborted) return;
      const write = withAccountStorage(account =>
        part ? cacheIn(account).set(key, encode(part)) : cacheIn(account).remove(key),
      );
      await dispatch(write).catch(() => {});
    }
  });
  watch(state => state.cache, store);
};

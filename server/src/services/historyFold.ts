import { isDeepStrictEqual } from 'node:util';
import { replayHistory } from '@tidyround/core';
import { moveCounters } from '../db/counters';
import type { Queryable } from '../db/pool';
import { saveSpotState, type StoredSpot } from '../db/spotWrites';
import { readEntries, saveTurns, type StoredEntry } from '../db/updateWrites';

/** Folds a locked spot's history from the start, and stores the result. */
export async function refold(tx: Queryable, locked: StoredSpot) {
  const entries = await readEntries(tx, locked.id);
  const { state, turns } = replayHistory(locked.created_at, entries);
  const spot = { ...locked, ...state };
  const updates = entries.map((entry, index) => ({ ...entry, turn: turns[index] ?? null }));
  const turned = updates.filter(
    ({ turn }, index) => !isDeepStrictEqual(turn, entries[index]?.turn),
  );
  if (turned.length > 0) await saveTurns(tx, turned);
  await saveSpotState(tx, spot);
  return { spot, updates };
}

/**
 * Runs any `change` to a locked spot's updates and points, then puts its state and the counters
 * right. `change` is given the updates that were visible before.
 */
export async function rewriteHistory(
  tx: Queryable,
  spot: StoredSpot,
  change: (updates: StoredEntry[]) => Promise<unknown>,
  hidden = spot.hidden,
) {
  const updates = await readEntries(tx, spot.id);
  await change(updates);
  const after = await refold(tx, { ...spot, hidden });
  await moveCounters(tx, { spot, updates }, after);
  return after;
}

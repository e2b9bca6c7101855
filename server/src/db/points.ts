import { monthOf, type Update } from '@tidyround/core';
import type { Queryable } from './pool';
import { rowsOf } from './statement';

// The ledger's totals are counters: a transaction changes them once, after locking the updates'
// spots and before the map's and regions' counters.

export type EarningUpdate = Pick<Update, 'id' | 'kind' | 'status_reported' | 'points_awarded'> & {
  author_id: string;
};

/**
 * Credits a new update to its author and to their present guild, which counts it even when it
 * earned nothing. The caller holds the author's profile lock, so their guild cannot change.
 */
export async function recordAward(tx: Queryable, update: EarningUpdate, now: Date): Promise<void> {
  await rowsOf(tx, 'SELECT record_award($1, $2, $3, $4, $5, $6, $7)', [
    update.id,
    update.author_id,
    now,
    monthOf(now),
    update.points_awarded,
    update.kind === 'initial',
    update.status_reported === 'cleared',
  ]);
}

async function countPoints(tx: Queryable, updateIds: string[], counted: boolean, now: Date) {
  await tx.query('SELECT count_points($1, $2, $3)', [updateIds, counted, monthOf(now)]);
}

/** Takes hidden updates' points from the profile totals and the live month. Safe to repeat. */
export function withdrawPoints(tx: Queryable, updateIds: string[], now: Date): Promise<void> {
  return countPoints(tx, updateIds, false, now);
}

/** Gives back what `withdrawPoints` took. A finished month stays as it ended. Safe to repeat. */
export function restorePoints(tx: Queryable, updateIds: string[], now: Date): Promise<void> {
  return countPoints(tx, updateIds, true, now);
}

/** Takes deleted updates' points for good. A deletion cannot commit without this. */
export async function erasePoints(tx: Queryable, updateIds: string[], now: Date): Promise<void> {
  await withdrawPoints(tx, updateIds, now);
  await tx.query('DELETE FROM points_entries WHERE update_id = ANY ($1)', [updateIds]);
}

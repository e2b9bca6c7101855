import { monthOf } from '@tidyround/core';
import { cellsAt } from '../mapGrid';
import type { Queryable } from './pool';
import { isInPublicView, type StoredSpot } from './spotWrites';
import { rowsOf } from './statement';

/** A cell sums positions in these parts of a degree. */
export const PARTS_PER_DEGREE = 1e6;
/** The last byte of a spot's id chooses the slot in which it is counted. */
export const SLOTS = 4;

/** A spot on one side of a change, with those of its visible updates that the change may touch. */
export interface Counted {
  spot: StoredSpot;
  updates: { created_at: string }[];
}

function totalsOf(spot: StoredSpot) {
  const shown = Number(isInPublicView(spot));
  return {
    spot_count: shown,
    open_count: spot.status === 'has_trash' ? shown : 0,
    clear_count: shown * spot.clear_count,
    littered_s: shown * spot.littered_s,
  };
}

function changeInTotals(before: StoredSpot, after: StoredSpot) {
  const [was, is] = [totalsOf(before), totalsOf(after)];
  return {
    spot_count: is.spot_count - was.spot_count,
    open_count: is.open_count - was.open_count,
    clear_count: is.clear_count - was.clear_count,
    littered_s: is.littered_s - was.littered_s,
  };
}

function changeInMonths(before: Counted, after: Counted) {
  const months = new Map<string, number>();
  const count = ({ spot, updates }: Counted, sign: number) => {
    for (const { created_at } of spot.hidden ? [] : updates) {
      const month = monthOf(new Date(created_at));
      months.set(month, (months.get(month) ?? 0) + sign);
    }
  };
  count(before, -1);
  count(after, 1);
  return [...months]
    .filter(([, reports]) => reports !== 0)
    .map(([month, reports]) => ({ region_id: after.spot.region_id, month, reports }));
}

function changeInCells(spot: StoredSpot, spot_count: number, open_count: number) {
  if (spot_count === 0 && open_count === 0) return [];
  const change = {
    spot_count,
    open_count,
    lat_sum: spot_count * Math.round(spot.lat * PARTS_PER_DEGREE),
    lng_sum: spot_count * Math.round(spot.lng * PARTS_PER_DEGREE),
    ids: `x${spot_count === 0 ? '0'.repeat(32) : spot.id.replaceAll('-', '')}`,
  };
  return cellsAt(spot).map(cell => Object.assign(cell, change));
}

/** Call it last: every writer in a city waits for these rows until the transaction ends. */
export async function moveCounters(tx: Queryable, before: Counted, after: Counted): Promise<void> {
  const { spot } = after;
  const totals = changeInTotals(before.spot, spot);
  const changes = [
    changeInCells(spot, totals.spot_count, totals.open_count),
    Object.values(totals).some(Boolean) ? [{ region_id: spot.region_id, ...totals }] : [],
    changeInMonths(before, after),
  ];
  const slot = parseInt(spot.id.slice(-2), 16) % SLOTS;
  await rowsOf(
    tx,
    'SELECT add_to_counters($1, $2, $3)',
    changes.map(rows => JSON.stringify(rows.map(row => ({ slot, ...row })))),
  );
}

import type { Spot, SpotState } from '@tidyround/core';
import type { Queryable } from './pool';
import { SUMMARY_FIELDS } from './spotReads';
import { parameters, rowsOf } from './statement';

const FIXED_FIELDS = ['id', 'created_by', 'lat', 'lng', 'region_id', 'created_at'] as const;
const STATE_FIELDS = [
  'hidden',
  'status',
  'cleared_at',
  'last_update_at',
  'update_count',
  'description',
  'description_by',
  'photo_key',
  'photo_by',
  ...SUMMARY_FIELDS,
] as const;
const FIELDS = [...FIXED_FIELDS, 'found_at', ...STATE_FIELDS] as const;

export interface StoredSpot extends SpotState, Pick<Spot, (typeof FIXED_FIELDS)[number]> {
  /** When the initial report was observed. */
  found_at: string;
  /** Whether the spot itself was hidden, whatever its updates are. */
  hidden: boolean;
}

/** The `visible` column. */
export function isInPublicView(spot: StoredSpot): boolean {
  return !spot.hidden && spot.update_count > 0;
}

/** A little more than the duplicate radius, at any latitude. */
const BAND_DEGREES = 0.00025;
const BAND_LOCKS = 1;

/**
 * Two points within the duplicate radius lie in the same band of latitude or in neighbouring
 * ones, so they share one of these two locks, also across borders and the 180th meridian.
 */
export async function lockLatitude(tx: Queryable, lat: number): Promise<void> {
  await rowsOf(
    tx,
    'SELECT pg_advisory_xact_lock($1, band) FROM generate_series($2::int, $2 + 1) band',
    [BAND_LOCKS, Math.floor(lat / BAND_DEGREES)],
  );
}

function lockSpotsWhere(tx: Queryable, condition: string, id: string): Promise<StoredSpot[]> {
  return rowsOf(
    tx,
    `SELECT ${FIELDS} FROM spots WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`,
    [id],
  );
}

/** Whoever changes a spot or any of its updates holds this lock. */
export async function lockSpot(tx: Queryable, id: string): Promise<StoredSpot | null> {
  return (await lockSpotsWhere(tx, 'id = $1', id))[0] ?? null;
}

export async function lockSpotOf(tx: Queryable, updateId: string): Promise<StoredSpot | null> {
  const holdsIt = 'id = (SELECT spot_id FROM updates WHERE id = $1)';
  return (await lockSpotsWhere(tx, holdsIt, updateId))[0] ?? null;
}

/** The spots that a person placed or updated. */
export function lockSpotsOfAuthor(tx: Queryable, userId: string): Promise<StoredSpot[]> {
  const touched = `id = ANY (ARRAY(
    SELECT spot_id FROM updates WHERE author_id = $1
    UNION SELECT id FROM spots WHERE created_by = $1))`;
  return lockSpotsWhere(tx, touched, userId);
}

export async function insertSpot(tx: Queryable, spot: StoredSpot): Promise<void> {
  const { values, bind } = parameters();
  const placeholders = FIELDS.map(field => bind(storedValue(spot, field)));
  await rowsOf(tx, `INSERT INTO spots (${FIELDS}) VALUES (${placeholders})`, values);
}

export async function saveSpotState(tx: Queryable, spot: StoredSpot): Promise<void> {
  const { values, bind } = parameters(spot.id);
  const placeholders = STATE_FIELDS.map(field => bind(storedValue(spot, field)));
  await rowsOf(tx, `UPDATE spots SET (${STATE_FIELDS}) = (${placeholders}) WHERE id = $1`, values);
}

/** pg would send an array as a PostgreSQL array. */
function storedValue(spot: StoredSpot, field: keyof StoredSpot) {
  return field === 'periods' ? JSON.stringify(spot.periods) : spot[field];
}

export async function deleteSpotIfEmpty(tx: Queryable, id: string): Promise<void> {
  await rowsOf(
    tx,
    'DELETE FROM spots WHERE id = $1 AND NOT EXISTS (SELECT FROM updates WHERE spot_id = $1)',
    [id],
  );
}

export async function forgetCreator(tx: Queryable, userId: string): Promise<void> {
  await tx.query('UPDATE spots SET created_by = NULL WHERE created_by = $1', [userId]);
}

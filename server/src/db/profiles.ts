import { monthOf, type Profile, type ProfileChanges } from '@tidyround/core';
import type { Queryable } from './pool';

const HAS_USERNAME = 'lower(username COLLATE "C") = lower($1 COLLATE "C")';

export async function findProfile(db: Queryable, id: string, now: Date): Promise<Profile | null> {
  const { rows } = await db.query<Profile>(
    `SELECT id, username, role, suspended, region_id, location_mode, points_total, points_month
     FROM profiles, points_of(id, $2) WHERE id = $1`,
    [id, monthOf(now)],
  );
  return rows[0] ?? null;
}

export async function usernameExists(db: Queryable, username: string): Promise<boolean> {
  const { rowCount } = await db.query(`SELECT FROM profiles WHERE ${HAS_USERNAME}`, [username]);
  return rowCount === 1;
}

/** Does nothing if the account has a profile already, or the username is taken. */
export async function insertProfile(db: Queryable, id: string, username: string, now: Date) {
  await db.query(
    `INSERT INTO profiles (id, username, is_adult_confirmed, created_at)
     SELECT id, $2, true, $3 FROM accounts WHERE id = $1 FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [id, username, now],
  );
}

export async function updateProfile(db: Queryable, id: string, changes: ProfileChanges) {
  await db.query(
    `UPDATE profiles
     SET location_mode = coalesce($2, location_mode),
         region_id = CASE WHEN $3 THEN $4 ELSE region_id END
     WHERE id = $1`,
    [id, changes.location_mode, changes.region_id !== undefined, changes.region_id],
  );
}

export async function updateRole(db: Queryable, username: string, role: Profile['role']) {
  const { rows } = await db.query<{ username: string }>(
    `UPDATE profiles SET role = $2 WHERE ${HAS_USERNAME} RETURNING username`,
    [username, role],
  );
  return rows[0];
}

/** Locks in the order of the ids, and returns how many of the profiles exist. */
export async function lockProfiles(tx: Queryable, ids: string[]): Promise<number> {
  const { rows } = await tx.query(
    'SELECT FROM profiles WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [ids],
  );
  return rows.length;
}

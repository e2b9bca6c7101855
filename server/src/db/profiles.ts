import { monthOf, type Profile, type ProfileChanges } from '@tidyround/core';
import type { Queryable } from './pool';
import { rowsOf } from './statement';

const HAS_USERNAME = 'lower(username COLLATE "C") = lower($1 COLLATE "C")';

export async function findProfile(db: Queryable, id: string, now: Date): Promise<Profile | null> {
  const rows = await rowsOf<Profile>(
    db,
    `SELECT id, username, role, suspended, region_id, location_mode, points_total, points_month
     FROM profiles, points_of(id, $2) WHERE id = $1`,
    [id, monthOf(now)],
  );
  return rows[0] ?? null;
}

export async function usernameExists(db: Queryable, username: string): Promise<boolean> {
  const rows = await rowsOf(db, `SELECT FROM profiles WHERE ${HAS_USERNAME}`, [username]);
  return rows.length === 1;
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
  let found = 0;
  // One at a time: there is rarely a second, and `= ANY` would be planned afresh for every write.
  for (const id of [...new Set(ids)].sort()) {
    found += (await rowsOf(tx, 'SELECT FROM profiles WHERE id = $1 FOR NO KEY UPDATE', [id]))
      .length;
  }
  return found;
}

import type { Profile } from '@tidyround/core';
import { onlyRow, type Queryable } from './pool';
import { rowsOf } from './statement';

export interface SignIn {
  id: string;
  account_id: string;
  generation: number;
}

/** A signed-in person who has chosen a username. */
export type Member = Pick<Profile, 'id' | 'username' | 'role' | 'suspended'>;
export type Caller = Member | { id: string; username: null; role: null; suspended: null };

export async function findCaller(db: Queryable, signInId: string): Promise<Caller | undefined> {
  const rows = await rowsOf<Caller>(
    db,
    `SELECT s.account_id AS id, p.username, p.role, p.suspended
     FROM sign_ins s LEFT JOIN profiles p ON p.id = s.account_id
     WHERE s.id = $1`,
    [signInId],
  );
  return rows[0];
}

export async function insertSignIn(db: Queryable, accountId: string): Promise<SignIn> {
  return onlyRow(
    await db.query<SignIn>('INSERT INTO sign_ins (account_id) VALUES ($1) RETURNING *', [
      accountId,
    ]),
  );
}

export async function lockSignInByToken(db: Queryable, tokenHash: string, now: Date) {
  const { rows } = await db.query<SignIn & { token_generation: number }>(
    `SELECT s.*, t.generation AS token_generation
     FROM refresh_tokens t JOIN sign_ins s ON s.id = t.sign_in_id
     WHERE t.token_hash = $1 AND t.expires_at > $2
     FOR UPDATE OF s`,
    [tokenHash, now],
  );
  return rows[0];
}

/** Makes this token, of `signIn.generation`, the sign-in's newest. */
export async function saveRefreshToken(
  db: Queryable,
  signIn: SignIn,
  tokenHash: string,
  expiresAt: Date,
) {
  await db.query(
    `WITH rotated AS (UPDATE sign_ins SET generation = $2 WHERE id = $1)
     INSERT INTO refresh_tokens (sign_in_id, generation, token_hash, expires_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    [signIn.id, signIn.generation, tokenHash, expiresAt],
  );
}

export async function deleteSignInByToken(db: Queryable, tokenHash: string) {
  await db.query(
    'DELETE FROM sign_ins WHERE id = (SELECT sign_in_id FROM refresh_tokens WHERE token_hash = $1)',
    [tokenHash],
  );
}

export async function deleteExpiredSignIns(db: Queryable, now: Date) {
  await db.query(
    `DELETE FROM sign_ins s USING refresh_tokens t
     WHERE t.sign_in_id = s.id AND t.generation = s.generation AND t.expires_at <= $1`,
    [now],
  );
  await db.query('DELETE FROM refresh_tokens WHERE expires_at <= $1', [now]);
}

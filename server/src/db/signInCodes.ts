import { SIGN_IN_CODE } from '@tidyround/core';
import type { Queryable } from './pool';

export interface HashedCode {
  addressHash: string;
  codeHash: string;
}

export async function replaceCode(db: Queryable, code: HashedCode, expiresAt: Date) {
  await db.query(
    `INSERT INTO sign_in_codes (address_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (address_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempts = 0`,
    [code.addressHash, code.codeHash, expiresAt],
  );
}

/**
 * Counts and compares in one statement, so parallel guesses get no extra attempts. The right code
 * uses up all that are left, so it works once. Gives nothing when no code is live.
 */
export async function attemptCode(db: Queryable, code: HashedCode, now: Date) {
  const { rows } = await db.query<{ correct: boolean; attempts_left: number }>(
    `UPDATE sign_in_codes
     SET attempts = CASE WHEN code_hash = $2 THEN $4 ELSE attempts + 1 END
     WHERE address_hash = $1 AND expires_at > $3 AND attempts < $4
     RETURNING code_hash = $2 AS correct, $4 - attempts AS attempts_left`,
    [code.addressHash, code.codeHash, now, SIGN_IN_CODE.attempts],
  );
  return rows[0];
}

export async function deleteExpiredCodes(db: Queryable, now: Date) {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}

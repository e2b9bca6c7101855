import type { Person } from '@tidyround/core';
import type { Queryable } from './pool';

export async function listBlocked(db: Queryable, blockerId: string): Promise<Person[]> {
  const { rows } = await db.query<Person>(
    `SELECT id, username FROM blocks JOIN profiles ON id = blocked_id
     WHERE blocker_id = $1 ORDER BY lower(username COLLATE "C")`,
    [blockerId],
  );
  return rows;
}

export async function insertBlock(tx: Queryable, blockerId: string, blockedId: string) {
  await tx.query('INSERT INTO blocks VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    blockerId,
    blockedId,
  ]);
}

export async function deleteBlock(db: Queryable, blockerId: string, blockedId: string) {
  await db.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

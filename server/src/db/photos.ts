import type { Queryable } from './pool';
import { rowsOf } from './statement';
import { updateVisibleTo, type Viewer, viewerValues } from './visibility';

export interface PhotoClaim {
  key: string;
  ownerId: string;
  updateId: string;
}

export async function queueRemoval(db: Queryable, key: string, dueAt: Date) {
  await db.query('INSERT INTO photo_removals (key, due_at) VALUES ($1, $2)', [key, dueAt]);
}

/** Records the upload and, in the same statement, calls off the removal of its files. */
export async function insertPhoto(db: Queryable, key: string, ownerId: string, now: Date) {
  await db.query(
    `WITH spared AS (DELETE FROM photo_removals WHERE key = $1)
     INSERT INTO photos (key, owner_id, created_at) VALUES ($1, $2, $3)`,
    [key, ownerId, now],
  );
}

export async function attachPhoto(tx: Queryable, { key, ownerId, updateId }: PhotoClaim) {
  const { rowCount } = await tx.query(
    'UPDATE photos SET update_id = $3 WHERE key = $1 AND owner_id = $2 AND update_id IS NULL',
    [key, ownerId, updateId],
  );
  return rowCount === 1;
}

export async function canSeePhoto(db: Queryable, key: string, viewer: Viewer): Promise<boolean> {
  const rows = await rowsOf(
    db,
    `SELECT FROM photos p
     WHERE p.key = $1 AND (p.owner_id = $2 OR EXISTS (
       SELECT FROM updates u JOIN spots s ON s.id = u.spot_id
       WHERE u.id = p.update_id AND ${updateVisibleTo('$2', '$3')}))`,
    [key, ...viewerValues(viewer)],
  );
  return rows.length === 1;
}

/**
 * Deleting a photo's row, here or with its owner's profile, queues its files for removal.
 * Call `removeDiscardedPhotos` once the transaction has committed.
 */
export async function deletePhoto(tx: Queryable, key: string) {
  await tx.query('DELETE FROM photos WHERE key = $1', [key]);
}

export async function deleteUnattachedPhotos(db: Queryable, uploadedBefore: Date) {
  await db.query('DELETE FROM photos WHERE update_id IS NULL AND created_at <= $1', [
    uploadedBefore,
  ]);
}

export async function dueRemovals(db: Queryable, now: Date): Promise<string[]> {
  const { rows } = await db.query<{ key: string }>(
    'SELECT key FROM photo_removals WHERE due_at <= $1',
    [now],
  );
  return rows.map(({ key }) => key);
}

export async function finishRemoval(db: Queryable, key: string) {
  await db.query('DELETE FROM photo_removals WHERE key = $1', [key]);
}

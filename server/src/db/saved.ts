import type { Queryable } from './pool';
import { rowsOf } from './statement';

/** Saves nothing if the spot is deleted meanwhile. */
export async function insertSaved(db: Queryable, userId: string, spotId: string, now: Date) {
  await rowsOf(
    db,
    `INSERT INTO saved_spots (user_id, spot_id, saved_at)
     SELECT $1, id, $3 FROM spots WHERE id = $2 FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [userId, spotId, now],
  );
}

export async function deleteSaved(db: Queryable, userId: string, spotId: string) {
  await rowsOf(db, 'DELETE FROM saved_spots WHERE user_id = $1 AND spot_id = $2', [userId, spotId]);
}

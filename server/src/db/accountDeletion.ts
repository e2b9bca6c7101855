import type { Queryable } from './pool';

/** Two deletions would reach the flags and blocks between their accounts in opposite orders. */
export async function waitForOtherDeletions(tx: Queryable): Promise<void> {
  await tx.query("SELECT pg_advisory_xact_lock(hashtext('account deletion'))");
}

/**
 * Every spot that a person reported on, saved, flagged or reviewed. Whoever hides or deletes one of
 * them reaches the same rows as `eraseAccount`, in another order.
 */
export async function lockSpotsTouchedBy(tx: Queryable, userId: string): Promise<void> {
  await tx.query(
    `WITH targets AS (
       SELECT target_id FROM flags WHERE reporter_id = $1
       UNION SELECT target_id FROM moderation_actions WHERE moderator_id = $1)
     SELECT FROM spots WHERE id = ANY (ARRAY(
       SELECT id FROM spots WHERE created_by = $1
       UNION SELECT spot_id FROM updates WHERE author_id = $1
       UNION SELECT spot_id FROM saved_spots WHERE user_id = $1
       UNION SELECT coalesce(spot_id, target_id) FROM targets LEFT JOIN updates ON id = target_id))
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

/** The schema's cascades take the profile, sign-ins, saved spots, blocks and photos with it. */
export async function eraseAccount(tx: Queryable, id: string): Promise<void> {
  await tx.query('DELETE FROM accounts WHERE id = $1', [id]);
}

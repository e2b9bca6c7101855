import type { Queryable } from './pool';

/** Two deletions would reach the flags and blocks between their accounts in opposite orders. */
export async function waitForOtherDeletions(tx: Queryable): Promise<void> {
  await tx.query("SELECT pg_advisory_xact_lock(hashtext('account deletion'))");
}

/** The schema's cascades take the profile, sign-ins, saved spots, blocks and photos with it. */
export async function eraseAccount(tx: Queryable, id: string): Promise<void> {
  await tx.query('DELETE FROM accounts WHERE id = $1', [id]);
}

import type { Context } from '../context';
import { eraseAccount, lockSpotsTouchedBy, waitForOtherDeletions } from '../db/accountDeletion';
import { findAccount } from '../db/accounts';
import { lockGuildOf } from '../db/guilds';
import { inTransaction } from '../db/pool';
import { leaveGuildAndRankings } from './guildMembership';
import { anonymiseAuthor } from './historyChanges';
import { removeDiscardedPhotos } from './photos';
import { lockProfile } from './profiles';

/** The transaction queues the photo files, so the janitor removes them if the server stops first. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await inTransaction(context.db, async tx => {
    await waitForOtherDeletions(tx);
    await lockProfile(tx, userId);
    await lockGuildOf(tx, userId);
    await lockSpotsTouchedBy(tx, userId);
    await anonymiseAuthor(tx, userId);
    await leaveGuildAndRankings(tx, userId, context.clock.now());
    await eraseAccount(tx, userId);
  });
  await removeDiscardedPhotos(context);
}

/** Also deletes an account that has no username yet. False when the address has no account. */
export async function deleteAccountAt(context: Context, address: string): Promise<boolean> {
  const account = await findAccount(context.db, address);
  if (!account) return false;
  if (account.has_profile) {
    await deleteAccount(context, account.id);
  } else {
    await eraseAccount(context.db, account.id);
  }
  return true;
}

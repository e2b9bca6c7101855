import type { Context } from '../context';
import { eraseAccount, lockSpotsTouchedBy, waitForOtherDeletions } from '../db/accountDeletion';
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

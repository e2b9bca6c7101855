import type { Context } from '../context';
import { restorePoints, withdrawPoints } from '../db/points';
import type { Queryable } from '../db/pool';
import { forgetCreator, lockSpot, lockSpotOf, lockSpotsOfAuthor } from '../db/spotWrites';
import { forgetAuthor, saveHidden, type StoredEntry } from '../db/updateWrites';
import { refold, rewriteHistory } from './historyFold';

// Changes that moderation and account deletion make to histories, inside their own transactions.

/** Safe to repeat. It changes counters, so it comes last in its transaction. */
export async function setUpdateHidden(
  { clock }: Context,
  tx: Queryable,
  id: string,
  hidden: boolean,
): Promise<void> {
  const spot = await lockSpotOf(tx, id);
  if (!spot) return;
  await rewriteHistory(tx, spot, async () => {
    await saveHidden(tx, id, hidden);
    await (hidden || spot.hidden ? withdrawPoints : restorePoints)(tx, [id], clock.now());
  });
}

/** As `setUpdateHidden`. An update that was hidden by itself stays so when its spot comes back. */
export async function setSpotHidden(
  { clock }: Context,
  tx: Queryable,
  id: string,
  hidden: boolean,
): Promise<void> {
  const spot = await lockSpot(tx, id);
  if (!spot) return;
  const movePoints = (updates: StoredEntry[]) => {
    const ids = updates.map(update => update.id);
    return (hidden ? withdrawPoints : restorePoints)(tx, ids, clock.now());
  };
  await rewriteHistory(tx, spot, movePoints, hidden);
}

/**
 * Takes a person's name and photos out of every history, and leaves their text. The caller holds
 * their profile lock. No counter changes.
 */
export async function anonymiseAuthor(tx: Queryable, userId: string): Promise<void> {
  const spots = await lockSpotsOfAuthor(tx, userId);
  await forgetAuthor(tx, userId);
  await forgetCreator(tx, userId);
  for (const spot of spots) {
    await refold(tx, spot);
  }
}

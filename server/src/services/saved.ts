import type { Context } from '../context';
import { inTransaction } from '../db/pool';
import { deleteSaved, insertSaved } from '../db/saved';
import type { Viewer } from '../db/visibility';
import { requireSpot } from './historyReads';
import { lockProfile } from './profiles';

export function saveSpot({ db, clock }: Context, user: Viewer, spotId: string): Promise<void> {
  return inTransaction(db, async tx => {
    await lockProfile(tx, user.id);
    await requireSpot(tx, user, spotId);
    await insertSaved(tx, user.id, spotId, clock.now());
  });
}

export function unsaveSpot({ db }: Context, user: Viewer, spotId: string): Promise<void> {
  return deleteSaved(db, user.id, spotId);
}

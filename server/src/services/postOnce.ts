import type { PostedReply } from '@tidyround/core';
import type { Context } from '../context';
import { violates } from '../db/failures';
import { inTransaction, type Queryable } from '../db/pool';
import type { Member } from '../db/signIns';
import { viewSpot } from '../db/spotReads';
import { findUseOfId } from '../db/updateWrites';
import { Refusal } from '../errors';
import { noSuchSpot, requireUpdate } from './historyReads';
import { lockProfile } from './profiles';

export interface Posted {
  reply: PostedReply;
  isRepeat: boolean;
}

const idTaken = () => new Refusal(409, 'id_taken', "This id belongs to someone else's report.");

const WITHHELD = { description: null, description_by: null, photo_key: null, photo_by: null };

/** A report that landed stays landed, even if its spot has been hidden from the author since. */
async function earlierReply(tx: Queryable, author: Member, id: string): Promise<PostedReply> {
  const update = await requireUpdate(tx, author, id);
  const view = await viewSpot(tx, author, update.spot_id);
  if (!view) throw noSuchSpot();
  return { spot: view.allowed ? view.spot : { ...view.spot, ...WITHHELD }, update };
}

/** Runs `post` in a transaction, unless a report with this id came before by either route. */
export async function postOnce(
  { db }: Context,
  author: Member,
  id: string,
  post: (tx: Queryable) => Promise<PostedReply>,
): Promise<Posted> {
  try {
    return await inTransaction(db, async tx => {
      // The lock comes first, so that a repeat waits for the original and then finds it.
      await lockProfile(tx, author.id);
      const use = await findUseOfId(tx, id);
      if (!use) return { reply: await post(tx), isRepeat: false };
      if (use.deleted) throw new Refusal(410, 'deleted', 'This report has been deleted.');
      if (use.author_id !== author.id) throw idTaken();
      return { reply: await earlierReply(tx, author, id), isRepeat: true };
    });
  } catch (error) {
    throw violates(error, 'spots_pkey') || violates(error, 'updates_pkey') ? idTaken() : error;
  }
}

import {
  type DeletionEffects,
  EDIT_WINDOW_HOURS,
  emptyHistory,
  isEditable,
  type SpotStatus,
  type Update,
  updateText,
} from '@tidyround/core';
import type { Context } from '../context';
import { deletePhoto } from '../db/photos';
import { erasePoints } from '../db/points';
import { inTransaction, type Queryable } from '../db/pool';
import { deleteSpotIfEmpty, lockSpotOf } from '../db/spotWrites';
import { deleteUpdateRow, readDeciding, retireId, saveText } from '../db/updateWrites';
import type { Viewer } from '../db/visibility';
import { InvalidRequest, Refusal } from '../errors';
import { refold, rewriteHistory } from './historyFold';
import { noSuchUpdate, requireUpdate } from './historyReads';
import { removeDiscardedPhotos } from './photos';
import { lockProfile } from './profiles';

// What authors can do to their own updates.

async function requireOwnUpdate(db: Queryable, author: Viewer, id: string): Promise<Update> {
  const update = await requireUpdate(db, author, id);
  if (update.author?.id !== author.id) {
    throw new Refusal(403, 'not_author', 'Only its author can change an update.');
  }
  return update;
}

export function editUpdate(
  { db, clock }: Context,
  author: Viewer,
  id: string,
  text: string,
): Promise<Update> {
  return inTransaction(db, async tx => {
    await lockProfile(tx, author.id);
    const spot = await lockSpotOf(tx, id);
    if (!spot) throw noSuchUpdate();
    const update = await requireOwnUpdate(tx, author, id);
    const now = clock.now();
    if (!isEditable(update, now)) {
      const message = `An update can be edited for ${EDIT_WINDOW_HOURS} hours. You can still delete it.`;
      throw new Refusal(403, 'edit_window_closed', message);
    }
    const problem = updateText[update.kind].safeParse(text).error?.issues[0];
    if (problem) throw new InvalidRequest('text', problem.message);
    if (text === update.text) return update;

    const edited_at = now.toISOString();
    await saveText(tx, id, text, edited_at);
    await refold(tx, spot);
    return { ...update, text, edited_at };
  });
}

/**
 * An id that nothing was posted under is retired all the same. Its report may still be on its
 * way, from a phone that gave up waiting and has now discarded it.
 */
export async function deleteUpdate(context: Context, author: Viewer, id: string): Promise<void> {
  const deleted = await inTransaction(context.db, async tx => {
    await lockProfile(tx, author.id);
    const spot = await lockSpotOf(tx, id);
    if (!spot) {
      await retireId(tx, id);
      return null;
    }
    const update = await requireOwnUpdate(tx, author, id);
    await rewriteHistory(tx, spot, async () => {
      await deleteUpdateRow(tx, id);
      await deleteSpotIfEmpty(tx, spot.id);
      if (update.photo_key) await deletePhoto(tx, update.photo_key);
      await erasePoints(tx, [id], context.clock.now());
    });
    return update;
  });
  if (!deleted) throw noSuchUpdate();
  if (deleted.photo_key) await removeDiscardedPhotos(context);
}

/** What `deleteUpdate` would do, for its confirmation. */
export async function foreseeDeletion(
  { db }: Context,
  author: Viewer,
  id: string,
): Promise<DeletionEffects> {
  const update = await requireOwnUpdate(db, author, id);
  const { has_others, deciding } = await readDeciding(db, update.spot_id, id);
  const statusAfter = (newest?: { status: SpotStatus }) =>
    (newest ?? emptyHistory(update.created_at)).status;
  const status = statusAfter(deciding.find(entry => entry.id !== id));
  const changes = has_others && !update.hidden && status !== statusAfter(deciding[0]);
  return {
    points_lost: update.hidden ? 0 : update.points_awarded,
    status_becomes: changes ? status : null,
    spot_deleted: !has_others,
  };
}

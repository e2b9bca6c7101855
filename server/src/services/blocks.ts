import type { BlocksReply } from '@tidyround/core';
import type { Context } from '../context';
import { deleteBlock, insertBlock, listBlocked } from '../db/blocks';
import { inTransaction } from '../db/pool';
import type { Viewer } from '../db/visibility';
import { Refusal } from '../errors';
import { lockTarget, requireTarget, userTarget } from './moderationTargets';

// A block changes no reply. The blocker's phone folds the person's text and photos away.

export async function readBlocks({ db }: Context, user: Viewer): Promise<BlocksReply> {
  return { users: await listBlocked(db, user.id) };
}

export async function block({ db }: Context, user: Viewer, blockedId: string): Promise<void> {
  if (blockedId === user.id) throw new Refusal(403, 'own_target', 'You cannot block yourself.');
  await inTransaction(db, async tx => {
    await lockTarget(tx, user, userTarget(blockedId));
    await requireTarget(tx, user, userTarget(blockedId));
    await insertBlock(tx, user.id, blockedId);
  });
}

export function unblock({ db }: Context, user: Viewer, blockedId: string): Promise<void> {
  return deleteBlock(db, user.id, blockedId);
}

import type { ModerationRequest } from '@tidyround/core';
import { z } from 'zod';
import type { Context } from '../context';
import { closeFlags, listFlagged } from '../db/flags';
import {
  isHiddenByModerator,
  listActions,
  recordAction,
  saveSuspended,
} from '../db/moderationActions';
import { inTransaction, type Queryable } from '../db/pool';
import type { Viewer } from '../db/visibility';
import { Refusal } from '../errors';
import { lockTarget, requireTarget, setTargetHidden, userTarget } from './moderationTargets';
import { pageJson, readPage } from './paging';

const queuePlace = z.tuple([z.boolean(), z.int()]);

export async function readFlagQueue({ db }: Context, cursor?: string): Promise<string> {
  const read = listFlagged.bind(null, db);
  const page = await readPage(cursor, { keySchema: queuePlace, keyOf: row => row.place }, read);
  return pageJson('targets', page);
}

export async function readActions({ db }: Context, cursor?: string): Promise<string> {
  const read = listActions.bind(null, db);
  const page = await readPage(cursor, { keySchema: z.int(), keyOf: row => row.id }, read);
  return pageJson('actions', page);
}

const isAboutPerson = ({ action }: ModerationRequest) =>
  action === 'suspend' || action === 'unsuspend';

/** Suspending by way of a spot or update acts on its author, and leaves its own flags open. */
async function aimAtAuthor(db: Queryable, moderator: Viewer, request: ModerationRequest) {
  const { author } = await requireTarget(db, moderator, request);
  if (!author) throw new Refusal(404, 'not_found', 'The author has deleted their account.');
  if (author.id === moderator.id)
    throw new Refusal(403, 'own_target', 'You cannot suspend yourself.');
  return { ...request, ...userTarget(author.id) };
}

async function carryOut(context: Context, tx: Queryable, request: ModerationRequest) {
  switch (request.action) {
    case 'hide':
      await closeFlags(tx, request, 'actioned');
      return setTargetHidden(context, tx, request, true);
    case 'dismiss':
      await closeFlags(tx, request, 'dismissed');
      return setTargetHidden(context, tx, request, await isHiddenByModerator(tx, request));
    case 'restore':
      await closeFlags(tx, request, 'dismissed');
      return setTargetHidden(context, tx, request, false);
    case 'suspend':
      await closeFlags(tx, request, 'actioned');
      return saveSuspended(tx, request.target_id, true);
    case 'unsuspend':
      return saveSuspended(tx, request.target_id, false);
  }
}

export function moderate(
  context: Context,
  moderator: Viewer,
  asked: ModerationRequest,
): Promise<void> {
  return inTransaction(context.db, async tx => {
    const request = isAboutPerson(asked) ? await aimAtAuthor(tx, moderator, asked) : asked;
    await lockTarget(tx, moderator, request);
    await requireTarget(tx, moderator, request);
    await recordAction(tx, moderator.id, request, context.clock.now());
    await carryOut(context, tx, request);
  });
}

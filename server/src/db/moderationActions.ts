import type { FlagTarget, ModerationRequest, RecordedAction } from '@tidyround/core';
import { isoTime, type JsonRow, jsonRow } from './json';
import {
  IS_TARGET,
  personIn,
  PREVIEW,
  rememberTarget,
  TARGET_JOINS,
  targetValues,
} from './moderationTargets';
import type { Queryable } from './pool';
import { PAGE_LIMIT, rowsOf } from './statement';

export async function recordAction(
  tx: Queryable,
  moderatorId: string,
  taken: ModerationRequest,
  now: Date,
) {
  await rememberTarget(tx, taken);
  await tx.query(
    `INSERT INTO moderation_actions (target_type, target_id, moderator_id, action, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [...targetValues(taken), moderatorId, taken.action, now],
  );
}

export async function isHiddenByModerator(db: Queryable, target: FlagTarget): Promise<boolean> {
  const { rows } = await db.query<Pick<RecordedAction, 'action'>>(
    `SELECT action FROM moderation_actions WHERE ${IS_TARGET} AND action IN ('hide', 'restore')
     ORDER BY id DESC LIMIT 1`,
    targetValues(target),
  );
  return rows[0]?.action === 'hide';
}

const ACTION_COLUMNS = `t.id, t.target_type, t.target_id, t.action, ${PREVIEW} AS preview,
  ${personIn('t.moderator_id')} AS moderator, ${isoTime('t.created_at')} AS created_at`;

/** Newest first. */
export function listActions(db: Queryable, beforeId = Number.MAX_SAFE_INTEGER) {
  return rowsOf<JsonRow & { id: number }>(
    db,
    `SELECT t.id, ${jsonRow(ACTION_COLUMNS)} FROM moderation_actions t ${TARGET_JOINS}
     WHERE t.id < $1 ORDER BY t.id DESC LIMIT ${PAGE_LIMIT}`,
    [beforeId],
  );
}

export async function saveSuspended(tx: Queryable, userId: string, suspended: boolean) {
  await tx.query('UPDATE profiles SET suspended = $2 WHERE id = $1', [userId, suspended]);
}

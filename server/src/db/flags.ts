import { type Flag, type FlagRequest, type FlagTarget, PRIVACY_REASONS } from '@tidyround/core';
import { isoTime, type JsonRow } from './json';
import {
  IS_TARGET,
  personIn,
  PREVIEW,
  rememberTarget,
  TARGET_JOINS,
  targetValues,
} from './moderationTargets';
import { onlyRow, type Queryable } from './pool';
import { PAGE_LIMIT, rowsOf } from './statement';

const FLAG_COLUMNS = 'id, reason, note, created_at';

/** The flag that another from this reporter would only repeat, as the index `flags_once` has it. */
export async function findEarlierFlag(db: Queryable, reporterId: string, target: FlagTarget) {
  const { rows } = await db.query<Flag>(
    `SELECT ${FLAG_COLUMNS} FROM flags
     WHERE ${IS_TARGET} AND reporter_id = $3 AND (target_type <> 'user' OR state = 'open')`,
    [...targetValues(target), reporterId],
  );
  return rows[0];
}

export async function insertFlag(tx: Queryable, reporterId: string, flag: FlagRequest, now: Date) {
  await rememberTarget(tx, flag);
  const result = await tx.query<Flag>(
    `INSERT INTO flags (target_type, target_id, reporter_id, reason, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${FLAG_COLUMNS}`,
    [...targetValues(flag), reporterId, flag.reason, flag.note || null, now],
  );
  return onlyRow(result);
}

/** Deleted accounts don't count, or one person could flag three times by signing up again. */
export async function countOpenReporters(db: Queryable, target: FlagTarget): Promise<number> {
  const result = await db.query<{ count: number }>(
    `SELECT count(reporter_id) FROM flags WHERE ${IS_TARGET} AND state = 'open'`,
    targetValues(target),
  );
  return onlyRow(result).count;
}

export async function closeFlags(
  tx: Queryable,
  target: FlagTarget,
  state: 'actioned' | 'dismissed',
) {
  await tx.query(`UPDATE flags SET state = $3 WHERE ${IS_TARGET} AND state = 'open'`, [
    ...targetValues(target),
    state,
  ]);
}

export type QueuePlace = [canWait: boolean, firstArrival: number];

/** The targets with open flags: privacy reasons first, then the oldest. */
export function listFlagged(db: Queryable, after: QueuePlace = [false, 0]) {
  return rowsOf<JsonRow & { place: QueuePlace }>(
    db,
    `WITH waiting AS (
       SELECT target_type, target_id, bool_and(reason <> ALL ($1)) AS can_wait, min(arrival) AS first
       FROM flags WHERE state = 'open' GROUP BY target_type, target_id
     ), t AS (
       SELECT * FROM waiting WHERE (can_wait, first) > ($2, $3)
       ORDER BY can_wait, first LIMIT ${PAGE_LIMIT}
     )
     SELECT json_build_array(can_wait, first) AS place, json_build_object(
       'target_type', t.target_type, 'target_id', t.target_id, 'preview', ${PREVIEW},
       'flags', (
         SELECT json_agg(json_build_object(
           'id', f.id, 'reason', reason, 'note', note, 'reporter', ${personIn('f.reporter_id')},
           'created_at', ${isoTime('f.created_at')}
         ) ORDER BY f.arrival)
         FROM flags f
         WHERE (f.target_type, f.target_id) = (t.target_type, t.target_id) AND state = 'open'
       ))::text AS json
     FROM t ${TARGET_JOINS} ORDER BY can_wait, first`,
    [PRIVACY_REASONS, ...after],
  );
}

import type { FlagTarget, TargetPreview } from '@tidyround/core';
import type { Queryable } from './pool';
import { spotVisibleTo, updateVisibleTo, type Viewer, viewerValues } from './visibility';

export const IS_TARGET = 'target_type = $1 AND target_id = $2';

export const targetValues = ({ target_type, target_id }: FlagTarget) => [target_type, target_id];

/** Joins a target `t` to the update, spot and person that it names or belongs to. */
export const TARGET_JOINS = `
  LEFT JOIN updates u ON t.target_type = 'update' AND u.id = t.target_id
  LEFT JOIN spots s ON s.id = CASE t.target_type WHEN 'spot' THEN t.target_id ELSE u.spot_id END
  LEFT JOIN profiles author ON author.id = CASE t.target_type
    WHEN 'user' THEN t.target_id WHEN 'spot' THEN s.created_by ELSE u.author_id END`;

export const PREVIEW = `json_build_object(
  'spot_id', s.id,
  'author', CASE WHEN author.id IS NOT NULL THEN
    json_build_object('id', author.id, 'username', author.username, 'suspended', author.suspended) END,
  'text', coalesce(u.text, s.description),
  'photo_key', CASE WHEN u.id IS NULL THEN s.photo_key ELSE u.photo_key END,
  'hidden', coalesce(u.hidden, s.hidden, false))`;

/** The person in `column`, or null once their account is deleted. */
export const personIn = (column: string) =>
  `(SELECT json_build_object('id', id, 'username', username) FROM profiles WHERE id = ${column})`;

/** Null if the target does not exist, or is hidden from the viewer. */
export async function previewTarget(db: Queryable, target: FlagTarget, viewer: Viewer) {
  const { rows } = await db.query<{ preview: TargetPreview }>(
    `SELECT ${PREVIEW} AS preview
     FROM (SELECT $1::flag_target AS target_type, $2::uuid AS target_id) t ${TARGET_JOINS}
     WHERE CASE t.target_type
       WHEN 'user' THEN author.id IS NOT NULL
       WHEN 'spot' THEN s.id IS NOT NULL AND ${spotVisibleTo('$3', '$4')}
       ELSE u.id IS NOT NULL AND ${updateVisibleTo('$3', '$4')} END`,
    [...targetValues(target), ...viewerValues(viewer)],
  );
  return rows[0]?.preview ?? null;
}

export async function rememberTarget(tx: Queryable, target: FlagTarget): Promise<void> {
  await tx.query(
    'INSERT INTO moderation_targets (target_type, target_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    targetValues(target),
  );
}

import type { Member } from './signIns';

// Who sees hidden content: its author and moderators. The conditions are about a spot `s` and an
// update `u`, and take the placeholders of `viewerValues`.

export type Viewer = Pick<Member, 'id' | 'role'>;

export function viewerValues(viewer: Viewer): [id: string, isModerator: boolean] {
  return [viewer.id, viewer.role === 'moderator'];
}

/** A spot whose updates are all hidden is left to the authors of those. */
export function spotVisibleTo(viewerId: string, isModerator: string): string {
  return `(s.visible OR ${isModerator} OR CASE
    WHEN s.hidden THEN s.created_by IS NOT DISTINCT FROM ${viewerId}
    ELSE (SELECT count(*) > 0 FROM updates WHERE spot_id = s.id AND author_id = ${viewerId}) END)`;
}

/** Whether the viewer sees an update, given that they see its spot. */
export function entryVisibleTo(viewerId: string, isModerator: string): string {
  return `(NOT u.hidden OR ${isModerator} OR u.author_id = ${viewerId})`;
}

export function updateVisibleTo(viewerId: string, isModerator: string): string {
  return `(u.author_id = ${viewerId}
    OR ${entryVisibleTo(viewerId, isModerator)} AND ${spotVisibleTo(viewerId, isModerator)})`;
}

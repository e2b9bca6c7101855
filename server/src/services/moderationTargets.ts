import type { FlagTarget, TargetPreview } from '@tidyround/core';
import type { Context } from '../context';
import { previewTarget } from '../db/moderationTargets';
import type { Queryable } from '../db/pool';
import { lockProfiles } from '../db/profiles';
import { lockSpot, lockSpotOf } from '../db/spotWrites';
import type { Viewer } from '../db/visibility';
import { Refusal } from '../errors';
import { setSpotHidden, setUpdateHidden } from './historyChanges';
import { lockProfile } from './profiles';

export const userTarget = (id: string): FlagTarget => ({ target_type: 'user', target_id: id });

/** Locks the actor and the target, so that all that is done to one target happens in turn. */
export async function lockTarget(tx: Queryable, actor: Viewer, target: FlagTarget): Promise<void> {
  const { target_type: type, target_id: id } = target;
  if (type === 'user') await lockProfiles(tx, [actor.id, id]);
  await lockProfile(tx, actor.id);
  if (type === 'spot') await lockSpot(tx, id);
  if (type === 'update') await lockSpotOf(tx, id);
}

export async function requireTarget(
  db: Queryable,
  viewer: Viewer,
  target: FlagTarget,
): Promise<TargetPreview> {
  const preview = await previewTarget(db, target, viewer);
  if (!preview) {
    throw new Refusal(404, 'not_found', `This ${target.target_type} is no longer there.`);
  }
  return preview;
}

/** A user is never hidden. This changes counters, so it comes last in its transaction. */
export async function setTargetHidden(
  context: Context,
  tx: Queryable,
  target: FlagTarget,
  hidden: boolean,
) {
  const { target_type: type, target_id: id } = target;
  if (type === 'spot') await setSpotHidden(context, tx, id, hidden);
  if (type === 'update') await setUpdateHidden(context, tx, id, hidden);
}

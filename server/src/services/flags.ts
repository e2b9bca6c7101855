import { type Flag, type FlagRequest, FLAGS_TO_HIDE } from '@tidyround/core';
import type { Context } from '../context';
import { countOpenReporters, findEarlierFlag, insertFlag } from '../db/flags';
import { inTransaction } from '../db/pool';
import type { Viewer } from '../db/visibility';
import { Refusal } from '../errors';
import { refundLimit, spendLimit } from './limits';
import { lockTarget, requireTarget, setTargetHidden } from './moderationTargets';

export async function raiseFlag(
  context: Context,
  reporter: Viewer,
  request: FlagRequest,
): Promise<{ flag: Flag; repeated: boolean }> {
  await spendLimit(context, 'flags', reporter.id);
  const outcome = await inTransaction(context.db, async tx => {
    await lockTarget(tx, reporter, request);
    // Looked for first, since the flag that is being repeated may have hidden its target.
    const earlier = await findEarlierFlag(tx, reporter.id, request);
    if (earlier) return { flag: earlier, repeated: true };

    const { author } = await requireTarget(tx, reporter, request);
    if (author?.id === reporter.id) {
      throw new Refusal(403, 'own_target', 'You cannot flag yourself or your own reports.');
    }
    const flag = await insertFlag(tx, reporter.id, request, context.clock.now());
    if ((await countOpenReporters(tx, request)) >= FLAGS_TO_HIDE) {
      await setTargetHidden(context, tx, request, true);
    }
    return { flag, repeated: false };
  });
  if (outcome.repeated) await refundLimit(context, 'flags', reporter.id);
  return outcome;
}

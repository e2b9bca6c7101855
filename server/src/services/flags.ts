import { type Flag, type FlagRequest, FLAGS_TO_HIDE } from '@tidyround/core';
import type { Context } from '../context';
import { countOpenReporters, findEarlierFlag, insertFlag } from '../db/flags';
import { inTransaction } from '../db/pool';
import type { Viewer } from '../db/visibility';
import { Refusal } from '../errors';
import { withinLimit } from './limits';
import { lockTarget, requireTarget, setTargetHidden } from './moderationTargets';

interface Raised {
  flag: Flag;
  isRepeat: boolean;
}

function storeFlag(context: Context, reporter: Viewer, request: FlagRequest): Promise<Raised> {
  return inTransaction(context.db, async tx => {
    await lockTarget(tx, reporter, request);
    const twin = await findEarlierFlag(tx, reporter.id, request);
    if (twin) return { flag: twin, isRepeat: true };

    const { author } = await requireTarget(tx, reporter, request);
    if (author?.id === reporter.id) {
      throw new Refusal(403, 'own_target', 'You cannot flag yourself or your own reports.');
    }
    const flag = await insertFlag(tx, reporter.id, request, context.clock.now());
    if ((await countOpenReporters(tx, request)) >= FLAGS_TO_HIDE) {
      await setTargetHidden(context, tx, request, true);
    }
    return { flag, isRepeat: false };
  });
}

export async function raiseFlag(
  context: Context,
  reporter: Viewer,
  request: FlagRequest,
): Promise<Raised> {
  // Looked for first: the original may have hidden its target, or been the day's last flag.
  const earlier = await findEarlierFlag(context.db, reporter.id, request);
  if (earlier) return { flag: earlier, isRepeat: true };
  const store = () => storeFlag(context, reporter, request);
  return withinLimit(context, 'flags', reporter.id, store, ({ isRepeat }) => !isRepeat);
}

import { awardFor, type Award, type Contribution, type ScoredUpdate } from '@tidyround/core';
import type { OutboxItem } from './item';

/** What a contribution would earn if it were sent now, behind all that is waiting. */
export function expectedAward(
  contribution: Contribution,
  scored: readonly ScoredUpdate[],
  items: readonly OutboxItem[],
  now: Date,
): Award {
  const ahead = [...scored];
  for (const { state, delivery, spot_id, place } of items) {
    if (state !== 'waiting' || delivery === 'posted') continue;
    const kind = place ? 'initial' : 'revisit';
    const { points } = awardFor({ kind, spot_id, has_photo: false }, ahead, now);
    if (points > 0) ahead.push({ kind, spot_id, created_at: now.toISOString() });
  }
  return awardFor(contribution, ahead, now);
}

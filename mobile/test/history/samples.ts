import { DAY_MS, replayHistory } from '@tidyround/core';
import type { ShownUpdate } from '../../src/offline/shown';
import { NOW, sampleDetail, sampleSpot, sampleUpdate } from '../support/samples';

export const BOB = { id: '7c1d0a52-93e4-4b7b-a5c8-52f1e0d9b6a3', username: 'bob' };

export const daysAgo = (days: number) => new Date(NOW.getTime() - days * DAY_MS).toISOString();

type Visit = [daysAgo: number, status: string, more?: Partial<ShownUpdate>];

/** What the server gives for Bob's visits to one spot, which are listed oldest first. */
export function historyOf(...visits: Visit[]) {
  const spot = sampleSpot({ created_at: daysAgo(visits[0][0]) });
  const updates = visits.map(([days, status_reported, more], index) =>
    sampleUpdate(spot, {
      author: BOB,
      status_reported,
      observed_at: daysAgo(days),
      created_at: daysAgo(days),
      ...(index > 0 && { id: `visit-${index}`, kind: 'revisit', text: '' }),
      ...more,
    }),
  );
  const entries = updates.map(update => ({ ...update, author_id: update.author?.id ?? null }));
  const { turns } = replayHistory(spot.created_at, entries);
  const withTurns = updates.map((update, index) => ({ ...update, turn: turns[index] }));
  return sampleDetail(spot, withTurns.reverse());
}

import type { ScoredUpdate, UpdateKind } from './schemas/updates';
import { DAY_MS } from './time';

export const POINTS = { initial: 10, revisit: 5, photo: 2 } as const;
export const SCORING_PER_DAY = 20;
/** A scoring revisit rests its spot this long, so no older update bears on an award. */
export const SCORING_WINDOW_MS = DAY_MS;

export interface Contribution {
  kind: UpdateKind;
  spot_id: string;
  has_photo: boolean;
}

export interface Award {
  points: number;
  /** Why it earns nothing, and from when it would score. */
  withheld: { reason: 'revisited_recently' | 'daily_limit'; until: Date } | null;
}

/** What a contribution earns at `now`, given its author's scoring updates of the last 24 hours. */
export function awardFor(
  contribution: Contribution,
  scored: readonly ScoredUpdate[],
  now: Date,
): Award {
  const dayStart = Math.floor(now.getTime() / DAY_MS) * DAY_MS;
  const scoredToday = scored.filter(update => Date.parse(update.created_at) >= dayStart).length;
  const dayLimitEnds = scoredToday >= SCORING_PER_DAY ? dayStart + DAY_MS : 0;
  const restEnds = Math.max(
    0,
    ...scored
      .filter(update => update.kind === 'revisit' && update.spot_id === contribution.spot_id)
      .map(update => Date.parse(update.created_at) + SCORING_WINDOW_MS),
  );

  const scoresFrom = Math.max(dayLimitEnds, restEnds);
  if (scoresFrom > now.getTime()) {
    const reason = restEnds > dayLimitEnds ? 'revisited_recently' : 'daily_limit';
    return { points: 0, withheld: { reason, until: new Date(scoresFrom) } };
  }
  return {
    points: POINTS[contribution.kind] + (contribution.has_photo ? POINTS.photo : 0),
    withheld: null,
  };
}

import { type Award, POINTS, SCORING_PER_DAY } from '@tidyround/core';
import { countOf } from '../text/counts';
import { formatDateTime } from '../text/dates';

/** What a revisit will earn, or why nothing and from when it scores again. */
export function describeAward({ points, withheld }: Award, hasPhoto: boolean, now: Date): string {
  if (!withheld) {
    const earns = `Earns ${countOf(points, 'point')}`;
    return hasPhoto ? `${earns}, photo included` : `${earns} · a photo adds ${POINTS.photo}`;
  }
  const reason =
    withheld.reason === 'daily_limit'
      ? `you have scored ${SCORING_PER_DAY} times today`
      : 'you scored here in the last 24 hours';
  return `No points until ${formatDateTime(withheld.until, now)}: ${reason}. Your update is still welcome.`;
}

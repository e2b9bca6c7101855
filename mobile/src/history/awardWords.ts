import { type Award, POINTS, SCORING_PER_DAY } from '@tidyround/core';
import { countOf } from '../text/counts';
import { formatDateTime } from '../text/dates';

/** What a revisit will earn, or why nothing and from when it scores again. */
export function describeAward({ points, withheld }: Award, hasPhoto: boolean, now: Date) {
  if (!withheld) {
    return {
      title: `Earns ${countOf(points, 'point')}`,
      message: hasPhoto ? `${POINTS.photo} are for your photo` : `a photo adds ${POINTS.photo}`,
    };
  }
  const reason =
    withheld.reason === 'daily_limit'
      ? `You have scored ${SCORING_PER_DAY} times today.`
      : 'You scored here in the last 24 hours.';
  return {
    title: 'No points, but still welcome',
    message: `${reason} Scores again from ${formatDateTime(withheld.until, now)}.`,
  };
}

import { DAY_MS, UNKNOWN_AFTER_DAYS, type DisplayStatus, type SpotSummary } from '@tidyround/core';
import { formatDuration } from '../text/dates';

export interface Stretch {
  status: DisplayStatus;
  seconds: number;
  /** Its part of the whole strip, from 0 to 1. */
  share: number;
}

/**
 * A spot's periods laid end to end, up to `now`. The last one turns unknown where the spot's pin
 * turned grey, since nobody has looked.
 */
export function stretchesOf(
  periods: SpotSummary['periods'],
  lastUpdateAt: string,
  now: Date,
): Stretch[] {
  const starts = periods.map(({ status, from }): { status: DisplayStatus; at: number } => ({
    status,
    at: Date.parse(from),
  }));
  const unknownFrom = Date.parse(lastUpdateAt) + UNKNOWN_AFTER_DAYS * DAY_MS;
  if (starts.length > 0 && now.getTime() >= unknownFrom) {
    starts.push({ status: 'unknown', at: unknownFrom });
  }

  // The phone's clock may be behind the server's, which would make the last length negative.
  const lengths = starts.map(({ status, at }, index) => ({
    status,
    seconds: Math.max(0, ((starts[index + 1]?.at ?? now.getTime()) - at) / 1000),
  }));
  const total = lengths.reduce((sum, { seconds }) => sum + seconds, 0);
  return lengths.map(length => ({
    ...length,
    share: total > 0 ? length.seconds / total : 1 / lengths.length,
  }));
}

const LEGEND = [
  { status: 'has_trash', lasting: 'Littered', begun: 'Just reported' },
  { status: 'cleared', lasting: 'Clear', begun: 'Just cleared' },
  { status: 'unknown', lasting: 'Unknown', begun: 'Unknown' },
] as const;

/** The time spent in each status that occurs: "Littered 11 days", "Clear 18 days". */
export function legendOf(stretches: readonly Stretch[]) {
  return LEGEND.flatMap(({ status, lasting, begun }) => {
    const own = stretches.filter(stretch => stretch.status === status);
    if (own.length === 0) return [];
    const seconds = own.reduce((sum, stretch) => sum + stretch.seconds, 0);
    return { status, words: seconds < 60 ? begun : `${lasting} ${formatDuration(seconds)}` };
  });
}

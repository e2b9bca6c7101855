import { displayStatus, type Spot, type SpotSummary } from '@tidyround/core';
import { statusLook } from '../styles/statusLook';
import { countOf, formatCount } from '../text/counts';
import { formatAgo, formatDuration } from '../text/dates';

function clearUps(count: number): string {
  return (
    ['Not cleared yet', 'Cleared once', 'Cleared twice'][count] ??
    `Cleared ${formatCount(count)} times`
  );
}

/** One return is an event. Only several make a habit. */
function returns({ return_count, clear_s }: SpotSummary): string[] {
  if (return_count === 0) return [];
  const meanS = clear_s / return_count;
  if (return_count === 1) return [`litter came back after ${formatDuration(meanS)}`];
  return [`litter comes back after about ${formatDuration(Math.max(meanS, 60))}`];
}

/** "Cleared 3 times · litter comes back after about 9 days · 14 visits by 5 people" */
export function storyOf(spot: Pick<Spot, 'update_count'>, summary: SpotSummary): string {
  const visits = countOf(spot.update_count, 'visit');
  const people = countOf(summary.visitor_count, 'person', 'people');
  return [
    clearUps(summary.clear_count),
    ...returns(summary),
    spot.update_count > 1 ? `${visits} by ${people}` : visits,
  ].join(' · ');
}

/** How fresh the status is. A spot gone grey still gives its last known status in words. */
export function lastCheckOf(spot: Pick<Spot, 'status' | 'last_update_at'>, now: Date): string {
  const checked = `Last checked ${formatAgo(spot.last_update_at, now)}`;
  if (displayStatus(spot, now) !== 'unknown') return checked;
  return `${checked}: ${statusLook[spot.status].word.toLowerCase()}`;
}

export const SPOT_GONE = {
  title: 'This spot is no longer here',
  message: 'It was deleted, or hidden after being flagged.',
};

import { EDIT_WINDOW_HOURS, LONGEST_WAIT_DAYS, UNKNOWN_AFTER_DAYS } from './limits';
import type { Spot, SpotSummary } from './schemas/spots';
import type { ReportedStatus, SpotStatus, Turn } from './schemas/updates';
import { DAY_MS, HOUR_MS, secondsBetween } from './time';

/** How many of a spot's latest littered and clear periods its summary keeps. */
export const PERIODS_KEPT = 24;

/** Everything about a spot that follows from its visible updates. */
export type SpotState = SpotSummary &
  Pick<
    Spot,
    | 'status'
    | 'cleared_at'
    | 'last_update_at'
    | 'update_count'
    | 'description'
    | 'description_by'
    | 'photo_key'
    | 'photo_by'
  >;

export interface HistoryEntry {
  author_id: string | null;
  status_reported: ReportedStatus;
  observed_at: string;
  text: string | null;
  photo_key: string | null;
}

/** A spot with no visible update. */
export function emptyHistory(createdAt: string): SpotState {
  return {
    status: 'has_trash',
    cleared_at: null,
    last_update_at: createdAt,
    update_count: 0,
    description: null,
    description_by: null,
    photo_key: null,
    photo_by: null,
    photo_at: null,
    visitor_count: 0,
    clear_count: 0,
    littered_s: 0,
    return_count: 0,
    clear_s: 0,
    periods: [],
  };
}

/** The change of status that `entry` makes when it follows `state`, if any. */
export function turnOf(state: SpotState, entry: HistoryEntry): Turn | null {
  const to = entry.status_reported;
  if (to === 'unchanged' || to === state.status) return null;
  const since = state.periods.at(-1)?.from;
  const { photo_key, photo_by, photo_at } = state;
  const hasBefore = photo_key && photo_at && (!since || secondsBetween(since, photo_at) >= 0);
  return {
    to,
    after_s: since ? secondsBetween(since, entry.observed_at) : null,
    before:
      to === 'cleared' && entry.photo_key && hasBefore
        ? { photo_key, author_id: photo_by, observed_at: photo_at }
        : null,
  };
}

/** The state after one more visible update, observed no earlier than those before it. */
export function stepHistory(
  state: SpotState,
  entry: HistoryEntry,
  isFirstVisit: boolean,
): SpotState {
  const next = {
    ...state,
    last_update_at: entry.observed_at,
    update_count: state.update_count + 1,
    visitor_count: state.visitor_count + (isFirstVisit ? 1 : 0),
  };
  if (entry.text && state.description === null) {
    next.description = entry.text;
    next.description_by = entry.author_id;
  }
  if (entry.photo_key) {
    next.photo_key = entry.photo_key;
    next.photo_by = entry.author_id;
    next.photo_at = entry.observed_at;
  }

  const status = entry.status_reported;
  const ending = state.periods.at(-1);
  if (status === 'unchanged' || status === ending?.status) return next;

  next.status = status;
  next.cleared_at = status === 'cleared' ? entry.observed_at : null;
  next.periods = [...state.periods, { status, from: entry.observed_at }].slice(-PERIODS_KEPT);
  if (!ending) return next;

  const lasted = Math.round(secondsBetween(ending.from, entry.observed_at));
  return status === 'cleared'
    ? { ...next, clear_count: state.clear_count + 1, littered_s: state.littered_s + lasted }
    : { ...next, return_count: state.return_count + 1, clear_s: state.clear_s + lasted };
}

/** Folds visible updates, given oldest observed first. `turns[i]` belongs to `entries[i]`. */
export function replayHistory(createdAt: string, entries: readonly HistoryEntry[]) {
  const visitors = new Set<string | null>();
  const turns: (Turn | null)[] = [];
  let state = emptyHistory(createdAt);
  for (const entry of entries) {
    turns.push(turnOf(state, entry));
    state = stepHistory(state, entry, !visitors.has(entry.author_id));
    visitors.add(entry.author_id);
  }
  return { state, turns };
}

/** When the person stood there: never in the future, over a year back, or before `notBefore`. */
export function observedAt(now: Date, waitedS: number, notBefore?: Date): Date {
  const waitedMs = Math.min(Math.max(waitedS * 1000, 0), LONGEST_WAIT_DAYS * DAY_MS);
  const observed = Math.max(now.getTime() - waitedMs, notBefore?.getTime() ?? -Infinity);
  return new Date(Math.min(observed, now.getTime()));
}

export type DisplayStatus = SpotStatus | 'unknown';

export function displayStatus(
  spot: Pick<Spot, 'status' | 'last_update_at'>,
  now: Date,
): DisplayStatus {
  const uncheckedMs = now.getTime() - Date.parse(spot.last_update_at);
  return uncheckedMs >= UNKNOWN_AFTER_DAYS * DAY_MS ? 'unknown' : spot.status;
}

export function isEditable(update: { created_at: string }, now: Date): boolean {
  return now.getTime() - Date.parse(update.created_at) < EDIT_WINDOW_HOURS * HOUR_MS;
}

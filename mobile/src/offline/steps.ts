import {
  emptyHistory,
  spotSummarySchema,
  stepHistory,
  turnOf,
  type HistoryEntry,
  type Spot,
  type SpotState,
  type SpotSummary,
  type Update,
} from '@tidyround/core';
import type { KnownSpot } from './known';

/** The state to step from. The summary may be missing, or older than the spot. */
export function stateOf(spot: KnownSpot, summary?: SpotSummary): SpotState & Spot {
  const state = { ...emptyHistory(spot.created_at), ...summary, ...spot };
  const isEmpty = spot.update_count === 0 && !spot.pinOnly;
  if (isEmpty || state.periods.at(-1)?.status === spot.status) return state;
  const period = { status: spot.status, from: spot.cleared_at ?? spot.last_update_at };
  return { ...state, periods: [...state.periods, period] };
}

export function summaryOf(state: SpotState): SpotSummary {
  const fields = spotSummarySchema.keyof().options.map(name => [name, state[name]]);
  return Object.fromEntries(fields);
}

/** A report seen before the spot's latest one is counted, and the server works out the rest. */
export function stepWith(state: SpotState, update: Update, isFirstVisit: boolean) {
  const entry: HistoryEntry = { ...update, author_id: update.author?.id ?? null };
  if (state.periods.length > 0 && update.observed_at < state.last_update_at) {
    entry.status_reported = 'unchanged';
    entry.observed_at = state.last_update_at;
    entry.photo_key = null;
  }
  return { turn: turnOf(state, entry), state: stepHistory(state, entry, isFirstVisit) };
}

/** `updates`, newest first, with one more in its place. */
export function inHistory<Entry extends Update>(updates: readonly Entry[], update: Entry): Entry[] {
  const newer = updates.filter(each => each.observed_at > update.observed_at);
  return [...newer, update, ...updates.slice(newer.length)];
}

/** `updates` with one of them changed, or with null left out. */
export function withEntry(updates: readonly Update[], id: string, update: Update | null): Update[] {
  if (!update) return updates.filter(each => each.id !== id);
  return updates.map(each => (each.id === id ? { ...each, ...update } : each));
}

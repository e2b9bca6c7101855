import { createSelector } from '@reduxjs/toolkit';
import type { Person, SpotDetail, SpotState, SpotSummary, Update } from '@tidyround/core';
import type { AppState } from '../store/types';
import type { Seen, Table } from './cacheTables';
import type { OutboxItem, PendingState } from './item';
import { bareSpot, knownSpots, type KnownSpot } from './known';
import { selectItems } from './outbox';
import { stateOf, stepWith } from './steps';

/** A pending entry's `photo_key` is its file name in the outbox folder. */
export type ShownUpdate = Update & { pending?: PendingState };

export type ShownSpot = KnownSpot & {
  /** The state of its first item in the outbox, which the others wait behind. */
  pending?: PendingState;
  /** The server doesn't have this spot yet. */
  unsent?: true;
};

export type NearbySpot = ShownSpot & { distance_m: number };

export interface SpotHistory {
  spot: ShownSpot;
  /** Null while the spot is known only from a list or a pin. */
  summary: SpotSummary | null;
  updates: ShownUpdate[];
}

/** A spot as it will be once its items are sent. */
interface Forecast {
  spot: ShownSpot;
  state: SpotState;
  entries: ShownUpdate[];
}

export function entryOf(item: OutboxItem, author: Person | null): ShownUpdate {
  return {
    id: item.id,
    spot_id: item.spot_id,
    author,
    kind: item.place ? 'initial' : 'revisit',
    status_reported: item.status_reported,
    text: item.text,
    photo_key: item.delivery === 'posted' ? item.photo_key : item.photo,
    points_awarded: 0,
    hidden: false,
    observed_at: item.queued_at,
    created_at: item.queued_at,
    edited_at: null,
    turn: null,
    pending: item.state,
  };
}

function unsentSpot({ id, place, queued_at }: OutboxItem, author: Person | null) {
  if (!place) return undefined;
  const { lat, lng } = place;
  const spot = bareSpot({ id, lat, lng, status: 'has_trash', last_update_at: queued_at });
  const region_id = place.region_id ?? '';
  return { ...spot, region_id, created_by: author?.id ?? null, unsent: true as const };
}

function forecast(
  items: readonly OutboxItem[],
  known: Seen<KnownSpot> | undefined,
  detail: SpotDetail | null | undefined,
  author: Person | null,
): Forecast | undefined {
  const base = known?.value ?? (items[0] && unsentSpot(items[0], author));
  if (!base) return undefined;
  const onServer = new Set(detail?.updates.map(update => update.id));
  if (known?.value) onServer.add(base.id);
  let state: SpotState = stateOf(base, detail?.summary);
  let visited = detail?.visited ?? false;

  const entries = items.map(item => {
    const entry = entryOf(item, author);
    // Queued after the server's last word, it is the newest whatever the two clocks say.
    if (item.order > (known?.at ?? 0) && item.queued_at < state.last_update_at) {
      entry.observed_at = entry.created_at = state.last_update_at;
    }
    const isCounted = item.delivery === 'posted' || onServer.has(item.id);
    if (isCounted || (item.state === 'draft' && !item.place)) return entry;

    const { turn, state: next } = stepWith(state, entry, !visited);
    state = next;
    visited = true;
    const knowsPeriods = detail || !known?.value;
    return { ...entry, turn: turn && (knowsPeriods ? turn : { ...turn, after_s: null }) };
  });
  return { spot: { ...base, ...state, pending: items[0]?.state }, state, entries };
}

const selectKnown = (state: AppState) => knownSpots(state.cache);

export const selectAuthor = createSelector(
  [
    (state: AppState) => state.account.profile?.id,
    (state: AppState) => state.account.profile?.username,
  ],
  (id, username): Person | null => (id && username ? { id, username } : null),
);

/** The one place where the outbox is merged into what the server has said. */
export const selectForecasts = createSelector(
  [selectItems, selectKnown, (state: AppState) => state.cache.histories, selectAuthor],
  (items, known, histories, author) => {
    const bySpot: Record<string, OutboxItem[]> = {};
    for (const item of items) (bySpot[item.spot_id] ??= []).push(item);

    const forecasts: Record<string, Forecast> = {};
    for (const [id, queued] of Object.entries(bySpot)) {
      const result = forecast(queued, known[id], histories[id]?.value, author);
      if (result) forecasts[id] = result;
    }
    return forecasts;
  },
);

/** Every spot that the phone knows of. One with pending items is newer than any reply. */
export const selectShownSpots = createSelector(
  [selectKnown, selectForecasts],
  (known, forecasts) => {
    const shown: Table<ShownSpot> = { ...known };
    for (const { spot } of Object.values(forecasts)) shown[spot.id] = { at: Infinity, value: spot };
    return shown;
  },
);

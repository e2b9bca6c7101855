import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PostedReply } from '@tidyround/core';
import { accountClosed, accountOpened } from '../store/account';
import type { AppState } from '../store/types';
import { isRefusedEdit, type OutboxItem } from './item';

/** An item that has left the outbox, and the spot where it ended. */
export interface Finished {
  id: string;
  spot_id: string;
  at: number;
}

export interface Outbox {
  items: Record<string, OutboxItem>;
  /** The latest few, oldest first. */
  finished: Finished[];
  /** The item that is open in the editor, which is not sent meanwhile. */
  editing?: string;
}

/** One action, so that the posted entry replaces the pending one within a single render. */
export const reportLanded = createAction<PostedReply & { at: number }>('outbox/landed');

const initialState: Outbox = { items: {}, finished: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemStored: (state, { payload }: PayloadAction<OutboxItem>) => {
      state.items[payload.id] = payload;
    },
    editingChanged: (state, { payload }: PayloadAction<string | undefined>) => {
      state.editing = payload;
    },
    itemRemoved: (state, { payload }: PayloadAction<{ id: string; finished: Finished[] }>) => {
      delete state.items[payload.id];
      state.finished = payload.finished;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountOpened, (_, { payload }) => payload.outbox)
      .addCase(accountClosed, () => initialState)
      .addCase(reportLanded, (state, { payload: { update } }) => {
        const item = state.items[update.id];
        if (item) Object.assign(item, { delivery: 'posted', spot_id: update.spot_id });
      }),
});

export const { itemStored, itemRemoved, editingChanged } = outboxSlice.actions;

/** Where reports for `spotId` go: a queued spot can have become an update to another one. */
export function followSpot({ items, finished }: Outbox, spotId: string): string {
  return (items[spotId] ?? finished.find(({ id }) => id === spotId))?.spot_id ?? spotId;
}

/** All that the sender has to do, in order, discarded items included. */
export const selectQueue = createSelector([(state: AppState) => state.outbox], outbox =>
  Object.values(outbox.items)
    .sort((one, other) => one.order - other.order)
    .map(item => {
      const spot_id = followSpot(outbox, item.spot_id);
      return spot_id === item.spot_id ? item : { ...item, spot_id };
    }),
);

export const selectItems = createSelector([selectQueue], queue =>
  queue.filter(item => !item.discarded),
);

/** The waiting items that no earlier one for the same spot holds back. */
export const selectSendable = createSelector([selectQueue], queue => {
  const taken = new Set<string>();
  return queue.filter(({ spot_id, state, discarded }) => {
    if (discarded) return true;
    const isFirst = !taken.has(spot_id);
    taken.add(spot_id);
    return isFirst && state === 'waiting';
  });
});

export function selectItem(state: AppState, id: string): OutboxItem | undefined {
  return selectItems(state).find(item => item.id === id);
}

/** The updates that cannot be sent without `item`, because it places their spot. */
export function dependantsOf(item: OutboxItem, items: readonly OutboxItem[]): OutboxItem[] {
  if (isRefusedEdit(item)) return [];
  return items.filter(other => other.spot_id === item.id && other.id !== item.id);
}

export function wasQueued({ items, finished }: Outbox, id: string): boolean {
  return id in items || finished.some(entry => entry.id === id);
}

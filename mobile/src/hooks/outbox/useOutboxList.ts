import { createSelector } from '@reduxjs/toolkit';
import type { OutboxItem } from '../../offline/item';
import { selectItems, selectQueue, selectSendable } from '../../offline/outbox';
import { selectForecasts, type ShownSpot } from '../../offline/shown';
import { useAppSelector } from '../../store/hooks';

export interface OutboxRow {
  item: OutboxItem;
  /** Undefined when the phone no longer knows the spot. */
  spot: ShownSpot | undefined;
  /** It waits behind a draft or a choice for the same spot. */
  isHeld: boolean;
}

const selectList = createSelector(
  [selectItems, selectQueue, selectSendable, selectForecasts],
  (items, queue, sendable, forecasts) => {
    const movingSpots = new Set(sendable.map(item => item.spot_id));
    const rows = items.map((item): OutboxRow => ({
      item,
      spot: forecasts[item.spot_id]?.spot,
      isHeld: !movingSpots.has(item.spot_id),
    }));
    const inState = (state: OutboxItem['state']) => rows.filter(row => row.item.state === state);
    return {
      rows: [...inState('choice'), ...inState('draft'), ...inState('waiting')],
      draftIds: inState('draft').map(row => row.item.id),
      withdrawalCount: queue.length - items.length,
    };
  },
);

/** What needs the person comes first, then the rest in the order of sending. */
export function useOutboxList() {
  return useAppSelector(selectList);
}

import { useMemo } from 'react';
import * as commands from '../../offline/commands';
import type { OutboxItem } from '../../offline/item';
import { selectItem, selectItems } from '../../offline/outbox';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Each command resolves once its change is stored. None waits for an item to be sent. */
export function useOutbox() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      queueSpot: (report: commands.SpotReport) => dispatch(commands.queueSpot(report)),
      queueUpdate: (report: commands.UpdateReport) => dispatch(commands.queueUpdate(report)),
      edit: (id: string, changes: commands.ItemChanges) => dispatch(commands.edit(id, changes)),
      retry: (...itemIds: string[]) => dispatch(commands.retry(...itemIds)),
      discard: (id: string) => dispatch(commands.discard(id)),
      joinSpot: (id: string, spotId: string) => dispatch(commands.joinSpot(id, spotId)),
      keepSeparate: (id: string) => dispatch(commands.keepSeparate(id)),
    }),
    [dispatch],
  );
}

/** In the order in which they were queued. */
export function useOutboxItems(): OutboxItem[] {
  return useAppSelector(selectItems);
}

/** Undefined once it has been sent or discarded. */
export function useOutboxItem(id: string): OutboxItem | undefined {
  return useAppSelector(state => selectItem(state, id));
}

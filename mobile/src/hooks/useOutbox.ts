import { useMemo } from 'react';
import { useDevice } from '../device/context';
import * as commands from '../offline/commands';
import type { OutboxItem } from '../offline/item';
import { selectItem, selectItems, wasQueued } from '../offline/outbox';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export type { OutboxItem };

type IdOptional<Report> = Omit<Report, 'id'> & { id?: string };

/** Each command resolves once its change is stored. None waits for an item to be sent. */
export function useOutbox() {
  const dispatch = useAppDispatch();
  const { newId } = useDevice();

  return useMemo(() => {
    const ids: Record<string, string> = {};
    /** The same report from the same form gets the same id, so a double tap queues it once. */
    const identified = <Report extends { id?: string }>(report: Report) => ({
      ...report,
      id: report.id ?? (ids[JSON.stringify(report)] ??= newId()),
    });

    return {
      queueSpot: (report: IdOptional<commands.SpotReport>) =>
        dispatch(commands.queueSpot(identified(report))),
      queueUpdate: (report: IdOptional<commands.UpdateReport>) =>
        dispatch(commands.queueUpdate(identified(report))),
      wasQueued: (id: string) => dispatch((_, getState) => wasQueued(getState().outbox, id)),
      edit: (id: string, changes: commands.ItemChanges) => dispatch(commands.edit(id, changes)),
      retry: (...itemIds: string[]) => dispatch(commands.retry(...itemIds)),
      discard: (id: string) => dispatch(commands.discard(id)),
      joinSpot: (id: string, spotId: string) => dispatch(commands.joinSpot(id, spotId)),
      keepSeparate: (id: string) => dispatch(commands.keepSeparate(id)),
    };
  }, [dispatch, newId]);
}

/** In the order in which they were queued. */
export function useOutboxItems(): OutboxItem[] {
  return useAppSelector(selectItems);
}

/** Undefined once it has been sent or discarded. */
export function useOutboxItem(id: string): OutboxItem | undefined {
  return useAppSelector(state => selectItem(state, id));
}

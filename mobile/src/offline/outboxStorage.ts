import { z } from 'zod';
import type { KeyValueStorage } from '../device/storage';
import { localFailure } from '../lib/failure';
import { readRecords, recordFormat, storageUnder } from '../lib/records';
import { withAccountStorage } from '../store/account';
import type { Thunk } from '../store/types';
import { itemFormat, type OutboxItem } from './item';
import { itemRemoved, itemStored, selectQueue, type Finished, type Outbox } from './outbox';

const ITEMS_PATH = 'pending_uploads';
const FINISHED_KEY = 'finished_uploads';
const FINISHED_KEPT = 50;
const finishedFormat = recordFormat(
  z.array(z.object({ id: z.string(), spot_id: z.string(), at: z.number() })),
);

const NOT_STORED = localFailure(
  'not_stored',
  'This could not be saved on your phone. Free some space and try again.',
);

const itemsIn = (account: KeyValueStorage) => storageUnder(account, ITEMS_PATH);

/** Those of an account's keys that its unsent reports need. */
export function outboxKeys(keys: readonly string[]): string[] {
  const items = keys.filter(key => key.startsWith(ITEMS_PATH));
  return items.length > 0 ? [...items, FINISHED_KEY] : [];
}

export async function readOutbox(account: KeyValueStorage): Promise<Outbox> {
  return {
    items: await readRecords(itemsIn(account), itemFormat.decode),
    finished: finishedFormat.decode(await account.get(FINISHED_KEY).catch(() => null)) ?? [],
  };
}

function withFinished({ items, finished }: Outbox, latest: Finished): Finished[] {
  const followed = new Set(Object.values(items).map(item => item.spot_id));
  const isRecent = (index: number) => index > finished.length - FINISHED_KEPT;
  return [...finished.filter(({ id }, index) => isRecent(index) || followed.has(id)), latest];
}

export interface OutboxWriter {
  /** The item as it is now, even if discarded. */
  find(id: string): OutboxItem | undefined;
  put(item: OutboxItem): Promise<void>;
  remove(item: OutboxItem): Promise<void>;
}

type Change<Result> = (outbox: OutboxWriter) => Promise<Result>;

function writeOutbox<Result>(change: Change<Result>, onFailedWrite: () => void) {
  const thunk: Thunk<Promise<Result>> = (dispatch, getState, { stamp }) =>
    dispatch(
      withAccountStorage(account =>
        change({
          find: id => selectQueue(getState()).find(item => item.id === id),
          async put(item) {
            await itemsIn(account).set(item.id, itemFormat.encode(item)).catch(onFailedWrite);
            dispatch(itemStored(item));
          },
          async remove({ id, spot_id }) {
            const finished = withFinished(getState().outbox, { id, spot_id, at: stamp() });
            await account.set(FINISHED_KEY, finishedFormat.encode(finished)).catch(onFailedWrite);
            await itemsIn(account).remove(id).catch(onFailedWrite);
            dispatch(itemRemoved({ id, finished }));
          },
        }),
      ),
    );
  return thunk;
}

/** For what the person does: nothing shows as done until it is stored. */
export function changeOutbox<Result>(change: Change<Result>) {
  return writeOutbox(change, () => {
    throw NOT_STORED;
  });
}

/** For the sender's notes. A full phone must still send, and a repeated request does no harm. */
export function noteInOutbox<Result>(change: Change<Result>) {
  return writeOutbox(change, () => {});
}

/** Merges `changes` into the item as it is by then, and resolves with the result. */
export function noteOnItem(id: string, changes: (item: OutboxItem) => Partial<OutboxItem>) {
  return noteInOutbox(async outbox => {
    const item = outbox.find(id);
    if (item) await outbox.put({ ...item, ...changes(item) });
    return outbox.find(id);
  });
}

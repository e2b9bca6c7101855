import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/storage';
import { readRecords, recordFormat, storageUnder } from '../lib/records';
import { wasQueued } from '../offline/outbox';
import { accountClosed, accountOpened, withAccountStorage } from './account';
import type { Thunk } from './types';

const valueFormat = recordFormat(z.unknown());
const valuesIn = (account: KeyValueStorage) => storageUnder(account, 'values');

/** Small things that screens keep for one account, such as form drafts. */
export const valuesSlice = createSlice({
  name: 'values',
  initialState: {} as Record<string, unknown>,
  reducers: {
    valueSet: (state, { payload }: PayloadAction<{ key: string; value: unknown }>) => {
      state[payload.key] = payload.value;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountOpened, (_, { payload }) => payload.values)
      .addCase(accountClosed, () => ({})),
});

export function readValues(account: KeyValueStorage) {
  return readRecords(valuesIn(account), valueFormat.decode);
}

/** Resolves with whether the value reached storage. */
export function storeValue(key: string, value: unknown): Thunk<Promise<boolean>> {
  return dispatch => {
    dispatch(valuesSlice.actions.valueSet({ key, value }));
    const write = withAccountStorage(async account => {
      if (value === undefined) await valuesIn(account).remove(key);
      else await valuesIn(account).set(key, valueFormat.encode(value));
      return true;
    });
    return dispatch(write).catch(() => false);
  };
}

const formDraft = z.object({ id: z.string() });

/** A kill just after a report was queued leaves its form's draft behind, under the same id. */
export function dropQueuedDrafts(): Thunk<void> {
  return (dispatch, getState) => {
    const { values, outbox } = getState();
    for (const [key, value] of Object.entries(values)) {
      const draft = formDraft.safeParse(value).data;
      if (draft && wasQueued(outbox, draft.id)) void dispatch(storeValue(key, undefined));
    }
  };
}

import { createAction, createSlice } from '@reduxjs/toolkit';
import { profileSchema, type Profile } from '@tidyround/core';
import type { KeyValueStorage } from '../device/storage';
import { accountApi } from '../lib/account';
import { SIGNED_OUT } from '../lib/failure';
import { recordFormat, storageUnder } from '../lib/records';
import type { Cache } from '../offline/cacheTables';
import type { Outbox } from '../offline/outbox';
import type { Thunk } from './types';

interface AccountState {
  signedIn: boolean;
  /** Null until a username is chosen. */
  profile: Profile | null;
  expired: boolean;
}

export interface AccountContents {
  profile: Profile;
  outbox: Outbox;
  cache: Cache;
  values: Record<string, unknown>;
}

export const accountOpened = createAction<AccountContents>('account/opened');
export const accountClosed = createAction<{ expired: boolean }>('account/closed');

const initialState: AccountState = { signedIn: false, profile: null, expired: false };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: { usernameNeeded: () => ({ ...initialState, signedIn: true }) },
  extraReducers: builder =>
    builder
      .addCase(accountOpened, (_, { payload }) => ({
        signedIn: true,
        profile: payload.profile,
        expired: false,
      }))
      .addCase(accountClosed, (_, { payload }) => ({ ...initialState, ...payload }))
      .addMatcher(accountApi.endpoints.me.matchFulfilled, (state, { payload }) => {
        if (payload.profile.id === state.profile?.id) state.profile = payload.profile;
      }),
});

export const { usernameNeeded } = accountSlice.actions;

export const PROFILE_KEY = 'profile';
export const profileFormat = recordFormat(profileSchema);

export function storageOf(storage: KeyValueStorage, accountId: string): KeyValueStorage {
  return storageUnder(storage, `account/${accountId}`);
}

/** Takes a turn at the open account's storage. Rejects if that account closes first. */
export function withAccountStorage<Result>(
  work: (storage: KeyValueStorage) => Promise<Result>,
): Thunk<Promise<Result>> {
  return (_, getState, { storage, inTurn }) => {
    const accountId = getState().account.profile?.id;
    return inTurn(async () => {
      if (!accountId || accountId !== getState().account.profile?.id) throw SIGNED_OUT;
      return work(storageOf(storage, accountId));
    });
  };
}

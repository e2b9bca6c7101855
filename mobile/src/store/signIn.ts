import {
  profileReply,
  verifyReply,
  type CodeRequest,
  type Profile,
  type Tokens,
  type VerifyRequest,
} from '@tidyround/core';
import { readCache } from '../offline/cacheStorage';
import { readOutbox } from '../offline/outboxStorage';
import { trimPhotoCache } from '../offline/photoFiles';
import {
  accountClosed,
  accountOpened,
  PROFILE_KEY,
  profileFormat,
  storageOf,
  usernameNeeded,
} from './account';
import { SETTINGS_KEY, settingsChanged, settingsFormat } from './settings';
import type { Thunk } from './types';
import { readValues } from './values';

function openAccount(profile: Profile): Thunk {
  return (dispatch, _, { storage, inTurn, stamp }) =>
    inTurn(async () => {
      const account = storageOf(storage, profile.id);
      const [outbox, cache, values] = await Promise.all([
        readOutbox(account),
        readCache(account, stamp()),
        readValues(account),
      ]);
      dispatch(accountOpened({ profile, outbox, cache, values }));
    });
}

function signInAs(profile: Profile, tokens: Tokens): Thunk {
  return async (dispatch, getState, { credentials, files }) => {
    if (getState().settings.account_id !== profile.id) await trimPhotoCache(files, 0);
    await credentials.replace({ ...tokens, account_id: profile.id });
    await dispatch(openAccount(profile));
  };
}

function adoptProfile(reply: unknown): Thunk {
  return async (dispatch, getState, { credentials }) => {
    const { profile } = profileReply.parse(reply);
    const tokens = credentials.tokens();
    if (tokens && !getState().account.profile) await dispatch(signInAs(profile, tokens));
  };
}

/** The server may hold a profile whose reply never arrived. Resolves with whether it does. */
function recoverProfile(): Thunk<Promise<boolean>> {
  return async (dispatch, _, { client }) => {
    try {
      await dispatch(adoptProfile(await client.request({ url: '/me' })));
      return true;
    } catch {
      return false;
    }
  };
}

/** Picks up where the app left off, from storage alone. */
export function restoreSignIn(): Thunk {
  return async (dispatch, _, { storage, credentials }) => {
    const stored = await storage.get(SETTINGS_KEY).catch(() => undefined);
    // No settings means a first run, and the keychain can outlive an uninstall.
    if (stored === null) return credentials.replace(null);
    const settings = settingsFormat.decode(stored);
    if (settings) dispatch(settingsChanged(settings));

    const signIn = await credentials.restore();
    if (!signIn) {
      if (settings?.account_id) dispatch(accountClosed({ expired: true }));
      return;
    }
    const account = signIn.account_id ? storageOf(storage, signIn.account_id) : undefined;
    const profile = profileFormat.decode(await account?.get(PROFILE_KEY).catch(() => null));
    if (profile) return dispatch(openAccount(profile));
    dispatch(usernameNeeded());
    void dispatch(recoverProfile());
  };
}

export function requestCode(data: CodeRequest): Thunk {
  return (_, __, { client }) => client.request({ method: 'post', url: '/auth/code', data });
}

export function verifyCode(data: VerifyRequest): Thunk {
  return async (dispatch, _, { client, credentials }) => {
    const reply = await client.request({ method: 'post', url: '/auth/verify', data });
    const { profile, ...tokens } = verifyReply.parse(reply);
    if (profile) return dispatch(signInAs(profile, tokens));
    await credentials.replace({ ...tokens, account_id: null });
    dispatch(usernameNeeded());
  };
}

export function createProfile(username: string): Thunk {
  return async (dispatch, _, { client }) => {
    const data = { username, is_adult_confirmed: true };
    try {
      await dispatch(adoptProfile(await client.request({ method: 'post', url: '/me', data })));
    } catch (failure) {
      if (!(await dispatch(recoverProfile()))) throw failure;
    }
  };
}

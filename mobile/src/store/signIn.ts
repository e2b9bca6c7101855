import {
  profileReply,
  verifyReply,
  type CodeRequest,
  type Profile,
  type Tokens,
  type VerifyRequest,
} from '@tidyround/core';
import { api } from '../lib/api';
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
import { selectReachable } from './connection';
import type { Job } from './jobs';
import { SETTINGS_KEY, settingsChanged, settingsFormat } from './settings';
import { expireSignIn } from './signOut';
import type { Thunk } from './types';
import { dropQueuedDrafts, readValues } from './values';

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
      dispatch(dropQueuedDrafts());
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

/** Picks up where the app left off, from storage alone. Rejects if that cannot be read. */
export function restoreSignIn(): Thunk {
  return async (dispatch, _, { storage, credentials }) => {
    const stored = await storage.get(SETTINGS_KEY);
    // No settings means a first run, and the keychain can outlive an uninstall.
    if (stored === null) return credentials.replace(null);
    const settings = settingsFormat.decode(stored);
    if (settings) dispatch(settingsChanged(settings));

    // Taking a report needs no token, so the account opens even if the keychain does not.
    const signIn = await credentials
      .restore()
      .catch(() => (settings?.account_id ? settings : null));
    if (!signIn) {
      if (settings?.account_id) dispatch(accountClosed({ expired: true }));
      return;
    }
    const accountId = signIn.account_id;
    const wasSignedOut = accountId && settings && settings.account_id !== accountId;
    if (wasSignedOut) return credentials.replace(null);

    const profile = profileFormat.decode(
      accountId && (await storageOf(storage, accountId).get(PROFILE_KEY)),
    );
    if (profile) return dispatch(openAccount(profile));
    dispatch(usernameNeeded());
    void dispatch(recoverProfile());
  };
}

/** For an account that opened without its tokens: reads them again once they are of use. */
export const recoverTokens: Job = ({ dispatch, credentials, watch, signal }) => {
  if (credentials.tokens()) return;
  watch(selectReachable, async isReachable => {
    if (!isReachable || credentials.tokens()) return;
    const signIn = await credentials.restore().catch(() => null);
    if (signal.aborted) return;
    if (signIn) dispatch(api.internalActions.onOnline());
    else await dispatch(expireSignIn());
  });
};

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

import { api } from '../lib/api';
import { outboxKeys } from '../offline/outboxStorage';
import { sweepOutboxFolder, trimPhotoCache } from '../offline/photoFiles';
import { accountClosed, storageOf } from './account';
import type { Thunk } from './types';

function closeAccount(expired: boolean): Thunk {
  return async (dispatch, _, { credentials, inTurn }) => {
    await credentials.replace(null);
    await inTurn(async () => {
      dispatch(accountClosed({ expired }));
      dispatch(api.util.resetApiState());
    });
  };
}

/** What the account has stored stays on the phone until it signs in again. */
export function expireSignIn(): Thunk {
  return closeAccount(true);
}

function leaveAccount({ keepUnsent }: { keepUnsent: boolean }): Thunk {
  return async (dispatch, getState, context) => {
    const accountId = getState().settings.account_id;
    await dispatch(closeAccount(false));
    if (!accountId) return;
    await context.inTurn(async () => {
      const account = storageOf(context.storage, accountId);
      const keys = await account.keys();
      const kept = new Set(keepUnsent ? outboxKeys(keys) : []);
      await Promise.all(keys.filter(key => !kept.has(key)).map(key => account.remove(key)));
      await sweepOutboxFolder(context, 0);
      await trimPhotoCache(context.files, 0);
    });
  };
}

/** Removes all that the phone holds for the account, unsent reports included. */
export function forgetAccount(): Thunk {
  return leaveAccount({ keepUnsent: false });
}

/** Works without signal. Only unsent reports stay, for when the same account signs in again. */
export function signOut(): Thunk {
  return (dispatch, getState, { client, credentials }) => {
    const data = { refresh_token: credentials.tokens()?.refresh_token };
    client.request({ method: 'post', url: '/auth/sign-out', data }).catch(() => {});
    const { account, settings } = getState();
    // Before a username is chosen, what the phone holds belongs to an earlier, expired sign-in.
    if (!account.profile && settings.account_id) return dispatch(expireSignIn());
    return dispatch(leaveAccount({ keepUnsent: true }));
  };
}

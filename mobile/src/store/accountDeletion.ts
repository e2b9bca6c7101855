import { OFFLINE, SIGNED_OUT } from '../lib/failure';
import { forgetAccount } from './signOut';
import type { Thunk } from './types';

export function deleteAccount(): Thunk {
  return async (dispatch, getState, { client }) => {
    const accountId = getState().settings.account_id;
    const send = () => client.request({ method: 'delete', url: '/me' });
    const endedByServer = (caught: unknown) =>
      caught === SIGNED_OUT && getState().settings.account_id === accountId;

    // Proves that the sign-in is alive, so that its end after a lost reply can only mean "deleted".
    await client.request({ url: '/me' });
    await send()
      .catch(caught => (caught === OFFLINE ? send() : Promise.reject(caught)))
      .catch(caught => endedByServer(caught) || Promise.reject(caught));
    await dispatch(forgetAccount());
  };
}

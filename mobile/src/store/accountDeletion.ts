import { toFailure } from '../lib/failure';
import { forgetAccount } from './signOut';
import type { Thunk } from './types';

const gotNoReply = (caught: unknown) => toFailure(caught).status === null;
const isSignedOut = (caught: unknown) => toFailure(caught).status === 401;

export function deleteAccount(): Thunk {
  return async (dispatch, _, { client }) => {
    const send = () => client.request({ method: 'delete', url: '/me' });
    // Proves that the sign-in is alive, so that a 401 after a lost reply can only mean "deleted".
    await client.request({ url: '/me' });
    await send()
      .catch(caught => (gotNoReply(caught) ? send() : Promise.reject(caught)))
      .catch(caught => isSignedOut(caught) || Promise.reject(caught));
    await dispatch(forgetAccount());
  };
}

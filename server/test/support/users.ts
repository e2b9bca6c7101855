import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tidyround/core';
import type { Context } from '../../src/context';
import { openAccount } from '../../src/db/accounts';
import { createProfile } from '../../src/services/profiles';
import { startSignIn } from '../../src/services/signIns';
import { clientFor } from './client';
import { smallJpeg } from './photos';

export const LONDON = { lat: 51.5074, lng: -0.1278 };

/** Gives an access token that works, however far a test has moved the clock. */
function staySignedIn(context: Context, accountId: string) {
  let latest;
  return async () => {
    const now = context.clock.now().getTime();
    if (!latest || now - latest.at > 10 * MINUTE_MS) {
      const earlier = latest?.tokens;
      // A deleted account cannot sign in again, and is left with the token that it had.
      const tokens = startSignIn(context, accountId).catch(e => earlier ?? Promise.reject(e));
      latest = { at: now, tokens };
    }
    return (await latest.tokens).access_token;
  };
}

function actions(url: string, accessToken: () => Promise<string>) {
  const { send, get } = clientFor(url, accessToken);
  return {
    send,
    get,
    place: ({ lat, lng } = LONDON, more = {}) =>
      send('POST', '/spots', {
        id: randomUUID(),
        lat,
        lng,
        text: 'Bottles behind the bench',
        is_public_place: true,
        ...more,
      }),
    revisit: (spotId: string, status_reported: string, more = {}) =>
      send('POST', `/spots/${spotId}/updates`, { id: randomUUID(), status_reported, ...more }),
    upload: async (bytes?: Buffer) => send('POST', '/photos', bytes ?? (await smallJpeg())),
  };
}

/** A person who has signed in and not yet chosen a username. */
export async function newcomer(context: Context, url: string) {
  const id = await openAccount(context.db, `${randomUUID()}@example.org`, context.clock.now());
  return { id, ...actions(url, staySignedIn(context, id)) };
}

/** A person with a username, made through the services so that no mail or limit is spent. */
export async function signUp(context: Context, url: string, username: string) {
  const email = `${username.toLowerCase()}@example.org`;
  const id = await openAccount(context.db, email, context.clock.now());
  const profile = await createProfile(context, id, username);
  const accessToken = staySignedIn(context, id);
  await accessToken();
  return {
    id,
    username,
    email,
    profile,
    /** A sign-in of its own, to hand to a phone. */
    tokens: await startSignIn(context, id),
    ...actions(url, accessToken),
    /** The same person, calling another server process. */
    via: (otherUrl: string) => actions(otherUrl, accessToken),
  };
}
export type TestUser = Awaited<ReturnType<typeof signUp>>;

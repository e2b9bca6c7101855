import { DAY_MS, MINUTE_MS } from '@tidyround/core';
import jwt from 'jsonwebtoken';
import { bodyOf, tally, times, useServer } from './support';

const server = useServer();

const refresh = ({ refresh_token }) =>
  server.nobody.send('POST', '/auth/refresh', { refresh_token });
const statusWith = async ({ access_token }) =>
  (await server.withToken(access_token).send('GET', '/me')).status;

test('an access token lasts 15 minutes, and the refresh token gets another', async () => {
  const { tokens } = await server.signUp('ann');
  server.clock.advance(15 * MINUTE_MS - 1000);
  expect(await statusWith(tokens)).toBe(200);
  server.clock.advance(1000);
  expect(await statusWith(tokens)).toBe(401);

  const renewed = bodyOf(await refresh(tokens));
  expect(renewed.refresh_token).not.toBe(tokens.refresh_token);
  expect(await statusWith(renewed)).toBe(200);
});

test('a phone that lost the reply repeats its request, and any of the replies works', async () => {
  const { tokens } = await server.signUp('bea');
  const replies = await times(5, () => refresh(tokens));
  expect(tally(replies)).toEqual({ 200: 5 });
  expect(new Set(replies.map(({ body }) => body.refresh_token)).size).toBe(1);
  expect((await refresh(replies[0].body)).status).toBe(200);
});

test('an old token used after its successor ends that sign-in and no other', async () => {
  const cal = await server.signUp('cal');
  const third = bodyOf(await refresh(bodyOf(await refresh(cal.tokens))));

  expect((await refresh(cal.tokens)).status).toBe(401);
  expect((await refresh(third)).status).toBe(401);
  expect(await statusWith(third)).toBe(401);
  expect((await cal.send('GET', '/me')).status).toBe(200);
});

test('signing out ends both tokens at once, and is safe to repeat', async () => {
  const { tokens } = await server.signUp('dee');
  const signOut = () =>
    server.nobody.send('POST', '/auth/sign-out', { refresh_token: tokens.refresh_token });
  expect(tally([await signOut(), await signOut()])).toEqual({ 204: 2 });
  expect(await statusWith(tokens)).toBe(401);
  expect((await refresh(tokens)).status).toBe(401);
});

test('a sign-in lasts while it is used, and ends after 180 idle days', async () => {
  const { tokens } = await server.signUp('eve');
  server.clock.advance(179 * DAY_MS);
  const second = bodyOf(await refresh(tokens));
  server.clock.advance(179 * DAY_MS);
  const third = bodyOf(await refresh(second));
  server.clock.advance(180 * DAY_MS);
  expect((await refresh(third)).status).toBe(401);
});

test('a token that this server did not sign is refused', async () => {
  const { tokens } = await server.signUp('fay');
  const claims = jwt.decode(tokens.access_token);
  for (const access_token of [
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
    tokens.refresh_token,
  ]) {
    expect(await statusWith({ access_token })).toBe(401);
  }
  expect((await refresh({ refresh_token: `${tokens.refresh_token}x` })).status).toBe(401);
  expect(await statusWith(tokens)).toBe(200);
});

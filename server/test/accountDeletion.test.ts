import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@tidyround/core';
import { sweep } from '../src/services/janitor';
import { bodyOf, useServer } from './support';
import { wholeDatabase } from './support/database';
import { act, flag, signUpModerator, theSpot, theUser } from './support/flagging';
import { findSpot, foundGuild, guildOf } from './support/guilds';

const server = useServer();
let leaver, bob, spotId, leaversPhotos, bobsPhoto;

const photoBy = async user => bodyOf(await user.upload(), 201).photo_key;
const deleteAccount = user => user.send('DELETE', '/me');

async function photosOnDisk() {
  const files = (await readdir(server.photoDir, { recursive: true })).join();
  return [...leaversPhotos, bobsPhoto].filter(key => files.includes(key));
}

beforeEach(async () => {
  await server.reset();
  leaver = await server.signUp('Quillfeather');
  bob = await server.signUp('bob');
  // The second is never attached to an update.
  leaversPhotos = [await photoBy(leaver), await photoBy(leaver)];
  bobsPhoto = await photoBy(bob);
  spotId = await findSpot(leaver, { text: 'Cans by the gate', photo_key: leaversPhotos[0] });
  await bob.revisit(spotId, 'cleared', { photo_key: bobsPhoto });
});

test('afterwards the address, username and id are in no table, and the photos are off the disk', async () => {
  const mod = await signUpModerator(server);
  await server.makeModerator(leaver);
  await foundGuild(leaver, 'Gatekeepers', bob);
  const bobsSpot = await findSpot(bob);
  await leaver.revisit(bobsSpot, 'cleared');
  await leaver.send('PUT', `/saved/${bobsSpot}`);
  await leaver.send('PUT', `/blocks/${bob.id}`);
  await bob.send('PUT', `/blocks/${leaver.id}`);
  await flag(leaver, theSpot(bobsSpot));
  await flag(bob, theUser(leaver.id));
  await act(leaver, 'dismiss', theSpot(bobsSpot));
  await act(mod, 'hide', theSpot(spotId));
  await act(mod, 'suspend', theUser(leaver.id));
  await server.nobody.send('POST', '/auth/code', { email: leaver.email });
  const traces = new RegExp(['quillfeather', leaver.id, ...leaversPhotos].join('|'), 'i');
  expect(await wholeDatabase(server.db)).toMatch(traces);

  bodyOf(await deleteAccount(leaver), 204);

  expect(await wholeDatabase(server.db)).not.toMatch(traces);
  expect(await photosOnDisk()).toEqual([bobsPhoto]);
});

test('its updates keep their text, with no author and no photo', async () => {
  await deleteAccount(leaver);
  const { spot, updates } = await bob.get(`/spots/${spotId}`);
  expect(spot).toMatchObject({
    status: 'cleared',
    description: 'Cans by the gate',
    update_count: 2,
  });
  expect(updates).toMatchObject([
    { author: { id: bob.id }, photo_key: bobsPhoto, turn: { before: null } },
    { author: null, text: 'Cans by the gate', photo_key: null },
  ]);
});

test('its tokens stop working, and its address and username start afresh', async () => {
  await deleteAccount(leaver);
  const { refresh_token } = leaver.tokens;
  expect((await leaver.send('GET', '/me')).status).toBe(401);
  expect((await server.nobody.send('POST', '/auth/refresh', { refresh_token })).status).toBe(401);

  const returner = await server.signUp('Quillfeather');
  expect(returner.profile.points_total).toBe(0);
  expect((await returner.get('/me/updates')).updates).toEqual([]);
});

test('its guild passes to the longest-standing member, with a new code', async () => {
  const before = await foundGuild(leaver, 'Gatekeepers', bob, await server.signUp('cleo'));
  await deleteAccount(leaver);
  const after = await guildOf(bob);
  expect(after.owner_id).toBe(bob.id);
  expect(after.members).toHaveLength(2);
  expect(after.invite_code).not.toBe(before.invite_code);
});

test('it leaves the live month, and is "deleted user" in finished ones', async () => {
  server.clock.advance(30 * DAY_MS);
  await findSpot(leaver);
  await deleteAccount(leaver);
  expect((await bob.get('/rankings?month=2026-07')).users).toEqual([]);
  expect((await bob.get('/rankings?month=2026-06')).users).toMatchObject([
    { rank: 1, id: null, username: 'deleted user', points: 12 },
    { rank: 2, username: 'bob', points: 7 },
  ]);
});

test('files that could not be removed at once go at the next sweep', async () => {
  server.restart({ settings: { ...server.context.settings, photoDir: __filename } });
  bodyOf(await deleteAccount(leaver), 204);
  expect(await photosOnDisk()).toHaveLength(3);

  server.restart();
  await sweep(server.context);
  expect(await photosOnDisk()).toEqual([bobsPhoto]);
});

test('a whole guild can leave at once, while posting to, flagging and blocking each other', async () => {
  const people = await server.crowd(6);
  await foundGuild(people[0], 'Leavers', ...people.slice(1));
  const spots = await Promise.all(people.map(user => findSpot(user)));
  const meddle = (user, n) => [
    user.revisit(spots[n % 6], 'cleared'),
    flag(user, theSpot(spots[n % 6])),
    flag(user, theUser(people[n % 6].id)),
    user.send('PUT', `/blocks/${people[n % 6].id}`),
  ];
  await Promise.all(people.flatMap((user, n) => [...meddle(user, n + 1), ...meddle(user, n + 5)]));

  const replies = await Promise.all(
    people.flatMap((user, n) => [...meddle(user, n + 2), deleteAccount(user)]),
  );

  expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
  const ids = new RegExp(['Leavers', ...people.map(user => user.id)].join('|'));
  expect(await wholeDatabase(server.db)).not.toMatch(ids);
});

import { DAY_MS, MINUTE_MS } from '@tidyround/core';
import { bodyOf, useServer } from './support';
import { act, signUpModerator, theSpot, theUpdate } from './support/flagging';
import { findSpot, foundGuild, leave } from './support/guilds';

const server = useServer();

test('a finished month outlasts restoring, deleting, renaming and the end of an account and a guild', async () => {
  const [ann, bob] = await server.crowd(2);
  const mod = await signUpModerator(server);
  async function standings(month: string) {
    server.clock.advance(MINUTE_MS);
    const { users, guilds } = await mod.get(`/rankings?month=${month}`);
    return [...users, ...guilds].map(({ username, name, points }) => [username ?? name, points]);
  }

  await foundGuild(ann, 'June crew', bob);
  const spotId = await findSpot(ann);
  const hiddenInJune = bodyOf(await bob.revisit(spotId, 'cleared'), 201).update.id;
  await act(mod, 'hide', theUpdate(hiddenInJune));

  server.clock.advance(30 * DAY_MS);
  await ann.send('PATCH', '/guilds/mine', { name: 'July crew' });
  await bob.revisit(spotId, 'unchanged');
  await act(mod, 'hide', theSpot(spotId));
  await act(mod, 'restore', theUpdate(hiddenInJune));
  expect((await bob.get('/me')).profile.points_total).toBe(0);

  bodyOf(await ann.send('DELETE', `/updates/${spotId}`), 204);
  bodyOf(await ann.send('DELETE', '/me'), 204);
  await act(mod, 'restore', theSpot(spotId));
  const { spot } = await bob.get(`/spots/${spotId}`);
  expect(spot).toMatchObject({ status: 'cleared', update_count: 2, description: null });
  expect((await bob.get('/me')).profile).toMatchObject({ points_total: 10, points_month: 5 });
  expect((await bob.get(`/stats?region=${spot.region_id}`)).months.slice(-2)).toEqual([
    { month: '2026-06', reports: 1 },
    { month: '2026-07', reports: 1 },
  ]);
  expect(await standings('2026-07')).toEqual([
    [bob.username, 5],
    ['July crew', 5],
  ]);

  await leave(bob);
  expect(await standings('2026-07')).toEqual([[bob.username, 5]]);
  expect(await standings('2026-06')).toEqual([
    ['deleted user', 10],
    ['June crew', 10],
  ]);
});

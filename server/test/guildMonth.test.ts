import { RANKING_LAG_MS } from '../src/services/rankings';
import { bodyOf, useServer } from './support';
import { findSpot, foundGuild, guildOf, join, leave } from './support/guilds';
import { moderatorOf } from './support/hiding';

const server = useServer();
beforeEach(() => server.reset());

const activityIds = async user =>
  (await user.get('/guilds/mine/activity')).updates.map(update => update.id);

test('joiners bring no points and leavers take none', async () => {
  const [ann, bob, cat] = await server.crowd(3);
  const { invite_code } = await foundGuild(ann, 'Canal Crew');
  const other = await foundGuild(cat, 'Park Rangers');
  const spot = await findSpot(bob);
  await join(bob, invite_code);
  await bob.revisit(spot, 'cleared');
  expect(await guildOf(ann)).toMatchObject({
    points_month: 5,
    members: [
      { points_month: 0, points_for_guild: 0 },
      { points_month: 15, points_for_guild: 5 },
    ],
  });

  await leave(bob);
  await join(bob, other.invite_code);
  expect((await guildOf(ann)).points_month).toBe(5);
  expect(await guildOf(bob)).toMatchObject({
    points_month: 0,
    members: [{ id: cat.id }, { points_month: 15, points_for_guild: 0 }],
  });
});

test('the month together has the rank, the gap, what was done and earlier results', async () => {
  const [ann, bob, cat] = await server.crowd(3);
  server.clock.set('2026-04-10T12:00:00Z');
  await foundGuild(ann, 'Canal Crew', bob);
  await foundGuild(cat, 'Park Rangers');
  await findSpot(ann);

  server.clock.set('2026-06-10T12:00:00Z');
  for (let count = 0; count < 3; count++) await findSpot(cat);
  const spot = await findSpot(ann);
  const clearUp = bodyOf(await bob.revisit(spot, 'cleared'), 201).update;
  await bob.revisit(spot, 'cleared');
  expect(await bob.get('/guilds/mine/month')).toEqual({
    month: '2026-06',
    points: 15,
    rank: 2,
    above: { name: 'Park Rangers', points_ahead: 15 },
    spots_found: 1,
    revisits: 2,
    clear_ups: 1,
    earlier: [
      { month: '2026-05', points: 0, rank: null },
      { month: '2026-04', points: 10, rank: 1 },
    ],
  });

  await bob.send('DELETE', `/updates/${clearUp.id}`);
  await leave(cat);
  server.clock.advance(RANKING_LAG_MS);
  expect(await ann.get('/guilds/mine/month')).toMatchObject({
    points: 10,
    rank: 1,
    above: null,
    revisits: 1,
    clear_ups: 1,
  });
});

test("activity holds the present members' visible updates since they joined, for members only", async () => {
  const [ann, bob, outsider] = await server.crowd(3);
  const moderate = await moderatorOf(server);
  const beforeJoining = await findSpot(bob, { text: 'Cans under the bridge' });
  const { invite_code } = await foundGuild(ann, 'Canal Crew', bob);
  const found = await findSpot(bob);
  await findSpot(outsider);
  const revisit = bodyOf(await ann.revisit(beforeJoining, 'cleared'), 201).update.id;

  expect((await bob.get('/guilds/mine/activity')).updates).toMatchObject([
    { id: revisit, spot_id: beforeJoining, spot_description: 'Cans under the bridge' },
    { id: found, author: { id: bob.id } },
  ]);
  expect((await outsider.send('GET', '/guilds/mine/activity')).status).toBe(404);

  await moderate('hide', 'spot', beforeJoining);
  await moderate('hide', 'update', found);
  expect(await activityIds(ann)).toEqual([]);
  expect(await ann.get('/guilds/mine/month')).toMatchObject({ points: 0, clear_ups: 0 });
  await moderate('restore', 'spot', beforeJoining);
  await moderate('restore', 'update', found);
  expect(await activityIds(ann)).toEqual([revisit, found]);

  await leave(bob);
  expect(await activityIds(ann)).toEqual([revisit]);
  await join(bob, invite_code);
  expect(await activityIds(ann)).toEqual([revisit]);
});

test('activity pages neither repeat nor skip an update', async () => {
  const [ann, bob] = await server.crowd(2);
  await foundGuild(ann, 'Canal Crew', bob);
  const spot = await findSpot(ann);
  const posted = [spot];
  for (let count = 0; count < 52; count++) {
    posted.unshift((await [ann, bob][count % 2].revisit(spot, 'unchanged')).body.update.id);
  }

  const first = await ann.get('/guilds/mine/activity');
  await bob.revisit(spot, 'cleared');
  const second = await ann.get(`/guilds/mine/activity?cursor=${first.next_cursor}`);
  expect([...first.updates, ...second.updates].map(update => update.id)).toEqual(posted);
  expect(second.next_cursor).toBeNull();
});

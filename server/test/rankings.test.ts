import { RANKING_LAG_MS } from '../src/services/rankings';
import { bodyOf, type TestUser, useServer } from './support';
import { findSpot, foundGuild, join, leave } from './support/guilds';
import { moderatorOf } from './support/hiding';

const server = useServer();
beforeEach(() => server.reset());

function rankingsFor(user: TestUser, month = '2026-06') {
  server.clock.advance(RANKING_LAG_MS);
  return user.get(`/rankings?month=${month}`);
}
const totalOf = async (user: TestUser) => (await user.get('/me')).profile.points_total;

test('equal points share a rank, and no points get none', async () => {
  const [ann, bob, cat, dan, eve] = await server.crowd(5);
  const spot = await findSpot(ann);
  for (const user of [ann, bob, cat]) await findSpot(user);
  await dan.revisit(spot, 'cleared');
  await eve.send('DELETE', `/updates/${await findSpot(eve)}`);

  const { users, me } = await rankingsFor(cat);
  expect(users.map(({ rank, id, points }) => [rank, id, points])).toEqual([
    [1, ann.id, 20],
    [2, bob.id, 10],
    [2, cat.id, 10],
    [4, dan.id, 5],
  ]);
  expect(me).toEqual({ rank: 2, points: 10 });
  expect((await rankingsFor(eve)).me).toEqual({ rank: null, points: 0 });
});

test('the lists hold fifty, and one’s own ranks are given outside them', async () => {
  const [last, ...others] = await server.crowd(53);
  const spots = await Promise.all(
    others.map(user => foundGuild(user, user.username).then(() => findSpot(user))),
  );
  const { id } = await foundGuild(last, 'Stragglers');
  await last.revisit(spots[0], 'unchanged');

  const rankings = await last.get('/rankings');
  expect(rankings.users).toHaveLength(50);
  expect(rankings.guilds).toHaveLength(50);
  expect(rankings).toMatchObject({
    month: '2026-06',
    me: { rank: 53, points: 5 },
    my_guild: { id, name: 'Stragglers', rank: 53, points: 5 },
  });
});

test('hiding takes points from the live month and the total, and restoring returns them once', async () => {
  const [ann, bob] = await server.crowd(2);
  const moderate = await moderatorOf(server);
  await foundGuild(ann, 'Canal Crew', bob);
  const spot = await findSpot(ann);
  const revisit = bodyOf(await bob.revisit(spot, 'cleared'), 201).update.id;
  const points = async () => {
    const { users, guilds } = await rankingsFor(ann);
    return [users, guilds].map(list => list.map(entry => entry.points));
  };

  await moderate('hide', 'update', revisit);
  await moderate('hide', 'spot', spot);
  expect(await points()).toEqual([[], []]);
  expect(await totalOf(ann)).toBe(0);
  await moderate('restore', 'spot', spot);
  expect(await points()).toEqual([[10], [10]]);
  await moderate('restore', 'update', revisit);
  expect(await points()).toEqual([[10, 5], [15]]);
});

test('a post at 00:30 on 1 February at UTC+2 belongs to January, in rankings and chart alike', async () => {
  const ann = await server.signUp('ann');
  server.clock.set('2027-02-01T00:30:00+02:00');
  const { spot } = bodyOf(await ann.place(), 201);
  server.clock.set('2027-02-01T00:00:00Z');
  await ann.revisit(spot.id, 'cleared');

  expect((await rankingsFor(ann, '2027-01')).me.points).toBe(10);
  expect((await rankingsFor(ann, '2027-02')).me.points).toBe(5);
  expect((await ann.get(`/stats?region=${spot.region_id}`)).months.slice(-2)).toEqual([
    { month: '2027-01', reports: 1 },
    { month: '2027-02', reports: 1 },
  ]);
});

test('deleting, hiding, restoring, moving, renaming and dissolving leave a finished month as it was', async () => {
  const [ann, bob, cat, reader] = await server.crowd(4);
  const moderate = await moderatorOf(server);
  const crew = await foundGuild(ann, 'Canal Crew', bob);
  await foundGuild(cat, 'Park Rangers');
  const deletedLater = await findSpot(ann);
  const hiddenLater = await findSpot(bob);
  const restoredLater = await findSpot(bob);
  await findSpot(cat);
  await moderate('hide', 'spot', restoredLater);
  await ann.send('PATCH', '/guilds/mine', { name: 'June Crew' });
  const june = await rankingsFor(reader);
  expect(june.guilds).toMatchObject([
    { name: 'June Crew', points: 20 },
    { name: 'Park Rangers', points: 10 },
  ]);

  server.clock.set('2026-07-01T00:00:00Z');
  bodyOf(await ann.send('DELETE', `/updates/${deletedLater}`), 204);
  await moderate('hide', 'update', hiddenLater);
  expect([await totalOf(ann), await totalOf(bob)]).toEqual([0, 0]);
  await moderate('restore', 'spot', restoredLater);
  expect(await totalOf(bob)).toBe(10);
  await findSpot(cat);
  await leave(cat);
  await join(cat, crew.invite_code);
  await findSpot(ann);
  await ann.send('PATCH', '/guilds/mine', { name: 'Summer Crew' });
  await ann.send('PATCH', '/guilds/mine', { name: 'July Crew' });

  expect(await rankingsFor(reader)).toEqual(june);
  const july = await rankingsFor(reader, '2026-07');
  expect(july.guilds).toEqual([{ rank: 1, id: crew.id, name: 'July Crew', points: 10 }]);

  server.clock.set('2026-08-01T00:00:00Z');
  for (const user of [ann, bob, cat]) bodyOf(await leave(user), 204);
  expect(await rankingsFor(reader)).toEqual(june);
  expect(await rankingsFor(reader, '2026-07')).toEqual(july);
});

test('a deleted account leaves the live month and is "deleted user" in finished ones', async () => {
  const [ann, bob] = await server.crowd(2);
  const moderate = await moderatorOf(server);
  await foundGuild(ann, 'Canal Crew', bob);
  for (const user of [ann, bob]) await findSpot(user);
  server.clock.set('2026-07-02T12:00:00Z');
  const lastSpot = await findSpot(ann);
  bodyOf(await ann.send('DELETE', '/me'), 204);

  expect((await rankingsFor(bob)).users).toEqual([
    { rank: 1, id: null, username: 'deleted user', points: 10 },
    { rank: 1, id: bob.id, username: bob.username, points: 10 },
  ]);
  await moderate('hide', 'spot', lastSpot);
  expect(await rankingsFor(bob, '2026-07')).toMatchObject({ users: [], guilds: [] });
  await moderate('restore', 'spot', lastSpot);
  expect(await rankingsFor(bob, '2026-07')).toMatchObject({ users: [], guilds: [{ points: 10 }] });
});

test.each(['2026-13', '2026-6', 'June', ''])('the month %j is refused', async month => {
  const ann = await server.signUp('ann');
  const { error } = bodyOf(await ann.send('GET', `/rankings?month=${month}`), 400);
  expect(error.message).toBe('month: Write the month as YYYY-MM');
});

import { DAY_MS } from '@tidyround/core';
import fc from 'fast-check';
import { tally, type TestUser, useServer } from './support';
import { findSpot, foundGuild, guildOf, join, leave, remove } from './support/guilds';

const server = useServer();
const rowsOf = async (sql: string, ...values) => (await server.db.query(sql, values)).rows;

test('thirty people racing for the last seat leave exactly seven', async () => {
  const [owner, ...five] = await server.crowd(6);
  const { invite_code } = await foundGuild(owner, 'Last Seat', ...five);
  const racers = await server.crowd(30);

  const replies = await Promise.all(racers.map(racer => join(racer, invite_code)));
  expect(tally(replies)).toEqual({ 200: 1, guild_full: 29 });
  expect((await guildOf(owner)).members).toHaveLength(7);
});

test('the database itself refuses an eighth seat, a second guild and a guild without its owner', async () => {
  const [owner, outsider, ...six] = await server.crowd(8);
  const full = await foundGuild(owner, 'Full House', ...six);
  const seat =
    'INSERT INTO guild_members (guild_id, user_id, seat, joined_at) VALUES ($1, $2, $3, now())';

  await expect(rowsOf(seat, full.id, outsider.id, 8)).rejects.toThrow(/seat_check/);
  await expect(rowsOf(seat, full.id, outsider.id, 7)).rejects.toThrow(/seat_key/);
  const other = await foundGuild(outsider, 'Other');
  await expect(rowsOf(seat, other.id, owner.id, 2)).rejects.toThrow(/guild_members_pkey/);
  await expect(rowsOf('DELETE FROM guild_members WHERE guild_id = $1', other.id)).rejects.toThrow(
    /guilds_owner_is_member/,
  );
});

const BROKEN_GUILDS = `
  SELECT g.name FROM guilds g LEFT JOIN guild_members m ON m.guild_id = g.id GROUP BY g.id
  HAVING count(m) NOT BETWEEN 1 AND 7 OR NOT bool_or(m.user_id = g.owner_id)`;
const IN_TWO_GUILDS = 'SELECT user_id FROM guild_members GROUP BY 1 HAVING count(*) > 1';
const MISCOUNTED = `
  WITH visible AS (
    SELECT e.guild_id, u.author_id, u.kind, u.points_awarded
    FROM updates u JOIN points_entries e ON e.update_id = u.id WHERE NOT u.hidden
  )
  SELECT g.id FROM guilds g FULL JOIN guild_months total ON total.guild_id = g.id
  WHERE g.id IS NULL OR (coalesce(points, 0), coalesce(revisits, 0)) <> (
    SELECT coalesce(sum(points_awarded), 0), count(*) FILTER (WHERE kind = 'revisit')
    FROM visible WHERE guild_id = g.id)
  UNION ALL
  SELECT user_id FROM guild_shares share WHERE points <> (
    SELECT coalesce(sum(points_awarded), 0) FROM visible
    WHERE guild_id = share.guild_id AND author_id = share.user_id)
  UNION ALL
  SELECT user_id FROM user_months WHERE user_id IS NULL OR points <> (
    SELECT coalesce(sum(points_awarded), 0) FROM visible WHERE author_id = user_id)`;

test('random concurrent actions keep every guild whole and every total equal to a recount', async () => {
  const PEOPLE = 12;
  const people = await server.crowd(PEOPLE);
  const spots = await Promise.all(people.slice(0, 4).map(person => findSpot(person)));
  const codeOf = async ({ id }: TestUser) => {
    const [guild] = await rowsOf(
      'SELECT invite_code FROM guilds JOIN guild_members ON guild_id = id WHERE user_id = $1',
      id,
    );
    return guild?.invite_code ?? 'AAAAAAAA';
  };
  const actions = {
    create: actor => actor.send('POST', '/guilds', { name: 'Random' }),
    join: async (actor, other) => join(actor, await codeOf(other)),
    leave,
    remove,
    handOver: (actor, { id }) => actor.send('PUT', '/guilds/mine/owner', { user_id: id }),
    rename: actor => actor.send('PATCH', '/guilds/mine', { name: 'Renamed' }),
    regenerate: actor => actor.send('POST', '/guilds/mine/code'),
    earn: (actor, other) => actor.revisit(spots[people.indexOf(other) % 4], 'cleared'),
    async deleteUpdate(actor) {
      const sql = "SELECT id FROM updates WHERE author_id = $1 AND kind = 'revisit'";
      const [update = actor] = await rowsOf(sql, actor.id);
      return actor.send('DELETE', `/updates/${update.id}`);
    },
    deleteAccount: actor => actor.send('DELETE', '/me'),
  };
  const names = [...Object.keys(actions), 'join', 'join', 'join', 'earn', 'earn', 'remove'];
  const anyone = fc.nat(PEOPLE - 1);
  const step = fc.tuple(fc.constantFrom(...names), fc.oneof(fc.nat(1), anyone), anyone);
  const burst = fc.array(step, { minLength: 12, maxLength: 12 });
  const succeeded = new Set();

  await fc.assert(
    fc.asyncProperty(fc.tuple(burst, burst, burst), async bursts => {
      await server.endLimitWindows();
      server.clock.advance(DAY_MS);
      for (const [index, person] of people.entries()) {
        if ((await leave(person)).status === 401) [people[index]] = await server.crowd(1);
      }
      await foundGuild(people[0], 'Nearly full', ...people.slice(1, 6));

      for (const steps of bursts) {
        await Promise.all(
          steps.map(async ([name, actor, other]) => {
            const { status } = await actions[name](people[actor], people[other]);
            expect(status).toBeLessThan(500);
            if (status < 300) succeeded.add(name);
          }),
        );
        for (const check of [BROKEN_GUILDS, IN_TWO_GUILDS, MISCOUNTED]) {
          expect(await rowsOf(check)).toEqual([]);
        }
      }
    }),
    { seed: 7, numRuns: 12, unbiased: true, endOnFailure: true },
  );
  expect([...succeeded]).toEqual(expect.arrayContaining(['join', 'leave', 'remove', 'earn']));
}, 180_000);

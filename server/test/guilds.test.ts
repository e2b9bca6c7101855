import { invitationText } from '@tidyround/core';
import { bodyOf, type Reply, useServer } from './support';
import { foundGuild, guildOf, join, leave, remove } from './support/guilds';

const server = useServer();
const refusal = ({ status, body }: Reply) => `${status} ${body?.error?.code}`;
const preview = (user, code) => user.send('POST', '/guilds/preview', { code });

test('a code is previewed and joined as people type it, and only the owner receives it', async () => {
  const [ann, bob, cat] = await server.crowd(3);
  const { invite_code: code, name } = await foundGuild(ann, "  Robert'); 河の友 🌊 ");
  expect(name).toBe("Robert'); 河の友 🌊");
  expect(code).toMatch(/^[^0O1IL]{8}$/);

  const typed = ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)}`;
  expect(bodyOf(await preview(bob, typed))).toEqual({ name, member_count: 1 });
  expect(await guildOf(bob)).toBeNull();

  const joined = await join(bob, typed);
  expect(joined.body.guild).toMatchObject({ owner_id: ann.id, invite_code: null });
  expect(joined.bytes.toString()).not.toContain(code);
  bodyOf(await join(cat, invitationText(name, code)));
  expect(await guildOf(ann)).toMatchObject({
    invite_code: code,
    members: [{ id: ann.id }, { id: bob.id }, { id: cat.id }],
  });
});

test('the eighth person is refused until a seat is free', async () => {
  const [owner, eighth, ...six] = await server.crowd(8);
  const { invite_code } = await foundGuild(owner, 'Full House', ...six);
  expect(bodyOf(await join(eighth, invite_code), 409).error).toEqual({
    code: 'guild_full',
    message: 'Guild is full',
  });
  bodyOf(await leave(six[2]), 204);
  expect(bodyOf(await join(eighth, invite_code)).guild.members).toHaveLength(7);
});

test('nobody is switched from one guild to another', async () => {
  const [ann, bob] = await server.crowd(2);
  const own = await foundGuild(ann, 'First');
  const other = await foundGuild(bob, 'Second');
  const tries = [
    await join(ann, other.invite_code),
    await join(ann, own.invite_code),
    await ann.send('POST', '/guilds', { name: 'Third' }),
  ];
  expect(tries.map(refusal)).toEqual(Array(3).fill('409 already_in_guild'));
  expect(await guildOf(ann)).toEqual(own);
});

test('regenerating ends the old code at once', async () => {
  const [ann, bob] = await server.crowd(2);
  const old = await foundGuild(ann, 'Canal Crew');
  const { guild } = bodyOf(await ann.send('POST', '/guilds/mine/code'));
  expect(refusal(await preview(bob, old.invite_code))).toBe('404 unknown_code');
  expect(refusal(await join(bob, old.invite_code))).toBe('404 unknown_code');
  expect((await join(bob, guild.invite_code)).status).toBe(200);
});

test('a removed member gets a notice and cannot return with the old code', async () => {
  const [ann, bob, cat] = await server.crowd(3);
  const old = await foundGuild(ann, 'Canal Crew', bob, cat);
  bodyOf(await remove(ann, bob), 204);
  bodyOf(await remove(ann, cat), 204);
  expect(await bob.get('/guilds/mine')).toEqual({ guild: null, removed_from: 'Canal Crew' });
  expect(refusal(await join(bob, old.invite_code))).toBe('404 unknown_code');

  bodyOf(await bob.send('DELETE', '/guilds/removal'), 204);
  bodyOf(await join(cat, (await guildOf(ann)).invite_code));
  bodyOf(await leave(cat), 204);
  for (const user of [bob, cat]) {
    expect(await user.get('/guilds/mine')).toEqual({ guild: null, removed_from: null });
  }
});

test("only the owner changes a guild, and only that guild's members", async () => {
  const [ann, bob, cat, rival, loner] = await server.crowd(5);
  await foundGuild(ann, 'Canal Crew', bob, cat);
  await foundGuild(rival, 'Rivals');
  const before = await guildOf(ann);

  for (const user of [bob, loner]) {
    const tries = [
      await remove(user, cat),
      await remove(user, ann),
      await user.send('POST', '/guilds/mine/code'),
      await user.send('PATCH', '/guilds/mine', { name: 'Mine now' }),
      await user.send('PUT', '/guilds/mine/owner', { user_id: user.id }),
    ];
    expect(tries.map(refusal)).toEqual(Array(5).fill('403 owner_only'));
  }
  expect(refusal(await remove(rival, cat))).toBe('404 not_a_member');
  expect(refusal(await ann.send('PUT', '/guilds/mine/owner', { user_id: rival.id }))).toBe(
    '404 not_a_member',
  );
  expect(refusal(await leave(loner))).toBe('404 not_in_guild');
  expect(await guildOf(ann)).toEqual(before);
});

test('handing over keeps the old owner as a member and replaces the code', async () => {
  const [ann, bob, cat] = await server.crowd(3);
  const old = await foundGuild(ann, 'Canal Crew', bob, cat);
  const { guild } = bodyOf(await ann.send('PUT', '/guilds/mine/owner', { user_id: cat.id }));
  expect(guild).toMatchObject({ owner_id: cat.id, invite_code: null });
  expect(guild.members).toHaveLength(3);
  expect([null, old.invite_code]).not.toContain((await guildOf(cat)).invite_code);
});

test('when the owner leaves, the longest-standing member inherits; the last one ends it', async () => {
  const [ann, bob, cat] = await server.crowd(3);
  const first = await foundGuild(ann, 'Canal Crew', bob, cat);
  await leave(bob);
  await join(bob, first.invite_code);

  await leave(ann);
  const inherited = await guildOf(cat);
  expect(inherited.owner_id).toBe(cat.id);
  expect([null, first.invite_code]).not.toContain(inherited.invite_code);

  bodyOf(await cat.send('DELETE', '/me'), 204);
  const last = await guildOf(bob);
  expect(last).toMatchObject({ owner_id: bob.id, members: [{ id: bob.id }] });

  await leave(bob);
  expect(refusal(await join(ann, last.invite_code))).toBe('404 unknown_code');
  expect((await server.db.query('SELECT FROM guilds WHERE id = $1', [first.id])).rowCount).toBe(0);
});

test('ten unknown codes an hour are allowed, and known ones are not counted', async () => {
  const [ann, bob] = await server.crowd(2);
  const { invite_code } = await foundGuild(ann, 'Canal Crew');
  for (let round = 0; round < 5; round++) {
    bodyOf(await preview(bob, invite_code));
    expect(refusal(await preview(bob, 'AAAAAAAA'))).toBe('404 unknown_code');
    expect(refusal(await join(bob, 'not a code'))).toBe('404 unknown_code');
  }
  const refused = await join(bob, invite_code);
  expect(refusal(refused)).toBe('429 too_many_requests');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);

  await server.endLimitWindows();
  expect((await join(bob, invite_code)).status).toBe(200);
});

import { bodyOf } from './client';
import { LONDON, type TestUser } from './users';

export const join = (user: TestUser, code: string) => user.send('POST', '/guilds/join', { code });
export const remove = (user: TestUser, member: { id: string }) =>
  user.send('DELETE', `/guilds/mine/members/${member.id}`);
export const leave = (user: TestUser) => remove(user, user);
export const guildOf = async (user: TestUser) => (await user.get('/guilds/mine')).guild;

/** The members join in the order given. Returns the guild as its owner first saw it. */
export async function foundGuild(owner: TestUser, name: string, ...members: TestUser[]) {
  const { guild } = bodyOf(await owner.send('POST', '/guilds', { name }), 201);
  for (const member of members) bodyOf(await join(member, guild.invite_code));
  return guild;
}

let spotsFound = 0;

/** Places a spot well away from the others, for 10 points. Its id is its initial report's too. */
export async function findSpot(user: TestUser, more = {}): Promise<string> {
  spotsFound += 1;
  const point = { ...LONDON, lat: LONDON.lat + spotsFound / 1000 };
  return bodyOf(await user.place(point, more), 201).spot.id;
}

import { bodyOf } from './client';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

const targetOf = (target_type: string) => (target_id: string) => ({ target_type, target_id });
export const theSpot = targetOf('spot');
export const theUpdate = targetOf('update');
export const theUser = targetOf('user');

export const flag = (user: TestUser, target: object, more = {}) =>
  user.send('POST', '/flags', { ...target, reason: 'spam', ...more });

export async function flagByAll(users: TestUser[], target: object, more = {}) {
  for (const user of users) bodyOf(await flag(user, target, more), 201);
}

export const act = (moderator: TestUser, action: string, target: object) =>
  moderator.send('POST', '/moderation/actions', { ...target, action });

export async function signUpModerator(server: TestServer, username = 'mod') {
  const moderator = await server.signUp(username);
  await server.makeModerator(moderator);
  return moderator;
}

export const queueOf = async (moderator: TestUser) =>
  (await moderator.get('/moderation/flags')).targets;

/** An emptied server with Ann's spot, Bob's "cleared" update on it, a moderator and three others. */
export async function sceneToFlag(server: TestServer) {
  await server.reset();
  const [ann, bob, ...crowd] = await server.crowd(5);
  const { spot } = bodyOf(await ann.place(), 201);
  const more = { text: 'All gone', ...bodyOf(await bob.upload(), 201) };
  const { update } = bodyOf(await bob.revisit(spot.id, 'cleared', more), 201);
  return { ann, bob, crowd, spot, update, mod: await signUpModerator(server) };
}

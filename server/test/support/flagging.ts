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

import { bodyOf } from './client';
import type { TestServer } from './testServer';

/** Signs a moderator up, and gives the function with which they hide and restore content. */
export async function moderatorOf(server: TestServer) {
  const [moderator] = await server.crowd(1);
  await server.makeModerator(moderator);
  return async (action: 'hide' | 'restore', target_type: 'spot' | 'update', target_id: string) => {
    const request = { action, target_type, target_id };
    bodyOf(await moderator.send('POST', '/moderation/actions', request), 204);
  };
}

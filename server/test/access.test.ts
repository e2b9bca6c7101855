import { routes } from '../src/routes';
import { bodyOf, outcomeOf, useServer } from './support';
import { nameOf, sendCall, setScene } from './support/sampleCalls';

const server = useServer();

const anyone = outcome => ({
  nobody: outcome,
  deleted: outcome,
  newcomer: outcome,
  suspended: outcome,
  user: outcome,
  moderator: outcome,
  author: outcome,
});
const accounts = outcome => ({
  ...anyone(outcome),
  nobody: 'sign_in_required',
  deleted: 'sign_in_required',
});
const members = outcome => ({ ...accounts(outcome), newcomer: 'profile_required' });
const writers = outcome => ({ ...members(outcome), suspended: 'suspended' });
const moderators = outcome => ({ ...members('moderators_only'), moderator: outcome });

/** What each kind of caller gets. `author` placed the spot in question and owns the guild. */
const TABLE = {
  'GET /health': anyone(200),
  'GET /config': anyone(200),
  'GET /rules': anyone(200),
  'GET /privacy': anyone(200),
  'GET /delete-account': anyone(200),
  'POST /auth/code': anyone(204),
  'POST /auth/verify': anyone('code_expired'),
  'POST /auth/refresh': anyone(200),
  'POST /auth/sign-out': anyone(204),
  'GET /usernames/check': accounts(200),
  'POST /me': { ...accounts('profile_exists'), newcomer: 201, suspended: 'suspended' },
  'GET /me': members(200),
  'PATCH /me': members(200),
  'DELETE /me': members(204),
  'GET /me/updates': members(200),
  'GET /me/scoring': members(200),
  'GET /regions/at': members(200),
  'GET /spots': members(200),
  'POST /spots': writers(201),
  'GET /spots/:id': members(200),
  'GET /spots/:id/updates': members(200),
  'POST /spots/:id/updates': writers(201),
  'GET /updates/:id': members(200),
  'PATCH /updates/:id': { ...writers('not_author'), author: 200 },
  'DELETE /updates/:id': { ...writers('not_author'), author: 204 },
  'GET /updates/:id/deletion': { ...members('not_author'), author: 200 },
  'GET /saved': members(200),
  'PUT /saved/:spotId': writers(204),
  'DELETE /saved/:spotId': writers(204),
  'POST /photos': writers(201),
  'GET /photos/:key': members(200),
  'GET /stats': members(200),
  'GET /rankings': members(200),
  'POST /guilds': { ...writers(201), author: 'already_in_guild' },
  'POST /guilds/preview': writers(200),
  'POST /guilds/join': { ...writers(200), author: 'already_in_guild' },
  'GET /guilds/mine': members(200),
  'GET /guilds/mine/month': { ...members('not_in_guild'), author: 200 },
  'GET /guilds/mine/activity': { ...members('not_in_guild'), author: 200 },
  'PATCH /guilds/mine': { ...writers('owner_only'), author: 200 },
  'POST /guilds/mine/code': { ...writers('owner_only'), author: 200 },
  'PUT /guilds/mine/owner': { ...writers('owner_only'), author: 200 },
  'DELETE /guilds/mine/members/:userId': { ...writers('owner_only'), author: 204 },
  'DELETE /guilds/removal': writers(204),
  'POST /flags': { ...writers(201), author: 'own_target' },
  'GET /moderation/flags': moderators(200),
  'GET /moderation/actions': moderators(200),
  'POST /moderation/actions': moderators(204),
  'GET /blocks': members(200),
  'PUT /blocks/:userId': writers(204),
  'DELETE /blocks/:userId': writers(204),
};

test('the table lists every route', () => {
  expect(Object.keys(TABLE).sort()).toEqual(routes.map(nameOf).sort());
});

// Every caller keeps the token they had before being suspended, deleted or made a moderator.
test.each(routes.map(route => [nameOf(route), route]))('%s', async (name, route) => {
  const { author, moderator, callsTo } = await setScene(server);
  const [user, suspended, deleted] = await server.crowd(3);
  const newcomer = await server.newcomer();
  await server.suspend(suspended);
  bodyOf(await deleted.send('DELETE', '/me'), 204);

  // The author goes last, because their call may remove what the others ask about.
  const callers = { nobody: server.nobody, deleted, newcomer, suspended, user, moderator, author };
  const outcomes = {};
  for (const [kind, caller] of Object.entries(callers)) {
    outcomes[kind] = outcomeOf(await sendCall(caller, route, callsTo(route)[0]));
  }
  expect(outcomes).toEqual(TABLE[name]);
});

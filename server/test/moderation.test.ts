import { bodyOf, TEST_START, useServer } from './support';
import {
  act,
  flag,
  flagByAll,
  queueOf,
  sceneToFlag,
  theSpot,
  theUpdate,
  theUser,
} from './support/flagging';

const server = useServer();
let ann, bob, mod, crowd, spot, update;

beforeEach(async () => {
  ({ ann, bob, mod, crowd, spot, update } = await sceneToFlag(server));
});

/** All that a hidden spot or update must be taken out of. */
async function figures() {
  const { spots } = await crowd[0].get('/spots?bbox=-1,51,1,52');
  const stats = await crowd[0].get(`/stats?region=${spot.region_id}`);
  const profiles = await Promise.all([ann, bob].map(user => user.get('/me')));
  return {
    pins: spots.map(pin => pin.status),
    spots: [stats.open_spots, stats.cleared_spots],
    updates: stats.updates_this_month,
    points: profiles.map(({ profile }) => profile.points_total),
  };
}
const ALL_SHOWN = { pins: ['cleared'], spots: [0, 1], updates: 2, points: [10, 7] };
const UPDATE_HIDDEN = { pins: ['has_trash'], spots: [1, 0], updates: 1, points: [10, 0] };
const SPOT_HIDDEN = { pins: [], spots: [0, 0], updates: 0, points: [0, 0] };

describe.each([
  ['an update', () => theUpdate(update.id), UPDATE_HIDDEN],
  ['a spot', () => theSpot(spot.id), SPOT_HIDDEN],
])('%s', (_, target, whileHidden) => {
  test('hidden by flags leaves the map, statistics and points, and returns on Dismiss', async () => {
    await flagByAll(crowd, target());
    expect(await figures()).toEqual(whileHidden);

    bodyOf(await act(mod, 'dismiss', target()), 204);
    expect(await figures()).toEqual(ALL_SHOWN);
    expect(await queueOf(mod)).toEqual([]);

    await flagByAll(await server.crowd(1), target());
    expect(await figures()).toEqual(ALL_SHOWN);
  });

  test('hidden by a moderator stays so on Dismiss, and returns on Restore', async () => {
    await flag(crowd[0], target());
    await act(mod, 'hide', target());
    await act(mod, 'hide', target());
    expect(await queueOf(mod)).toEqual([]);
    await act(mod, 'dismiss', target());
    expect(await figures()).toEqual(whileHidden);

    await act(mod, 'restore', target());
    await act(mod, 'dismiss', target());
    expect(await figures()).toEqual(ALL_SHOWN);
  });
});

test('the queue has one card per target: privacy reasons first, then the oldest', async () => {
  await flag(crowd[0], theUser(ann.id), { reason: 'harassment' });
  await flag(crowd[0], theSpot(spot.id));
  await flag(crowd[0], theUpdate(update.id), { reason: 'other', note: " It's <b>wrong</b> 🗑 " });
  await flag(crowd[1], theUser(ann.id));
  await flag(crowd[1], theUpdate(update.id), { reason: 'person_visible' });

  expect(await queueOf(mod)).toMatchObject([
    {
      ...theUpdate(update.id),
      preview: {
        spot_id: spot.id,
        author: { id: bob.id },
        text: 'All gone',
        photo_key: update.photo_key,
      },
      flags: [
        {
          reason: 'other',
          note: "It's <b>wrong</b> 🗑",
          reporter: { id: crowd[0].id },
          created_at: TEST_START,
        },
        { reason: 'person_visible', note: null, reporter: { id: crowd[1].id } },
      ],
    },
    { ...theUser(ann.id), preview: { spot_id: null, author: { username: ann.username } } },
    { ...theSpot(spot.id), preview: { text: spot.description, author: { id: ann.id } } },
  ]);
});

test('suspending by way of an update stops its author at once, and leaves it to be reviewed', async () => {
  await flag(ann, theUpdate(update.id));
  await flag(ann, theUser(bob.id));
  bodyOf(await act(mod, 'suspend', theUpdate(update.id)), 204);

  expect(bodyOf(await bob.revisit(spot.id, 'unchanged'), 403).error.code).toBe('suspended');
  expect((await bob.get(`/spots/${spot.id}`)).updates).toHaveLength(2);
  expect(await queueOf(mod)).toMatchObject([
    { ...theUpdate(update.id), preview: { hidden: false, author: { suspended: true } } },
  ]);

  await act(mod, 'unsuspend', theUser(bob.id));
  expect((await bob.revisit(spot.id, 'unchanged')).status).toBe(201);
});

test('a suspended user can sign in and out, change their settings and delete their account', async () => {
  await act(mod, 'suspend', theUser(bob.id));
  const { email } = bob;
  await server.nobody.send('POST', '/auth/code', { email });
  const signedIn = await server.nobody.send('POST', '/auth/verify', {
    email,
    code: server.codeSentTo(email),
  });
  const { profile, refresh_token } = bodyOf(signedIn);

  expect(profile.suspended).toBe(true);
  expect((await server.nobody.send('POST', '/auth/sign-out', { refresh_token })).status).toBe(204);
  expect((await bob.send('PATCH', '/me', { location_mode: 'device' })).status).toBe(200);
  expect((await bob.send('DELETE', '/me')).status).toBe(204);
});

test('each action is recorded with its moderator, newest first', async () => {
  for (const action of ['dismiss', 'hide', 'suspend', 'restore', 'unsuspend']) {
    await act(mod, action, theUpdate(update.id));
  }
  const by = { moderator: { username: 'mod' }, created_at: TEST_START };
  expect((await mod.get('/moderation/actions')).actions).toMatchObject([
    { action: 'unsuspend', ...theUser(bob.id), ...by },
    { action: 'restore', ...theUpdate(update.id), ...by },
    { action: 'suspend', ...theUser(bob.id), ...by },
    { action: 'hide', ...theUpdate(update.id), ...by, preview: { hidden: false } },
    { action: 'dismiss', ...theUpdate(update.id), ...by },
  ]);
});

test('an action that cannot be taken is refused and not recorded', async () => {
  await bob.send('DELETE', '/me');
  const replies = await Promise.all([
    act(mod, 'hide', theUser(ann.id)),
    act(mod, 'suspend', theUser(mod.id)),
    act(mod, 'suspend', theUpdate(update.id)),
    act(mod, 'hide', theSpot(update.id)),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([400, 403, 404, 404]);
  expect((await mod.get('/moderation/actions')).actions).toEqual([]);
});

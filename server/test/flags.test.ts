import { randomUUID } from 'node:crypto';
import { bodyOf, tally, times, useServer } from './support';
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

const statusOf = async (user, path) => (await user.send('GET', path)).status;

test.each([
  ['no reason', { reason: undefined }, 'reason: Choose a reason'],
  ['an unknown reason', { reason: 'ugly' }, 'reason: Choose a reason'],
  ['"other" without text', { reason: 'other' }, 'note: Say what is wrong'],
  ['"other" with only spaces', { reason: 'other', note: ' \n ' }, 'note: Say what is wrong'],
  ['too long a note', { note: 'x'.repeat(501) }, 'note: Write at most 500 characters'],
])('a flag with %s is refused, naming the field', async (_, fields, message) => {
  const reply = await flag(ann, theUpdate(update.id), fields);
  expect(bodyOf(reply, 400).error.message).toBe(message);
});

test('nobody flags their own, or what does not exist', async () => {
  const own = [theSpot(spot.id), theUpdate(spot.id), theUser(ann.id)];
  const unknown = [theSpot(update.id), theUpdate(randomUUID()), theUser(spot.id)];
  const replies = await Promise.all([...own, ...unknown].map(target => flag(ann, target)));
  expect(replies.map(reply => reply.status)).toEqual([403, 403, 403, 404, 404, 404]);
  expect(await queueOf(mod)).toEqual([]);
});

test('one person counts once, however many flags they send together', async () => {
  const replies = await times(6, () => flag(ann, theUpdate(update.id)));
  expect(tally(replies)).toEqual({ 201: 1, 200: 5 });
  expect(await statusOf(ann, `/updates/${update.id}`)).toBe(200);
  expect((await queueOf(mod))[0].flags).toHaveLength(1);
});

test('the third flag hides an update, and can be repeated after it has', async () => {
  await flagByAll(crowd.slice(0, 2), theUpdate(update.id));
  expect(await statusOf(ann, `/updates/${update.id}`)).toBe(200);

  const third = bodyOf(await flag(ann, theUpdate(update.id)), 201);
  expect(await statusOf(ann, `/updates/${update.id}`)).toBe(404);
  expect(bodyOf(await flag(ann, theUpdate(update.id)), 200)).toEqual(third);
  expect((await flag(crowd[2], theUpdate(update.id))).status).toBe(404);
});

test('three flags that arrive together hide a spot', async () => {
  const replies = await Promise.all(crowd.map(user => flag(user, theSpot(spot.id))));
  expect(tally(replies)).toEqual({ 201: 3 });
  expect(await statusOf(crowd[0], `/spots/${spot.id}`)).toBe(404);
});

test('flags on a spot and on its initial report, which share an id, are counted apart', async () => {
  await flagByAll(crowd.slice(0, 2), theSpot(spot.id));
  await flagByAll(crowd.slice(1), theUpdate(spot.id));
  expect(await statusOf(bob, `/updates/${spot.id}`)).toBe(200);
  expect((await queueOf(mod)).map(target => target.flags.length)).toEqual([2, 2]);
});

test('flags never suspend a user or hide what they posted', async () => {
  await flagByAll([ann, ...crowd], theUser(bob.id), { reason: 'harassment' });
  expect((await bob.revisit(spot.id, 'unchanged')).status).toBe(201);
  expect(await statusOf(ann, `/updates/${update.id}`)).toBe(200);
});

test('after a review a repeat reopens nothing, but a user can be flagged anew', async () => {
  for (const target of [theUpdate(update.id), theUser(bob.id)]) {
    await flag(ann, target);
    expect((await flag(ann, target)).status).toBe(200);
    await act(mod, 'dismiss', target);
  }
  expect((await flag(ann, theUpdate(update.id))).status).toBe(200);
  expect((await flag(ann, theUser(bob.id))).status).toBe(201);
  expect(await queueOf(mod)).toMatchObject([theUser(bob.id)]);
});

test("a deleted account's flag stays in the queue, and no longer counts towards three", async () => {
  await flagByAll(crowd.slice(0, 2), theUpdate(update.id));
  await crowd[0].send('DELETE', '/me');
  await flag(crowd[2], theUpdate(update.id));

  const [{ preview, flags }] = await queueOf(mod);
  expect(preview.hidden).toBe(false);
  expect(flags.map(({ reporter }) => reporter?.id)).toEqual([undefined, crowd[1].id, crowd[2].id]);
});

test('what its author deletes leaves the queue', async () => {
  await flagByAll(crowd, theUpdate(update.id));
  await flagByAll(crowd, theSpot(spot.id));
  bodyOf(await bob.send('DELETE', `/updates/${update.id}`), 204);
  bodyOf(await ann.send('DELETE', `/updates/${spot.id}`), 204);
  expect(await queueOf(mod)).toEqual([]);
});

test('a person sends 50 flags a day, repeats and refusals aside, and the queue pages through them', async () => {
  const flagged = await server.crowd(50);
  await flag(ann, theUser(flagged[0].id));
  bodyOf(await flag(ann, theUser(ann.id)), 403);
  for (const user of flagged) await flag(ann, theUser(user.id));
  expect((await flag(ann, theUser(bob.id))).status).toBe(429);
  expect((await flag(ann, theUser(flagged[49].id))).status).toBe(200);
  await flag(bob, theUser(ann.id), { reason: 'private_info' });

  const first = await mod.get('/moderation/flags');
  const second = await mod.get(`/moderation/flags?cursor=${first.next_cursor}`);
  expect([...first.targets, ...second.targets].map(target => target.target_id)).toEqual(
    [ann, ...flagged].map(user => user.id),
  );
  expect(second.next_cursor).toBeNull();
});

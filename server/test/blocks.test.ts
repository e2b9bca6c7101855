import { randomUUID } from 'node:crypto';
import { bodyOf, tally, times, useServer } from './support';

const server = useServer();

test('a block is private to the blocker, safe to repeat, and can be lifted', async () => {
  const [ann, bob] = await server.crowd(2);
  expect(tally(await times(3, () => ann.send('PUT', `/blocks/${bob.id}`)))).toEqual({ 204: 3 });
  expect(await ann.get('/blocks')).toEqual({ users: [{ id: bob.id, username: bob.username }] });
  expect(await bob.get('/blocks')).toEqual({ users: [] });

  expect(tally(await times(2, () => ann.send('DELETE', `/blocks/${bob.id}`)))).toEqual({ 204: 2 });
  expect(await ann.get('/blocks')).toEqual({ users: [] });
});

test("a blocked person's update still sets the status", async () => {
  const [ann, bob] = await server.crowd(2);
  const { spot } = bodyOf(await ann.place(), 201);
  await ann.send('PUT', `/blocks/${bob.id}`);
  await bob.revisit(spot.id, 'cleared');
  expect((await ann.get(`/spots/${spot.id}`)).spot.status).toBe('cleared');
});

test('nobody blocks themselves, or someone who does not exist', async () => {
  const [ann] = await server.crowd(1);
  expect((await ann.send('PUT', `/blocks/${ann.id}`)).status).toBe(403);
  expect((await ann.send('PUT', `/blocks/${randomUUID()}`)).status).toBe(404);
});

import { DAY_MS, DAY_S, HOUR_MS } from '@tidyround/core';
import { bodyOf, TEST_START, times, useServer } from './support';
import { moderatorOf } from './support/hiding';
import { deleted, freePlace, placed, pointsOf, revisited, withPhoto } from './support/spots';
import { useTimeZone } from './support/timeZone';

useTimeZone('America/Los_Angeles');
const server = useServer();

let ann, bob;
beforeEach(async () => {
  server.clock.set(TEST_START);
  [ann, bob] = await server.crowd(2);
});

const forPlacing = async (more = {}) =>
  bodyOf(await ann.place(freePlace(), more), 201).update.points_awarded;
const forRevisiting = async (id, more = {}) =>
  (await revisited(ann, id, 'cleared', more)).update.points_awarded;

it('gives 10 for a spot, 5 for clearing it straight after, and 2 more for a photo', async () => {
  expect(await forRevisiting(await placed(ann))).toBe(5);
  expect(await forPlacing(await withPhoto(ann))).toBe(12);
  expect(await forRevisiting(await placed(bob), await withPhoto(ann))).toBe(7);
  expect(await pointsOf(ann)).toBe(34);
});

describe('one scoring revisit per spot in 24 hours', () => {
  it('runs from the last revisit that scored, by the time the server got it', async () => {
    const id = await placed(bob, { waited_s: 9 * DAY_S });
    expect(await forRevisiting(id, { waited_s: 5 * DAY_S })).toBe(5);

    server.clock.advance(2 * HOUR_MS);
    expect(await forRevisiting(id, await withPhoto(ann))).toBe(0);
    server.clock.advance(22 * HOUR_MS - 1);
    expect(await forRevisiting(id)).toBe(0);
    server.clock.advance(1);
    expect(await forRevisiting(id)).toBe(5);
  });

  it('holds against forty at once', async () => {
    const id = await placed(bob);

    const awards = await times(40, () => forRevisiting(id));

    expect(awards.filter(Boolean)).toEqual([5]);
    expect(await pointsOf(ann)).toBe(5);
  });

  it('is freed by deleting the revisit, and not by having it hidden', async () => {
    const moderate = await moderatorOf(server);
    const id = await placed(bob);
    const { update } = await revisited(ann, id, 'unchanged');

    await moderate('hide', 'update', update.id);
    expect(await forRevisiting(id)).toBe(0);
    await deleted(ann, update.id);
    expect(await forRevisiting(id)).toBe(5);
  });
});

describe('twenty scoring contributions a day', () => {
  it('holds against forty at once, and ends at midnight UTC', async () => {
    server.clock.set('2026-06-15T00:00:00.000Z');

    const awards = await times(40, () => forPlacing());

    expect(awards.filter(Boolean)).toEqual(Array(20).fill(10));
    expect(await pointsOf(ann)).toBe(200);
    server.clock.advance(DAY_MS - 1);
    expect(await forRevisiting(await placed(bob))).toBe(0);
    server.clock.advance(1);
    expect(await forPlacing()).toBe(10);
  });

  it('has a place freed by a deletion, and not by hiding', async () => {
    const moderate = await moderatorOf(server);
    const [first, second] = await times(20, () => placed(ann));

    await moderate('hide', 'spot', first);
    expect(await forPlacing()).toBe(0);
    await deleted(ann, second);
    expect([await forPlacing(), await forPlacing()]).toEqual([10, 0]);
  });
});

it("takes everybody's points with a hidden spot, and gives back those of its visible updates", async () => {
  const moderate = await moderatorOf(server);
  const id = await placed(ann);
  const { update } = await revisited(bob, id, 'cleared');
  const totals = () => Promise.all([pointsOf(ann), pointsOf(bob)]);

  await moderate('hide', 'update', update.id);
  await moderate('hide', 'spot', id);
  await moderate('restore', 'update', update.id);
  expect(await totals()).toEqual([0, 0]);

  await moderate('hide', 'update', id);
  await moderate('restore', 'spot', id);
  expect(await totals()).toEqual([0, 5]);
});

it('tells the phone which updates bear on the next award', async () => {
  const id = await placed(ann);
  server.clock.advance(DAY_MS);
  const { update } = await revisited(ann, id, 'cleared');
  await revisited(ann, id, 'unchanged');

  expect(await ann.get('/me/scoring')).toEqual({
    scored: [{ spot_id: id, kind: 'revisit', created_at: update.created_at }],
  });
});

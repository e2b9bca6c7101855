import { DAY_MS, DAY_S, HOUR_MS } from '@tidyround/core';
import { bodyOf, TEST_START, times, useServer } from './support';
import { allPages, freePlace, idsOf, placed, revisited, withPhoto } from './support/spots';

const server = useServer();
const at = (ms: number) => new Date(Date.parse(TEST_START) + ms).toISOString();

let ann, bob;
beforeEach(async () => {
  server.clock.set(TEST_START);
  [ann, bob] = await server.crowd(2);
});

describe("a spot's status", () => {
  it('starts as has trash, with the description as its first update', async () => {
    const { spot, update } = bodyOf(
      await ann.place(freePlace(), { text: 'Cans by the gate' }),
      201,
    );

    expect(spot).toMatchObject({
      status: 'has_trash',
      cleared_at: null,
      description: 'Cans by the gate',
      update_count: 1,
    });
    expect(update).toMatchObject({ id: spot.id, kind: 'initial', author: { id: ann.id } });
    expect(await bob.get(`/spots/${spot.id}`)).toMatchObject({
      spot,
      updates: [update],
      saved: false,
      visited: false,
    });
  });

  it('keeps the first cleared_at until somebody finds litter again', async () => {
    const id = await placed(ann);
    const after = async (user, status) => {
      server.clock.advance(DAY_MS);
      const { spot } = await revisited(user, id, status);
      return [spot.status, spot.cleared_at, spot.last_update_at];
    };

    expect(await after(ann, 'cleared')).toEqual(['cleared', at(DAY_MS), at(DAY_MS)]);
    expect(await after(ann, 'cleared')).toEqual(['cleared', at(DAY_MS), at(2 * DAY_MS)]);
    expect(await after(ann, 'unchanged')).toEqual(['cleared', at(DAY_MS), at(3 * DAY_MS)]);
    expect(await after(bob, 'has_trash')).toEqual(['has_trash', null, at(4 * DAY_MS)]);
    expect((await bob.get(`/spots/${id}`)).summary).toMatchObject({
      visitor_count: 2,
      clear_count: 1,
      littered_s: DAY_S,
      return_count: 1,
      clear_s: 3 * DAY_S,
    });
  });

  it("is not undone by Monday's queued report arriving after Tuesday's clear-up", async () => {
    const id = await placed(ann);
    server.clock.advance(2 * DAY_MS);
    const clearUp = await revisited(ann, id, 'cleared');
    server.clock.advance(DAY_MS);

    const late = await revisited(bob, id, 'has_trash', { waited_s: 2 * DAY_S });

    expect(late.update).toMatchObject({ observed_at: at(DAY_MS), created_at: at(3 * DAY_MS) });
    expect(late.spot).toMatchObject({ status: 'cleared', last_update_at: at(2 * DAY_MS) });
    const { updates } = await bob.get(`/spots/${id}`);
    expect(idsOf(updates)).toEqual([clearUp.update.id, late.update.id, id]);
  });

  it('gives the clear-up to a late report that saw it first', async () => {
    const id = await placed(ann);
    server.clock.advance(3 * DAY_MS);
    await revisited(ann, id, 'cleared');

    const late = await revisited(bob, id, 'cleared', { waited_s: DAY_S });

    const turn = { to: 'cleared', after_s: 2 * DAY_S, before: null };
    expect(late).toMatchObject({ spot: { cleared_at: at(2 * DAY_MS) }, update: { turn } });
    const { updates } = await bob.get(`/spots/${id}`);
    expect(updates.map(update => update.turn)).toEqual([null, turn, null]);
  });
});

describe('the time of observation', () => {
  it.each([
    ['the wait before now', 90, -90_000],
    ['never in the future', -3600, 0],
    ['at most a year back', 1e300, -365 * DAY_MS],
  ])('is %s', async (_, waited_s, offset) => {
    const { spot, update } = bodyOf(await ann.place(freePlace(), { waited_s }), 201);

    expect(update).toMatchObject({ observed_at: at(offset), created_at: at(0) });
    expect(spot).toMatchObject({ last_update_at: at(offset), created_at: at(0) });
  });

  it('is never before the initial report, which then stays first', async () => {
    const id = await placed(ann);
    server.clock.advance(HOUR_MS);

    const { spot, update } = await revisited(bob, id, 'cleared', { waited_s: DAY_S });

    expect(update.observed_at).toBe(at(0));
    expect(spot.status).toBe('cleared');
  });
});

describe('text', () => {
  it.each([
    '塑料瓶和易拉罐在长椅后面',
    'زجاجات خلف المقعد',
    `👨‍👩‍👧 "cans" \\ ' ; -- <b>$1</b>`,
    '🥫'.repeat(500),
  ])('comes back trimmed and otherwise as typed (%#)', async text => {
    const id = await placed(ann, { text: ` ${text}\n` });

    expect(await bob.get(`/spots/${id}`)).toMatchObject({
      spot: { description: text },
      updates: [{ text }],
    });
  });

  it.each([`  ${'🥫'.repeat(9)}  `, 'x'.repeat(501)])(
    'is counted in code points (%#)',
    async text => {
      const { error } = bodyOf(await ann.place(freePlace(), { text }), 400);

      expect(error.message).toMatch(/^text: Write at (least 10|most 500) characters/);
    },
  );
});

describe('a history', () => {
  it('pairs a clear-up with the last photo of the litter, and lists its photos apart', async () => {
    const [before, after] = [await withPhoto(ann), await withPhoto(bob)];
    const id = await placed(ann, before);
    await revisited(ann, id, 'unchanged');

    const { spot, update } = await revisited(bob, id, 'cleared', after);

    expect(spot.photo_key).toBe(after.photo_key);
    expect(update.turn.before).toMatchObject({ ...before, author_id: ann.id });
    const { updates } = await ann.get(`/spots/${id}/updates?photos=true`);
    expect(idsOf(updates)).toEqual([update.id, id]);
  });

  it('keeps equal times in arrival order across pages, while more updates come', async () => {
    const id = await placed(ann);
    const sent = [id];
    for (let count = 0; count < 54; count++) {
      sent.unshift((await revisited(ann, id, count % 2 ? 'cleared' : 'has_trash')).update.id);
    }
    const postMore = async () => {
      await revisited(bob, id, 'unchanged');
    };

    expect(idsOf(await allPages(bob, `/spots/${id}/updates`, postMore))).toEqual(sent);
    expect(idsOf(await allPages(ann, '/me/updates'))).toEqual(sent);
    expect((await ann.get(`/spots/${id}`)).spot.status).toBe('cleared');
  });

  it('loses none of twenty updates that arrive at once', async () => {
    const id = await placed(ann);
    const crowd = await server.crowd(10);

    await times(20, index => revisited(crowd[index % 10], id, index % 3 ? 'cleared' : 'has_trash'));

    const { spot, summary, updates } = await ann.get(`/spots/${id}`);
    expect(spot).toMatchObject({ update_count: 21, status: updates[0].status_reported });
    expect(summary.visitor_count).toBe(11);
  });
});

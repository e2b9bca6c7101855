import { DAY_MS, DAY_S } from '@tidyround/core';
import { bodyOf, outcomeOf, TEST_START, useServer } from './support';
import { moderatorOf } from './support/hiding';
import { deleted, idsOf, placed, pointsOf, revisited, withPhoto } from './support/spots';

const server = useServer();
const edit = (user, id, text) => user.send('PATCH', `/updates/${id}`, { text });
const statusOf = async (user, path) => (await user.send('GET', path)).status;

let ann, bob;
beforeEach(async () => {
  server.clock.set(TEST_START);
  [ann, bob] = await server.crowd(2);
});

describe('editing', () => {
  it("changes only the text, marks the entry and follows into the spot's description", async () => {
    const id = await placed(ann);
    const { update } = await ann.get(`/updates/${id}`);
    const text = 'Glass behind the bench';

    const reply = await ann.send('PATCH', `/updates/${id}`, { text, status_reported: 'cleared' });

    const edited = { ...update, text, edited_at: TEST_START };
    expect(bodyOf(reply).update).toEqual(edited);
    expect(await bob.get(`/spots/${id}`)).toMatchObject({
      spot: { description: text, status: 'has_trash' },
      updates: [edited],
    });
  });

  it('is open for 24 hours from when the server got the update', async () => {
    const id = await placed(ann, { waited_s: 3 * DAY_S });

    server.clock.advance(DAY_MS - 1);
    expect(outcomeOf(await edit(ann, id, 'Just in time to mend it'))).toBe(200);
    server.clock.advance(1);
    expect(outcomeOf(await edit(ann, id, 'Too late to mend it'))).toBe('edit_window_closed');
  });

  it('keeps a description at ten characters or more, and lets a note be emptied', async () => {
    const id = await placed(ann);
    const { update } = await revisited(ann, id, 'unchanged', { text: 'Still there' });

    expect(bodyOf(await edit(ann, id, 'Cans'), 400).error.message).toMatch(/^text: .*at least 10/);
    expect(bodyOf(await edit(ann, update.id, ' ')).update.text).toBe('');
  });
});

it('lets nobody but the author edit or delete, not even a moderator', async () => {
  const id = await placed(ann);
  await server.makeModerator(bob);

  expect(outcomeOf(await edit(bob, id, 'Nothing to see here'))).toBe('not_author');
  expect(outcomeOf(await bob.send('DELETE', `/updates/${id}`))).toBe('not_author');
});

describe('deleting', () => {
  it('says what will follow, and then does it, however old the update is', async () => {
    const id = await placed(ann);
    const { update } = await revisited(bob, id, 'cleared', await withPhoto(bob));
    server.clock.advance(400 * DAY_MS);

    expect(await bob.get(`/updates/${update.id}/deletion`)).toEqual({
      points_lost: 7,
      status_becomes: 'has_trash',
      spot_deleted: false,
    });
    await deleted(bob, update.id);

    const { spot } = await bob.get(`/spots/${id}`);
    expect(spot).toMatchObject({ status: 'has_trash', cleared_at: null, photo_key: null });
    expect(await pointsOf(bob)).toBe(0);
  });

  it('keeps a spot without its initial report, and removes it with its last update', async () => {
    const id = await placed(ann);
    const { update } = await revisited(bob, id, 'unchanged', { text: 'Still there' });
    await ann.send('PUT', `/saved/${id}`);

    await deleted(ann, id);
    const { spot } = await ann.get(`/spots/${id}`);
    expect(spot).toMatchObject({
      status: 'has_trash',
      description: 'Still there',
      update_count: 1,
    });

    expect((await bob.get(`/updates/${update.id}/deletion`)).spot_deleted).toBe(true);
    await deleted(bob, update.id);
    expect((await server.db.query('SELECT FROM spots WHERE id = $1', [id])).rowCount).toBe(0);
    expect((await ann.get('/saved')).spots).toEqual([]);
    expect(outcomeOf(await ann.revisit(id, 'cleared'))).toBe('not_found');
  });

  it('never takes with it an update that arrives at the same moment', async () => {
    for (let race = 0; race < 8; race++) {
      const id = await placed(ann);

      const [, revisit] = await Promise.all([deleted(ann, id), bob.revisit(id, 'cleared')]);

      const outcome = `${revisit.status} then ${await statusOf(bob, `/spots/${id}`)}`;
      expect(['201 then 200', '404 then 404']).toContain(outcome);
    }
  });
});

describe('hiding', () => {
  it('takes a spot with no visible update out of public view, until one is restored', async () => {
    const moderate = await moderatorOf(server);
    const id = await placed(ann);

    await moderate('hide', 'update', id);
    expect(await statusOf(bob, `/spots/${id}`)).toBe(404);
    expect(outcomeOf(await bob.revisit(id, 'cleared'))).toBe('not_found');
    expect(await ann.get(`/spots/${id}`)).toMatchObject({
      spot: { hidden: true, description: null, update_count: 0 },
      updates: [{ id, hidden: true }],
    });

    await moderate('restore', 'update', id);
    expect((await bob.get(`/spots/${id}`)).spot).toMatchObject({ hidden: false, update_count: 1 });
  });

  it('leaves an update to its author, marked and with no bearing on the status', async () => {
    const moderate = await moderatorOf(server);
    const id = await placed(ann);
    const { update } = await revisited(bob, id, 'cleared');

    await moderate('hide', 'update', update.id);

    expect(idsOf((await ann.get(`/spots/${id}`)).updates)).toEqual([id]);
    expect(outcomeOf(await ann.send('DELETE', `/updates/${update.id}`))).toBe('not_found');
    expect(await bob.get(`/spots/${id}`)).toMatchObject({
      spot: { status: 'has_trash' },
      updates: [{ id: update.id, hidden: true, turn: null }, { id }],
    });
  });

  it('keeps a spot hidden when a queued update reaches it, even from its own author', async () => {
    const moderate = await moderatorOf(server);
    const id = await placed(ann);
    await moderate('hide', 'spot', id);

    expect(outcomeOf(await ann.revisit(id, 'cleared'))).toBe('not_found');
    expect((await ann.get(`/spots/${id}`)).spot).toMatchObject({ hidden: true, update_count: 1 });
  });
});

import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tidyround/core';
import { bodyOf, outcomeOf, tally, times, useServer } from './support';
import { moderatorOf } from './support/hiding';
import { deleted, freePlace, placed, pointsOf, revisited, withPhoto } from './support/spots';

const server = useServer();

let ann, bob, spotId, point, id;
beforeEach(async () => {
  [ann, bob] = await server.crowd(2);
  [spotId, point, id] = [await placed(bob), freePlace(), randomUUID()];
});

const asSpot = (user, more = {}) => user.place(point, { id, ...more });
const asUpdate = (user, more = {}) => user.revisit(spotId, 'cleared', { id, ...more });

describe.each([
  ['a new spot', asSpot, asUpdate],
  ['an update', asUpdate, asSpot],
])('%s', (_, send, sendTheOtherWay) => {
  it('gives its first result again, by either route, and changes nothing', async () => {
    const photo = await withPhoto(ann);
    const first = bodyOf(await send(ann, photo), 201);
    server.clock.advance(HOUR_MS);

    expect(bodyOf(await send(ann, { ...photo, text: 'Other words this time' }))).toEqual(first);
    expect(bodyOf(await sendTheOtherWay(ann, photo))).toEqual(first);
    expect(await pointsOf(ann)).toBe(first.update.points_awarded);
  });

  it('is posted once when it arrives ten times at once, by both routes', async () => {
    const replies = await times(10, index => (index % 3 ? send : sendTheOtherWay)(ann));

    expect(tally(replies)).toEqual({ 201: 1, 200: 9 });
    expect((await ann.get('/me/updates')).updates).toHaveLength(1);
  });

  it('does not come back once it is deleted', async () => {
    bodyOf(await send(ann), 201);
    await deleted(ann, id);

    expect([(await send(ann)).status, (await sendTheOtherWay(ann)).status]).toEqual([410, 410]);
  });

  it('is not posted when its deletion overtook it', async () => {
    bodyOf(await ann.send('DELETE', `/updates/${id}`), 404);

    expect((await send(ann)).status).toBe(410);
  });

  it("cannot take somebody else's id, not even at the same moment", async () => {
    const replies = await Promise.all([send(ann), sendTheOtherWay(bob)]);

    expect(tally(replies)).toEqual({ 201: 1, id_taken: 1 });
    expect(outcomeOf(await send(replies[0].status === 201 ? bob : ann))).toBe('id_taken');
  });

  it('leaves nothing behind when its photo is refused, and can be sent again', async () => {
    expect(outcomeOf(await send(ann, await withPhoto(bob)))).toBe('unknown_photo');

    expect(await pointsOf(ann)).toBe(0);
    expect(outcomeOf(await send(ann))).toBe(201);
  });
});

it('confirms an update that landed before its spot was hidden, without showing the spot', async () => {
  const moderate = await moderatorOf(server);
  await revisited(ann, spotId, 'cleared', { id });
  await moderate('hide', 'spot', spotId);

  expect(bodyOf(await asUpdate(ann))).toMatchObject({
    spot: { id: spotId, hidden: true, description: null },
    update: { id, hidden: true },
  });
});

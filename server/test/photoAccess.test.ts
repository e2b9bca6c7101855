import { readdir } from 'node:fs/promises';
import { bodyOf, LONDON, tally, times, useServer } from './support';

const server = useServer();
let finder, visitor, reader, moderator, spot;

beforeEach(async () => {
  await server.reset();
  [finder, visitor, reader, moderator] = await server.crowd(4);
  await server.makeModerator(moderator);
  ({ spot } = bodyOf(await finder.place(LONDON), 201));
});

const uploadAs = async person => bodyOf(await person.upload(), 201).photo_key;

async function visitWithPhoto() {
  const photo_key = await uploadAs(visitor);
  return bodyOf(await visitor.revisit(spot.id, 'cleared', { photo_key }), 201).update;
}

async function whoSees(key: string) {
  const people = Object.entries({ visitor, reader, moderator });
  const replies = await times(people.length, n => people[n][1].send('GET', `/photos/${key}`));
  return people.filter((_, n) => replies[n].status === 200).map(([name]) => name);
}

test("an upload is its sender's alone, and attaches to one update", async () => {
  const photo_key = await uploadAs(visitor);
  expect(await whoSees(photo_key)).toEqual(['visitor']);
  expect((await reader.revisit(spot.id, 'cleared', { photo_key })).status).toBe(422);

  const replies = await times(4, () => visitor.revisit(spot.id, 'cleared', { photo_key }));
  expect(tally(replies)).toEqual({ 201: 1, unknown_photo: 3 });
  expect(await whoSees(photo_key)).toEqual(['visitor', 'reader', 'moderator']);
});

test.each(['update', 'spot'])(
  'a photo that was viewed is gone for others while its %s is hidden',
  async target_type => {
    const { id, photo_key } = await visitWithPhoto();
    const target = { target_type, target_id: target_type === 'spot' ? spot.id : id };
    const act = action => moderator.send('POST', '/moderation/actions', { ...target, action });
    expect(await whoSees(photo_key)).toContain('reader');

    await act('hide');
    expect(await whoSees(photo_key)).toEqual(['visitor', 'moderator']);
    expect((await reader.send('GET', `/photos/${photo_key}?size=thumb`)).status).toBe(404);
    const previews = await reader.get(`/spots?region=${spot.region_id}`);
    expect(JSON.stringify(previews)).not.toContain(photo_key);

    await act('restore');
    expect(await whoSees(photo_key)).toContain('reader');
  },
);

test('deleting an update takes its photo off the disk', async () => {
  const { id, photo_key } = await visitWithPhoto();
  expect(await readdir(server.photoDir)).toHaveLength(2);

  bodyOf(await visitor.send('DELETE', `/updates/${id}`), 204);
  expect(await readdir(server.photoDir)).toEqual([]);
  expect(await whoSees(photo_key)).toEqual([]);
});

test('no cache may keep a 404, since a hidden photo can be restored', async () => {
  const { status, headers } = await reader.send('GET', '/photos/unknown');
  expect([status, headers['cache-control']]).toEqual([404, 'no-store']);
});

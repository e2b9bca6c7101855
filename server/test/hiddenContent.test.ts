import { movedBy } from '@tidyround/core';
import { routes } from '../src/routes';
import { bodyOf, LONDON, useServer } from './support';
import { flagByAll, signUpModerator, theSpot, theUpdate } from './support/flagging';
import { foundGuild } from './support/guilds';

const SECRET = 'Mrs Quill lives at number 12';
const FLAG_NOTE = 'That is my neighbour';
const server = useServer();
let author, reader, mod, flaggers, regionId, spotIds, updateIds, hiddenPhotos, hiddenSpot;

const photoBy = async user => bodyOf(await user.upload(), 201).photo_key;

/** The secret is a spot's description, its "before" photo, its latest photo, and a whole spot. */
beforeAll(async () => {
  [author, reader, ...flaggers] = await server.crowd(5);
  mod = await signUpModerator(server);
  await foundGuild(author, 'Neighbours', reader);
  hiddenPhotos = [await photoBy(author), await photoBy(author), await photoBy(author)];
  const planted = n => ({ text: SECRET, photo_key: hiddenPhotos[n] });

  const { spot } = bodyOf(await author.place(LONDON, planted(0)), 201);
  hiddenSpot = bodyOf(await author.place(movedBy(LONDON, { north: 30 }), planted(1)), 201).spot;
  regionId = spot.region_id;
  spotIds = [spot.id, hiddenSpot.id];
  updateIds = [...spotIds];
  for (const id of spotIds) {
    const cleared = await reader.revisit(id, 'cleared', { photo_key: await photoBy(reader) });
    updateIds.push(bodyOf(cleared, 201).update.id);
    await reader.send('PUT', `/saved/${id}`);
  }
  const { update } = bodyOf(await author.revisit(spot.id, 'has_trash', planted(2)), 201);
  updateIds.push(update.id);

  for (const target of [theUpdate(spot.id), theUpdate(update.id), theSpot(hiddenSpot.id)]) {
    await flagByAll(flaggers, target, { reason: 'other', note: FLAG_NOTE });
  }
});

/** Every GET route, with each id and query that could reach what was planted. */
function everyRead(): string[] {
  const here = `${LONDON.lat},${LONDON.lng}`;
  const queries = {
    '/spots': [
      'bbox=-0.13,51.5,-0.12,51.51',
      `near=${here}`,
      `near=${here}&saved=true`,
      `region=${regionId}`,
      `region=${regionId}&saved=true`,
    ],
    '/spots/:id/updates': ['', 'photos=true'],
    '/stats': [`region=${regionId}`],
  };
  const withIds = path =>
    (path.startsWith('/spots') ? spotIds : updateIds).map(id => path.replace(':id', id));
  const paths = routes
    .filter(route => route.method === 'get')
    .flatMap(({ path }) => (queries[path] ?? ['']).flatMap(query => withIds(`${path}?${query}`)));
  return [...new Set(paths)];
}

/** The calls whose replies to `user` hold any of the `words`. */
async function callsRevealing(user, words: string[], otherReplies = {}) {
  const replies = { ...otherReplies };
  for (const path of everyRead()) replies[path] = await user.send('GET', path);
  return Object.keys(replies).filter(call =>
    words.some(word => replies[call].bytes.includes(word)),
  );
}

test('no reply to another user holds the hidden text or photos', async () => {
  const writes = {
    duplicate: await reader.place(movedBy(LONDON, { north: 15 })),
    repeat: await reader.revisit(spotIds[0], 'cleared', { id: updateIds[2] }),
    repeatOnHiddenSpot: await reader.revisit(spotIds[1], 'cleared', { id: updateIds[3] }),
    editOnHiddenSpot: await reader.send('PATCH', `/updates/${updateIds[3]}`, { text: 'Tidy' }),
  };
  expect(bodyOf(writes.duplicate, 409).spots).toMatchObject([{ id: spotIds[0] }]);
  expect(await callsRevealing(reader, [SECRET, ...hiddenPhotos], writes)).toEqual([]);
});

test('a hidden photo opens, in either size, only for its author and moderators', async () => {
  const paths = hiddenPhotos.flatMap(key => [`/photos/${key}`, `/photos/${key}?size=thumb`]);
  for (const path of paths) {
    const replies = await Promise.all([reader, author, mod].map(user => user.send('GET', path)));
    expect(replies.map(reply => reply.status)).toEqual([404, 200, 200]);
  }
});

test('its author and moderators still see it, marked as hidden', async () => {
  for (const user of [author, mod]) {
    expect((await user.get(`/spots/${spotIds[0]}`)).updates).toMatchObject([
      { text: SECRET, hidden: true },
      { hidden: false },
      { text: SECRET, hidden: true },
    ]);
    expect((await user.get(`/spots/${hiddenSpot.id}`)).spot).toMatchObject({
      description: SECRET,
      hidden: true,
    });
  }
});

test('an update sent to a hidden spot gets 404', async () => {
  expect((await reader.revisit(hiddenSpot.id, 'unchanged')).status).toBe(404);
});

test('only moderators learn who flagged, or what they wrote', async () => {
  const traces = [FLAG_NOTE, ...flaggers.flatMap(user => [user.id, user.username])];
  expect(await callsRevealing(author, traces)).toEqual([]);
  expect(await callsRevealing(reader, traces)).toEqual([]);
  expect(await callsRevealing(mod, traces)).toEqual(['/moderation/flags?']);
});

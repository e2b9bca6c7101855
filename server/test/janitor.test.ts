import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY_MS, HOUR_MS } from '@tidyround/core';
import { deletePhoto } from '../src/db/photos';
import { startJanitor, sweep } from '../src/services/janitor';
import { storePhoto } from '../src/services/photos';
import { bodyOf, LONDON, smallJpeg, useServer } from './support';

const server = useServer();
beforeEach(() => server.reset());

function sweepAfter(ms: number) {
  server.clock.advance(ms);
  return sweep(server.context);
}

const rowsIn = async table => (await server.db.query(`SELECT FROM ${table}`)).rowCount;
const keysOnDisk = async () => new Set((await readdir(server.photoDir)).map(f => f.split('.')[0]));

test('an upload goes after 24 hours unless it was attached', async () => {
  const ann = await server.signUp('ann');
  const attached = (await ann.upload()).body.photo_key;
  const forgotten = (await ann.upload()).body.photo_key;
  const { spot } = bodyOf(await ann.place(LONDON, { photo_key: attached }), 201);

  await sweepAfter(DAY_MS - 1);
  expect(await keysOnDisk()).toEqual(new Set([attached, forgotten]));
  await sweepAfter(1);
  expect(await keysOnDisk()).toEqual(new Set([attached]));
  expect((await ann.revisit(spot.id, 'cleared', { photo_key: forgotten })).status).toBe(422);
});

test('files go whose upload was never recorded', async () => {
  await expect(storePhoto(server.context, randomUUID(), await smallJpeg())).rejects.toThrow();
  expect((await keysOnDisk()).size).toBe(1);
  await sweepAfter(HOUR_MS);
  expect((await keysOnDisk()).size).toBe(0);
});

test('a starting server removes the files that its predecessor had no time for', async () => {
  const { body } = await (await server.signUp('ann')).upload();
  await deletePhoto(server.db, body.photo_key);

  const stop = startJanitor(server.context);
  await stop();
  expect([(await keysOnDisk()).size, await rowsIn('photo_removals')]).toEqual([0, 0]);
});

test('codes, counts, tokens and unfinished accounts go once they have expired', async () => {
  const { tokens } = await server.signUp('ann');
  await (await server.newcomer()).get('/usernames/check?name=undecided');
  await server.nobody.send('POST', '/auth/code', { email: 'passer.by@example.org' });
  await sweepAfter(0);
  expect(await rowsIn('sign_in_codes')).toBe(1);

  await server.endLimitWindows();
  await sweepAfter(179 * DAY_MS);
  expect(await Promise.all(['sign_in_codes', 'rate_limits', 'accounts'].map(rowsIn))).toEqual([
    0, 0, 2,
  ]);

  bodyOf(await server.nobody.send('POST', '/auth/refresh', tokens));
  await sweepAfter(DAY_MS);
  expect(await Promise.all(['sign_ins', 'refresh_tokens', 'accounts'].map(rowsIn))).toEqual([
    1, 1, 1,
  ]);
});

import { DAY_MS, HOUR_MS, MINUTE_MS, movedBy } from '@tidyround/core';
import { useServer } from '../../../server/test/support';
import { edit, joinSpot, keepSeparate, retry } from '../../src/offline/commands';
import { selectForecasts } from '../../src/offline/shown';
import { answer, clearLine, freePlace, lost, setScene } from './phone';

const server = useServer();
const OFFLINE = { online: false };
const MID_ATLANTIC = { lat: 35, lng: -40 };

test('when the reply is lost after the server stored a report, the retry gives the same spot', async () => {
  const { phone, user } = await setScene(server);
  phone.intercept(/POST \/spots/, deliver => deliver().then(lost));

  const id = await phone.place();
  await phone.returnAfter();

  expect(phone.sent('POST /spots')).toBe(2);
  expect(phone.items()).toEqual([]);
  expect((await user.get('/me/updates')).updates).toMatchObject([{ id, spot_id: id }]);
  expect(phone.state().account.profile.points_total).toBe(10);
});

test('of three reports queued at one place, the later two are offered the first', async () => {
  const { phone, user } = await setScene(server, OFFLINE);
  const point = freePlace();
  const first = await phone.place(point);
  const second = await phone.place(movedBy(point, { east: 5 }), { photo: await phone.takePhoto() });
  const third = await phone.place(movedBy(point, { east: 10 }));
  const clearUp = await phone.revisit(second, 'cleared');

  await phone.setOnline(true);
  const offered = { state: 'choice', matches: [{ id: first }] };
  expect(phone.items()).toMatchObject([offered, offered, { id: clearUp, state: 'waiting' }]);

  // The update to the second report must follow it, even after a restart between the two.
  phone.intercept(/POST .*updates/, deliver =>
    deliver().finally(() => phone.device.connectivity.set(false)),
  );
  await phone.run(joinSpot(second, first));
  await phone.settle();
  await phone.run(keepSeparate(third));
  await phone.restart();
  await phone.setOnline(true);

  const { spot, updates } = await user.get(`/spots/${first}`);
  expect(updates.map(update => update.id)).toEqual([clearUp, second, first]);
  expect(spot).toMatchObject({ status: 'cleared', photo_key: expect.any(String) });
  expect((await user.get(`/spots/${third}`)).spot.update_count).toBe(1);
  expect(phone.sent('POST /photos')).toBe(1);
});

test('a refused report becomes a draft with the reason, and holds back only its own spot', async () => {
  const { phone, user } = await setScene(server, OFFLINE);
  const atSea = await phone.place(MID_ATLANTIC);
  const held = await phone.revisit(atSea, 'cleared');
  const behind = await phone.place();

  await phone.setOnline(true);
  expect(phone.items()).toMatchObject([
    { id: atSea, state: 'draft', reason: { code: 'outside_regions' } },
    { id: held, state: 'waiting' },
  ]);
  expect((await user.get('/me/updates')).updates).toMatchObject([{ id: behind }]);

  await phone.run(edit(atSea, { point: freePlace() }));
  await phone.settle();
  expect((await user.get(`/spots/${atSea}`)).spot.status).toBe('cleared');
});

test("a queued photo still goes after an upgrade moves the app's folders", async () => {
  const { phone, user } = await setScene(server, OFFLINE);
  const id = await phone.place(freePlace(), { photo: await phone.takePhoto() });

  phone.device.files.upgradeApp();
  server.clock.advance(3 * DAY_MS);
  await phone.restart();
  await phone.setOnline(true);

  const { photo_key } = (await user.get(`/spots/${id}`)).spot;
  expect((await user.send('GET', `/photos/${photo_key}`)).status).toBe(200);
  expect(phone.device.files.namesIn('outbox')).toEqual([]);
});

test.each([
  ['gets a 500', () => answer(500)],
  ['is cut off while the server is up', lost],
])('an upload that always %s is retried three times, then kept as a draft', async (_, fault) => {
  const { phone, spot } = await setScene(server);
  phone.intercept(/POST \/photos/, fault, Infinity);

  const id = await phone.revisit(spot.id, 'cleared', { photo: await phone.takePhoto() });
  for (let times = 0; times < 6; times++) await phone.returnAfter();
  expect(phone.sent('POST /photos')).toBe(4);
  expect(phone.items()).toMatchObject([
    { state: 'draft', reason: { message: expect.any(String) } },
  ]);

  phone.network = clearLine;
  await phone.run(retry(id));
  await phone.settle();
  expect(phone.items()).toEqual([]);
});

test.each([
  ['cannot be reached', lost],
  ["is behind a hotspot's login page", async () => ({ status: 200, headers: {}, data: '<html>' })],
])('no retry is used while the server %s', async (_, fault) => {
  const { phone, spot } = await setScene(server);
  phone.network = fault;

  await phone.revisit(spot.id, 'cleared');
  for (let times = 0; times < 6; times++) await phone.returnAfter();
  expect(phone.items()).toMatchObject([{ state: 'waiting', failures: 0 }]);

  phone.network = clearLine;
  await phone.returnAfter();
  expect(phone.items()).toEqual([]);
});

test('a 429 waits for Retry-After and uses no retry', async () => {
  const { phone } = await setScene(server);
  phone.intercept(/POST \/spots/, () => answer(429, { 'retry-after': '600' }));

  await phone.place();
  await phone.returnAfter(599_000);
  expect(phone.items()).toMatchObject([{ state: 'waiting', failures: 0, delivery: 'unsent' }]);

  await phone.returnAfter(1000);
  expect(phone.items()).toEqual([]);
});

test('a token that expires between the photo and the update costs one refresh', async () => {
  const { phone, user, spot } = await setScene(server);
  phone.intercept(/POST \/photos/, deliver =>
    deliver().finally(() => server.clock.advance(HOUR_MS)),
  );

  await phone.revisit(spot.id, 'cleared', { photo: await phone.takePhoto() });
  await phone.settle();

  expect([phone.sent('POST /auth/refresh'), phone.sent('POST /photos')]).toEqual([1, 1]);
  expect((await user.get('/me/updates')).updates).toMatchObject([{ points_awarded: 7 }]);
});

test('a photo whose upload the server has dropped is uploaded again', async () => {
  const { phone, user, spot } = await setScene(server);
  const id = await phone.place(spot, { id: phone.device.newId(), photo: await phone.takePhoto() });
  await phone.settle();

  await server.db.query('DELETE FROM photos WHERE key = $1', [phone.items()[0].photo_key]);
  await phone.run(joinSpot(id, spot.id));
  await phone.returnAfter();

  expect(phone.sent('POST /photos')).toBe(2);
  expect((await user.get(`/updates/${id}`)).update.photo_key).toEqual(expect.any(String));
});

test('an update to a spot that was hidden since becomes a draft, and the spot stays hidden', async () => {
  const { phone, user, spot } = await setScene(server, OFFLINE);
  await phone.revisit(spot.id, 'has_trash');

  await server.db.query('UPDATE spots SET hidden = true WHERE id = $1', [spot.id]);
  await phone.setOnline(true);

  expect(phone.items()).toMatchObject([{ state: 'draft' }]);
  expect((await user.send('GET', `/spots/${spot.id}`)).status).toBe(404);
});

test("all of a suspended user's items become drafts", async () => {
  const { phone, user } = await setScene(server, OFFLINE);
  await phone.revisit(await phone.place(), 'cleared');

  await server.suspend(user);
  await phone.setOnline(true);

  const draft = { state: 'draft', reason: { code: 'suspended' } };
  expect(phone.items()).toMatchObject([draft, draft]);
  expect(phone.state().account.profile.suspended).toBe(true);
});

test("Monday's queued report doesn't undo Tuesday's clear-up, even from a wrong clock", async () => {
  const { phone, neighbour, spot } = await setScene(server, OFFLINE);
  phone.clockErrorMs = 9 * DAY_MS;
  server.clock.advance(HOUR_MS);
  const monday = server.clock.now().toISOString();
  await phone.revisit(spot.id, 'has_trash');

  server.clock.advance(DAY_MS);
  await neighbour.revisit(spot.id, 'cleared');
  await phone.setOnline(true);

  const detail = await neighbour.get(`/spots/${spot.id}`);
  expect(detail.spot.status).toBe('cleared');
  expect(detail.updates[1].observed_at).toBe(monday);
});

test('two reports made seconds apart keep their order when the first is slow to arrive', async () => {
  const { phone, user, spot } = await setScene(server, OFFLINE);
  await phone.revisit(spot.id, 'has_trash');
  server.clock.advance(3000);
  await phone.revisit(spot.id, 'cleared');

  server.clock.advance(MINUTE_MS);
  phone.intercept(/POST .*updates/, deliver => {
    server.clock.advance(15_000);
    return deliver();
  });
  await phone.setOnline(true);

  expect((await user.get(`/spots/${spot.id}`)).spot).toMatchObject({
    status: 'cleared',
    update_count: 3,
  });
});

test('a report made after the clock was set back still shows as the latest', async () => {
  const { phone, user } = await setScene(server, OFFLINE);
  const id = await phone.place();
  await phone.setOnline(true);
  await phone.setOnline(false);

  phone.clockErrorMs = -HOUR_MS;
  await phone.revisit(id, 'cleared');
  expect(selectForecasts(phone.state())[id].spot.status).toBe('cleared');

  await phone.setOnline(true);
  expect((await user.get(`/spots/${id}`)).spot.status).toBe('cleared');
});

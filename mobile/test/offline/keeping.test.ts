import { DAY_MS, HOUR_MS } from '@tidyround/core';
import { useServer } from '../../../server/test/support';
import { detailFetched, listFetched } from '../../src/offline/cache';
import { CACHE_LIMITS } from '../../src/offline/cacheTables';
import { trimPhotoCache } from '../../src/offline/photoFiles';
import { photosApi } from '../../src/offline/photos';
import { storeValue } from '../../src/store/values';
import { sampleDetail, sampleSpot } from '../support/samples';
import { freePlace, setScene, type Phone } from './phone';

const server = useServer();
const OFFLINE = { online: false };
const keysWith = (phone: Phone, part: string) =>
  [...phone.device.storage.values.keys()].filter(key => key.includes(part));

describe('the outbox', () => {
  test('refuses a report that it cannot store, and still sends those that it has', async () => {
    const { phone, user } = await setScene(server, OFFLINE);
    const id = await phone.place();
    phone.device.storage.isFull = true;

    await expect(phone.place()).rejects.toMatchObject({ code: 'not_stored' });
    await phone.setOnline(true);

    expect((await user.get('/me/updates')).updates).toMatchObject([{ id }]);
  });

  test('takes a report once, however often it is submitted', async () => {
    const { phone } = await setScene(server);
    const [point, id] = [freePlace(), phone.device.newId()];

    await Promise.all([phone.place(point, { id }), phone.place(point, { id })]);
    await phone.settle();
    await phone.restart();
    await phone.place(point, { id });
    await phone.settle();

    expect(phone.sent('POST /spots')).toBe(1);
  });

  test('writes one record for a report, whatever is queued already', async () => {
    const { phone, spot } = await setScene(server, OFFLINE);
    for (let count = 0; count < 200; count++) await phone.revisit(spot.id, 'unchanged');
    const write = jest.spyOn(phone.device.storage, 'set');

    const id = await phone.place();

    expect(write.mock.calls.map(([key]) => key)).toEqual(keysWith(phone, id));
  });

  test('opens without a damaged item or one from a newer release, and removes neither', async () => {
    const { phone } = await setScene(server, OFFLINE);
    const photo = await phone.takePhoto();
    const ids = [
      await phone.place(),
      await phone.place(freePlace(), { photo }),
      await phone.place(),
    ];
    const { values } = phone.device.storage;
    const [damaged, newer] = ids.map(id => keysWith(phone, id)[0]);
    values.set(damaged, values.get(damaged).slice(0, 40));
    values.set(newer, values.get(newer).replace('"version":1', '"version":99'));

    server.clock.advance(2 * DAY_MS);
    await phone.restart();
    await phone.settle();

    expect(phone.items()).toMatchObject([{ id: ids[2] }]);
    expect(keysWith(phone, 'pending_uploads')).toHaveLength(3);
    expect(phone.device.files.namesIn('outbox')).toEqual([photo]);
  });

  test('sweeps only old photos that no report or form draft holds', async () => {
    const { phone } = await setScene(server, OFFLINE);
    const [queued, drafted] = [await phone.takePhoto(), await phone.takePhoto()];
    await phone.takePhoto();
    await phone.place(freePlace(), { photo: queued });
    await phone.run(storeValue('form', { photo: drafted }));
    server.clock.advance(2 * DAY_MS);
    const justTaken = await phone.takePhoto();

    await phone.restart();
    await phone.settle();

    expect(phone.device.files.namesIn('outbox')).toEqual([queued, drafted, justTaken]);
  });
});

describe('the cache', () => {
  async function sceneWithPhoto() {
    const scene = await setScene(server, OFFLINE);
    const { phone, neighbour, spot } = scene;
    const { photo_key } = (await neighbour.upload()).body;
    const { update } = (await neighbour.revisit(spot.id, 'unchanged', { photo_key })).body;
    await phone.setOnline(true);
    return { ...scene, update };
  }

  test('drops a spot that the server no longer lists', async () => {
    const { phone, neighbour, spot } = await setScene(server);
    expect(phone.state().cache.histories[spot.id].value.updates).toHaveLength(1);

    await neighbour.send('DELETE', `/updates/${spot.id}`);
    await phone.returnAfter(HOUR_MS);
    await phone.setOnline(false);
    await phone.restart();

    expect(phone.state().cache.spots[spot.id].value).toBeNull();
    expect(keysWith(phone, spot.id)).toEqual([]);
  });

  test('drops a photo that the server no longer serves', async () => {
    const { phone, neighbour, update } = await sceneWithPhoto();
    const request = { photo: update.photo_key, size: 'thumb' };
    const cached = () => phone.device.files.namesIn('cache').join();
    expect(cached()).toContain(update.photo_key);

    await neighbour.send('DELETE', `/updates/${update.id}`);
    phone.run(photosApi.endpoints.photo.initiate(request));
    await phone.settle();

    expect(cached()).not.toContain(update.photo_key);
    expect(photosApi.endpoints.photo.select(request)(phone.state()).error.status).toBe(404);
  });

  test("takes new replies after the phone's clock has been set back", async () => {
    const { phone, neighbour, spot } = await setScene(server);
    await neighbour.revisit(spot.id, 'cleared');

    phone.clockErrorMs = -30 * DAY_MS;
    await phone.restart();
    await phone.settle();

    expect(phone.state().cache.histories[spot.id].value.spot.status).toBe('cleared');
  });

  test('stays within its limits, and lets go of saved spots last', async () => {
    const { phone } = await setScene(server, OFFLINE);
    const saved = sampleSpot();
    const pages = [{ spots: [saved], next_cursor: null, askedAt: 1 }];
    phone.run(listFetched({ source: { kind: 'saved' }, pages }));
    for (let at = 2; at < CACHE_LIMITS.spots + 10; at++) {
      phone.run(detailFetched({ detail: sampleDetail(sampleSpot()), at }));
    }
    await phone.settle();
    await phone.restart();

    expect(Object.keys(phone.state().cache.spots)).toHaveLength(CACHE_LIMITS.spots);
    expect(phone.state().cache.spots[saved.id].value).toEqual(saved);
    expect(keysWith(phone, 'histories')).toHaveLength(CACHE_LIMITS.histories);
  });

  test('makes room among photos by removing full-size ones, then the oldest', async () => {
    const { files } = (await setScene(server, OFFLINE)).phone.device;
    for (const name of ['a.thumb.jpg', 'b.thumb.jpg', 'c.full.jpg']) {
      await files.write('cache', name, new ArrayBuffer(100));
      server.clock.advance(1000);
    }
    await trimPhotoCache(files, 150);
    expect(files.namesIn('cache')).toEqual(['b.thumb.jpg']);
  });
});

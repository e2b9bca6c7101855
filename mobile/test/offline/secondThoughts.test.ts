import { DAY_MS } from '@tidyround/core';
import { useServer } from '../../../server/test/support';
import { discard, edit } from '../../src/offline/commands';
import { editingChanged } from '../../src/offline/outbox';
import { clearLine, lost, setScene } from './phone';

const server = useServer();

/** A report whose request went out just as the signal went. `arrive` lets that request land. */
async function sentIntoSilence() {
  const { phone, user, spot } = await setScene(server);
  let arrive;
  phone.intercept(/POST .*updates/, deliver => {
    arrive = deliver;
    phone.device.connectivity.set(false);
    return lost();
  });
  const id = await phone.revisit(spot.id, 'cleared', { text: 'First thoughts' });
  await phone.settle();
  const posted = async () => (await user.get('/me/updates')).updates;
  return { phone, id, arrive, posted };
}

describe.each(['before', 'after'])('when the lost request lands %s the phone reconnects', when => {
  async function reconnect({ phone, arrive }) {
    await phone.restart();
    if (when === 'before') await arrive();
    await phone.setOnline(true);
    if (when === 'after') await arrive();
    expect(phone.state().outbox.items).toEqual({});
  }

  test('an edit made offline is what ends up posted', async () => {
    const scene = await sentIntoSilence();
    await scene.phone.run(edit(scene.id, { text: 'Second thoughts' }));
    await reconnect(scene);
    expect(await scene.posted()).toMatchObject([{ text: 'Second thoughts', points_awarded: 5 }]);
  });

  test('a report discarded offline ends up not posted', async () => {
    const scene = await sentIntoSilence();
    await scene.phone.run(discard(scene.id));
    expect(scene.phone.items()).toEqual([]);
    await reconnect(scene);
    expect(await scene.posted()).toEqual([]);
  });
});

test('only the text of a report that may have landed can change', async () => {
  const { phone, id } = await sentIntoSilence();
  await expect(phone.run(edit(id, { status_reported: 'has_trash' }))).rejects.toMatchObject({
    code: 'only_text',
  });
});

test('an edit that comes too late is kept as a draft, and discarding it spares the report', async () => {
  const { phone, id, arrive, posted } = await sentIntoSilence();
  await arrive();
  await phone.run(edit(id, { text: 'Second thoughts' }));

  server.clock.advance(2 * DAY_MS);
  await phone.setOnline(true);
  expect(phone.items()).toMatchObject([{ state: 'draft', text: 'Second thoughts' }]);

  await phone.run(discard(id));
  await phone.settle();
  expect(await posted()).toMatchObject([{ text: 'First thoughts' }]);
});

test('a photo removed while it uploads is not posted', async () => {
  const { phone, user, spot } = await setScene(server);
  const id = phone.device.newId();
  phone.intercept(/POST \/photos/, deliver => phone.run(edit(id, { photo: null })).then(deliver));

  await phone.revisit(spot.id, 'cleared', { id, photo: await phone.takePhoto() });
  await phone.settle();

  expect((await user.get(`/updates/${id}`)).update.photo_key).toBeNull();
});

test('a report is not sent while it is open in the editor', async () => {
  const { phone, spot } = await setScene(server, { online: false });
  phone.run(editingChanged(await phone.revisit(spot.id, 'cleared')));

  await phone.setOnline(true);
  expect(phone.items()).toMatchObject([{ delivery: 'unsent' }]);

  phone.run(editingChanged(undefined));
  await phone.settle();
  expect(phone.items()).toEqual([]);
});

test('discarding a queued spot takes its updates, and troubles the server with nothing', async () => {
  const { phone } = await setScene(server, { online: false });
  const id = await phone.place();
  await phone.revisit(id, 'cleared');

  await phone.run(discard(id));
  await phone.setOnline(true);

  expect(phone.state().outbox.items).toEqual({});
  expect(phone.requests.filter(name => !name.startsWith('GET'))).toEqual([]);
});

test("a proxy's own 404 page is not taken for the server's word that a report is gone", async () => {
  const { phone, id, arrive, posted } = await sentIntoSilence();
  await arrive();
  await phone.run(discard(id));

  phone.network = async () => ({ status: 404, headers: {}, data: '404 page not found' });
  await phone.setOnline(true);
  phone.network = clearLine;
  await phone.returnAfter();

  expect(await posted()).toEqual([]);
});

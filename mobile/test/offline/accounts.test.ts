import { HOUR_MS } from '@tidyround/core';
import { useServer } from '../../../server/test/support';
import { changeSettings } from '../../src/store/settings';
import { createProfile } from '../../src/store/signIn';
import { expireSignIn, forgetAccount, signOut } from '../../src/store/signOut';
import { storeValue } from '../../src/store/values';
import { answer, freePlace, lost, REGION_ID, setScene, startPhone, type Phone } from './phone';

const server = useServer();

async function everythingOn(phone: Phone) {
  const { storage, vault, files } = phone.device;
  const photos = [files.namesIn('outbox'), files.namesIn('cache')];
  return JSON.stringify([[...storage.values], await vault.read(), photos, phone.state()]);
}

async function usedPhone() {
  const scene = await setScene(server);
  const { phone, user } = scene;
  await phone.place(freePlace(), { text: 'A telltale report', photo: await phone.takePhoto() });
  await phone.run(
    storeValue('draft', { text: 'A telltale draft', photo: await phone.takePhoto() }),
  );
  await phone.setOnline(false);
  return { ...scene, traces: new RegExp(`${user.id}|${user.username}|telltale|jpg`) };
}

test('signing out leaves nothing of the account on the phone', async () => {
  const { phone, traces } = await usedPhone();
  await phone.run(signOut());
  expect(await everythingOn(phone)).not.toMatch(traces);
});

test('a deleted account takes its unsent reports too', async () => {
  const { phone, traces } = await usedPhone();
  await phone.place(freePlace(), { photo: await phone.takePhoto() });
  await phone.run(forgetAccount());
  expect(await everythingOn(phone)).not.toMatch(traces);
});

test('when one person signs out and another signs in, nothing of the first is shown or sent', async () => {
  const { phone, user, neighbour } = await usedPhone();
  const id = await phone.place(freePlace(), { photo: await phone.takePhoto() });

  await phone.run(signOut());
  await phone.setOnline(true);
  await phone.signIn(neighbour.email);
  expect(phone.sent('POST /spots')).toBe(1);
  expect([phone.items(), phone.state().values]).toEqual([[], {}]);
  expect(phone.state().settings).toMatchObject({ setup_done: false, region_id: null });

  await phone.run(signOut());
  await phone.signIn(user.email);
  expect((await user.get(`/updates/${id}`)).update).toMatchObject({
    author: { id: user.id },
    points_awarded: 12,
  });
});

test('an expired sign-in keeps unsent reports for that account alone', async () => {
  const { phone, user, neighbour } = await setScene(server, { online: false });
  const id = await phone.place(freePlace(), { photo: await phone.takePhoto() });
  await server.nobody.send('POST', '/auth/sign-out', user.tokens);
  server.clock.advance(HOUR_MS);

  await phone.setOnline(true);
  await phone.restart();
  expect(phone.state().account).toMatchObject({ signedIn: false, expired: true });

  await phone.signIn(neighbour.email);
  expect(phone.items()).toEqual([]);
  await phone.run(signOut());
  await phone.signIn(user.email);
  expect((await user.get('/me/updates')).updates).toMatchObject([{ id, points_awarded: 12 }]);
});

test('calls that all meet an expired token share one refresh', async () => {
  const { phone } = await setScene(server);
  phone.requests.length = 0;

  await phone.returnAfter(HOUR_MS);

  expect(phone.sent('GET /me') + phone.sent('GET /me/scoring')).toBe(4);
  expect(phone.sent('POST /auth/refresh')).toBe(1);
});

test.each([
  ['never arrives', lost],
  ['loses its reply', deliver => deliver().then(lost)],
  ['meets a failing server', () => answer(503)],
])('a refresh that %s signs nobody out', async (_, fault) => {
  const { phone } = await setScene(server);
  phone.intercept(/refresh/, fault);

  await phone.returnAfter(HOUR_MS);
  await phone.restart();
  await phone.place();
  await phone.settle();

  expect(phone.state().account.profile.points_total).toBe(10);
});

test('tokens that the keychain kept through a reinstall are dropped', async () => {
  const { phone } = await setScene(server);
  phone.kill();
  phone.device.storage.values.clear();

  await phone.restart();

  expect(phone.state().account).toMatchObject({ signedIn: false, expired: false });
  expect(await phone.device.vault.read()).toBeNull();
});

test('a username whose reply was lost is still taken up, and a new phone skips Setup', async () => {
  const phone = await startPhone(server);
  await phone.signIn('newcomer@example.org');
  phone.intercept(/POST \/me/, deliver => deliver().then(lost));
  await phone.run(createProfile('newcomer'));
  expect(phone.state().account.profile.username).toBe('newcomer');

  const choices = { setup_done: true, region_id: REGION_ID, location_mode: 'device' };
  await phone.setOnline(false);
  phone.run(changeSettings(choices));
  await phone.settle();
  await phone.restart();
  await phone.setOnline(true);

  const newPhone = await startPhone(server);
  await newPhone.signIn('newcomer@example.org');
  expect(newPhone.state().settings).toMatchObject(choices);
});

test("leaving a wrong address after an expired sign-in keeps the account's drafts", async () => {
  const { phone, user } = await usedPhone();
  const { draft } = phone.state().values;
  await phone.run(expireSignIn());
  await phone.setOnline(true);

  await phone.signIn('other-address@example.org');
  await phone.run(signOut());
  await phone.signIn(user.email);

  expect(phone.state().values).toEqual({ draft });
  expect(phone.device.files.namesIn('outbox')).toEqual([draft.photo]);
});

test('a sign-out holds even if the keychain keeps the tokens', async () => {
  const { phone } = await setScene(server, { online: false });
  phone.device.vault.clear = lost;

  await phone.run(signOut());
  await phone.setOnline(true);
  await phone.restart();
  await phone.settle();

  expect(phone.state().account.signedIn).toBe(false);
});

describe('when the keychain cannot be read at a start without signal', () => {
  async function reportRegardless(failures: number) {
    const { phone, user } = await setScene(server, { online: false });
    const { read } = phone.device.vault;
    phone.device.vault.read = () => (failures-- > 0 ? lost() : read());
    await phone.restart();
    await phone.place();
    await phone.setOnline(true);
    await phone.returnAfter();
    return { phone, user };
  }

  test('reports are taken, and go out once it can be', async () => {
    const { phone } = await reportRegardless(1);
    expect(phone.state().account.profile.points_total).toBe(10);
  });

  test('and never recovers, a new sign-in is asked for once there is signal', async () => {
    const { phone, user } = await reportRegardless(Infinity);
    expect(phone.state().account).toMatchObject({ signedIn: false, expired: true });
    await phone.signIn(user.email);
    expect(phone.state().account.profile.points_total).toBe(10);
  });
});

import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS, movedBy, type Point } from '@tidyround/core';
import { searchRegions } from '@tidyround/core/regions';
import axios, { type AxiosResponse } from 'axios';
import { LONDON, smallJpeg, type TestServer, type TestUser } from '../../../server/test/support';
import { queueSpot, queueUpdate } from '../../src/offline/commands';
import { selectItems } from '../../src/offline/outbox';
import { createStore } from '../../src/store';
import { runStore } from '../../src/store/run';
import { requestCode, verifyCode } from '../../src/store/signIn';
import type { AppStore } from '../../src/store/types';
import { fakeDevice } from '../support/fakeDevice';
import { signInDevice } from '../support/signIn';

export const REGION_ID = searchRegions('london')[0].id;

/** Stands between the phone and the server. `name` is the method and path, as in `POST /spots`. */
export type Network = (name: string, deliver: () => Promise<AxiosResponse>) => Promise<unknown>;

export const clearLine: Network = (_, deliver) => deliver();
export const lost = () => Promise.reject(new Error('Network Error'));
export const answer = async (status: number, headers = {}) => ({ status, headers, data: '' });

let places = 0;
/** A point that no other spot of this test file is near. */
export function freePlace(): Point {
  places += 1;
  return movedBy(LONDON, { north: (places % 50) * 100, east: Math.floor(places / 50) * 100 });
}

const running = new Set<{ kill(): void; settle(): Promise<void> }>();
afterEach(async () => {
  for (const phone of running) {
    phone.kill();
    await phone.settle();
  }
  running.clear();
});

/** The app's real data layer, talking to the real server from a device held in memory. */
export async function startPhone(server: TestServer, user?: TestUser, { online = true } = {}) {
  const device = fakeDevice({ now: () => new Date(+server.clock.now() + phone.clockErrorMs) });
  const http = axios.getAdapter('http');
  const inFlight = new Set<Promise<unknown>>();
  let life = new AbortController();

  function deliver(config) {
    const reply = http({ ...config, signal: undefined, proxy: false });
    const done = reply.catch(() => {}).then(() => inFlight.delete(done));
    inFlight.add(done);
    return reply;
  }

  function send(config) {
    if (!device.connectivity.online) return lost();
    const name = `${config.method.toUpperCase()} ${config.url}`;
    phone.requests.push(name);
    return phone.network(name, () => deliver(config));
  }

  /** Once the app is killed, its calls do nothing and never return. */
  function mortal(service, { signal }: AbortController) {
    const step = () => {
      if (!signal.aborted) phone.onStep();
      return signal.aborted ? new Promise(() => {}) : undefined;
    };
    const guarded =
      call =>
      async (...args) => {
        await step();
        return call(...args).finally(step);
      };
    return new Proxy(service, { get: (_, name) => guarded(service[name]) });
  }

  const phone = {
    device,
    store: null as AppStore,
    network: clearLine,
    /** Called before and after each use of storage, the keychain, files and the network. */
    onStep() {},
    clockErrorMs: 0,
    requests: [] as string[],
    sent: (name: string) => phone.requests.filter(each => each === name).length,
    state: () => phone.store.getState(),
    items: () => selectItems(phone.state()),
    run: thunk => phone.store.dispatch(thunk),
    life: () => life.signal,
    kill: () => life.abort(),

    async restart() {
      life.abort();
      life = new AbortController();
      phone.store = createStore({
        ...device,
        storage: mortal(device.storage, life),
        vault: mortal(device.vault, life),
        files: mortal(device.files, life),
        transport: { baseUrl: server.url, adapter: mortal({ send }, life).send },
      });
      await runStore(phone.store, life.signal);
    },

    /** Waits until the server has answered all that reached it, and the app has acted on that. */
    async settle() {
      do {
        await Promise.all(inFlight);
        await nextTurn();
      } while (inFlight.size > 0);
    },
    async setOnline(isOnline: boolean) {
      await phone.settle();
      device.connectivity.set(isOnline);
      await phone.settle();
    },
    /** The person puts the phone away, and opens the app again later. */
    async returnAfter(ms = MINUTE_MS) {
      await phone.settle();
      server.clock.advance(ms);
      device.lifecycle.returnToApp();
      await phone.settle();
    },
    /** `fault` takes the next `times` requests whose name matches. */
    intercept(pattern: RegExp, fault: (deliver) => Promise<unknown>, times = 1) {
      phone.network = (name, pass) => (pattern.test(name) && times-- > 0 ? fault(pass) : pass());
    },

    async signIn(email: string) {
      await phone.run(requestCode({ email }));
      await phone.run(verifyCode({ email, code: server.codeSentTo(email) }));
      await phone.settle();
    },
    async takePhoto() {
      const name = `${device.newId()}.jpg`;
      await device.files.write('outbox', name, await smallJpeg());
      return name;
    },
    place: (point = freePlace(), more = {}): Promise<string> =>
      phone.run(
        queueSpot({
          id: device.newId(),
          ...point,
          text: 'Cans by the gate',
          photo: null,
          region_id: null,
          different_from: [],
          ...more,
        }),
      ),
    revisit: (spot_id: string, status_reported, more = {}): Promise<string> =>
      phone.run(
        queueUpdate({
          id: device.newId(),
          spot_id,
          status_reported,
          text: '',
          photo: null,
          ...more,
        }),
      ),
  };

  running.add(phone);
  device.connectivity.set(online);
  if (user) await signInDevice(device, user, { region_id: REGION_ID });
  await phone.restart();
  await phone.settle();
  return phone;
}
export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** A new user with a phone, and a spot that someone else has placed. */
export async function setScene(server: TestServer, options?: { online: boolean }) {
  const [user, neighbour] = await server.crowd(2);
  const { spot } = (await neighbour.place(freePlace())).body;
  return { user, neighbour, spot, phone: await startPhone(server, user, options) };
}

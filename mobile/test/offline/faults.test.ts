import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { awardFor, HOUR_MS, MINUTE_MS, movedBy } from '@tidyround/core';
import { startSignIn } from '../../../server/src/services/signIns';
import { useServer, type TestUser } from '../../../server/test/support';
import { discard, edit, joinSpot, keepSeparate, retry } from '../../src/offline/commands';
import { signInDevice } from '../support/signIn';
import { answer, freePlace, lost, REGION_ID, setScene, type Phone } from './phone';

const ITEMS = Number(process.env.FAULT_ITEMS ?? 80);
const SEED = process.env.FAULT_SEED ?? '1';

const server = useServer();
afterEach(() => jest.useRealTimers());

const tally: Record<string, number> = {};
const count = (name: string) => (tally[name] = (tally[name] ?? 0) + 1);

function dice(name: string) {
  let throws = 0;
  const roll = () =>
    createHash('sha256').update(`${SEED}/${name}/${throws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    chance: (odds: number) => roll() < odds,
    pick: <Item>(items: Item[]) => items[Math.floor(roll() * items.length)],
  };
}

/**
 * Lets requests through to the server one at a time, so that the seed decides what overlaps with
 * what, and works out what each post should earn.
 */
function witness() {
  const waiting: (() => Promise<unknown>)[] = [];
  const created = [];
  const deleted = new Set<string>();
  const live = () => created.filter(({ id }) => !deleted.has(id));

  function note(name: string, { status, data }) {
    if (name.startsWith('DELETE') && status === 204) deleted.add(name.split('/').pop());
    if (!name.startsWith('POST /spots') || status !== 201) return;
    const { update } = JSON.parse(data);
    const scored = live().filter(each => each.due > 0);
    const contribution = { ...update, has_photo: update.photo_key !== null };
    created.push({
      ...update,
      due: awardFor(contribution, scored, new Date(update.created_at)).points,
    });
  }

  const pass = (name: string, deliver) =>
    new Promise(resolve =>
      waiting.push(async () => {
        const reply = await deliver();
        note(name, reply);
        resolve(reply);
      }),
    );

  async function serve(limit = Infinity) {
    await nextTurn();
    while (limit-- > 0 && waiting.length > 0) await waiting.shift()().then(nextTurn);
  }
  return { created, live, pass, serve };
}

function breakThings(phone: Phone, pass) {
  const { chance, pick } = dice('network');
  const strays: (() => Promise<unknown>)[] = [];
  const faults = {
    'dropped requests': lost,
    'dropped replies': deliver => deliver().then(lost),
    'late requests': deliver => strays.push(deliver) && lost(),
    '500s': () => answer(500),
    '502s after storing': deliver => deliver().then(() => answer(502)),
    '429s': () => answer(429, { 'retry-after': '30' }),
  };
  phone.network = (name, deliver) => {
    if (!chance(name.startsWith('GET') ? 0.1 : 0.35)) return pass(name, deliver);
    const fault = pick(Object.keys(faults));
    count(fault);
    return faults[fault](() => pass(name, deliver));
  };
  const kills = dice('kills');
  phone.onStep = () => kills.chance(0.01) && count('kills') && phone.kill();
  return { deliverStrays: () => strays.splice(0).forEach(deliver => deliver()) };
}

/** Someone who reports, edits and discards, and remembers what they meant to post. */
function volunteer(phone: Phone, user: TestUser, firstSpot, serve) {
  const { chance, pick } = dice('person');
  const meant = new Map();
  const spots = [firstSpot];

  /** A refresh request that arrives late looks like a stolen token, and ends the sign-in. */
  async function reopenApp() {
    const { onStep } = phone;
    phone.onStep = () => {};
    if (phone.life().aborted) await phone.restart();
    if (!phone.state().account.signedIn) {
      count('sign-ins');
      const tokens = await startSignIn(server.context, user.id);
      await signInDevice(phone.device, { ...user, tokens }, { region_id: REGION_ID });
      await phone.restart();
    }
    phone.onStep = onStep;
  }

  /** If the app dies before it confirms, the person opens it and does the same again. */
  async function insist(attempt: () => Promise<unknown>) {
    await reopenApp();
    let isOver = false;
    const outcome = attempt().finally(() => (isOver = true));
    await nextTurn();
    while (!isOver && !phone.life().aborted) await serve(1);
    await (isOver ? outcome : insist(attempt));
  }

  async function report() {
    const photo = chance(0.3) ? await phone.takePhoto() : null;
    const id = `00000000-0000-4000-8000-${String(meant.size).padStart(12, '0')}`;
    const content = { id, text: `Report number ${meant.size}`, photo };
    const spot = pick(spots.slice(-8));
    if (chance(0.6)) {
      const status = pick(['has_trash', 'cleared', 'unchanged']);
      meant.set(content.id, { ...content, status, spotId: spot.id });
      return insist(() => phone.revisit(spot.id, status, content));
    }
    const point = chance(0.05)
      ? { lat: 35, lng: -40 }
      : chance(0.25)
        ? movedBy(spot, { east: 4 })
        : freePlace();
    meant.set(content.id, { ...content, status: 'has_trash', spotId: content.id });
    spots.push({ id: content.id, ...point });
    return insist(() => phone.place(point, content));
  }

  async function amend({ id }) {
    const text = `Edit number ${count('edits')}`;
    meant.get(id).text = text;
    await insist(() => phone.run(edit(id, { text })));
  }

  async function giveUp({ id, state, delivery }) {
    if (state === 'draft' && delivery === 'posted') return;
    count('discards');
    for (const item of phone.items()) {
      if (item.id === id || item.spot_id === id) meant.get(item.id).discarded = true;
    }
    await insist(async () => phone.items().some(item => item.id === id) && phone.run(discard(id)));
  }

  function attendTo({ id, state, matches }) {
    if (state !== 'choice') return insist(() => phone.run(retry(id)));
    count('choices');
    const choice = chance(0.5) ? joinSpot(id, matches[0].id) : keepSeparate(id);
    return insist(() => phone.run(choice));
  }

  async function act() {
    await nextTurn();
    await reopenApp();
    const item = pick(phone.items().slice(-6));
    const stuck = pick(
      phone
        .items()
        .filter(({ state }) => state !== 'waiting')
        .slice(-3),
    );
    if (item && chance(0.15)) await amend(item);
    else if (item && chance(0.08)) await giveUp(item);
    else if (stuck && chance(0.2)) await attendTo(stuck);
    else await report();
  }

  return { meant, act, reopenApp };
}

test(
  `through every fault, each of ${ITEMS} reports is posted once or stays in sight`,
  async () => {
    // Timers fire when the test says, so that a seed always plays out the same way.
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });
    const { phone, user, spot } = await setScene(server, { online: false });
    const { chance, pick } = dice('world');
    const seen = witness();
    const { deliverStrays } = breakThings(phone, seen.pass);
    const { meant, act, reopenApp } = volunteer(phone, user, spot, seen.serve);

    while (meant.size < ITEMS) {
      await act();
      if (chance(0.2)) phone.device.connectivity.set(chance(0.75));
      if (chance(0.3)) deliverStrays();
      // The longer absences outlast the access token.
      if (chance(0.6)) await phone.returnAfter(pick([1, 1, 1, 1, 20, 120]) * MINUTE_MS);
      await seen.serve(pick([0, 1, 2, 4, Infinity, Infinity, Infinity]));
      jest.advanceTimersByTime(100);
      await server.endLimitWindows();
    }
    phone.onStep = () => {};
    phone.network = seen.pass;
    await phone.restart();
    await phone.setOnline(true);
    for (let times = 0; times < 4; times++) {
      await reopenApp();
      await phone.returnAfter(HOUR_MS);
      await seen.serve();
      deliverStrays();
    }
    expect(phone.state().account.signedIn).toBe(true);

    const { rows } = await server.db.query('SELECT * FROM updates WHERE author_id = $1', [user.id]);
    const posted = new Map(rows.map(row => [row.id, row]));
    const kept = new Map(phone.items().map(item => [item.id, item]));
    const lastArrival = new Map();
    for (const { id, text, photo, status, spotId, discarded } of meant.values()) {
      const [row, item] = [posted.get(id), kept.get(id)];
      count(`ended ${discarded ? 'discarded' : (item?.state ?? 'posted')}`);
      if (discarded) {
        expect([row, item]).toEqual([undefined, undefined]);
      } else if (item) {
        const first = phone.items().find(other => other.spot_id === item.spot_id);
        expect(first.state).not.toBe('waiting');
        expect(item).toMatchObject({ text, photo });
        if (photo && !row) expect(phone.device.files.namesIn('outbox')).toContain(photo);
      } else {
        expect(row).toMatchObject({
          text,
          status_reported: status,
          photo_key: photo && expect.any(String),
        });
        expect(row.arrival).toBeGreaterThan(lastArrival.get(spotId) ?? 0);
        lastArrival.set(spotId, row.arrival);
      }
    }

    expect(rows.filter(row => !meant.has(row.id))).toEqual([]);
    expect(new Set(seen.created.map(({ id }) => id)).size).toBe(seen.created.length);
    const due = seen.live().reduce((sum, update) => sum + update.due, 0);
    expect((await user.get('/me')).profile.points_total).toBe(due);
    expect(tally['ended posted']).toBeGreaterThan(ITEMS / 3);
    if (process.env.FAULT_ITEMS)
      console.table({ ...tally, refreshes: phone.sent('POST /auth/refresh'), points: due });
  },
  60_000 + ITEMS * 1000,
);

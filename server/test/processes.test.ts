import { randomUUID } from 'node:crypto';
import { systemClock } from '@tidyround/core';
import { bodyOf, tally, times, useServer } from './support';
import { clientFor } from './support/client';
import { interruptPost } from './support/interruptions';
import { startProcess } from './support/processes';
import { emptyPlace } from './support/sampleCalls';

const server = useServer({ clock: systemClock });
const started = [];

async function start() {
  const running = await startProcess(server.environment);
  started.push(running);
  return running;
}
afterAll(() => Promise.all(started.map(running => running.stop('SIGKILL'))));

describe('two processes on one database and photo folder', () => {
  let either: (n: number) => string;
  beforeAll(async () => {
    const pair = await times(2, start);
    either = n => pair[n % 2].url;
  });

  test('make one spot of one place, one post of one id, and one award of two revisits', async () => {
    const [ann, ...others] = await server.crowd(7);
    const place = emptyPlace();
    const placed = await times(6, n => others[n].via(either(n)).place(place));
    expect(tally(placed)).toEqual({ 201: 1, duplicate_spot: 5 });

    const { spot } = placed.find(({ status }) => status === 201).body;
    const ids = [randomUUID(), randomUUID()];
    const visits = await times(8, n =>
      ann.via(either(n)).revisit(spot.id, 'cleared', { id: ids[n < 4 ? 0 : 1] }),
    );
    expect(tally(visits)).toEqual({ 201: 2, 200: 6 });
    expect((await ann.get('/me')).profile.points_total).toBe(5);
  });

  test('share photos and the seats of a guild', async () => {
    const [owner, ...joiners] = await server.crowd(11);
    const { photo_key } = bodyOf(await owner.via(either(0)).upload(), 201);
    bodyOf(await owner.via(either(1)).place(emptyPlace(), { photo_key }), 201);
    expect((await joiners[0].via(either(1)).send('GET', `/photos/${photo_key}`)).status).toBe(200);

    const { guild } = bodyOf(await owner.send('POST', '/guilds', { name: 'Canal crew' }), 201);
    const joins = await times(10, n =>
      joiners[n].via(either(n)).send('POST', '/guilds/join', { code: guild.invite_code }),
    );
    expect(tally(joins)).toEqual({ 200: 6, guild_full: 4 });
  });

  test('share the limits on codes, guesses and writes', async () => {
    const [ann] = await server.crowd(1);
    const { email } = ann;
    const asked = await times(8, n => clientFor(either(n)).send('POST', '/auth/code', { email }));
    expect(tally(asked)).toEqual({ 204: 5, too_many_requests: 3 });

    const mailed = server.mail.mails.map(({ subject }) => subject).join();
    const code = ['000000', '000001'].find(guess => !mailed.includes(guess));
    const guesses = await times(12, n =>
      clientFor(either(n)).send('POST', '/auth/verify', { email, code }),
    );
    expect(tally(guesses)).toEqual({ wrong_code: 5, code_expired: 7 });

    const writes = [];
    while (writes.length < 610) {
      writes.push(...(await times(61, n => ann.via(either(n)).send('DELETE', `/saved/${ann.id}`))));
    }
    expect(tally(writes)).toEqual({ 204: 600, too_many_requests: 10 });
  });
});

test('a process killed mid-write loses no acknowledged post and leaves no half of one', async () => {
  const running = await start();
  const [ann] = await server.crowd(1);
  const [acknowledged, cutShort] = [emptyPlace(), emptyPlace()].map(place => {
    const id = randomUUID();
    return person => person.place(place, { id });
  });
  bodyOf(await acknowledged(ann.via(running.url)), 201);
  const failure = await interruptPost(
    server.db,
    () => cutShort(ann.via(running.url)),
    () => running.stop('SIGKILL'),
  );
  expect(failure.code).toBe('ECONNRESET');

  expect([(await acknowledged(ann)).status, (await cutShort(ann)).status]).toEqual([200, 201]);
  expect((await ann.get('/me')).profile.points_total).toBe(20);
});

test('a process asked to stop finishes the post in hand first', async () => {
  const running = await start();
  const [ann] = await server.crowd(1);
  let exitCode;
  const reply = await interruptPost(
    server.db,
    () => ann.via(running.url).place(emptyPlace()),
    () => {
      exitCode = running.stop();
      return running.logged('is stopping');
    },
  );
  expect([reply.status, await exitCode]).toEqual([201, 0]);
});

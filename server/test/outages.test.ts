import { randomUUID } from 'node:crypto';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { createPool } from '../src/db/pool';
import { smtpMailer } from '../src/messaging/mail';
import { sweep } from '../src/services/janitor';
import { bodyOf, LONDON, outcomeOf, tally, times, useServer } from './support';
import { interruptPost, startBreakableLink } from './support/interruptions';

const server = useServer();
let ann;
beforeEach(async () => {
  await server.reset();
  ann = await server.signUp('ann');
});

describe('the database', () => {
  let link, db;
  async function connectThroughLink(config?) {
    link = await startBreakableLink(server.environment.DATABASE_URL);
    db = createPool(link.url, config);
    server.restart({ db });
  }
  afterEach(() => {
    link.cut();
    return db.end();
  });

  test('goes away mid-write: calls get 503, and the repeat posts once when it is back', async () => {
    await connectThroughLink();
    await times(3, () => ann.get('/me'));
    const id = randomUUID();
    const place = () => ann.place(LONDON, { id });

    const replies = [
      await interruptPost(server.db, place, link.cut),
      await server.nobody.send('GET', '/health'),
      await server.nobody.send('POST', '/auth/refresh', ann.tokens),
      await server.nobody.send('POST', '/auth/code', { email: ann.email }),
      await ann.send('GET', '/me'),
    ];
    expect(tally(replies)).toEqual({ database_unavailable: 5 });

    await link.mend();
    expect(await server.nobody.get('/health')).toEqual({ status: 'ok' });
    expect([(await place()).status, (await place()).status]).toEqual([201, 200]);
    expect((await ann.get('/me')).profile.points_total).toBe(10);
  });

  test.each([
    ['is gone', { pathname: '/tidyround_no_such_database' }],
    ['turns the role away', { username: 'tidyround_no_such_role' }],
  ])('%s: the health check gets 503', async (_, changed) => {
    link = await startBreakableLink(server.environment.DATABASE_URL);
    db = createPool(Object.assign(new URL(link.url), changed).href);
    server.restart({ db });
    expect(outcomeOf(await server.nobody.send('GET', '/health'))).toBe('database_unavailable');
  });

  test('has become a standby: reads go on, and writes get 503', async () => {
    await connectThroughLink({ options: '-c default_transaction_read_only=on' });
    expect(tally([await ann.send('GET', '/me'), await ann.place()])).toEqual({
      200: 1,
      database_unavailable: 1,
    });
  });

  test('falls silent: a call gets 503 instead of waiting for ever', async () => {
    await connectThroughLink({ query_timeout: 100 });
    (await db.connect()).release();
    link.hang();
    expect(outcomeOf(await ann.send('GET', '/me'))).toBe('database_unavailable');
  });

  test('never greets: a call gets 503 too', async () => {
    await connectThroughLink({ connectionTimeoutMillis: 100, max: 1 });
    link.hang();
    expect(tally(await times(3, () => ann.send('GET', '/me')))).toEqual({
      database_unavailable: 3,
    });
  });
});

test.each([
  ['is down', 'cut'],
  ['hangs', 'hang'],
])(
  'a mail server that %s gives 503, and costs neither a try nor the live code',
  async (_, fault) => {
    const ask = () => server.nobody.send('POST', '/auth/code', { email: ann.email });
    await ask();
    const link = await startBreakableLink(server.mail.url);
    link[fault]();
    server.restart({ mailer: smtpMailer(link.url, 'codes@example.org', 100) });

    expect(tally(await times(4, ask))).toEqual({ delivery_failed: 4 });
    expect(server.logLines.join()).not.toContain(ann.email);
    const code = server.codeSentTo(ann.email);
    bodyOf(await server.nobody.send('POST', '/auth/verify', { email: ann.email, code }));

    link.cut();
    server.restart();
    expect(tally(await times(4, ask))).toEqual({ 204: 4 });
  },
);

test('without its photo folder the server refuses photos, takes reports and catches up', async () => {
  const { photo_key } = bodyOf(await ann.upload(), 201);
  const { spot } = bodyOf(await ann.place(LONDON, { photo_key }), 201);
  const kept = bodyOf(await ann.upload(), 201).photo_key;
  // A file in the folder's place stops root too, which permissions would not.
  const away = `${server.photoDir}-away`;
  await rename(server.photoDir, away);
  await writeFile(server.photoDir, '');

  expect(outcomeOf(await ann.upload())).toBe('storage_unavailable');
  expect(outcomeOf(await ann.send('GET', `/photos/${photo_key}`))).toBe('storage_unavailable');
  bodyOf(await ann.revisit(spot.id, 'cleared'), 201);
  bodyOf(await ann.send('DELETE', `/updates/${spot.id}`), 204);

  await rm(server.photoDir);
  expect(outcomeOf(await ann.send('GET', `/photos/${kept}`))).toBe('storage_unavailable');
  bodyOf(await ann.send('DELETE', '/me'), 204);
  await sweep(server.context);
  await rename(away, server.photoDir);
  await sweep(server.context);
  expect(await readdir(server.photoDir)).toEqual([]);
  const bea = await server.signUp('bea');
  expect((await bea.upload()).status).toBe(201);
});

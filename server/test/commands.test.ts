import { execFile, spawnSync } from 'node:child_process';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@tidyround/core';
import { scripts } from '../../package.json';
import { openAccount } from '../src/db/accounts';
import { readSettings } from '../src/settings';
import { bodyOf, LONDON, useServer } from './support';
import { createDatabase, SERVER_DIR, wholeDatabase } from './support/database';
import { startProcess } from './support/processes';

const server = useServer({ clock: systemClock });
let cwd;

function run(script: string, env = {}, ...args: string[]) {
  return new Promise<{ failed: boolean; output: string }>(resolve =>
    execFile(
      process.execPath,
      [join(SERVER_DIR, script), ...args],
      { cwd, env },
      (error, out, err) => resolve({ failed: Boolean(error), output: (out + err).trim() }),
    ),
  );
}

async function refusalToStart(changed) {
  const { failed, output } = await run('dist/main.js', { ...server.environment, ...changed });
  expect(failed).toBe(true);
  expect(output).not.toContain('    at ');
  return output;
}

beforeAll(async () => {
  cwd = await mkdtemp(join(tmpdir(), 'tidyround-commands-'));
  expect(await run('build.js')).toEqual({ failed: false, output: '' });
});
afterEach(() => rm(join(cwd, '.env'), { force: true }));
afterAll(() => rm(cwd, { recursive: true }));

test('the built server takes a report with a photo', async () => {
  const running = await startProcess(server.environment, ['dist/main.js']);
  try {
    const ann = (await server.signUp('ann')).via(running.url);
    const { photo_key } = bodyOf(await ann.upload(), 201);
    expect(bodyOf(await ann.place(LONDON, { photo_key }), 201).update.points_awarded).toBe(12);
  } finally {
    await running.stop();
  }
});

test('before a build, each command names the cure', async () => {
  await cp(join(SERVER_DIR, 'checkBuilt.js'), join(cwd, 'server/checkBuilt.js'));
  for (const name of ['start', 'migrate', 'moderator', 'delete-account']) {
    expect(spawnSync(scripts[name], { cwd, shell: true, encoding: 'utf8' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Run `npm run build` first'),
    });
  }
});

test('it names every missing or wrong setting, and prints no secret', async () => {
  const output = await refusalToStart({ JWT_SECRET: 'hunter2', TRUST_PROXY: '', SMTP_URL: 'mail' });
  expect(output.match(/^ +\w+: give /gm)).toEqual([
    '  JWT_SECRET: give ',
    '  SMTP_URL: give ',
    '  TRUST_PROXY: give ',
  ]);
  expect(output).not.toContain('hunter2');
});

test('it names the cure for a missing or unmigrated database, a bad folder and a busy port', async () => {
  const database = await createDatabase({ empty: true });
  const unmigrated = await refusalToStart({ DATABASE_URL: database.url }).finally(database.drop);
  expect(unmigrated).toContain('npm run migrate');
  expect(await refusalToStart({ DATABASE_URL: database.url })).toContain('DATABASE_URL');
  expect(await refusalToStart({ PHOTO_DIR: join(__filename, 'photos') })).toContain('PHOTO_DIR');
  expect(await refusalToStart({ PORT: new URL(server.url).port })).toContain('PORT');
});

test('migrate is safe to repeat, reads .env, and lets the environment win', async () => {
  const { DATABASE_URL } = server.environment;
  const upToDate = { failed: false, output: 'The database is up to date.' };
  await writeFile(join(cwd, '.env'), `DATABASE_URL=${DATABASE_URL}\n`);
  expect(await run('dist/migrate.js')).toEqual(upToDate);
  await writeFile(join(cwd, '.env'), 'DATABASE_URL=outdated\n');
  expect(await run('dist/migrate.js', { DATABASE_URL })).toEqual(upToDate);
});

test('moderator grants and revokes the role, with effect on the next request', async () => {
  const bea = await server.signUp('Bea');
  const moderator = (...args) => run('dist/moderator.js', server.environment, ...args);
  const queueStatus = async () => (await bea.send('GET', '/moderation/flags')).status;

  expect((await moderator('grant', 'BEA')).output).toBe('Bea is now a moderator.');
  expect(await queueStatus()).toBe(200);
  await moderator('revoke', 'bea');
  expect(await queueStatus()).toBe(403);
  expect(await moderator('grant', 'cal')).toEqual({
    failed: true,
    output: expect.stringMatching(/^Nobody/),
  });
});

test('delete-account erases the person with an address, with or without a username', async () => {
  const dee = await server.signUp('dee');
  await openAccount(server.db, '+447700900123', new Date());
  const deleteAccount = address => run('dist/deleteAccount.js', server.environment, address);

  await Promise.all([deleteAccount('Dee@Example.org'), deleteAccount('+44 7700 900123')]);
  expect((await dee.send('GET', '/me')).status).toBe(401);
  expect(await wholeDatabase(server.db)).not.toMatch(/dee@example|447700900123/);
});

test('the contact address defaults to the address of the sender', () => {
  const settings = readSettings({ ...server.environment, CONTACT_EMAIL: ' ' });
  expect(settings.contactEmail).toBe('codes@example.org');
});

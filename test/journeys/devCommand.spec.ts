import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createDatabase } from '../../server/test/support/database';
import { expect, test as base } from '../support';

const test = base.extend({
  /** Runs `npm run dev` on a throwaway database, and gives its address and a Ctrl-C. */
  async startDev({}, provide, { outputDir }) {
    const database = await createDatabase();
    const env = { ...process.env, DATABASE_URL: database.url, PHOTO_DIR: outputDir, PORT: '0' };
    let interrupt = async () => {};

    await provide(async () => {
      const npm = spawn('npm', ['run', 'dev'], {
        env,
        detached: true,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const closed = once(npm, 'close');
      interrupt = async () => {
        // A terminal signals the whole process group.
        if (npm.exitCode === null && npm.signalCode === null) process.kill(-npm.pid, 'SIGINT');
        npm.stdout.resume();
        await closed;
      };
      for await (const line of createInterface(npm.stdout)) {
        const url = /App +(\S+)/.exec(line)?.[1];
        if (url) return { url, interrupt };
      }
      throw new Error('npm run dev ended without printing its address');
    });

    await interrupt();
    await database.drop();
  },
});

// With reduced motion, Reanimated's development build logs a notice of its own.
test.use({
  viewport: { width: 1280, height: 900 },
  contextOptions: { reducedMotion: 'no-preference' },
});

test('npm run dev shows the demo town to a test login, whose code arrives in the panel', async ({
  page,
  startDev,
}) => {
  test.slow();
  const complaints = [];
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type())) complaints.push(message.text());
  });
  const dev = await startDev();
  await page.goto(dev.url);
  const app = page.frameLocator('iframe');
  const tap = name => app.getByRole('button', { name, exact: true }).click({ timeout: 120_000 });

  await tap('I am 18 or older');
  const login = await page.getByLabel('Test logins').getByRole('code').first().innerText();
  await app.getByRole('textbox', { name: 'Email address' }).fill(login);
  await tap('Send code');
  const subject = await page.getByLabel('Inbox').getByRole('strong').innerText();
  await app.getByRole('textbox', { name: '6-digit code' }).fill(/\d{6}/.exec(subject)[0]);
  await tap('Sign in');

  await expect(
    app.getByRole('button', { name: /^(Has trash|Cleared) spot/ }).first(),
  ).toBeVisible();
  await page.getByLabel('Airplane mode').check();
  await page.reload();
  await expect(page.getByLabel('Airplane mode')).toBeChecked();
  await expect(app.getByText(/offline|no connection/i).first()).toBeVisible();

  expect(complaints).toEqual([]);

  await dev.interrupt();
  await expect(page.getByRole('alert')).toContainText('The server has stopped');
});

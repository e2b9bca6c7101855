import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { systemClock } from '@tidyround/core';
import { createApp } from '../server/src/app';
import { openDatabase, runCommand } from '../server/src/commands/command';
import type { Context } from '../server/src/context';
import { createLogger } from '../server/src/logger';
import { preparePhotoFolder } from '../server/src/media/photoFiles';
import { smtpMailer } from '../server/src/messaging/mail';
import { migrate } from '../server/src/migrations';
import { startJanitor } from '../server/src/services/janitor';
import { prepareDatabase } from './database';
import { TEST_LOGINS } from './demo/people';
import { addDemoOnce } from './demo/seed';
import { startMailCatcher } from './mailCatcher';
import { previewHost } from './previewHost';
import { devSettings } from './settings';

const PREVIEW_PORT = 5173;
const ANY_FREE_PORT = 0;

/** Gives the server's address. */
async function listen(server: Server, host: string, port: number): Promise<string> {
  try {
    await once(server.listen(port, host), 'listening');
    return `http://${host}:${(server.address() as AddressInfo).port}`;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    console.log(`Port ${port} is in use, so another is taken.`);
    return listen(server, host, ANY_FREE_PORT);
  }
}

function greeting(previewUrl: string, apiUrl: string) {
  return [
    '\nTidyround is running. Ctrl-C stops it.\n',
    `  App  ${previewUrl}`,
    `  API  ${apiUrl}`,
    '\nSign in with any address, or a test login. The code shows here and beside the app.\n',
    ...TEST_LOGINS.map(({ email, about }) => `  ${email.padEnd(24)}${about}`),
  ].join('\n');
}

runCommand(async () => {
  const inbox = await startMailCatcher(({ to, subject }) => console.log(`To ${to}: ${subject}`));
  const settings = devSettings(inbox.url);
  await prepareDatabase(settings.databaseUrl);
  await preparePhotoFolder(settings.photoDir);
  const db = await openDatabase(settings.databaseUrl);
  const context: Context = {
    db,
    settings,
    mailer: smtpMailer(settings.smtpUrl, settings.mailFrom),
    sms: { send: async ({ to, text }) => inbox.keep({ to, subject: text, text, html: '' }) },
    clock: systemClock,
    logger: createLogger(settings.logLevel),
  };

  console.log('Preparing the database. The first time takes about half a minute.');
  await migrate(db);
  // From here on Ctrl-C waits its turn, so that it never leaves half a demo.
  const interrupted = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await addDemoOnce(context);

  const api = createApp(context);
  const apiServer = createServer(api);
  const previewServer = createServer();
  const { createServer: createVite } = await import('vite');
  const vite = await createVite({
    configFile: join(__dirname, 'vite.config.mts'),
    server: { middlewareMode: true, ws: { server: previewServer } },
  });
  previewServer.on(
    'request',
    previewHost({ api, db, mails: inbox.mails, logins: TEST_LOGINS, pages: vite.middlewares }),
  );
  const stopJanitor = startJanitor(context);
  // The preview shows every sign-in code, so HOST never opens it to the network.
  const previewUrl = await listen(previewServer, '127.0.0.1', PREVIEW_PORT);
  console.log(greeting(previewUrl, await listen(apiServer, settings.host, settings.port)));

  await interrupted;
  for (const server of [apiServer, previewServer]) server.close().closeAllConnections();
  await Promise.all([vite.close(), inbox.close(), stopJanitor()]);
  await db.end();
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { systemClock } from '@tidyround/core';
import { createApp } from './app';
import { openMigratedDatabase, runCommand } from './commands/command';
import type { Context } from './context';
import { createLogger } from './logger';
import { preparePhotoFolder } from './media/photoFiles';
import { smtpMailer } from './messaging/mail';
import { smsGateway } from './messaging/sms';
import { startJanitor } from './services/janitor';
import { readSettings } from './settings';

const QUERY_TIMEOUT_MS = 15_000;
const SHUTDOWN_GRACE_MS = 10_000;

runCommand(async () => {
  const settings = readSettings(process.env);
  await preparePhotoFolder(settings.photoDir);
  const context: Context = {
    settings,
    db: await openMigratedDatabase(settings.databaseUrl, { query_timeout: QUERY_TIMEOUT_MS }),
    mailer: smtpMailer(settings.smtpUrl, settings.mailFrom),
    sms: settings.smsGatewayUrl ? smsGateway(settings.smsGatewayUrl) : null,
    clock: systemClock,
    logger: createLogger(settings.logLevel),
  };
  const server = createServer(createApp(context)).listen(settings.port, settings.host);
  await once(server, 'listening');
  const stopJanitor = startJanitor(context);
  context.logger.info({ listening: server.address() }, 'Tidyround is ready');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await once(server.close(), 'close');
  await stopJanitor();
  await context.db.end();
});

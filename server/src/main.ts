import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createApp } from './app';
import { runCommand } from './commands/command';
import { openContext } from './commands/openContext';
import type { Context } from './context';
import { SetupProblem } from './errors';
import { startJanitor } from './services/janitor';

/** Longer than proxies keep a connection, or they would send on one that is just closing. */
const KEEP_ALIVE_MS = 130_000;
const SHUTDOWN_GRACE_MS = 10_000;

async function listen(context: Context): Promise<Server> {
  const { host, port } = context.settings;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context));
  await once(server.listen(port, host), 'listening').catch(({ message }: Error) => {
    throw new SetupProblem(`${message}\nSet another HOST or PORT.`);
  });
  return server;
}

async function finishRequests(server: Server): Promise<void> {
  setInterval(() => server.closeIdleConnections(), 100).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await once(server.close(), 'close');
}

runCommand(async () => {
  const context = await openContext();
  const server = await listen(context);
  const stopJanitor = startJanitor(context);
  context.logger.info({ listening: server.address() }, 'Tidyround is ready');

  // The listeners stay on, because npm passes on a signal that this process has had already.
  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  context.logger.info('Tidyround is stopping');
  await finishRequests(server);
  await stopJanitor();
  await context.db.end();
});

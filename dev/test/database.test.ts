import { once } from 'node:events';
import { createServer } from 'node:net';
import { Client } from 'pg';
import { createDatabase } from '../../server/test/support/database';
import { prepareDatabase } from '../database';

let database;
const urlWith = changes => Object.assign(new URL(database.url), changes).href;

async function run(sql: string) {
  const client = new Client(database.url);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

beforeEach(async () => {
  database = await createDatabase({ empty: true });
});
afterEach(() => database.drop());

test('a missing database is created with PostGIS, and an existing one is kept', async () => {
  await database.drop();
  await prepareDatabase(database.url);
  await run("CREATE TABLE kept AS SELECT 'POINT(1 2)'::geometry");
  await prepareDatabase(database.url);
  expect((await run('SELECT FROM kept')).rowCount).toBe(1);
});

test('with no server, the message says to start one', async () => {
  const closed = createServer().listen(0, '127.0.0.1');
  await once(closed, 'listening');
  const { port } = closed.address();
  await once(closed.close(), 'close');

  await expect(prepareDatabase(urlWith({ host: `127.0.0.1:${port}` }))).rejects.toThrow(
    new RegExp(`^No PostgreSQL server answers at 127.0.0.1:${port}.*\nStart PostgreSQL`),
  );
});

test('with a wrong login, the message shows how to give another and keeps the password back', async () => {
  const url = urlWith({ username: 'nobody_at_all', password: 'not-the-password' });
  const { message } = await prepareDatabase(url).catch(error => error);
  expect(message).toMatch(/refused the user "nobody_at_all" or its password.*DATABASE_URL=/s);
  expect(message).not.toContain('not-the-password');
});

test('with no PostGIS, the message names the package', async () => {
  // An empty table that is found before the server's own list of extensions.
  await run(`CREATE TABLE public.pg_available_extensions (name text);
    ALTER DATABASE ${new Client(database.url).database} SET search_path = public, pg_catalog`);
  await expect(prepareDatabase(database.url)).rejects.toThrow(/no PostGIS.*postgresql-postgis/s);
});

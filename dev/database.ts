import { Client, escapeIdentifier } from 'pg';
import { SetupProblem } from '../server/src/errors';

export const USUAL_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/tidyround_dev';

const EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/tidyround_dev npm run dev';

const REFUSED_LOGIN = /^28/;
const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';

function withCure({ code = '', message }: NodeJS.ErrnoException, { host, port, user }: Client) {
  // pg gives no code when the server wants a password and the address has none.
  if (REFUSED_LOGIN.test(code) || message.startsWith('SASL')) {
    return `PostgreSQL at ${host}:${port} refused the user "${user}" or its password.\nGive a login that it takes:\n  ${EXAMPLE}`;
  }
  if (code === NOT_ALLOWED) {
    return `PostgreSQL says: ${message}.\nGive a superuser, who can create the database and add PostGIS:\n  ${EXAMPLE}`;
  }
  return `No PostgreSQL server answers at ${host}:${port} (${message || code}).\nStart PostgreSQL, or give the address of one that is running:\n  ${EXAMPLE}`;
}

/** Resolves false if the database does not exist. */
async function runIn(url: string, work: (client: Client) => Promise<unknown>): Promise<boolean> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await work(client);
    return true;
  } catch (caught) {
    const error = caught as NodeJS.ErrnoException;
    if (error.code === NO_SUCH_DATABASE) return false;
    throw caught instanceof SetupProblem ? caught : new SetupProblem(withCure(error, client));
  } finally {
    await client.end();
  }
}

async function addPostgis(client: Client) {
  const { rowCount } = await client.query(
    "SELECT FROM pg_available_extensions WHERE name = 'postgis'",
  );
  if (rowCount === 0) {
    throw new SetupProblem(
      `PostgreSQL at ${client.host}:${client.port} has no PostGIS.\n` +
        'Install it (the package is postgresql-postgis on Debian and Ubuntu, and postgis in Homebrew), then try again.',
    );
  }
  await client.query('CREATE EXTENSION IF NOT EXISTS postgis');
}

/** Creates the database if it is missing, and gives it PostGIS. */
export async function prepareDatabase(url: string): Promise<void> {
  if (await runIn(url, addPostgis)) return;
  const name = escapeIdentifier(new Client(url).database ?? '');
  const maintenanceUrl = Object.assign(new URL(url), { pathname: '/postgres' }).href;
  await runIn(maintenanceUrl, client => client.query(`CREATE DATABASE ${name}`));
  await runIn(url, addPostgis);
}

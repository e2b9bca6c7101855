import { execFile } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';

export const SERVER_DIR = join(__dirname, '../..');

/** Tests use this address's PostgreSQL server, and never the database that it names. */
const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';
const TEMPLATE_PREFIX = 'tidyround_template_';
const TEMPLATES_KEPT = 3;
const TEMPLATE_LOCK = 7_100_001;

const urlOf = (name: string) => Object.assign(new URL(POSTGRES_URL), { pathname: `/${name}` }).href;

async function asAdmin<Result>(work: (admin: Client) => Promise<Result>) {
  const admin = new Client(urlOf('postgres'));
  await admin.connect().catch(({ message, code }) => {
    throw new Error(
      `The tests need PostgreSQL with PostGIS (${message || code}). ` +
        'Start it, or set DATABASE_URL to a superuser on a server that has it.',
    );
  });
  return work(admin).finally(() => admin.end());
}

/** Named by all that goes into it, so a changed migration gets a new template. */
function templateName() {
  const hash = createHash('sha1');
  for (const folder of ['migrations', 'data']) {
    for (const file of readdirSync(join(SERVER_DIR, folder)).sort()) {
      hash.update(file).update(readFileSync(join(SERVER_DIR, folder, file)));
    }
  }
  hash.update(readFileSync(join(SERVER_DIR, 'src/db/regions.ts')));
  return TEMPLATE_PREFIX + hash.digest('hex').slice(0, 12);
}

async function buildTemplate(admin: Client, name: string) {
  const draft = 'tidyround_draft_template';
  await admin.query(`DROP DATABASE IF EXISTS ${draft} WITH (FORCE)`);
  await admin.query(`CREATE DATABASE ${draft} ENCODING 'UTF8' TEMPLATE template0`);
  // In a process of its own, because Jest cannot load node-pg-migrate.
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/commands/migrate.ts'], {
    cwd: SERVER_DIR,
    env: { ...process.env, DATABASE_URL: urlOf(draft) },
  });
  await admin.query(`ALTER DATABASE ${draft} RENAME TO ${name}`);

  const { rows: outdated } = await admin.query(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1) ORDER BY oid DESC OFFSET $2',
    [TEMPLATE_PREFIX, TEMPLATES_KEPT],
  );
  for (const { datname } of outdated) {
    await admin.query(`DROP DATABASE ${datname} WITH (FORCE)`);
  }
}

/** Builds the migrated template if it is missing. Runs that start together build it once. */
export function withTemplate(work: (admin: Client, template: string) => Promise<unknown>) {
  return asAdmin(async admin => {
    const exists = async (name: string) =>
      (await admin.query('SELECT FROM pg_database WHERE datname = $1', [name])).rowCount === 1;
    let template = templateName();
    if (!(await exists(template))) {
      await admin.query('SELECT pg_advisory_lock($1)', [TEMPLATE_LOCK]);
      template = templateName();
      if (!(await exists(template))) {
        await buildTemplate(admin, template);
      }
    }
    await work(admin, template);
  });
}

/** A throwaway database: migrated and with the regions loaded, unless it is asked for `empty`. */
export async function createDatabase({ empty = false } = {}) {
  const name = `tidyround_test_${randomBytes(6).toString('hex')}`;
  if (empty) {
    await asAdmin(admin => admin.query(`CREATE DATABASE ${name}`));
  } else {
    await withTemplate((admin, from) => admin.query(`CREATE DATABASE ${name} TEMPLATE ${from}`));
  }
  return {
    url: urlOf(name),
    drop: () => asAdmin(admin => admin.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}

async function tablesThatUsersFill(db): Promise<string[]> {
  const { rows } = await db.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)",
    [['migrations', 'spatial_ref_sys', 'regions', 'region_pieces', 'region_source']],
  );
  return rows.map(({ tablename }) => tablename);
}

/** Takes a database back to its freshly migrated state. */
export async function emptyTables(db) {
  await db.query(`TRUNCATE ${await tablesThatUsersFill(db)}`);
}

/** Every stored row as text, to search for what must not be kept. */
export async function wholeDatabase(db): Promise<string> {
  const tables = await tablesThatUsersFill(db);
  const { rows } = await db.query(
    tables.map(table => `SELECT to_json(t)::text AS row FROM ${table} t`).join(' UNION ALL '),
  );
  return rows.map(({ row }) => row).join('\n');
}

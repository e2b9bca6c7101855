import { config as loadDotEnv } from 'dotenv';
import type { Pool, PoolConfig } from 'pg';
import { createPool } from '../db/pool';
import { SetupProblem } from '../errors';
import { isMigrated } from '../migrations';

/** Runs an entry point with `.env` loaded, and ends the process if it fails. */
export function runCommand(command: () => Promise<void>) {
  loadDotEnv({ quiet: true });
  command().catch(error => {
    console.error(error instanceof SetupProblem ? error.message : error);
    process.exit(1);
  });
}

export async function openDatabase(url: string, config?: PoolConfig): Promise<Pool> {
  const db = createPool(url, config);
  await db.query('SELECT 1').catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SetupProblem(
      `Cannot use the database: ${message || code}\n` +
        'Check that PostgreSQL is running, that the database exists and that DATABASE_URL is right.',
    );
  });
  return db;
}

export async function openMigratedDatabase(url: string, config?: PoolConfig): Promise<Pool> {
  const db = await openDatabase(url, config);
  if (!(await isMigrated(db))) {
    throw new SetupProblem('The database is not up to date. Run `npm run migrate` first.');
  }
  return db;
}

import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import { appliedMigrations, hasRegions, MIGRATIONS_TABLE } from './db/schema';
import { loadRegions } from './services/regions';

// This file runs from src/ or, bundled, from dist/. Both sit beside the migrations.
const MIGRATIONS_DIR = join(__dirname, '../migrations');

/** Applies what is missing and loads the regions. Returns the names of the migrations it ran. */
export async function migrate(db: Pool): Promise<string[]> {
  const dbClient = await db.connect();
  const applied = await runner({
    dbClient,
    dir: MIGRATIONS_DIR,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  }).finally(() => dbClient.release(true));
  await loadRegions(db);
  return applied.map(({ name }) => name);
}

export async function isMigrated(db: Pool): Promise<boolean> {
  const applied = await appliedMigrations(db);
  const files = await readdir(MIGRATIONS_DIR);
  const needed = files.map(file => parse(file)).filter(({ ext }) => ext === '.sql');
  return needed.every(({ name }) => applied.includes(name)) && hasRegions(db);
}

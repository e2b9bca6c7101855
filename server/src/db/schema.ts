import { onlyRow, type Queryable } from './pool';

export const MIGRATIONS_TABLE = 'migrations';

export async function appliedMigrations(db: Queryable): Promise<string[]> {
  const table = await db.query('SELECT to_regclass($1) AS found', [MIGRATIONS_TABLE]);
  if (onlyRow(table).found === null) {
    return [];
  }
  const { rows } = await db.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map(({ name }) => name);
}

export async function hasRegions(db: Queryable): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM regions LIMIT 1');
  return rowCount === 1;
}

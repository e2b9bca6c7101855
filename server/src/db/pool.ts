import { type ClientBase, Pool, type PoolClient, type PoolConfig, TypeOverrides, types } from 'pg';

/** The pool, or one connection inside a transaction. */
export type Queryable = Pick<ClientBase, 'query'>;

const { INT8, TIMESTAMPTZ } = types.builtins;

/** From `2026-03-01 09:30:00.25+00`. A page holds 150 times, and going through Date is slow. */
function parseTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows come back in the form that replies use. */
const replyTypes = new TypeOverrides();
replyTypes.setTypeParser(INT8, Number);
replyTypes.setTypeParser(TIMESTAMPTZ, parseTimestamp);

// Compiling a query takes far longer than running any of ours. The default page cost suits
// spinning disks: with stale statistics it reads whole tables where an index would do.
// They are not given as the pool's `options`, which any in the database's address would replace.
const SESSION_SETTINGS = `SET jit = off; SET random_page_cost = 1.1;
  SET timezone = 'UTC'; SET datestyle = ISO`;

/** A lost connection fails its own query and is replaced. Unheard, it would end the process. */
const carryOn = () => {};

export function createPool(connectionString: string, config?: PoolConfig): Pool {
  return new Pool({
    connectionString,
    onConnect: client => client.on('error', carryOn).query(SESSION_SETTINGS),
    types: replyTypes,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    ...config,
  }).on('error', carryOn);
}

/** `work` must use only `tx`: waiting for a second connection can exhaust the pool. */
export async function inTransaction<Result>(
  pool: Pool,
  work: (tx: PoolClient) => Promise<Result>,
): Promise<Result> {
  const tx = await pool.connect();
  let broken = false;
  try {
    await tx.query('BEGIN');
    const result = await work(tx);
    await tx.query('COMMIT');
    return result;
  } catch (error) {
    await tx.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    tx.release(broken);
  }
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>({ rows: [row] }: { rows: Row[] }): Row {
  if (row === undefined) {
    throw new Error('The statement gave no row');
  }
  return row;
}

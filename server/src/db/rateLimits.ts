import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

/** Counts in the database, so that every server process sees the same figure. */
export function sharedCounter(pool: Pool, name: string, allowed: number, windowMs: number) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: allowed,
    duration: windowMs / 1000,
  });
}

/** Takes one off a count, unless a later window has begun: the library's `reward` would credit it. */
export async function uncount(pool: Pool, key: string, windowEndMs: number) {
  await pool.query('UPDATE rate_limits SET points = points - 1 WHERE key = $1 AND expire <= $2', [
    key,
    windowEndMs,
  ]);
}

export async function deleteExpiredCounts(pool: Pool, now: Date) {
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}

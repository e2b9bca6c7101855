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

export async function deleteExpiredCounts(pool: Pool, now: Date) {
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}

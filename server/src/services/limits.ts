import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidyround/core';
import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { sharedCounter, uncount } from '../db/rateLimits';
import { LimitReached } from '../errors';
import { digest } from './digest';

const LIMITS = {
  codesPerAddress: { allowed: 5, windowMs: 15 * MINUTE_MS, what: 'codes requested' },
  codesPerAddressDaily: { allowed: 20, windowMs: DAY_MS, what: 'codes requested' },
  codesPerIp: { allowed: 100, windowMs: HOUR_MS, what: 'codes requested from this network' },
  unknownInviteCodes: { allowed: 10, windowMs: HOUR_MS, what: 'wrong invite codes' },
  flags: { allowed: 50, windowMs: DAY_MS, what: 'flags' },
  photos: { allowed: 60, windowMs: MINUTE_MS, what: 'photos at once' },
  writes: { allowed: 600, windowMs: MINUTE_MS, what: 'changes at once' },
};
type LimitName = keyof typeof LIMITS;

const relativeTime = new Intl.RelativeTimeFormat('en');

function describeWait(waitMs: number): string {
  return waitMs > HOUR_MS
    ? relativeTime.format(Math.ceil(waitMs / HOUR_MS), 'hour')
    : relativeTime.format(Math.ceil(waitMs / MINUTE_MS), 'minute');
}

/**
 * Counts one use by `subject` and returns the function that gives it back, or refuses with 429
 * and counts nothing. Call it outside any transaction.
 */
export async function spendLimit(context: Context, name: LimitName, subject: string) {
  const { allowed, windowMs, what } = LIMITS[name];
  const counter = sharedCounter(context.db, name, allowed, windowMs);
  const key = digest(context, 'limit', subject);
  const { consumedPoints, msBeforeNext } = await counter.consume(key).catch(outcome => {
    if (outcome instanceof RateLimiterRes) return outcome;
    throw outcome;
  });
  const windowEndMs = Date.now() + msBeforeNext;
  const refund = () => uncount(context.db, counter.getKey(key), windowEndMs);
  if (consumedPoints <= allowed) return refund;

  await refund();
  const waitMs = Math.max(msBeforeNext, 1);
  throw new LimitReached(
    `Too many ${what}. Try again ${describeWait(waitMs)}.`,
    Math.ceil(waitMs / 1000),
  );
}

/**
 * Runs `attempt` as one use, which is given back if it fails or its result does not count.
 * Spending first keeps parallel tries in bounds.
 */
export async function withinLimit<Result>(
  context: Context,
  name: LimitName,
  subject: string,
  attempt: () => Promise<Result>,
  counts: (result: Result) => boolean = () => true,
): Promise<Result> {
  const refund = await spendLimit(context, name, subject);
  const result = await attempt().catch(async error => {
    await refund();
    throw error;
  });
  if (!counts(result)) await refund();
  return result;
}

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidyround/core';
import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { sharedCounter } from '../db/rateLimits';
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

function counterFor({ db }: Context, name: LimitName) {
  return sharedCounter(db, name, LIMITS[name].allowed, LIMITS[name].windowMs);
}

const relativeTime = new Intl.RelativeTimeFormat('en');

function describeWait(waitMs: number): string {
  return waitMs > HOUR_MS
    ? relativeTime.format(Math.ceil(waitMs / HOUR_MS), 'hour')
    : relativeTime.format(Math.ceil(waitMs / MINUTE_MS), 'minute');
}

/** Counts one use by `subject`, or refuses with 429. Call it outside any transaction. */
export async function spendLimit(context: Context, name: LimitName, subject: string) {
  try {
    await counterFor(context, name).consume(digest(context, 'limit', subject));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) {
      throw outcome;
    }
    const waitMs = Math.max(outcome.msBeforeNext, 1);
    throw new LimitReached(
      `Too many ${LIMITS[name].what}. Try again ${describeWait(waitMs)}.`,
      Math.ceil(waitMs / 1000),
    );
  }
}

/** Gives back a use that turned out not to count. Spending first keeps parallel tries in bounds. */
export async function refundLimit(context: Context, name: LimitName, subject: string) {
  await counterFor(context, name).reward(digest(context, 'limit', subject));
}

import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@tidyround/core';
import type { Context } from '../context';
import { deleteAbandonedAccounts } from '../db/accounts';
import { deleteUnattachedPhotos } from '../db/photos';
import { deleteExpiredCounts } from '../db/rateLimits';
import { deleteExpiredCodes } from '../db/signInCodes';
import { deleteExpiredSignIns } from '../db/signIns';
import { removeDiscardedPhotos } from './photos';

const SWEEP_EVERY_MS = 10 * MINUTE_MS;

/** Removes what has expired. Any number of processes may sweep at once. */
export async function sweep(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const yesterday = new Date(now.getTime() - DAY_MS);
  await deleteExpiredCodes(db, now);
  await deleteExpiredSignIns(db, now);
  await deleteExpiredCounts(db, now);
  await deleteAbandonedAccounts(db, yesterday);
  await deleteUnattachedPhotos(db, yesterday);
  await removeDiscardedPhotos(context);
}

/** Sweeps now and at intervals. Returns the function that stops it. */
export function startJanitor(context: Context): () => Promise<void> {
  const stopper = new AbortController();
  const running = sweepUntil(context, stopper.signal);
  return () => {
    stopper.abort();
    return running;
  };
}

async function sweepUntil(context: Context, signal: AbortSignal) {
  while (!signal.aborted) {
    await sweep(context).catch(err => context.logger.warn({ err }, 'A sweep failed'));
    await pause(SWEEP_EVERY_MS, null, { signal }).catch(() => {});
  }
}

import { HOUR_MS } from '@tidyround/core';
import { OFFLINE, SIGNED_OUT, toFailure, type ApiFailure } from '../lib/failure';
import { oneAtATime } from '../lib/turns';
import { selectReachable } from '../store/connection';
import type { Job } from '../store/jobs';
import { matchesFound } from './cache';
import { advance, PHOTO_MISSING } from './delivery';
import type { OutboxItem } from './item';
import { selectItems, selectSendable } from './outbox';
import { noteOnItem } from './outboxStorage';
import { contributionsChanged } from './posted';

/** The wait before each retry. One more failure makes a draft. */
const RETRY_DELAYS_MS = [2_000, 15_000, 60_000];
const PAUSE_MS = 10_000;
const EVERY_ITEM = '*';

const CUT_OFF = { code: 'cut_off', message: 'The connection kept dropping while this was sent.' };

function draft({ code, message }: Pick<ApiFailure, 'code' | 'message'>): Partial<OutboxItem> {
  return { state: 'draft', reason: { code, message } };
}

/** What becomes of an item whose request failed while the server was there to take it. */
function afterFailure(item: OutboxItem, failure: ApiFailure): Partial<OutboxItem> {
  const { status, code } = failure;
  const failures = item.failures + 1;
  if (item.discarded) return { failures };
  if (code === 'duplicate_spot') return { state: 'choice', matches: failure.spots ?? [] };

  const isUploadGone = code === 'unknown_photo';
  const isRefused = status !== null && status < 500 && status !== 408 && !isUploadGone;
  if (isRefused || code === PHOTO_MISSING.code) return draft(failure);
  return {
    failures,
    ...(isUploadGone && { photo_key: null }),
    ...(failures > RETRY_DELAYS_MS.length && draft(code === OFFLINE.code ? CUT_OFF : failure)),
  };
}

/** Sends one request at a time, in order for each spot, whenever the server can be reached. */
export const sendOutbox: Job = tools => {
  const { dispatch, getState, client, clock, signal } = tools;
  const rests = new Map<string, { until: number; callOff(): void }>();

  function rest(key: string, delayMs: number) {
    rests.get(key)?.callOff();
    const callOff = tools.after(delayMs, () => {
      rests.delete(key);
      void sendAll();
    });
    rests.set(key, { until: clock.now().getTime() + delayMs, callOff });
  }

  /** Timers stand still in the background, so the clock can end a rest too. */
  function isResting(key: string) {
    return clock.now().getTime() < (rests.get(key)?.until ?? 0);
  }

  function nextItem(): OutboxItem | undefined {
    if (signal.aborted || !selectReachable(getState()) || isResting(EVERY_ITEM)) return undefined;
    const { editing } = getState().outbox;
    return selectSendable(getState()).find(
      ({ id, failures }) => id !== editing && (failures === 0 || !isResting(id)),
    );
  }

  async function recover({ id }: OutboxItem, failure: ApiFailure) {
    if (signal.aborted) return;
    if (failure.status === 429 || failure.status === 401 || failure === SIGNED_OUT) {
      return rest(EVERY_ITEM, failure.retryAfterS ? failure.retryAfterS * 1000 : PAUSE_MS);
    }
    if (failure.code === OFFLINE.code && !(await client.isServerUp())) {
      if (selectReachable(getState())) rest(EVERY_ITEM, PAUSE_MS);
      return;
    }
    if (failure.spots) dispatch(matchesFound({ spots: failure.spots, at: tools.stamp() }));
    if (failure.code === 'suspended') {
      for (const item of selectItems(getState())) {
        await dispatch(noteOnItem(item.id, latest => afterFailure(latest, failure)));
      }
    }
    const item = await dispatch(noteOnItem(id, latest => afterFailure(latest, failure)));
    if (item?.state === 'waiting') rest(id, RETRY_DELAYS_MS[item.failures - 1] ?? HOUR_MS);
  }

  const sendAll = oneAtATime(async () => {
    if (!nextItem()) return;
    for (let item = nextItem(); item; item = nextItem()) {
      try {
        await advance(tools, item);
      } catch (caught) {
        await recover(item, toFailure(caught)).catch(() => rest(EVERY_ITEM, PAUSE_MS));
      }
    }
    if (!signal.aborted) dispatch(contributionsChanged());
  });

  tools.watch(state => selectReachable(state) && state.outbox, sendAll);
  tools.onStop(tools.lifecycle.onForeground(sendAll));
};

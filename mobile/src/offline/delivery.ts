import {
  MINUTE_MS,
  postedReply,
  secondsBetween,
  uploadReply,
  type PostedReply,
  type Update,
} from '@tidyround/core';
import { REQUEST_TIMEOUT_MS, type ApiRequest } from '../lib/client';
import { localFailure, toFailure } from '../lib/failure';
import type { JobTools } from '../store/jobs';
import type { OutboxItem } from './item';
import { reportLanded, selectItems } from './outbox';
import { noteInOutbox, noteOnItem, type OutboxWriter } from './outboxStorage';
import { cacheOwnPhoto } from './photos';
import { deletePosted, editPosted } from './posted';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export const PHOTO_MISSING = localFailure(
  'photo_missing',
  'Its photo is no longer on this phone. Edit it to remove or replace the photo.',
);

/** Ends with the sender, so that one account's item is never sent as the next account. */
function send({ client, signal }: JobTools, request: ApiRequest) {
  return client.request({ ...request, signal });
}

function photoToUpload(item: OutboxItem): string | null {
  return item.photo_key ? null : item.photo;
}

async function upload(tools: JobTools, id: string, photo: string) {
  if (!(await tools.files.uriOf('outbox', photo))) throw PHOTO_MISSING;
  const data = await tools.files.asUpload('outbox', photo, 'photo');
  const request = { method: 'post', url: '/photos', data, timeout: UPLOAD_TIMEOUT_MS };
  const { photo_key } = uploadReply.parse(await send(tools, request));
  await tools.dispatch(noteOnItem(id, item => (item.photo === photo ? { photo_key } : {})));
}

function postRequest(item: OutboxItem, now: Date): ApiRequest {
  const { id, spot_id, place, status_reported, text, photo_key } = item;
  const waited_s = Math.max(0, secondsBetween(item.queued_at, now.toISOString()));
  const report = { id, text, photo_key, waited_s };
  if (!place) {
    const data = { ...report, status_reported };
    return { method: 'post', url: `/spots/${spot_id}/updates`, data };
  }
  const { lat, lng, different_from } = place;
  const data = { ...report, lat, lng, different_from, is_public_place: true };
  return { method: 'post', url: '/spots', data };
}

async function post(tools: JobTools, { id, delivery }: OutboxItem) {
  const { dispatch, clock } = tools;
  // Stored before the request leaves, because the app may not live to see the reply.
  const item = await dispatch(
    noteOnItem(id, latest => (photoToUpload(latest) ? {} : { delivery: 'unanswered' })),
  );
  if (!item || item.discarded || photoToUpload(item)) return;

  const reply = await send(tools, postRequest(item, clock.now())).catch(async caught => {
    const { status } = toFailure(caught);
    // A refusal settles this request only. An earlier one may still be on its way, unless the
    // fault is in the place or the photo (422), which the two share.
    if (status !== null && status < 500) {
      await dispatch(noteOnItem(id, () => ({ delivery: status === 422 ? 'unsent' : delivery })));
    }
    throw caught;
  });
  await land(tools, item, postedReply.parse(reply));
}

async function land(tools: JobTools, sent: OutboxItem, reply: PostedReply) {
  const { dispatch, getState, stamp, clock } = tools;
  const { update } = reply;
  if (sent.photo && update.photo_key) await dispatch(cacheOwnPhoto(sent.photo, update.photo_key));
  await dispatch(
    noteInOutbox(async outbox => {
      dispatch(reportLanded({ ...reply, at: stamp() }));
      const next = selectItems(getState()).find(
        item => item.spot_id === update.spot_id && item.order > sent.order,
      );
      const earliest = observedBy(sent, update, clock.now());
      if (next && next.queued_at < earliest) await outbox.put({ ...next, queued_at: earliest });
      await settle(outbox, update);
    }),
  );
}

/**
 * The latest moment, by the phone's clock, at which the server can have dated `update`. A slow
 * request makes a report look newer than it is, and the spot's next report must still follow it.
 */
function observedBy(sent: OutboxItem, update: Update, now: Date): string {
  const waitedMs = secondsBetween(update.observed_at, update.created_at) * 1000;
  const latest = Math.min(
    now.getTime() - waitedMs,
    Date.parse(sent.queued_at) + REQUEST_TIMEOUT_MS,
  );
  return new Date(latest + 1).toISOString();
}

/** Removes the item, unless it was edited or discarded while the server was taking it. */
async function settle(outbox: OutboxWriter, update: Update) {
  const item = outbox.find(update.id);
  if (!item) return;
  const isBehind = item.discarded || (item.edited && item.text !== update.text);
  await (isBehind ? outbox.put(item) : outbox.remove(item));
}

async function amend({ dispatch }: JobTools, { id, text }: OutboxItem) {
  const update = await dispatch(editPosted(id, text));
  await dispatch(noteInOutbox(outbox => settle(outbox, update)));
}

async function withdraw({ dispatch }: JobTools, item: OutboxItem) {
  await dispatch(deletePosted(item.id));
  await dispatch(noteInOutbox(outbox => outbox.remove(item)));
}

/** Makes the one request that `item` needs next. The app may stop at any point in it. */
export function advance(tools: JobTools, item: OutboxItem): Promise<void> {
  if (item.discarded) return withdraw(tools, item);
  if (item.delivery === 'posted') return amend(tools, item);
  const photo = photoToUpload(item);
  return photo ? upload(tools, item.id, photo) : post(tools, item);
}

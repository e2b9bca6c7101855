import type { Point, ReportedStatus } from '@tidyround/core';
import { localFailure } from '../lib/failure';
import type { Thunk } from '../store/types';
import { spotGone } from './cache';
import { isRefusedEdit, WAITING, type OutboxItem, type Place } from './item';
import { dependantsOf, followSpot, selectItems, selectQueue, wasQueued } from './outbox';
import { changeOutbox, type OutboxWriter } from './outboxStorage';
import { deletePosted, editPosted } from './posted';

interface Report {
  /** Queueing an id again changes nothing. */
  id: string;
  text: string;
  photo: string | null;
}
export type SpotReport = Report & Place;
export type UpdateReport = Report & { spot_id: string; status_reported: ReportedStatus };

export type ItemChanges = Partial<Pick<OutboxItem, 'text' | 'status_reported' | 'photo'>> & {
  point?: Point;
};

export const ONLY_TEXT = localFailure(
  'only_text',
  'This may have reached the server already, so only its text can change.',
);

function queue(report: UpdateReport, place: Place | null): Thunk<Promise<string>> {
  return (dispatch, getState, { clock, stamp }) =>
    dispatch(
      changeOutbox(async outbox => {
        if (wasQueued(getState().outbox, report.id)) return report.id;
        await outbox.put({
          ...WAITING,
          id: report.id,
          order: Math.max(stamp(), (selectQueue(getState()).at(-1)?.order ?? 0) + 1),
          spot_id: followSpot(getState().outbox, report.spot_id),
          place,
          status_reported: report.status_reported,
          text: report.text.trim(),
          photo: report.photo,
          photo_key: null,
          queued_at: clock.now().toISOString(),
          delivery: 'unsent',
          edited: false,
          discarded: false,
        });
        return report.id;
      }),
    );
}

export function queueSpot(report: SpotReport): Thunk<Promise<string>> {
  return (dispatch, getState) => {
    const { id, lat, lng, different_from } = report;
    const region_id = report.region_id ?? getState().settings.region_id;
    const place = { lat, lng, region_id, different_from };
    return dispatch(queue({ ...report, spot_id: id, status_reported: 'has_trash' }, place));
  };
}

export function queueUpdate(report: UpdateReport): Thunk<Promise<string>> {
  return queue(report, null);
}

/** Puts an item back in the queue with `changes`. Resolves with false if it has left the outbox. */
function requeue(id: string, changes: (item: OutboxItem) => Partial<OutboxItem>) {
  return changeOutbox(async outbox => {
    const item = outbox.find(id);
    if (item && !item.discarded) await outbox.put({ ...item, ...changes(item), ...WAITING });
    return item !== undefined;
  });
}

/** Sends without further waiting. Resolves with whether the server can be reached. */
export function retry(...ids: string[]): Thunk<Promise<boolean>> {
  return async (dispatch, _, { client }) => {
    for (const id of ids) await dispatch(requeue(id, () => ({})));
    return client.isServerUp();
  };
}

/** Turns a queued spot into an update to `spotId`, with the same id and the same upload. */
export function joinSpot(id: string, spotId: string): Thunk {
  return async dispatch => {
    await dispatch(
      requeue(id, item => (item.state === 'choice' ? { spot_id: spotId, place: null } : {})),
    );
  };
}

/** Confirms that a queued spot is none of the matches that the server gave. */
export function keepSeparate(id: string): Thunk {
  return async dispatch => {
    await dispatch(
      requeue(id, ({ place, matches }) => {
        if (!place) return {};
        const ruledOut = new Set([...place.different_from, ...matches.map(spot => spot.id)]);
        return { place: { ...place, different_from: [...ruledOut] } };
      }),
    );
  };
}

/** `changes` holds only what differs. If the item has landed, the new text goes to the server. */
export function edit(id: string, { text, ...rest }: ItemChanges): Thunk {
  const { point, ...content } = rest;
  const isTextOnly = Object.keys(rest).length === 0;

  function changesTo(item: OutboxItem): Partial<OutboxItem> {
    if (item.delivery !== 'unsent' && !isTextOnly) throw ONLY_TEXT;
    return {
      ...content,
      text: text?.trim() ?? item.text,
      edited: item.delivery !== 'unsent',
      photo_key: content.photo === undefined ? item.photo_key : null,
      place: item.place && { ...item.place, ...point },
    };
  }

  return async dispatch => {
    if (await dispatch(requeue(id, changesTo))) return;
    if (!isTextOnly) throw ONLY_TEXT;
    if (text !== undefined) await dispatch(editPosted(id, text));
  };
}

function giveUp(outbox: OutboxWriter, item: OutboxItem): Promise<void> {
  return item.delivery === 'unsent' || isRefusedEdit(item)
    ? outbox.remove(item)
    : outbox.put({ ...item, ...WAITING, discarded: true, text: '', photo: null });
}

/** Updates to a queued spot go with it. If the item has landed, it is deleted on the server. */
export function discard(id: string): Thunk {
  return async (dispatch, getState, { stamp }) => {
    const wasPending = await dispatch(
      changeOutbox(async outbox => {
        const item = outbox.find(id);
        if (!item) return false;
        for (const each of [...dependantsOf(item, selectItems(getState())), item]) {
          await giveUp(outbox, each);
        }
        if (item.place && !isRefusedEdit(item)) dispatch(spotGone({ id, at: stamp() }));
        return true;
      }),
    );
    if (!wasPending) await dispatch(deletePosted(id));
  };
}

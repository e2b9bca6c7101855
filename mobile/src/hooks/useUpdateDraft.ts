import { useState } from 'react';
import { useDevice } from '../device/context';
import { BLANK_FORM, updateDraftSchema, type UpdateForm } from '../history/draft';
import { isWorthKeeping } from '../places/draft';
import { useNewSpotDraft } from './useNewSpotDraft';
import { useOutbox } from './useOutbox';
import { useStoredValue } from './useStoredValue';

/**
 * Stores an update while it is written. With `fromNewSpot` it starts from the new spot's draft and
 * takes its id, so the same report can never go out as both a spot and an update.
 */
export function useUpdateDraft(spotId: string, fromNewSpot: boolean) {
  const { clock, newId } = useDevice();
  const { wasQueued } = useOutbox();
  const newSpot = useNewSpotDraft();
  const [stored, store] = useStoredValue(
    `update-draft-${fromNewSpot ? 'from-new-spot' : spotId}`,
    updateDraftSchema,
  );

  const [start] = useState(() => {
    const { id, text, photo } = newSpot.draft;
    const origin = fromNewSpot ? JSON.stringify([spotId, id, text, photo]) : spotId;
    if (stored?.origin === origin && !wasQueued(stored.id)) return stored;
    const carried: UpdateForm = { status_reported: 'has_trash', text, photo };
    const fresh = fromNewSpot ? { id, form: carried } : { id: newId(), form: BLANK_FORM };
    return { ...fresh, origin, saved_at: null };
  });

  /** A status alone is not kept: on the next visit it would be a guess. */
  function save(form: UpdateForm) {
    const saved_at = clock.now().toISOString();
    void store(isWorthKeeping(form) ? { ...start, form, saved_at } : undefined);
  }

  function clear() {
    void store(undefined);
    if (fromNewSpot) void newSpot.clear();
  }

  return { id: start.id, form: start.form, resumedFrom: start.saved_at, save, clear };
}

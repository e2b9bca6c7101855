import { useState } from 'react';
import { useDevice } from '../device/context';
import { BLANK_FORM, carriedOver, updateDraftSchema, type UpdateForm } from '../history/draft';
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

  const [{ fresh, resumed }] = useState(() => {
    const start = fromNewSpot
      ? carriedOver(newSpot.draft, spotId)
      : { id: newId(), origin: spotId, form: BLANK_FORM };
    const isResumable = stored?.origin === start.origin && !wasQueued(stored.id);
    return { fresh: start, resumed: isResumable ? stored : undefined };
  });
  // A resumed draft keeps its id only until it changes. Had it gone out long ago, the server would
  // take the new words for a repeat and drop them.
  const [id, setId] = useState((resumed ?? fresh).id);

  /** A status alone is not kept: on the next visit it would be a guess. */
  function save(form: UpdateForm) {
    const saved_at = clock.now().toISOString();
    setId(fresh.id);
    void store(isWorthKeeping(form) ? { ...fresh, form, saved_at } : undefined);
  }

  function clear() {
    void store(undefined);
    if (fromNewSpot) void newSpot.clear();
  }

  return { id, form: (resumed ?? fresh).form, resumedFrom: resumed?.saved_at, save, clear };
}

import { useState } from 'react';
import { useDevice } from '../../device/context';
import {
  BLANK_FORM,
  UPDATE_DRAFT_PREFIX,
  updateDraftSchema,
  type UpdateForm,
} from '../../history/draft';
import { isWorthKeeping } from '../../places/draft';
import { useNewSpotDraft } from '../newSpot/useNewSpotDraft';
import { useStoredValue } from '../common/useStoredValue';

interface UpdateDraft {
  id: string;
  form: UpdateForm;
  resumedFrom?: string;
  save(form: UpdateForm): unknown;
  clear(): unknown;
}

function useRevisitDraft(spotId: string): UpdateDraft {
  const { clock, newId } = useDevice();
  const [stored, store] = useStoredValue(UPDATE_DRAFT_PREFIX + spotId, updateDraftSchema);
  const [resumed] = useState(stored);
  const [freshId] = useState(newId);
  // A resumed draft keeps its id only until it changes. Had it gone out long ago, the server would
  // take the new words for a repeat and drop them.
  const [id, setId] = useState(resumed?.id ?? freshId);

  /** A status alone is not kept: on the next visit it would be a guess. */
  function save(form: UpdateForm) {
    const saved_at = clock.now().toISOString();
    setId(freshId);
    return store(isWorthKeeping(form) ? { id: freshId, form, saved_at } : undefined);
  }

  return {
    id,
    form: resumed?.form ?? BLANK_FORM,
    resumedFrom: resumed?.saved_at,
    save,
    clear: () => store(undefined),
  };
}

function useCarriedDraft(): UpdateDraft {
  const { draft, change, clear } = useNewSpotDraft();
  // Clearing gives the draft a new id, under which the same form must not go out again.
  const [id] = useState(draft.id);
  const { status_reported, text, photo } = draft;
  const form = { status_reported: status_reported ?? 'has_trash', text, photo };
  return { id, form, save: change, clear };
}

/**
 * Stores an update while it is written. With `fromNewSpot` it goes on writing the new spot's draft,
 * so the report keeps its words whichever match it ends at, and can go out only once.
 */
export function useUpdateDraft(spotId: string, fromNewSpot: boolean): UpdateDraft {
  const revisit = useRevisitDraft(spotId);
  const carried = useCarriedDraft();
  return fromNewSpot ? carried : revisit;
}

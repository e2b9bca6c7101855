import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useDevice } from '../../device/context';
import { blankDraft, draftSchema, NEW_SPOT_DRAFT_KEY, type NewSpotDraft } from '../../places/draft';
import { useStoredValue } from '../common/useStoredValue';

/** The report being written. It is stored at every change, so it outlasts Back and a killed app. */
export function useNewSpotDraft() {
  const { newId } = useDevice();
  const [stored, store] = useStoredValue(NEW_SPOT_DRAFT_KEY, draftSchema);
  const [first] = useState(() => blankDraft(newId()));
  const draft = stored ?? first;

  // A position or a checked photo arrives long after the render that asked for it.
  const latest = useRef(draft);
  useLayoutEffect(() => {
    latest.current = draft;
  }, [draft]);

  const change = useCallback(
    (changes: Partial<NewSpotDraft>) => {
      latest.current = { ...latest.current, ...changes };
      return store(latest.current);
    },
    [store],
  );
  const clear = useCallback(() => change(blankDraft(newId())), [change, newId]);

  return { draft, change, clear };
}

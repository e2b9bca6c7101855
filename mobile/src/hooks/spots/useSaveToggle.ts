import { useState } from 'react';
import { spotsApi } from '../../lib/spots';
import { takingTurns, type InTurn } from '../../lib/turns';
import { savedChanged } from '../../offline/cache';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppState, Thunk } from '../../store/types';

const isSaved = (state: AppState, spotId: string) => state.cache.saved[spotId]?.value ?? false;

function toggleSaved(spotId: string, inTurn: InTurn): Thunk {
  return async (dispatch, getState, { stamp }) => {
    const show = (saved: boolean) => dispatch(savedChanged({ id: spotId, saved, at: stamp() }));
    await inTurn(async () => {
      const saved = !isSaved(getState(), spotId);
      show(saved);
      const request = spotsApi.endpoints.setSaved.initiate({ spotId, saved }, { track: false });
      const { error } = await dispatch(request);
      // Shown again, to outrank any reply that was asked for in the meantime.
      show(error ? !saved : saved);
      if (error) throw error;
    });
  };
}

/** The change shows at once, and is taken back if the server cannot be told. */
export function useSaveToggle(spotId: string) {
  const dispatch = useAppDispatch();
  const [inTurn] = useState(takingTurns);
  const saved = useAppSelector(state => isSaved(state, spotId));
  return { saved, toggle: () => dispatch(toggleSaved(spotId, inTurn)) };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { MINUTE_MS } from '@tidyround/core';
import type { Job } from './jobs';
import type { AppState, Thunk } from './types';

const FIRST_RECHECK_MS = 2000;

type Connection = 'unknown' | 'online' | 'offline';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: 'unknown' as Connection,
  reducers: {
    connectionChanged: (_, { payload }: PayloadAction<boolean>): Connection =>
      payload ? 'online' : 'offline',
  },
});

export const { connectionChanged } = connectionSlice.actions;

/** True once the server has answered, which background work waits for. */
export const selectReachable = (state: AppState) => state.connection === 'online';

/** One request proves little, so the health check settles any that goes against what is known. */
export function noteExchange(answered: boolean): Thunk<void> {
  return (_, getState, { client }) => {
    if (answered !== selectReachable(getState())) void client.isServerUp();
  };
}

export const followConnection: Job = tools => {
  const { dispatch, client, connectivity, lifecycle, watch, after, onStop } = tools;
  let stopRechecking: (() => void) | null = null;

  // The system reports nothing when a weak signal recovers or the server comes back.
  function recheck(delayMs: number) {
    stopRechecking = after(delayMs, () => {
      recheck(Math.min(delayMs * 2, MINUTE_MS / 2));
      void client.isServerUp();
    });
  }

  const stopListening = setupListeners(dispatch, (_, { onFocus, onOnline }) => {
    watch(
      state => state.connection === 'offline',
      offline => {
        if (offline) return recheck(FIRST_RECHECK_MS);
        if (!stopRechecking) return;
        stopRechecking();
        dispatch(onOnline());
      },
    );
    return lifecycle.onForeground(() => {
      void client.isServerUp();
      dispatch(onFocus());
    });
  });
  onStop(stopListening);
  onStop(
    connectivity.onChange(connected =>
      connected ? client.isServerUp() : dispatch(connectionChanged(false)),
    ),
  );
};

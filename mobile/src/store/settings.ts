import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { idSchema, locationModeSchema, regionIdSchema } from '@tidyround/core';
import { z } from 'zod';
import { api } from '../lib/api';
import { recordFormat } from '../lib/records';
import { oneAtATime } from '../lib/turns';
import { accountClosed, accountOpened } from './account';
import { selectReachable } from './connection';
import type { Job } from './jobs';
import type { Thunk } from './types';

const settingsSchema = z.object({
  adult_confirmed: z.boolean(),
  setup_done: z.boolean(),
  location_mode: locationModeSchema,
  region_id: regionIdSchema.nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  location_refused: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const storedSchema = settingsSchema.extend({
  /** Whose choices these are. It outlasts an expired sign-in. */
  account_id: idSchema.nullable(),
  /** The server has yet to hear of the region or the location mode. */
  unsynced: z.boolean(),
});
type StoredSettings = z.infer<typeof storedSchema>;

export const SETTINGS_KEY = 'settings';
export const settingsFormat = recordFormat(storedSchema);

export const DEFAULT_SETTINGS: StoredSettings = {
  adult_confirmed: false,
  setup_done: false,
  location_mode: 'manual',
  region_id: null,
  theme: 'system',
  location_refused: false,
  account_id: null,
  unsynced: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<StoredSettings>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountOpened, (state, { payload: { profile } }) =>
        state.account_id === profile.id
          ? state
          : {
              ...DEFAULT_SETTINGS,
              theme: state.theme,
              account_id: profile.id,
              adult_confirmed: true,
              setup_done: profile.region_id !== null,
              location_mode: profile.location_mode,
              region_id: profile.region_id,
            },
      )
      .addCase(accountClosed, (state, { payload }) =>
        payload.expired ? state : { ...DEFAULT_SETTINGS, theme: state.theme },
      ),
});

export const { settingsChanged } = settingsSlice.actions;

function agreeOnProfile(one: Settings, other: Settings): boolean {
  return one.region_id === other.region_id && one.location_mode === other.location_mode;
}

export function changeSettings(changes: Partial<Settings>): Thunk<void> {
  return (dispatch, getState) => {
    const before = getState().settings;
    const unsynced = before.unsynced || !agreeOnProfile(before, { ...before, ...changes });
    dispatch(settingsChanged({ ...changes, unsynced }));
  };
}

export const storeSettings: Job = ({ watch, storage, inTurn }) =>
  watch(
    state => state.settings,
    settings =>
      inTurn(() => storage.set(SETTINGS_KEY, settingsFormat.encode(settings))).catch(() => {}),
  );

export const syncSettings: Job = ({ dispatch, getState, client, lifecycle, watch, onStop }) => {
  const sync = oneAtATime(async () => {
    const sent = getState().settings;
    if (!sent.unsynced || !selectReachable(getState())) return;
    const data = { region_id: sent.region_id, location_mode: sent.location_mode };
    const reply = await client.request({ method: 'patch', url: '/me', data }).catch(() => null);
    if (!reply || !agreeOnProfile(sent, getState().settings)) return;
    dispatch(settingsChanged({ unsynced: false }));
    dispatch(api.util.invalidateTags(['Me']));
  });
  watch(state => selectReachable(state) && state.settings, sync);
  onStop(lifecycle.onForeground(sync));
};

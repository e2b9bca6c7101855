import type { Profile, Tokens } from '@tidyround/core';
import { PROFILE_KEY, profileFormat, storageOf } from '../../src/store/account';
import { keepCredentials } from '../../src/store/credentials';
import {
  DEFAULT_SETTINGS,
  SETTINGS_KEY,
  settingsFormat,
  type Settings,
} from '../../src/store/settings';
import type { DataServices } from '../../src/store/types';

/** Leaves a device as signing in and finishing Setup would. */
export async function signInDevice(
  { storage, vault }: Pick<DataServices, 'storage' | 'vault'>,
  { tokens, profile }: { tokens: Tokens; profile: Profile },
  settings: Partial<Settings> = {},
) {
  await keepCredentials(vault).replace({ ...tokens, account_id: profile.id });
  await storageOf(storage, profile.id).set(PROFILE_KEY, profileFormat.encode(profile));
  await storage.set(
    SETTINGS_KEY,
    settingsFormat.encode({
      ...DEFAULT_SETTINGS,
      account_id: profile.id,
      adult_confirmed: true,
      setup_done: true,
      region_id: profile.region_id,
      ...settings,
    }),
  );
}

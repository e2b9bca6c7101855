import type { KeyValueStorage, TokenVault } from '../../../mobile/src/device/storage';
import { STORAGE_PREFIX, VAULT_KEY } from './keys';

export const storage: KeyValueStorage = {
  get: async key => localStorage.getItem(STORAGE_PREFIX + key),
  set: async (key, value) => localStorage.setItem(STORAGE_PREFIX + key, value),
  remove: async key => localStorage.removeItem(STORAGE_PREFIX + key),
  keys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(STORAGE_PREFIX))
      .map(key => key.slice(STORAGE_PREFIX.length)),
};

export const vault: TokenVault = {
  read: async () => localStorage.getItem(VAULT_KEY),
  write: async secret => localStorage.setItem(VAULT_KEY, secret),
  clear: async () => localStorage.removeItem(VAULT_KEY),
};

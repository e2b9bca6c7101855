/** Where the pretend phone keeps things in `localStorage`. */
export const CONTROLS_KEY = 'device';
export const VAULT_KEY = 'vault';
export const STORAGE_PREFIX = 'storage:';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

// The library's default export is its old store, which Android limits to 6 MB.
const database = createAsyncStorage('tidyround');

export const storage: KeyValueStorage = {
  get: key => database.getItem(key),
  set: (key, value) => database.setItem(key, value),
  remove: key => database.removeItem(key),
  keys: () => database.getAllKeys(),
};

import * as Keychain from 'react-native-keychain';
import { storage } from '../../src/device/native/storage';
import { vault } from '../../src/device/native/vault';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: (_name, items = new Map()) => ({
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
    getAllKeys: async () => [...items.keys()],
  }),
}));

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
  };
});

test('the store keeps, lists and removes values', async () => {
  await storage.set('settings', '{}');
  await storage.set('outbox', '[]');
  await storage.remove('settings');
  expect(await storage.keys()).toEqual(['outbox']);
  expect([await storage.get('outbox'), await storage.get('settings')]).toEqual(['[]', null]);
});

test('the secret stays on this phone, and reading it needs no fingerprint', async () => {
  expect(await vault.read()).toBeNull();
  await vault.write('secret');
  expect(await vault.read()).toBe('secret');
  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  await vault.clear();
  expect(await vault.read()).toBeNull();
});

test('a secret that the keychain turns down is an error', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(vault.write('secret')).rejects.toThrow('did not store');
});

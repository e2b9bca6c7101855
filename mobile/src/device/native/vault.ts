import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenVault } from '../storage';

const service = 'app.tidyround.sign-in';

export const vault: TokenVault = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async write(secret) {
    const stored = await setGenericPassword('tokens', secret, {
      service,
      // Never restored to another phone, and still readable while a locked phone finishes sending.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the sign-in');
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};

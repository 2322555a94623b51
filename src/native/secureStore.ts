import * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../shared/device';

const ACCOUNT_NAME = 'klaxa';

export function createSecureStore(): SecureStore {
  return {
    readSecret: async key => {
      const credentials = await Keychain.getGenericPassword({ service: key });
      return credentials ? credentials.password : undefined;
    },
    writeSecret: async (key, value) => {
      // The connection needs the token while the phone is locked, with no prompt.
      const result = await Keychain.setGenericPassword(ACCOUNT_NAME, value, {
        service: key,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store key "${key}"`);
    },
    deleteSecret: async key => {
      await Keychain.resetGenericPassword({ service: key });
    },
  };
}

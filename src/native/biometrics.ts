import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type { BiometricPrompt, Biometrics } from '../shared/device';

const GATE_SERVICE = 'biometric-gate';

async function isAvailable(): Promise<boolean> {
  return (await Keychain.getSupportedBiometryType()) !== null;
}

/** The keychain has no call that only authenticates, so this uses an item that biometrics protect. */
async function accessProtectedItem({ title, cancelLabel }: BiometricPrompt): Promise<boolean> {
  const options = {
    service: GATE_SERVICE,
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
  // A change of the enrolled biometrics invalidates an existing item.
  await Keychain.resetGenericPassword({ service: GATE_SERVICE });
  const result = await Keychain.setGenericPassword(GATE_SERVICE, GATE_SERVICE, {
    ...options,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM,
  });
  if (!result) return false;

  // Android prompts on the write, but silently selects unprotected storage without a strong
  // biometric. iOS prompts on the read.
  if (Platform.OS === 'android') return result.storage === Keychain.STORAGE_TYPE.AES_GCM;
  return (await Keychain.getGenericPassword(options)) !== false;
}

export function createBiometrics(): Biometrics {
  return {
    isAvailable,
    // A cancelled or failed prompt rejects.
    verifyUser: async prompt =>
      (await isAvailable()) && accessProtectedItem(prompt).catch(() => false),
  };
}

import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import type { SecureStore } from '../../../shared/device';

const SALT_BYTE_COUNT = 16;

const getVerifierKey = (systemId: string) => `pin-verifier.${systemId}`;

// No hash is slow enough to protect a million candidates; the secure store is the barrier.
function hashPin(pin: string, saltHex: string): string {
  return bytesToHex(hmac(sha256, hexToBytes(saltHex), Uint8Array.from(pin, Number)));
}

export function writePinVerifier(secureStore: SecureStore, systemId: string, pin: string) {
  const saltHex = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  return secureStore.writeSecret(getVerifierKey(systemId), `${saltHex}:${hashPin(pin, saltHex)}`);
}

export function deletePinVerifier(secureStore: SecureStore, systemId: string) {
  return secureStore.deleteSecret(getVerifierKey(systemId));
}

export async function isPinCorrect(secureStore: SecureStore, systemId: string, pin: string) {
  const [saltHex, hash] =
    (await secureStore.readSecret(getVerifierKey(systemId)))?.split(':') ?? [];
  if (!saltHex) throw new Error(`No PIN verifier is stored for systemId ${systemId}`);
  return hashPin(pin, saltHex) === hash;
}

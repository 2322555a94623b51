import { readFile } from 'node:fs/promises';
import {
  compactVerify,
  decodeJwt,
  exportPKCS8,
  exportSPKI,
  generateKeyPair,
  importPKCS8,
  importSPKI,
  SignJWT,
  type CryptoKey,
} from 'jose';
import { z } from 'zod';
import { getErrorMessage } from '../lib/errors.js';

const ALGORITHM = 'EdDSA';
export const DAY_MS = 24 * 3600 * 1000;

export interface Licence {
  organisation: string;
  expiresAt: Date;
  deviceLimit: number;
  graceDays: number;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  deviceLimit: z.int().min(1),
  graceDays: z.int().min(0),
});

export async function generateLicenceKeys(): Promise<{ privateKey: string; publicKey: string }> {
  const { privateKey, publicKey } = await generateKeyPair(ALGORITHM, { extractable: true });
  return { privateKey: await exportPKCS8(privateKey), publicKey: await exportSPKI(publicKey) };
}

export async function readPublicKey(path: string): Promise<CryptoKey> {
  try {
    return await importSPKI((await readFile(path, 'utf8')).trim(), ALGORITHM);
  } catch (cause) {
    const reason = getErrorMessage(cause);
    throw new Error(`LICENCE_PUBLIC_KEY_FILE: no Ed25519 public key in ${path}: ${reason}`, {
      cause,
    });
  }
}

export async function issueLicence(licence: Licence, privateKeyPem: string): Promise<string> {
  const { organisation, expiresAt, deviceLimit, graceDays } = licence;
  return new SignJWT({ deviceLimit, graceDays })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(organisation)
    .setIssuedAt()
    .setExpirationTime(expiresAt)
    .sign(await importPKCS8(privateKeyPem.trim(), ALGORITHM));
}

/** Checks the signature only. Expiry is checked against the database clock by `isLicenceValid`. */
export async function verifyLicence(
  token: string,
  publicKey: CryptoKey,
): Promise<Licence | undefined> {
  const [signature] = await Promise.allSettled([
    compactVerify(token, publicKey, { algorithms: [ALGORITHM] }),
  ]);
  if (signature.status === 'rejected') return undefined;
  const { sub, exp, ...limits } = claimsSchema.parse(decodeJwt(token));
  return { organisation: sub, expiresAt: new Date(exp * 1000), ...limits };
}

export function isLicenceValid(licence: Licence, now: Date): boolean {
  return now.getTime() < licence.expiresAt.getTime() + licence.graceDays * DAY_MS;
}

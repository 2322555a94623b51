import { randomInt } from 'node:crypto';
import { queryOne, queryRows, type Queryable, type Transaction } from '../db/database.js';
import type { Schemas } from '../api/types.js';
import type { ClientOrigin } from '../http/clientOrigin.js';
import { Problem } from '../http/problem.js';
import { getSubscriberPrefix, isInNetworks } from '../lib/networks.js';
import type { ServerContext } from '../serverModule.js';
import { hashSecret } from './secrets.js';
import { runThrottled } from './throttling.js';
import { normaliseUsername } from './users.js';

/** Crockford's base 32, which omits the letters that resemble digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_COUNT = 3;
const CODE_GROUP_LENGTH = 4;

function hashCode(code: string): Buffer {
  const characters = code.normalize('NFKC').toUpperCase();
  return hashSecret(
    characters
      .replace(/[^0-9A-Z]/g, '')
      .replaceAll('O', '0')
      .replace(/[IL]/g, '1'),
  );
}

function generateCodeGroup(): string {
  const pickCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_GROUP_LENGTH }, pickCharacter).join('');
}

function createInvalidCodeProblem(): Problem {
  const detail = 'enrolmentCode is unknown, used, expired or issued for another user';
  return new Problem(403, 'enrolmentCodeInvalid', detail);
}

export async function createEnrolmentCode(
  db: Queryable,
  userId: string,
  lifetimeHours: number,
): Promise<{ code: string; expiresAt: Date }> {
  const code = Array.from({ length: CODE_GROUP_COUNT }, generateCodeGroup).join('-');
  const { expiresAt } = await queryOne<{ expiresAt: Date }>(
    db,
    `INSERT INTO enrolment_codes (code_hash, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(hours => $3)) RETURNING expires_at AS "expiresAt"`,
    [hashCode(code), userId, lifetimeHours],
  );
  return { code, expiresAt };
}

/** A guest's sign-in enrols the device for that guest only, and a disabled user's for nobody. */
async function isDeviceEnrolled(db: Queryable, deviceId: string, username: string) {
  const rows = await queryRows(
    db,
    `SELECT FROM sessions JOIN users ON users.id = user_id
     WHERE device_id = $1 AND expires_at > now() AND disabled_at IS NULL
       AND (guest_expires_at IS NULL OR username = $2) LIMIT 1`,
    [deviceId, username],
  );
  return rows.length > 0;
}

/**
 * Throws unless the device may attempt a sign-in, and returns the code that the sign-in must
 * consume, if any. It precedes the PIN check, so that an unenrolled device can neither test a PIN
 * nor cause the throttling of an account.
 */
export async function checkEnrolment(
  { db, site }: ServerContext,
  request: Schemas['SignInRequest'],
  { address, isUntrustedProxy }: ClientOrigin,
): Promise<string | undefined> {
  if (!isUntrustedProxy && isInNetworks(address, site.current.networks)) return undefined;
  const username = normaliseUsername(request.username);
  if (await isDeviceEnrolled(db, request.deviceId, username)) return undefined;

  const code = request.enrolmentCode;
  if (!code) {
    const detail = "A device's first sign-in needs one of the site's networks or an enrolmentCode";
    throw new Problem(403, 'enrolmentRequired', detail);
  }
  const throttleKey = `enrolment:${getSubscriberPrefix(address)}`;
  const match = await runThrottled(db, throttleKey, async transaction => {
    const rows = await queryRows(
      transaction,
      `SELECT FROM enrolment_codes JOIN users ON users.id = user_id
       WHERE code_hash = $1 AND username = $2 AND expires_at > now()`,
      [hashCode(code), username],
    );
    return rows[0];
  });
  if (!match) throw createInvalidCodeProblem();
  return code;
}

/** Throws if a concurrent sign-in has consumed `code`. */
export async function consumeEnrolmentCode(transaction: Transaction, code: string): Promise<void> {
  const statement = 'DELETE FROM enrolment_codes WHERE code_hash = $1';
  const { rowCount } = await transaction.query(statement, [hashCode(code)]);
  if (rowCount === 0) throw createInvalidCodeProblem();
}

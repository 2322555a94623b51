import { verify } from '@node-rs/argon2';
import type { Schemas } from '../api/types.js';
import { runTransaction } from '../db/database.js';
import type { ClientOrigin } from '../http/clientOrigin.js';
import { Problem } from '../http/problem.js';
import { setDuty, withdrawAcknowledgements } from '../presence/duty.js';
import type { ServerContext } from '../serverModule.js';
import { checkEnrolment, consumeEnrolmentCode } from './enrolment.js';
import { getSystemProfile } from './profiles.js';
import {
  createSession,
  hasSessionInUse,
  isDeviceAllowed,
  revokeSessions,
  type Session,
} from './sessions.js';
import {
  assertNotThrottled,
  getThrottleKeys,
  recordAttempt,
  type ThrottleKeys,
} from './throttling.js';
import { findEnabledUser, hashPin } from './users.js';

async function verifyCredentials(
  { db }: ServerContext,
  { username, pin }: Schemas['SignInRequest'],
  keys: ThrottleKeys,
): Promise<Schemas['UserProfile']> {
  const user = await findEnabledUser(db, username);
  // An unknown username costs one hash too, so that the response time does not reveal it.
  const isMatch = user ? await verify(user.pinHash, pin) : await hashPin(pin).then(() => false);
  await recordAttempt(db, keys, isMatch);
  if (!user || !isMatch) throw new Problem(401, 'wrongCredentials', 'Wrong username or PIN');
  return user.profile;
}

export async function signIn(
  context: ServerContext,
  request: Schemas['SignInRequest'],
  origin: ClientOrigin,
): Promise<Schemas['SignInSuccess'] | Schemas['SignInLicenceRefusal']> {
  const { db, licence, alarms } = context;
  if (!(await licence.refresh()) || !licence.current) return { licenceValid: false };
  const { deviceLimit } = licence.current;
  const keys = getThrottleKeys(request.username, origin.address);
  await assertNotThrottled(db, keys);
  const enrolmentCode = await checkEnrolment(context, request, origin);
  const user = await verifyCredentials(context, request, keys);

  const { token, expiresAt } = await runTransaction(db, async transaction => {
    if (enrolmentCode) await consumeEnrolmentCode(transaction, enrolmentCode);
    await setDuty(transaction, alarms, user.id, true);
    if (!(await isDeviceAllowed(transaction, request.deviceId, deviceLimit))) {
      throw new Problem(403, 'deviceLimitReached', `The licence allows ${deviceLimit} devices`);
    }
    return createSession(transaction, user.id, request);
  });
  return {
    licenceValid: true,
    token,
    expiresAt: expiresAt.toISOString(),
    user: { ...user, isOnDuty: true },
    system: getSystemProfile(context),
  };
}

/** The user stays on duty only if another of their devices is in use. */
export function signOut({ db, alarms }: ServerContext, session: Session): Promise<void> {
  const { userId, deviceId } = session;
  return runTransaction(db, async transaction => {
    await revokeSessions(transaction, userId, deviceId);
    if (await hasSessionInUse(transaction, userId)) {
      await withdrawAcknowledgements(transaction, alarms, userId);
    } else {
      await setDuty(transaction, alarms, userId, false);
    }
  });
}

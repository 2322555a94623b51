import { verify } from '@node-rs/argon2';
import type { Schemas } from '../api/types.js';
import { queryOne, runTransaction, type Database } from '../db/database.js';
import type { ClientOrigin } from '../http/clientOrigin.js';
import { Problem } from '../http/problem.js';
import { publishMessage } from '../realtime/topics.js';
import type { Session } from './sessions.js';
import { assertNotThrottled, getThrottleKeys, recordAttempt } from './throttling.js';
import { hashPin, userTopic } from './users.js';

const createWrongPinProblem = () => new Problem(403, 'wrongCredentials', 'currentPin is wrong');

/** Revokes the user's other sessions, because each phone verifies the old PIN offline. */
export async function changePin(
  db: Database,
  { id: sessionId, userId }: Session,
  { currentPin, newPin }: Schemas['PinChange'],
  origin: ClientOrigin,
): Promise<void> {
  const { username, pinHash } = await queryOne<{ username: string; pinHash: string }>(
    db,
    'SELECT username, pin_hash AS "pinHash" FROM users WHERE id = $1',
    [userId],
  );
  const keys = getThrottleKeys(username, origin.address);
  await assertNotThrottled(db, keys);
  const isMatch = await verify(pinHash, currentPin);
  await recordAttempt(db, keys, isMatch);
  if (!isMatch) throw createWrongPinProblem();

  const newPinHash = await hashPin(newPin);
  await runTransaction(db, async transaction => {
    // The comparison keeps a reset by an administrator that committed meanwhile.
    const { rowCount } = await transaction.query(
      'UPDATE users SET pin_hash = $3 WHERE id = $1 AND pin_hash = $2',
      [userId, pinHash, newPinHash],
    );
    if (rowCount === 0) throw createWrongPinProblem();
    await transaction.query(
      'UPDATE sessions SET revoked_at = now() WHERE user_id = $1 AND id <> $2 AND revoked_at IS NULL',
      [userId, sessionId],
    );
    await publishMessage(transaction, userTopic, userId);
  });
}

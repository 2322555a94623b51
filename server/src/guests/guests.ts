import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { revokeSessions } from '../auth/sessions.js';
import { hashPin, insertUser } from '../auth/users.js';
import { queryRows, runTransaction, type Database, type Transaction } from '../db/database.js';
import type { ServerContext, ServerModule } from '../serverModule.js';

const MAX_STAY_HOURS = 90 * 24;

export const newGuestSchema = z.object({
  name: z.string().trim().min(1).max(200),
  hours: z.coerce.number().int().min(1).max(MAX_STAY_HOURS),
});

export interface GuestCredentials {
  username: string;
  pin: string;
  expiresAt: Date;
}

function generateDigits(): string {
  return String(randomInt(100_000, 1_000_000));
}

/** Creates an account with generated credentials, which can use only the baby phone. */
export async function createGuest(
  db: Database,
  { name, hours }: z.output<typeof newGuestSchema>,
): Promise<GuestCredentials> {
  const username = `guest-${generateDigits()}`;
  const pin = generateDigits();
  const pinHash = await hashPin(pin);
  return runTransaction(db, async transaction => {
    const { id } = await insertUser(transaction, { username, name, pinHash, groupNames: [] });
    const expiresAt = new Date(transaction.now.getTime() + hours * 3_600_000);
    await transaction.query('UPDATE users SET guest_expires_at = $2 WHERE id = $1', [
      id,
      expiresAt,
    ]);
    return { username, pin, expiresAt };
  });
}

async function disableExpiredGuests(transaction: Transaction): Promise<void> {
  const guests = await queryRows<{ id: string }>(
    transaction,
    `UPDATE users SET disabled_at = now(), is_on_duty = false WHERE id IN (
       SELECT id FROM users WHERE guest_expires_at <= now() AND disabled_at IS NULL
       FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id`,
  );
  for (const { id } of guests) await revokeSessions(transaction, id);
}

export function createGuestModule({ db }: ServerContext): ServerModule {
  const run = () => runTransaction(db, disableExpiredGuests);
  return { deadlineJobs: [{ name: 'disable expired guests', intervalMs: 1000, run }] };
}

import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { hashPin, insertUser } from '../auth/users.js';
import { runTransaction, type Database } from '../db/database.js';

const MAX_LIFETIME_HOURS = 90 * 24;

export const newGuestSchema = z.object({
  name: z.string().trim().min(1).max(200),
  hours: z.coerce.number().int().min(1).max(MAX_LIFETIME_HOURS),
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

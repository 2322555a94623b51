import { revokeSessions } from '../auth/sessions.js';
import { queryRows, runTransaction, type Transaction } from '../db/database.js';
import type { ServerContext, ServerModule } from '../serverModule.js';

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

import { queryRows, runTransaction, type Transaction } from '../db/database.js';
import { setDuty } from '../presence/duty.js';
import type { ServerContext, ServerModule } from '../serverModule.js';

/**
 * Applies the CLI's account changes to active alarms. A server does this, because the alarm
 * listeners, such as webhooks, exist only there.
 */
export function createStaffModule({ db, alarms }: ServerContext): ServerModule {
  async function reviewNextUser(transaction: Transaction): Promise<boolean> {
    const [user] = await queryRows<{ id: string; isOnDuty: boolean }>(
      transaction,
      `UPDATE users SET is_duty_review_due = false
       WHERE id = (SELECT id FROM users WHERE is_duty_review_due LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING id,
         is_on_duty AND EXISTS (SELECT FROM live_sessions WHERE user_id = users.id) AS "isOnDuty"`,
    );
    if (user) await setDuty(transaction, alarms, user.id, user.isOnDuty);
    return user !== undefined;
  }

  const run = () => runTransaction(db, reviewNextUser);
  return { deadlineJobs: [{ name: 'duty review', intervalMs: 1000, run }] };
}

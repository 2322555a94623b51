import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import { sanitiseText } from '../lib/text.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Stores a plain-text mail. It is sent after the commit, and retried until SMTP accepts it. */
export async function enqueueMail(transaction: Transaction, mail: Mail): Promise<void> {
  await transaction.query(
    'INSERT INTO mail_outbox (recipient, subject, body) VALUES ($1, $2, $3)',
    [mail.to, sanitiseText(mail.subject).replace(/\s+/g, ' '), sanitiseText(mail.text)],
  );
}

/** Claims a due mail by scheduling its retry, so that no lock is held while SMTP runs. */
export async function claimDueMail(db: Queryable): Promise<(Mail & { id: string }) | undefined> {
  const [mail] = await queryRows<Mail & { id: string }>(
    db,
    `UPDATE mail_outbox SET attempt_count = attempt_count + 1,
       next_attempt_at = now() + interval '1 minute' * power(2, least(attempt_count, 6))
     WHERE id = (
       SELECT id FROM mail_outbox WHERE sent_at IS NULL AND next_attempt_at <= now()
       ORDER BY next_attempt_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id, recipient AS "to", subject, body AS text`,
  );
  return mail;
}

export async function markMailSent(db: Queryable, id: string): Promise<void> {
  await db.query('UPDATE mail_outbox SET sent_at = now() WHERE id = $1', [id]);
}

import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { queryOne, runTransaction } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { enqueueMail } from '../src/mail/outbox.js';
import { createTestSystem } from './support/testSystem.js';

const MAIL = { to: 'duty@hospital.example', subject: 'Fire', text: 'Ward 3' };

/** Starts a system whose SMTP server records each message and refuses the first `refusalCount`. */
async function createMailSystem({ refusalCount = 0 } = {}) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    onData(stream, _session, callback) {
      void text(stream).then(message =>
        callback(messages.push(message) <= refusalCount ? new Error('Mailbox busy') : null),
      );
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtpServer.close(resolve)));
  const { port } = z.object({ port: z.number() }).parse(listener.address());
  const environment = { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'klaxa@hospital.example' };
  const system = await createTestSystem({ environment, logger: createLogger('silent') });
  return { system, messages };
}

describe('mail outbox', () => {
  it('retries a refused mail', async () => {
    const { system, messages } = await createMailSystem({ refusalCount: 1 });

    await runTransaction(system.db, transaction => enqueueMail(transaction, MAIL));
    await expect.poll(() => messages).toHaveLength(1);
    await system.db.query('UPDATE mail_outbox SET next_attempt_at = now()');

    const statement = 'SELECT attempt_count, sent_at IS NOT NULL AS is_sent FROM mail_outbox';
    await expect
      .poll(() => queryOne(system.db, statement))
      .toEqual({ attempt_count: 2, is_sent: true });
  });

  it('keeps a subject with line breaks in one header', async () => {
    const { system, messages } = await createMailSystem();
    const mail = { ...MAIL, subject: 'Fire\r\nBcc: other' };

    await runTransaction(system.db, transaction => enqueueMail(transaction, mail));

    await expect
      .poll(() => messages)
      .toEqual([expect.stringContaining('Subject: Fire Bcc: other\r\n')]);
  });
});

import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { queryOne, runTransaction } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { enqueueMail } from '../src/mail/outbox.js';
import { createTestSystem } from './support/testSystem.js';

describe('mail outbox', () => {
  it('retries a refused mail, and keeps a subject with line breaks in one header', async () => {
    const messages: string[] = [];
    const smtpServer = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      onData(stream, _session, callback) {
        void text(stream).then(message =>
          callback(messages.push(message) === 1 ? new Error('Mailbox busy') : null),
        );
      },
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => new Promise<void>(resolve => smtpServer.close(resolve)));
    const { port } = z.object({ port: z.number() }).parse(listener.address());
    const environment = {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'klaxa@hospital.example',
    };
    const system = await createTestSystem({ environment, logger: createLogger('silent') });
    const mail = { to: 'duty@hospital.example', subject: 'Fire\r\nBcc: other', text: 'Ward 3' };

    await runTransaction(system.db, transaction => enqueueMail(transaction, mail));
    await expect.poll(() => messages).toHaveLength(1);
    await system.db.query('UPDATE mail_outbox SET next_attempt_at = now()');

    const statement = 'SELECT attempt_count, sent_at IS NOT NULL AS is_sent FROM mail_outbox';
    await expect
      .poll(() => queryOne(system.db, statement))
      .toEqual({ attempt_count: 2, is_sent: true });
    expect(messages[1]).toContain('Subject: Fire Bcc: other\r\n');
  });
});

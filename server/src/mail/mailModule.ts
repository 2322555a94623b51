import { createTransport } from 'nodemailer';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { claimDueMail, markMailSent } from './outbox.js';

const SMTP_TIMEOUT_MS = 10_000;

export function createMailModule({ config, db, logger }: ServerContext): ServerModule {
  if (!config.SMTP_URL) {
    return { start: () => logger.warn('SMTP_URL is not set; mail stays in the outbox') };
  }
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendDueMail(): Promise<boolean> {
    const dueMail = await claimDueMail(db);
    if (!dueMail) return false;
    const { id, ...mail } = dueMail;
    // A fixed Message-ID lets the receiver discard the duplicate of a retried mail.
    await transport.sendMail({ ...mail, from: config.MAIL_FROM, messageId: `<${id}@klaxa>` });
    await markMailSent(db, id);
    return true;
  }

  return {
    deadlineJobs: [{ name: 'mail', intervalMs: 1000, run: sendDueMail }],
    stop: () => transport.close(),
  };
}

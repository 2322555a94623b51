import type { AlarmRecord } from '../alarms/alarmRecord.js';
import { lockDueAlarms } from '../alarms/alarmRepository.js';
import { runTransaction, type Transaction } from '../db/database.js';
import { enqueueMail, type Mail } from '../mail/outbox.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { handleDeadline } from './escalation.js';

const BATCH_SIZE = 100;

function composeUnansweredMail(siteName: string, to: string, alarm: AlarmRecord): Mail {
  return {
    to,
    subject: `${siteName}: unanswered ${alarm.type} alarm, priority ${alarm.priority}`,
    text: [
      'This alarm has passed every escalation step without enough responders.',
      'Klaxa keeps signalling it until it is answered or cleared.',
      '',
      `Message: ${alarm.message}`,
      `Location: ${alarm.location}`,
      `Source: ${alarm.source}`,
      `Raised: ${alarm.createdAt}`,
      `Groups alerted: ${alarm.groupNames.join(', ')}`,
      `Responders: ${alarm.acknowledgedIds.length} of ${alarm.requiredResponderCount}`,
      `Alarm ID: ${alarm.id}`,
    ].join('\n'),
  };
}

export function createEscalationModule({ db, alarms, site }: ServerContext): ServerModule {
  alarms.addListener(async (transaction, { alarm, entry }) => {
    const { name, contactEmail } = site.current;
    const isFirstRepeat = entry.cause === 'policyRepeated' && alarm.policyRepeatCount === 1;
    // An alarm for named users only, such as a baby phone alert, is not the site's concern.
    if (isFirstRepeat && contactEmail && alarm.groupNames.length > 0) {
      await enqueueMail(transaction, composeUnansweredMail(name, contactEmail, alarm));
    }
  });

  async function handleDueAlarms(transaction: Transaction): Promise<boolean> {
    const records = await lockDueAlarms(transaction, BATCH_SIZE);
    await alarms.changeLocked(transaction, records, handleDeadline);
    return records.length === BATCH_SIZE;
  }

  return {
    deadlineJobs: [{ name: 'alarm deadlines', run: () => runTransaction(db, handleDueAlarms) }],
  };
}

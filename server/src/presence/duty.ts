import { lockActiveAlarmsOfGroups, lockActiveAlarmsOfUsers } from '../alarms/alarmRepository.js';
import type { AlarmService } from '../alarms/alarmService.js';
import { withdrawAcknowledgement } from '../alarms/responses.js';
import { userTopic } from '../auth/users.js';
import { queryOne, type Transaction } from '../db/database.js';
import { addRecipients, skipUnattendedSteps } from '../escalation/escalation.js';
import { publishMessage } from '../realtime/topics.js';

/** Coming on duty joins the active alarms of the user's groups. Going off duty withdraws. */
export async function setDuty(
  transaction: Transaction,
  alarms: AlarmService,
  userId: string,
  isOnDuty: boolean,
): Promise<void> {
  const { groupNames } = await queryOne<{ groupNames: string[] }>(
    transaction,
    'UPDATE users SET is_on_duty = $2 WHERE id = $1 RETURNING group_names AS "groupNames"',
    [userId, isOnDuty],
  );
  if (isOnDuty) {
    const records = await lockActiveAlarmsOfGroups(transaction, groupNames, userId);
    await alarms.changeLocked(transaction, records, change => addRecipients(change, [userId]));
  } else {
    await withdrawAcknowledgements(transaction, alarms, userId);
  }
  await publishMessage(transaction, userTopic, userId);
}

export async function withdrawAcknowledgements(
  transaction: Transaction,
  alarms: AlarmService,
  userId: string,
): Promise<void> {
  const records = await lockActiveAlarmsOfUsers(transaction, [userId]);
  await alarms.changeLocked(transaction, records, change => {
    withdrawAcknowledgement(change, { userId });
    skipUnattendedSteps(change);
  });
}

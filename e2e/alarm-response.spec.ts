import { getTestLogin } from '../dev/installation';
import {
  advanceAlarmDeadline,
  expect,
  getTimelineEntries,
  ROUTINE_CALL,
  SAMPLE_ALARMS,
  test,
} from './support';

const { message } = ROUTINE_CALL;

test("an acknowledgement shows on a second user's screen", async ({ installation, openPhone }) => {
  const responder = await openPhone('m.keller');
  const colleague = await openPhone('b.okafor');
  await installation.raiseAlarm(ROUTINE_CALL);

  await responder.getRow(message).click();
  await responder.press('Acknowledge');

  await expect(colleague.getRow(message)).toContainText('Mia Keller');
});

test('acceptance check 5: a nurse call that is unanswered for 60 s escalates', async ({
  installation,
  openPhone,
  connectColleague,
}) => {
  const phone = await openPhone('m.keller');
  await connectColleague('s.lindqvist');
  const alarm = await installation.raiseAlarm(ROUTINE_CALL);
  await expect(phone.getRow(message)).toContainText('Escalates in');

  await advanceAlarmDeadline(installation, alarm.id, 60);

  await expect(phone.getRow(message)).toContainText('Escalated');
});

test('a rejection shows its reason in the timeline', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(message).click();

  await phone.press('Reject');
  await phone.getField('Reason (optional)').fill('With <b>another</b> patient');
  await phone.press('Reject');

  await expect(phone.getText(/Mia Keller rejected: With <b>another<\/b> patient$/)).toBeVisible();
});

test('an alarm that everyone rejected needs an answer again when its policy repeats', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(message).click();
  await phone.press('Reject');
  await expect(phone.getField('Reason (optional)')).toBeVisible();
  await phone.press('Reject');
  await expect.poll(() => getTimelineEntries(installation, alarm.id, 'rejected')).toHaveLength(1);
  await expect(phone.getButton('Reject')).toHaveCount(0);

  await advanceAlarmDeadline(installation, alarm.id, 60);

  await expect(phone.getButton('Reject')).toBeVisible();
});

test('a withdrawal returns the alarm to the colleagues', async ({ installation, openPhone }) => {
  const responder = await openPhone('m.keller');
  const colleague = await openPhone('b.okafor');
  await installation.raiseAlarm(ROUTINE_CALL);
  await responder.getRow(message).click();
  await responder.press('Acknowledge');
  await expect(colleague.getRow(message)).toContainText('Mia Keller');

  await responder.press('Withdraw');
  await responder.press('Withdraw');

  await expect(colleague.getRow(message)).toContainText(/Escalate/);
});

test('a request for help reaches the next group', async ({ installation, openPhone }) => {
  const responder = await openPhone('m.keller');
  const chargeNurse = await openPhone('s.lindqvist');
  await installation.raiseAlarm(ROUTINE_CALL);
  await responder.getRow(message).click();
  await responder.press('Acknowledge');

  await responder.press('Request help');
  await responder.press('Request help');

  await expect(chargeNurse.getRow(message)).toContainText('Escalated');
});

test('resolving clears the alarm', async ({ installation, openPhone }) => {
  const phone = await openPhone('j.weber');
  const alarm = await installation.raiseAlarm(SAMPLE_ALARMS.it);
  await phone.getRow(alarm.message).click();
  await phone.press('Acknowledge');

  await phone.press('Resolve');
  await phone.getField('Note (optional)').fill('Old studies archived');
  await phone.press('Resolve');

  await expect.poll(async () => (await installation.getAlarm(alarm.id)).state).toBe('cleared');
});

test('a small phone has no "More actions" for an alarm with one button', async ({
  installation,
  openPhone,
  connectColleague,
}) => {
  const [phone, ben] = await Promise.all([openPhone('m.keller'), connectColleague('b.okafor')]);
  await phone.page.setViewportSize({ width: 320, height: 568 });
  const alarm = await installation.raiseAlarm({ ...ROUTINE_CALL, bedTerminal: undefined });
  await phone.getRow(message).click();
  await expect(phone.getButton('More actions')).toBeVisible();

  await ben.respond(alarm, 'ack');

  await expect(phone.getButton('More actions')).toBeHidden();
  await expect(phone.getButton('Acknowledge')).toBeVisible();
});

test('an alarm that requires a PIN is acknowledged offline after the correct PIN', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm({ ...ROUTINE_CALL, requiresPin: true });
  await phone.getRow(message).click();
  await phone.setOffline(true);

  await phone.press('Acknowledge');
  await phone.enterPin(getTestLogin('m.keller').pin);

  await expect(phone.getText('Acknowledged · pending sync').first()).toBeVisible();
});

test('the PIN lock survives a restart', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm({ ...ROUTINE_CALL, requiresPin: true });
  await phone.getRow(message).click();
  await phone.press('Acknowledge');
  for (const pin of ['0001', '0002', '0003']) await phone.enterPin(pin);
  await expect(phone.getText(/^Locked/)).toBeVisible();

  await phone.startApp();
  await phone.getRow(message).click();
  await phone.press('Acknowledge');

  await expect(phone.getText(/^Locked/)).toBeVisible();
});

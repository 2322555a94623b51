import { getTestLogin } from '../dev/installation';
import { expect, getTimelineEntries, ROUTINE_CALL, SAMPLE_ALARMS, test } from './support';

const URGENT_CALL = { ...SAMPLE_ALARMS.nurse, priority: 2 };

test('a double tap on the incoming alarm screen answers only the first alarm', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const second = await installation.raiseAlarm(URGENT_CALL);
  const first = await installation.raiseAlarm({
    ...URGENT_CALL,
    priority: 1,
    message: 'Cardiac arrest',
  });
  await expect(phone.getText('1 of 2')).toBeVisible();

  await phone.getButton('Acknowledge').dblclick({ delay: 50 });

  await expect(phone.page.getByRole('alertdialog')).toContainText(second.message);
  await expect
    .poll(() => getTimelineEntries(installation, first.id, 'acknowledged'))
    .toHaveLength(1);
  expect(await getTimelineEntries(installation, second.id, 'acknowledged')).toHaveLength(0);
});

test('acknowledging on the incoming alarm screen opens the alarm', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.getTab('Settings').click();
  await installation.raiseAlarm(URGENT_CALL);

  await phone.press('Acknowledge');

  await expect(phone.getButton('Call back')).toBeVisible();
});

test('acknowledging above another screen offers the alarm in a banner', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.press('History');
  await installation.raiseAlarm(URGENT_CALL);

  await phone.press('Acknowledge');
  await phone.page.getByRole('alert').filter({ hasText: URGENT_CALL.message }).click();

  await expect(phone.getButton('Call back')).toBeVisible();
});

test('an incoming alarm keeps the text that the user was typing', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.press('Reject');
  await phone.getField('Reason (optional)').fill('With another pat');

  await installation.raiseAlarm({ ...URGENT_CALL, message: 'Fall in the bathroom' });
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Acknowledge' }).click();

  await expect(phone.page.getByRole('alertdialog')).toBeHidden();
  await expect(phone.getField('Reason (optional)')).toHaveValue('With another pat');
});

test('the incoming alarm screen asks for the PIN if the alarm requires it', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm({ ...URGENT_CALL, requiresPin: true });

  await phone.press('Acknowledge');
  await phone.enterPin(getTestLogin('m.keller').pin);

  await expect
    .poll(() => getTimelineEntries(installation, alarm.id, 'acknowledged'))
    .toHaveLength(1);
});

test('a banner announces a routine alarm and opens its detail', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.getTab('Settings').click();

  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.page.getByRole('alert').filter({ hasText: ROUTINE_CALL.message }).click();

  await expect(phone.getButton('Acknowledge')).toBeVisible();
});

test('the timeline records one delivery, also after a reconnect', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(URGENT_CALL);
  await expect.poll(() => getTimelineEntries(installation, alarm.id, 'delivered')).toHaveLength(1);

  await phone.startApp();
  await phone.waitUntilOnline();
  await phone.press('Acknowledge');

  await expect
    .poll(() => getTimelineEntries(installation, alarm.id, 'acknowledged'))
    .toHaveLength(1);
  expect(await getTimelineEntries(installation, alarm.id, 'delivered')).toHaveLength(1);
});

import {
  expect,
  getTimelineEntries,
  ROUTINE_CALL,
  SAMPLE_ALARMS,
  test,
  type Phone,
} from './support';
import {
  dialNumber,
  expectCallStatus,
  getCallControl,
  getPbxCalls,
  openCallSection,
  waitForLineStatus,
} from './support/calls';

const getDiallerNumbers = ({ page }: Phone) =>
  page.evaluate(() => window.klaxa.device.systemDialler.openedNumbers);

test("acceptance check 4: Call back starts a call to the bedside terminal's extension", async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(ROUTINE_CALL.message).click();

  await phone.press('Call back');

  await expect(phone.getText('Bedside terminal · 2104')).toBeVisible();
  await expectCallStatus(phone, 'Connected');
  expect(await getPbxCalls(phone)).toMatchObject([{ number: '2104' }]);

  await phone.press('Back');
  await expect(phone.getRow('Connected')).toContainText('Room 104, bed 2');
  await expect(phone.getText('Mia Keller called Room 104, bed 2')).toBeVisible();
  await phone.press('End call');
  await expect(phone.getText(/Call to Room 104, bed 2 ended after/)).toBeVisible();
  expect(await getTimelineEntries(installation, alarm.id, 'callEnded')).toMatchObject([
    { call: { number: '2104', outcome: 'answered' } },
  ]);
});

test('a responder is called from the alarm', async ({ installation, openPhone }) => {
  const responder = await openPhone('b.okafor');
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(ROUTINE_CALL);
  await responder.getRow(ROUTINE_CALL.message).click();
  await responder.press('Acknowledge');

  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.press('Call Ben Okafor');

  await expect.poll(() => getPbxCalls(phone)).toMatchObject([{ number: '4233' }]);
});

test('an emergency number uses the mobile network', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await openCallSection(phone, 'Keypad');
  await phone.getField('Phone number').fill('112');

  await phone.press('Open phone dialler');

  await expect(phone.getField('Phone number')).toHaveValue('');
  expect(await getDiallerNumbers(phone)).toEqual(['112']);
  expect(await getPbxCalls(phone)).toEqual([]);
});

test('a call without the PBX uses the public number on the mobile network', async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await waitForLineStatus(phone, 'registered');
  await phone.page.evaluate(() => window.klaxa.device.pbx.setStatus('unreachable'));

  await dialNumber(phone, '4127');
  await phone.press('Use mobile network');

  await expect.poll(() => getDiallerNumbers(phone)).toEqual(['+496990009127']);
  expect(await getPbxCalls(phone)).toEqual([]);
});

test('a priority 1 alarm covers a call without ending it', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await waitForLineStatus(phone, 'registered');
  await phone.page.evaluate(() => window.klaxa.device.pbx.ringPhone({ number: '4127' }));
  await phone.press('Answer');
  await getCallControl(phone, 'Mute').click();

  await installation.raiseAlarm(SAMPLE_ALARMS.fire);

  await expect(phone.page.getByRole('alertdialog')).toContainText(SAMPLE_ALARMS.fire.message);
  expect(await getPbxCalls(phone)).toMatchObject([{ isEnded: false, isMuted: true }]);
});

import { writeFile } from 'node:fs/promises';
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
  openCallSection,
  waitForLineStatus,
} from './support/calls';

const getPbxCalls = ({ page }: Phone) => page.evaluate(() => window.klaxa.device.pbx.getCalls());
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

test('the phone book finds colleagues and device contacts, also offline', async ({
  openPhone,
  connectColleague,
}) => {
  await connectColleague('a.costa');
  const phone = await openPhone('m.keller');
  const search = phone.getField('Name, number or room');
  await openCallSection(phone, 'Phone book');
  await expect(phone.getRow('On duty · Security · 4127')).toContainText('Ana Costa');

  const index = phone.page.getByRole('slider', { name: 'Jump to letter' });
  await index.getByText('T', { exact: true }).click();
  await expect(phone.getButton('Call Taxi')).toBeInViewport();

  await phone.setOffline(true);
  await phone.startApp();
  await openCallSection(phone, 'Phone book');
  await search.fill('104 BED 2');
  await expect(phone.getButton('Call Room 104, bed 2')).toBeVisible();
  await search.fill('muller');
  await phone.press('Call Dr. Jürgen Müller');
  await phone.getRow('Home · External').click();

  await expect.poll(() => getPbxCalls(phone)).toMatchObject([{ number: '003023125101' }]);
});

test('an imported directory reaches an open phone book', async ({
  installation,
  openPhone,
}, testInfo) => {
  const phone = await openPhone('m.keller');
  await openCallSection(phone, 'Phone book');
  await phone.getField('Name, number or room').fill('rontgen');
  const path = testInfo.outputPath('directory.csv');
  await writeFile(path, '\uFEFFPhone list\r\n\r\nName;Extension\r\nRöntgen;0620\r\n');

  await installation.cli.run(['directory', 'import', path]);

  await expect(phone.getRow('Internal · 0620')).toContainText('Röntgen');
});

test('the keypad edits, pastes, matches and redials', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  const field = phone.getField('Phone number');
  await openCallSection(phone, 'Keypad');

  for (const digit of '4128') await phone.press(digit);
  await phone.press('Delete digit');
  await phone.press('7');
  await expect(phone.getText('Internal call · 4127')).toBeVisible();
  await expect(phone.getButton('Call Ana Costa')).toBeVisible();
  await phone.getButton('Delete digit').click({ delay: 1000 });
  await phone.getButton('0').click({ delay: 1000 });
  await expect(field).toHaveValue('+');

  await phone.page.evaluate(
    () => (window.klaxa.device.clipboard.text = '\u202a+49 (0)30 23125-486\u202c'),
  );
  await phone.press('Paste');
  await expect(phone.getText('External call · +49 30 23125486')).toBeVisible();
  await phone.press('Call');
  await expectCallStatus(phone, 'Busy');
  await phone.press('Close');
  await phone.press('Redial');
  await expect(field).toHaveValue('+493023125486');
});

test('an emergency number and a call without the PBX use the mobile network', async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await openCallSection(phone, 'Keypad');
  await phone.getField('Phone number').fill('112');
  await phone.press('Open phone dialler');
  await expect(phone.getField('Phone number')).toHaveValue('');

  await phone.page.evaluate(() => window.klaxa.device.pbx.setStatus('unreachable'));
  await dialNumber(phone, '4127');
  await phone.press('Use mobile network');

  await expect.poll(() => getDiallerNumbers(phone)).toEqual(['112', '+496990009127']);
  expect(await getPbxCalls(phone)).toEqual([]);
});

test('with contacts denied, only the keypad places calls until Settings allows them', async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.page.evaluate(() => window.klaxa.device.permissions.setStatus('contacts', 'blocked'));

  await phone.getTab('Call').click();
  await expect(phone.getTab('Keypad')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.getTab('Phone book')).toBeHidden();
  await expect(phone.getTab('Talk')).toBeVisible();

  await phone.getRow('The phone book is off').click();
  await expect(phone.getTab('Phone book')).toBeVisible();
});

test('with contacts denied, a small phone links to Settings above the keys', async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.page.evaluate(() => window.klaxa.device.permissions.setStatus('contacts', 'blocked'));
  await phone.getTab('Call').click();
  const link = phone.page.getByRole('link', { name: 'The phone book is off' });
  await expect(link).toBeInViewport();

  await link.click();

  await expect(phone.getTab('Phone book')).toBeVisible();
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

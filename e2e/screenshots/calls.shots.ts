import { captureDialog, captureScreen, expect, ROUTINE_CALL, test } from '../support';
import { dialNumber, expectCallStatus, getCallControl, openCallSection } from '../support/calls';

test('phone book and keypad', async ({ openPhone, connectColleague }) => {
  await connectColleague('a.costa');
  const phone = await openPhone('m.keller');
  await openCallSection(phone, 'Recent');
  await captureScreen(phone, 'call-recent-empty');
  await openCallSection(phone, 'Phone book');
  await expect(phone.getRow('On duty').first()).toBeVisible();
  await captureScreen(phone, 'call-phone-book');
  await phone.getField('Name, number or room').fill('xyz');
  await captureScreen(phone, 'call-no-match');
  await phone.getField('Name, number or room').fill('mull');
  await phone.press('Call Dr. Jürgen Müller');
  await captureScreen(phone, 'call-contact');
  await phone.getRow('Home · External').click();
  await captureScreen(phone, 'call-external');
  await phone.press('End call');

  await openCallSection(phone, 'Keypad');
  await captureScreen(phone, 'call-keypad-empty');
  await phone.getField('Phone number').fill('41');
  await captureScreen(phone, 'call-keypad');
  await phone.getField('Phone number').fill('112');
  await captureScreen(phone, 'call-keypad-emergency');
  await phone.setOffline(true);
  await phone.page.evaluate(() => window.klaxa.device.pbx.setStatus('unreachable'));
  await openCallSection(phone, 'Phone book');
  await captureScreen(phone, 'call-phone-book-offline');
});

test('calls', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const { page } = phone;
  await dialNumber(phone, '4486');
  await expectCallStatus(phone, 'Busy');
  await captureScreen(phone, 'call-busy');
  await phone.press('Close');

  await page.evaluate(() => window.klaxa.device.pbx.ringPhone({ number: '4127' }));
  await captureScreen(phone, 'call-incoming');
  await phone.advanceClock(20_000);

  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getTab('Alarms').click();
  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.press('Call back');
  await expectCallStatus(phone, 'Connected');
  await getCallControl(phone, 'Speaker').click();
  await expect(phone.getText(`P3 · ${ROUTINE_CALL.location}`)).not.toBeInViewport();
  await captureScreen(phone, 'call-connected');
  await getCallControl(phone, 'Keypad').click();
  for (const digit of '12#') await phone.press(digit);
  await captureScreen(phone, 'call-dtmf');
  await phone.press('Back');
  await captureScreen(phone, 'call-bar');
  await phone.press('End call');
  await phone.press('Back');

  await openCallSection(phone, 'Recent');
  await captureScreen(phone, 'call-recent');
  await captureDialog(
    phone,
    'call-recent-clear-dialog',
    phone.getButton('Clear recent calls').last(),
  );
  await page.evaluate(() => window.klaxa.device.pbx.setStatus('unreachable'));
  await dialNumber(phone, '+49 30 23125104');
  await captureScreen(phone, 'call-pbx-unreachable');
  await phone.press('Close');
  await page.evaluate(() => {
    const { appLifecycle, pbx, permissions } = window.klaxa.device;
    pbx.setStatus('registered');
    permissions.setStatus('contacts', 'blocked');
    appLifecycle.setForeground(true);
  });
  await phone.getField('Phone number').clear();
  await captureScreen(phone, 'call-contacts-denied');
});

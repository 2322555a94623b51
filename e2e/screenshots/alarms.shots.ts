import { seedHospital } from '../../dev/seed/seedHospital';
import { captureScreen, expect, ROUTINE_CALL, SAMPLE_ALARMS, test } from '../support';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScreen(phone, 'sign-in-empty');
  await phone.press('Sign in');
  await captureScreen(phone, 'sign-in-field-errors');
  await phone.submitSignIn({ pin: '0000' });
  await expect(phone.getText('Wrong credentials')).toBeVisible();
  await captureScreen(phone, 'sign-in-refused');
  await phone.signIn('m.keller');
  await captureScreen(phone, 'inbox-empty');
  await phone.press('On duty');
  await captureScreen(phone, 'duty-sheet');
  await phone.page.getByRole('switch').click();
  await captureScreen(phone, 'duty-confirmation');
  await phone.press('Go off duty');
  await captureScreen(phone, 'inbox-off-duty');
});

test('inbox and alarm detail', async ({ installation, openPhone }) => {
  await seedHospital(installation);
  const phone = await openPhone('m.keller');
  const message = 'Infusion pump finished';
  await installation.raiseAlarm({
    ...ROUTINE_CALL,
    message,
    location: 'Ward 3 · Room 108',
    requiresPin: true,
  });
  await expect(phone.getTab('Alarms')).toContainText('1');
  await captureScreen(phone, 'inbox');

  await phone.getRow(SAMPLE_ALARMS.emergency.message).click();
  await captureScreen(phone, 'alarm-acknowledged');
  await phone.press('Back');
  await phone.getTab(/^Nurse call/).click();
  await captureScreen(phone, 'inbox-filtered');
  await phone.getRow(message).click();
  await captureScreen(phone, 'alarm-new');
  await phone.press('Reject');
  await captureScreen(phone, 'alarm-reject-sheet');
  await phone.press('Cancel');

  await phone.setOffline(true);
  await phone.press('Acknowledge');
  await phone.enterPin('0000');
  await phone.press('2');
  await phone.press('5');
  await captureScreen(phone, 'pin-wrong');
  await phone.enterPin('80');
  await captureScreen(phone, 'alarm-pending-sync');
  await phone.press('Back');
  await captureScreen(phone, 'inbox-offline');
});

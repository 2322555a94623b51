import { seedHospital } from '../../dev/seed/seedHospital';
import {
  captureDialog,
  captureScreen,
  expect,
  ROUTINE_CALL,
  SAMPLE_ALARMS,
  test,
  waitUntilBannerHidden,
} from '../support';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  // The preview misses a colour scheme change that precedes its first render.
  await expect(phone.getButton('Sign in')).toBeVisible();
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
  await expect(phone.page.getByRole('alert')).not.toBeInViewport();
  await waitUntilBannerHidden(phone);
  await captureScreen(phone, 'inbox');

  await phone.getRow(SAMPLE_ALARMS.emergency.message).click();
  await captureScreen(phone, 'alarm-acknowledged');
  await captureDialog(phone, 'alarm-withdraw', phone.getButton('Withdraw'));
  await phone.press('Resolve');
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.press('Resolve');
  await captureScreen(phone, 'alarm-resolve-sheet');
  await phone.press('Cancel');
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
  await captureScreen(phone, 'alarm-timeline', phone.getText(/^Timeline$/));
  await phone.press('Back');
  await captureScreen(phone, 'inbox-offline');
});

test('a very long alarm', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const message =
    'Medical gas pressure below the lower limit in the intensive care ring main, switch every ventilated patient to cylinder supply';
  const location = 'Main building · East wing · Floor 4 · Intensive care unit · Valve box 12';
  await installation.raiseAlarm({ ...SAMPLE_ALARMS.nurse, message, location });
  await expect(phone.getButton('Acknowledge')).toBeEnabled();
  await captureScreen(phone, 'incoming-long');
  await phone.press('Details');
  await captureScreen(phone, 'alarm-long');
  await phone.press('Back');
  await captureScreen(phone, 'inbox-long');
});

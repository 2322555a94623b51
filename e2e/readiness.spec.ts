import { expect, test } from './support';

test('the first sign-in shows the readiness screen, where a failed check can be fixed', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  phone.skipsReadiness = false;
  await phone.page.evaluate(() =>
    window.klaxa.device.permissions.setStatus('notifications', 'requestable'),
  );
  await phone.submitSignIn();

  await phone.press('Allow notifications');

  await expect(phone.getText('This phone is ready for alarms')).toBeVisible();
  await phone.press('Done');
  await expect(phone.getText('No active alarms')).toBeVisible();
});

test('the test alarm arrives through the server and sounds', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await phone.getTab('Settings').click();
  await phone.getRow('Alarm readiness').click();

  await phone.press('Send me a test alarm');

  await expect(phone.getText(/^Test alarm arrived in \d+\.\d\d s$/)).toBeVisible();
  expect(await phone.page.evaluate(() => window.klaxa.device.alarmPlayer.playedSounds)).not.toEqual(
    [],
  );
  await phone.press('I heard it');
  await expect(phone.getButton('Send me a test alarm')).toBeVisible();
});

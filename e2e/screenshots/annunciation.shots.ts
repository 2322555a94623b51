import {
  captureBanner,
  captureScreen,
  expect,
  ROUTINE_CALL,
  SAMPLE_ALARMS,
  test,
} from '../support';

test('a banner', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await phone.getTab('Settings').click();
  await captureBanner(phone, 'alarm-banner', () =>
    installation.raiseAlarm({ ...ROUTINE_CALL, message: 'Infusion finished' }),
  );
});

test('incoming alarms', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm({ ...SAMPLE_ALARMS.nurse, priority: 2 });
  await expect(phone.getButton('Acknowledge')).toBeEnabled();
  await captureScreen(phone, 'incoming-nurse-call');

  await installation.raiseAlarm(SAMPLE_ALARMS.fire);
  await expect(phone.getText('1 of 2')).toBeVisible();
  await expect(phone.getButton('Acknowledge')).toBeEnabled();
  await captureScreen(phone, 'incoming-fire');

  await phone.page.evaluate(() => window.klaxa.showLockScreen());
  await expect(phone.getButton(/^Silence/)).toHaveCount(2);
  await phone.press(/^Silence/);
  await captureScreen(phone, 'lock-screen');
});

test('an incoming flood', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  for (let index = 1; index <= 12; index++) {
    const alarm = { ...SAMPLE_ALARMS.bms, priority: 2, groupNames: ['Ward 3'] };
    await installation.raiseAlarm({ ...alarm, message: `Boiler ${index} pressure low` });
  }
  await expect(phone.page.getByRole('alertdialog')).toContainText('12 alarms');
  await captureScreen(phone, 'incoming-flood');

  await phone.page.evaluate(() => window.klaxa.showLockScreen());
  await expect(phone.getButton(/^Silence/)).toHaveCount(2);
  await captureScreen(phone, 'lock-screen-flood');
});

test('settings and readiness', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await phone.page.evaluate(() => {
    Object.assign(window.klaxa.device.systemSettings.states, {
      batteryExemption: false,
      alarmVolume: false,
    });
  });
  await phone.getTab('Settings').click();
  await captureScreen(phone, 'settings');

  await phone.getRow('Night volume').click();
  await captureScreen(phone, 'night-volume');
  await phone.page.getByRole('radio', { name: 'Loud' }).click();

  await phone.getRow('Alarm readiness').click();
  await captureScreen(phone, 'readiness-failed');

  await phone.press('Allow background use');
  await phone.press('Raise the volume');
  await phone.press('Send me a test alarm');
  await expect(phone.getText(/^Test alarm arrived/)).toBeVisible();
  await expect(phone.getText(/^Test alarm\./)).toBeInViewport();
  await expect(phone.getText(/^Test alarm\./)).not.toBeInViewport();
  await captureScreen(phone, 'readiness-passed');
});

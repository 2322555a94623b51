import { CELLULAR_STATE } from '../dev/fakes/phone';
import { expect, SAMPLE_ALARMS } from './support';
import { plantTest as test } from './support/plant';

const FRIDGE_MESSAGE = 'Vaccine fridge above 8 °C';
const LONG_TIMEOUT = { timeout: 90_000 };

test('each connector raises an alarm on the phone and clears it', async ({ plant, openPhone }) => {
  const phone = await openPhone('m.keller');
  const scenarios = [
    { protocol: 'Modbus', raise: 'Fridge warm', message: FRIDGE_MESSAGE, clear: 'Fridge normal' },
    {
      protocol: 'BACnet',
      raise: 'Filter blocked',
      message: 'Air filter pressure above 250 Pa',
      clear: 'Filter changed',
    },
    { protocol: 'MQTT', raise: 'Door forced', message: 'Door forced', clear: 'Door shut' },
    { protocol: 'ESPA', raise: 'Bed call', message: 'Room 112', clear: 'Bed call reset' },
  ];

  for (const { protocol, raise, message, clear } of scenarios) {
    await test.step(protocol, async () => {
      await plant.runCommand(raise);
      await expect(phone.getRow(message)).toBeVisible();
      await plant.runCommand(clear);
      await expect(phone.getRow(message)).toBeHidden();
    });
  }
  await test.step('Alertmanager', async () => {
    await plant.reportDiskAlert('firing');
    await expect(phone.getRow('Lab database disk')).toBeVisible();
    await plant.reportDiskAlert('resolved');
    await expect(phone.getText('No active alarms')).toBeVisible();
  });
});

test('the detail follows the value and dials a number from the instructions', async ({
  plant,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  await plant.runCommand('Fridge warm');
  await phone.getTab(/^Cooling/).click();
  await phone.getRow(FRIDGE_MESSAGE).click();
  await expect(phone.getText('Limits 2 – 8 °C')).toBeVisible();

  await plant.runCommand('Fridge warmer');

  await expect(phone.page.getByRole('img', { name: /highest 11.2 °C/ })).toBeVisible();
  await expect(phone.getText('11.2 °C')).toBeVisible();
  await phone.press('Call 4410');
  await expect
    .poll(() =>
      phone.page.evaluate(() => JSON.stringify(window.klaxa.runtime.store.getState().calls)),
    )
    .toContain('4410');
});

test('a shelved point is listed and raises its alarm when it is returned', async ({
  plant,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  await plant.runCommand('Fridge warm');
  await phone.getRow(FRIDGE_MESSAGE).click();
  await phone.getRow('Shelve this point').click();
  await phone.press('Shelve');
  await expect(phone.getText('Write why you are shelving')).toBeVisible();
  await phone.getField('Reason').fill('Defrosting');
  await phone.press('Shelve');
  await expect(phone.getText('Jonas Weber shelved the point')).toBeVisible();

  await phone.press('Back');
  await expect(phone.getText('No active alarms')).toBeVisible();
  await phone.press('Shelved points');
  await expect(phone.getText('Jonas Weber: Defrosting')).toBeVisible();
  await phone.press('Return to service');

  await expect(phone.getText('Ended by Jonas Weber')).toBeVisible();
  await phone.press('Back');
  await expect(phone.getRow(FRIDGE_MESSAGE)).toBeVisible();
});

test('a fire alarm during a flood of 500 sounds and is listed first', async ({
  installation,
  plant,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  test.slow();
  await plant.runCommand('Flood of 500');
  await expect(phone.getRow('alarms from Building bus')).toBeVisible();

  await installation.raiseAlarm(SAMPLE_ALARMS.fire);

  await expect(phone.page.getByRole('alertdialog')).toContainText(SAMPLE_ALARMS.fire.message);
  await expect
    .poll(() => phone.page.evaluate(() => window.klaxa.device.alarmPlayer.playedSounds.at(-1)))
    .toMatchObject({ name: 'fire' });
  await phone.press('Details');
  await phone.press('Back');
  const floodRow = phone.getRow('500 alarms from Building bus');
  await expect(floodRow).toBeVisible(LONG_TIMEOUT);
  const fireBox = await phone.getRow(SAMPLE_ALARMS.fire.message).boundingBox();
  expect(fireBox.y).toBeLessThan((await floodRow.boundingBox()).y);

  await phone.press('Acknowledge all');
  await expect(floodRow).toContainText('All answered');
  await expect
    .poll(() => installation.query('SELECT type FROM alarms WHERE ack_at IS NULL'), LONG_TIMEOUT)
    .toEqual([{ type: 'fire' }]);
});

test('the standby takes over from a frozen primary without a duplicate alarm', async ({
  installation,
  plant,
  openPhone,
}) => {
  // With only the primary running, it acquires every lease.
  await installation.standby.kill();
  const phone = await openPhone('j.weber');
  await plant.runCommand('Fridge warm');
  await phone.getRow(FRIDGE_MESSAGE).click();
  await installation.standby.start();

  installation.primary.freeze();
  await plant.runCommand('Fridge warmer');

  await expect(phone.getText('11.2 °C')).toBeVisible(LONG_TIMEOUT);
  installation.primary.resume();
  await plant.runCommand('Fridge normal');
  await expect(phone.getText('back to normal before anyone answered')).toBeVisible();
  expect(
    await installation.query(`SELECT repeat_count FROM alarms WHERE category = 'cooling'`),
  ).toEqual([{ repeat_count: 0 }]);
});

test('video waits for a tap on mobile data, sends no token and reports an outage', async ({
  plant,
  openPhone,
}) => {
  const phone = await openPhone('a.costa');
  const { page } = phone;
  const cameraHeaders: Promise<Record<string, string>>[] = [];
  page.on('request', request => {
    if (request.url() === plant.description.videoUrl) cameraHeaders.push(request.allHeaders());
  });
  await page.evaluate(state => window.klaxa.device.network.setState(state), CELLULAR_STATE);
  await plant.reportMotion();
  await phone.getRow('Person at the goods entrance').click();
  await expect(phone.getText('Uses mobile data')).toBeVisible();
  expect(cameraHeaders).toEqual([]);

  await phone.press('Play live video');
  await expect(phone.getText(/^LIVE$/)).toBeVisible();
  expect(await cameraHeaders[0]).not.toHaveProperty('authorization');

  await phone.press('Full screen');
  await expect(phone.getText(/^LIVE$/)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(1);

  await plant.runCommand('Camera off');
  await expect(phone.getText("The video can't be played")).toBeVisible(LONG_TIMEOUT);
  await plant.runCommand('Camera on');
  await phone.press('Try again');
  await expect(phone.getText(/^LIVE$/)).toBeVisible();
});

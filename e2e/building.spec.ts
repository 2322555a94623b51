import type { Installation } from '../dev/installation';
import type { SimulatedPlant } from '../dev/plant/SimulatedPlant';
import { expect, getLastSound, SAMPLE_ALARMS, type Phone } from './support';
import { plantTest as test } from './support/plant';

const FRIDGE_MESSAGE = 'Vaccine fridge above 8 °C';
const LONG_TIMEOUT = { timeout: 90_000 };

async function openFridgeAlarm(plant: SimulatedPlant, phone: Phone) {
  await plant.runCommand('Fridge warm');
  await phone.getRow(FRIDGE_MESSAGE).click();
}

async function raiseFireDuringFlood(
  installation: Installation,
  plant: SimulatedPlant,
  phone: Phone,
) {
  await plant.runCommand('Flood of 500');
  await expect(phone.getRow('alarms from Building bus')).toBeVisible();
  await installation.raiseAlarm(SAMPLE_ALARMS.fire);
  await expect(phone.page.getByRole('alertdialog')).toContainText(SAMPLE_ALARMS.fire.message);
}

/** Leaves the incoming alarm unanswered, and resolves to the row of the complete flood. */
async function returnToFloodRow(phone: Phone) {
  await phone.press('Details');
  await phone.press('Back');
  const floodRow = phone.getRow('500 alarms from Building bus');
  await expect(floodRow).toBeVisible(LONG_TIMEOUT);
  return floodRow;
}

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

test("the detail follows the point's value", async ({ plant, openPhone }) => {
  const phone = await openPhone('j.weber');
  await openFridgeAlarm(plant, phone);
  await expect(phone.getText('Limits 2 – 8 °C')).toBeVisible();

  await plant.runCommand('Fridge warmer');

  await expect(phone.page.getByRole('img', { name: /highest 11.2 °C/ })).toBeVisible();
  await expect(phone.getText('11.2 °C')).toBeVisible();
});

test("the inbox has a filter for a point's category", async ({ plant, openPhone }) => {
  const phone = await openPhone('j.weber');
  await plant.runCommand('Fridge warm');

  await phone.getTab(/^Cooling/).click();

  await expect(phone.getRow(FRIDGE_MESSAGE)).toBeVisible();
});

test('the detail dials a number from the instructions', async ({ plant, openPhone }) => {
  const phone = await openPhone('j.weber');
  await openFridgeAlarm(plant, phone);

  await phone.press('Call 4410');

  await expect
    .poll(() =>
      phone.page.evaluate(() => JSON.stringify(window.klaxa.runtime.store.getState().calls)),
    )
    .toContain('4410');
});

test('shelving a point requires a reason', async ({ plant, openPhone }) => {
  const phone = await openPhone('j.weber');
  await openFridgeAlarm(plant, phone);
  await phone.getRow('Shelve this point').click();

  await phone.press('Shelve');

  await expect(phone.getText('Write why you are shelving')).toBeVisible();
});

test("a shelved point's alarm is hidden until the point returns to service", async ({
  plant,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  await openFridgeAlarm(plant, phone);
  await phone.getRow('Shelve this point').click();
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

test('a fire alarm takes precedence over a flood of 500', async ({
  installation,
  plant,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone('j.weber');

  await raiseFireDuringFlood(installation, plant, phone);

  await expect.poll(() => getLastSound(phone)).toMatchObject({ name: 'fire' });
  const floodRow = await returnToFloodRow(phone);
  const fireBox = await phone.getRow(SAMPLE_ALARMS.fire.message).boundingBox();
  expect(fireBox.y).toBeLessThan((await floodRow.boundingBox()).y);
});

test('Acknowledge all answers only the alarms of the flood', async ({
  installation,
  plant,
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone('j.weber');
  await raiseFireDuringFlood(installation, plant, phone);
  const floodRow = await returnToFloodRow(phone);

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
  await openFridgeAlarm(plant, phone);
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

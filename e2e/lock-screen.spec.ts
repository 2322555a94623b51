import type { Locator } from '@playwright/test';
import { expect, getTimelineEntries, SAMPLE_ALARMS, test, type Phone } from './support';

const URGENT_CALL = { ...SAMPLE_ALARMS.nurse, priority: 2 };

/** Waits for an incoming alarm, and shows it above the keyguard. */
async function showLockScreen(phone: Phone) {
  await expect(phone.getButton('Acknowledge')).toBeVisible();
  await phone.page.evaluate(() => window.klaxa.showLockScreen());
  return phone.page.getByRole('alertdialog').filter({ hasText: 'Slide to acknowledge' });
}

async function slideThumb(lockScreen: Locator, fraction: number) {
  const { mouse } = lockScreen.page();
  const { x, y, width, height } = await lockScreen
    .getByRole('button', { name: 'Acknowledge' })
    .boundingBox();
  await mouse.move(x + height / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * fraction, y + height / 2, { steps: 20 });
  await mouse.up();
}

test('the lock screen shows the location but not the message', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(URGENT_CALL);

  const lockScreen = await showLockScreen(phone);

  await expect(lockScreen).toContainText(alarm.location);
  await expect(lockScreen).not.toContainText(alarm.message);
});

test('only a full slide acknowledges on the lock screen', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(URGENT_CALL);
  const lockScreen = await showLockScreen(phone);

  await slideThumb(lockScreen, 0.4);
  await expect(lockScreen).toBeVisible();
  await expect(async () => {
    await slideThumb(lockScreen, 1);
    await expect(lockScreen).toBeHidden({ timeout: 2000 });
  }).toPass();

  await expect
    .poll(() => getTimelineEntries(installation, alarm.id, 'acknowledged'))
    .toHaveLength(1);
});

import { expect, getTimelineEntries, SAMPLE_ALARMS, test } from './support';

test('the lock screen hides the message, and only a full slide acknowledges', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm({ ...SAMPLE_ALARMS.nurse, priority: 2 });
  await expect(phone.getButton('Acknowledge')).toBeVisible();
  await phone.page.evaluate(() => window.klaxa.showLockScreen());
  const lockScreen = phone.page
    .getByRole('alertdialog')
    .filter({ hasText: 'Slide to acknowledge' });
  await expect(lockScreen).toContainText(alarm.location);
  await expect(lockScreen).not.toContainText(alarm.message);

  async function slideThumb(fraction: number) {
    const { x, y, width, height } = await lockScreen
      .getByRole('button', { name: 'Acknowledge' })
      .boundingBox();
    await phone.page.mouse.move(x + height / 2, y + height / 2);
    await phone.page.mouse.down();
    await phone.page.mouse.move(x + width * fraction, y + height / 2, { steps: 20 });
    await phone.page.mouse.up();
  }

  await slideThumb(0.4);
  await expect(lockScreen).toBeVisible();
  await expect(async () => {
    await slideThumb(1);
    await expect(lockScreen).toBeHidden({ timeout: 2000 });
  }).toPass();

  await expect
    .poll(() => getTimelineEntries(installation, alarm.id, 'acknowledged'))
    .toHaveLength(1);
});

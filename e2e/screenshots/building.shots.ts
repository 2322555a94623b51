import { CELLULAR_STATE } from '../../dev/fakes/phone';
import { seedPlant } from '../../dev/plant/seedPlant';
import { captureScreen, expect, type Phone, waitUntilBannerHidden } from '../support';
import { plantTest as test } from '../support/plant';

const waitForBannerToClose = (phone: Phone) =>
  expect(phone.page.getByRole('alert')).not.toBeInViewport();

test('plant details and shelving', async ({ installation, plant, openPhone }) => {
  const phone = await openPhone('m.keller');
  await phone.press('Shelved points');
  await captureScreen(phone, 'shelved-empty');
  await phone.setOffline(true);
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'shelved-offline');
  await phone.setOffline(false);
  await phone.press('Back');
  await plant.runCommand('Fridge warm');
  await expect(phone.getRow('Vaccine fridge')).toBeVisible();
  await plant.runCommand('Fridge normal');
  await expect(phone.getRow('Vaccine fridge')).toBeHidden();
  await seedPlant(installation, plant);

  await phone.getRow('Vaccine fridge').click();
  await waitForBannerToClose(phone);
  await waitUntilBannerHidden(phone);
  await captureScreen(phone, 'plant-value');
  await captureScreen(phone, 'plant-value-scrolled', phone.getRow('Shelve this point'));
  await phone.getRow('Shelve this point').click();
  await phone.getField('Reason').fill('Door seal is being replaced');
  await captureScreen(phone, 'shelve-sheet');
  await phone.press('Shelve');
  await phone.press('Back');
  await phone.press('Shelved points');
  await waitForBannerToClose(phone);
  await captureScreen(phone, 'shelved-points');
  await phone.press('Back');

  await plant.runCommand('Lift trapped');
  await phone.press('Details');
  await captureScreen(phone, 'plant-lift');
});

test('video and flood', async ({ plant, openPhone }) => {
  const phone = await openPhone('m.keller');
  await plant.reportMotion();
  await phone.getRow('Person at the goods entrance').click();
  await expect(phone.getText(/^LIVE$/)).toBeVisible();
  await waitForBannerToClose(phone);
  await captureScreen(phone, 'video-live');
  await phone.press('Full screen');
  await captureScreen(phone, 'video-full-screen');
  await plant.runCommand('Camera off');
  await phone.press('Leave full screen');
  await expect(phone.getButton('Try again')).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, 'video-error', phone.getButton('Try again'));
  await phone.page.evaluate(state => window.klaxa.device.network.setState(state), CELLULAR_STATE);
  await captureScreen(phone, 'video-mobile-data', phone.getButton('Play live video'));
  await phone.press('Back');

  await plant.runCommand('Filter blocked');
  await plant.runCommand('Fridge warm');
  await plant.runCommand('Flood of 500');
  await expect(phone.getRow('500 alarms')).toBeVisible({ timeout: 120_000 });
  await waitForBannerToClose(phone);
  await captureScreen(phone, 'inbox-flood');
  await phone.getTab(/^Air conditioning/).click();
  await phone.getRow('500 alarms').click();
  await captureScreen(phone, 'inbox-flood-expanded');
});

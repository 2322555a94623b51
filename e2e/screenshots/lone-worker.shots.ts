import { LOCATION_SCENARIOS } from '../../dev/fakes/fakeLocation';
import { captureDialog, captureScreen, expect, test } from '../support';
import {
  getMapFrame,
  pressSos,
  sendSos,
  setLocation,
  startMonitoring,
} from '../support/loneWorker';

test('monitoring', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await phone.page.evaluate(() => window.klaxa.device.permissions.setStatus('location', 'blocked'));
  await phone.getTab('Safety').click();
  await captureScreen(phone, 'lone-worker-blocked');
  await phone.getRow('Location is blocked').click();
  await captureScreen(phone, 'lone-worker-off');
  await phone.getRow('Check in every').click();
  await captureScreen(phone, 'lone-worker-interval-sheet');
  await phone.page.getByRole('radio', { name: '30 min' }).click();
  await phone.getRow('Tracking stops in the background').click();
  await setLocation(phone, LOCATION_SCENARIOS.boilerRoom);
  await startMonitoring(phone);
  await phone.advanceClock(78_000);
  await captureScreen(phone, 'lone-worker-running');
  await phone.press('Full screen map');
  await captureScreen(phone, 'map-floor');
  await setLocation(phone, LOCATION_SCENARIOS.outdoors);
  await phone.advanceClock(30_000);
  await phone.press('Zoom out');
  await captureScreen(phone, 'map-site');
  await setLocation(phone, LOCATION_SCENARIOS.offSite);
  await phone.advanceClock(30_000);
  await captureScreen(phone, 'map-off-site');
  await phone.press('Back');
  await phone.setOffline(true);
  await captureScreen(phone, 'lone-worker-offline');
  await phone.advanceClock(160_000);
  await expect(phone.getText('Are you OK?')).toBeVisible();
  await captureScreen(phone, 'lone-worker-grace');
  await phone.advanceClock(60_000);
  await captureScreen(phone, 'lone-worker-not-sent');
});

test('SOS', async ({ openPhone }) => {
  const responder = await openPhone('a.costa');
  const worker = await openPhone('j.weber');
  await setLocation(worker, LOCATION_SCENARIOS.boilerRoom);
  await worker.getTab('Safety').click();
  await pressSos(worker);
  await worker.page.waitForTimeout(1000);
  await worker.page.screenshot({ path: 'screenshots/large-light/lone-worker-holding.png' });
  await worker.page.mouse.up();
  await sendSos(worker);
  await responder.press('Acknowledge');
  await expect(worker.getText('Help is coming')).toBeVisible();
  await captureScreen(worker, 'lone-worker-help-coming');
  await captureDialog(
    worker,
    'lone-worker-false-alarm-dialog',
    worker.getButton('Report false alarm').last(),
  );
  await expect(getMapFrame(responder).getByText('Boiler room')).toBeVisible();
  await captureScreen(responder, 'emergency-detail');
});

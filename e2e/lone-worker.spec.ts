import { LOCATION_SCENARIOS } from '../dev/fakes/fakeLocation';
import type { Installation } from '../dev/installation';
import { expect, SAMPLE_ALARMS, test } from './support';
import {
  advanceServerTimers,
  getMapFrame,
  sendSos,
  setLocation,
  startMonitoring,
} from './support/loneWorker';

const { lat, lng } = LOCATION_SCENARIOS.outdoors.gps;
const MISSED_CHECK_IN = { type: 'emergency', priority: 1, lat, lng, repeat_count: 0 };

function listAlarms(installation: Installation) {
  return installation.query('SELECT type, priority, lat, lng, repeat_count FROM alarms');
}

function listTimers(installation: Installation) {
  return installation.query(`SELECT report -> 'fix' AS fix FROM lone_worker_timers`);
}

test('acceptance check 10: a missed check-in raises an emergency with coordinates', async ({
  installation,
  openPhone,
  connectColleague,
}) => {
  await connectColleague('a.costa');
  const phone = await openPhone('j.weber');
  await startMonitoring(phone);
  await expect(phone.getText(/^GPS · ±8 m/)).toBeVisible();

  await phone.advanceClock(300_000);
  await expect(phone.page.getByRole('alertdialog', { name: 'Are you OK?' })).toBeVisible();
  expect(await listAlarms(installation)).toEqual([]);
  await phone.advanceClock(60_000);

  await expect(phone.getText('1 colleague has your alarm')).toBeVisible();
  expect(await listAlarms(installation)).toEqual([MISSED_CHECK_IN]);
  expect(await listTimers(installation)).toEqual([]);
});

test('acceptance check 10: with the app closed and the primary down', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  await startMonitoring(phone);
  await expect.poll(() => listTimers(installation)).toMatchObject([{ fix: { lat } }]);
  await phone.closeApp();
  await installation.primary.kill();

  await advanceServerTimers(installation, 360);

  await expect.poll(() => listAlarms(installation)).toEqual([MISSED_CHECK_IN]);
  await phone.startApp();
  await expect(phone.getText('Emergency: missed check-in')).toBeVisible();
  expect(await listAlarms(installation)).toEqual([MISSED_CHECK_IN]);
});

test('acceptance check 10: phone and standby raise one emergency with the primary down', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  await startMonitoring(phone);
  await expect.poll(() => listTimers(installation)).toMatchObject([{ fix: { lat } }]);
  await installation.primary.kill();

  await Promise.all([phone.advanceClock(360_000), advanceServerTimers(installation, 360)]);

  await expect(phone.getText('Nobody has been reached')).toBeVisible({ timeout: 60_000 });
  expect(await listAlarms(installation)).toEqual([MISSED_CHECK_IN]);
});

test('a check-in made offline arrives late and clears nothing', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  await startMonitoring(phone);
  await phone.getTab('Settings').click();
  await phone.getRow('Sign out').click();
  await phone.press('Open Safety');
  await phone.setOffline(true);
  await phone.press("I'm OK");
  await expect(phone.getText(/check-in not yet confirmed$/)).toBeVisible();
  await advanceServerTimers(installation, 360);
  await expect.poll(() => listAlarms(installation)).toHaveLength(1);

  await phone.setOffline(false);

  await expect(phone.getText('Emergency: missed check-in')).toBeVisible();
  await phone.press('Report false alarm');
  await phone.press("I'm safe");
  await expect(phone.getText('Monitoring continues. Tap to dismiss.')).toBeVisible();
  expect(await installation.query('SELECT FROM alarms WHERE cleared_at IS NULL')).toEqual([]);
});

test('each permission state is explained, and SOS works offline without location', async ({
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  const monitoringSwitch = phone.page.getByRole('switch', { name: 'Monitoring' });
  const setPermission = (
    name: 'location' | 'backgroundLocation',
    status: 'requestable' | 'blocked',
  ) =>
    phone.page.evaluate(
      ([permissionName, permissionStatus]) => {
        window.klaxa.device.permissions.setStatus(permissionName, permissionStatus);
        window.klaxa.device.appLifecycle.setForeground(true);
      },
      [name, status] as const,
    );
  await setPermission('location', 'requestable');
  await phone.getTab('Safety').click();
  await expect(monitoringSwitch).toBeDisabled();
  await phone.getRow('Monitoring needs your location').click();
  await expect(monitoringSwitch).toBeEnabled();
  await phone.getRow('turn on background location').click();
  await expect(phone.getText('Tracking stops in the background')).toBeHidden();
  await setPermission('backgroundLocation', 'blocked');
  await expect(phone.getText('may only use your location while it is open')).toBeVisible();
  await setPermission('location', 'blocked');
  await expect(phone.getText('Location is blocked')).toBeVisible();
  await expect(monitoringSwitch).toBeDisabled();

  await phone.setOffline(true);
  await sendSos(phone);
  await expect(phone.getText('Not sent yet')).toBeVisible();
  await phone.press('Call +44 20 7946 0112');

  expect(await phone.page.evaluate(() => window.klaxa.device.systemDialler.openedNumbers)).toEqual([
    '+442079460112',
  ]);
});

test('a responder sees the worker and their live position, and the worker sees who is coming', async ({
  openPhone,
}) => {
  const responder = await openPhone('a.costa');
  const worker = await openPhone('j.weber');
  await setLocation(worker, LOCATION_SCENARIOS.boilerRoom);
  await worker.getTab('Safety').click();

  await sendSos(worker);
  await responder.press('Acknowledge');

  await expect(worker.getText('Help is coming')).toBeVisible();
  await expect(worker.getText('Ana Costa')).toBeVisible();
  await expect(responder.getText('Battery 82 %')).toBeVisible();
  await expect(responder.getButton('Call Jonas Weber')).toBeVisible();
  await expect(getMapFrame(responder).getByText('Boiler room')).toBeVisible();
  await responder.press('Full screen map');
  await setLocation(worker, LOCATION_SCENARIOS.offSite);
  await expect(responder.getText('7.3 km north-east of St. Anna Hospital')).toBeVisible();
});

test.describe('with HTML in the site plan', () => {
  const html = '<img src=x onerror="parent.document.title=1"></script>';
  const geometry = { type: 'Point', coordinates: [lng, lat] };
  const plan = { type: 'FeatureCollection', features: [{ geometry, properties: { name: html } }] };
  test.use({ siteSections: { map: { plan } } });

  test('the map shows location text literally, follows the theme and loads bundled files only', async ({
    installation,
    openPhone,
  }) => {
    const phone = await openPhone('j.weber');
    const mapRequestUrls: string[] = [];
    phone.page.on('request', request => {
      if (request.frame().parentFrame()) mapRequestUrls.push(request.url());
    });
    await installation.raiseAlarm({ ...SAMPLE_ALARMS.bms, location: html, lat, lng });

    await phone.getRow(SAMPLE_ALARMS.bms.message).last().click();

    const mapFrame = getMapFrame(phone);
    await expect(mapFrame.getByText(html)).toBeVisible();
    await expect(mapFrame.locator('img')).toHaveCount(0);
    await expect(phone.getText(html).last()).toBeVisible();
    await phone.page.emulateMedia({ colorScheme: 'dark' });
    await expect(mapFrame.getByText(html)).toHaveCSS('color', 'rgb(255, 255, 255)');
    const origins = new Set(mapRequestUrls.map(url => new URL(url).origin));
    expect([...origins]).toEqual([new URL(phone.page.url()).origin]);
  });
});

import { LOCATION_SCENARIOS } from '../dev/fakes/fakeLocation';
import type { Installation } from '../dev/installation';
import { expect, test, type Phone } from './support';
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

/** Checks in offline, and reconnects after the server has raised the emergency. */
async function checkInTooLate(installation: Installation, phone: Phone) {
  await startMonitoring(phone);
  await phone.setOffline(true);
  await phone.press("I'm OK");
  await expect(phone.getText(/^Check-in at \d\d:\d\d not yet confirmed$/)).toBeVisible();
  await advanceServerTimers(installation, 360);
  await expect.poll(() => listAlarms(installation)).toHaveLength(1);
  await phone.setOffline(false);
}

function listActiveAlarms(installation: Installation) {
  return installation.query('SELECT FROM alarms WHERE cleared_at IS NULL');
}

/** Changes a permission as the system settings do, and returns to the app. */
function setPermission(
  { page }: Phone,
  name: 'location' | 'backgroundLocation',
  status: 'requestable' | 'blocked',
) {
  return page.evaluate(
    ([permissionName, permissionStatus]) => {
      window.klaxa.device.permissions.setStatus(permissionName, permissionStatus);
      window.klaxa.device.appLifecycle.setForeground(true);
    },
    [name, status] as const,
  );
}

function getMonitoringSwitch({ page }: Phone) {
  return page.getByRole('switch', { name: 'Monitoring' });
}

/** Jonas sends an SOS from the boiler room, and Ana acknowledges it. */
async function createAnsweredSos(openPhone: (username: string) => Promise<Phone>) {
  const responder = await openPhone('a.costa');
  const worker = await openPhone('j.weber');
  await setLocation(worker, LOCATION_SCENARIOS.boilerRoom);
  await worker.getTab('Safety').click();
  await sendSos(worker);
  await responder.press('Acknowledge');
  return { responder, worker };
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

test('Sign out leads to Safety while monitoring runs', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await startMonitoring(phone);
  await phone.getTab('Settings').click();

  await phone.getRow('Sign out').click();
  await phone.press('Open Safety');

  await expect(phone.getButton("I'm OK")).toBeVisible();
});

test('a check-in made offline arrives late and clears nothing', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');

  await checkInTooLate(installation, phone);

  await expect(phone.getText('Emergency: missed check-in')).toBeVisible();
  expect(await listActiveAlarms(installation)).toHaveLength(1);
});

test('a false alarm report ends the emergency but not the monitoring', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');
  await checkInTooLate(installation, phone);

  await phone.press('Report false alarm');
  await phone.press("I'm safe");

  await expect(phone.getText('Monitoring continues. Tap to dismiss.')).toBeVisible();
  expect(await listActiveAlarms(installation)).toEqual([]);
});

test('monitoring is disabled until the location is allowed', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await setPermission(phone, 'location', 'requestable');
  await phone.getTab('Safety').click();
  await expect(getMonitoringSwitch(phone)).toBeDisabled();

  await phone.getRow('Monitoring needs your location').click();

  await expect(getMonitoringSwitch(phone)).toBeEnabled();
});

test('a blocked location disables monitoring with the reason', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await phone.getTab('Safety').click();
  await expect(getMonitoringSwitch(phone)).toBeEnabled();

  await setPermission(phone, 'location', 'blocked');

  await expect(phone.getText('Location is blocked')).toBeVisible();
  await expect(getMonitoringSwitch(phone)).toBeDisabled();
});

test('the background notice turns on background location', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await phone.getTab('Safety').click();
  await expect(phone.getText('Tracking stops in the background')).toBeVisible();

  await phone.getRow('turn on background location').click();

  await expect(phone.getText('Tracking stops in the background')).toBeHidden();
});

test('a blocked background location is explained', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await phone.getTab('Safety').click();
  await phone.getRow('turn on background location').click();
  await expect(phone.getText('Tracking stops in the background')).toBeHidden();

  await setPermission(phone, 'backgroundLocation', 'blocked');

  await expect(phone.getText('may only use your location while it is open')).toBeVisible();
});

test('an SOS without network and location offers a phone call', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await setPermission(phone, 'location', 'blocked');
  await phone.getTab('Safety').click();
  await expect(phone.getText('Location is blocked')).toBeVisible();
  await phone.waitForStoredText('+44 20 7946 0112');
  await phone.setOffline(true);

  await sendSos(phone);
  await expect(phone.getText('Not sent yet')).toBeVisible();
  await phone.press('Call +44 20 7946 0112');

  expect(await phone.page.evaluate(() => window.klaxa.device.systemDialler.openedNumbers)).toEqual([
    '+442079460112',
  ]);
});

test('the worker sees who is coming', async ({ openPhone }) => {
  const { worker } = await createAnsweredSos(openPhone);

  await expect(worker.getText('Help is coming')).toBeVisible();
  await expect(worker.getText('Ana Costa')).toBeVisible();
});

test("a responder sees the worker's details", async ({ openPhone }) => {
  const { responder } = await createAnsweredSos(openPhone);

  await expect(responder.getText('Battery 82 %')).toBeVisible();
  await expect(responder.getButton('Call Jonas Weber')).toBeVisible();
});

test("a responder's map follows the worker's position", async ({ openPhone }) => {
  const { responder, worker } = await createAnsweredSos(openPhone);
  await expect(getMapFrame(responder).getByText('Boiler room')).toBeVisible();
  await responder.press('Full screen map');

  await setLocation(worker, LOCATION_SCENARIOS.offSite);

  await expect(responder.getText('7.3 km north-east of St. Anna Hospital')).toBeVisible();
});

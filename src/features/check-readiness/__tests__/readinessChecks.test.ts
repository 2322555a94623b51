import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { fixDeviceCheck, listChecks, readDeviceChecks } from '../model/readinessChecks';

it('reports a low alarm volume and Do Not Disturb', async () => {
  const device = createFakeDevice();
  Object.assign(device.systemSettings.states, { alarmVolume: false, doNotDisturb: false });

  const checks = listChecks(await readDeviceChecks(device), true);

  expect(checks.filter(check => check.state === 'failed').map(check => check.name)).toEqual([
    'alarmVolume',
    'doNotDisturb',
  ]);
});

it('omits a setting that the device lacks', () => {
  expect(listChecks({ notifications: true }, true).map(check => check.name)).toEqual([
    'connection',
    'notifications',
  ]);
});

it('does not confirm local network access while offline', () => {
  expect(listChecks({ localNetwork: true }, false)).toContainEqual({
    name: 'localNetwork',
    state: 'unknown',
  });
});

it('opens the system settings if the request reveals a blocked permission', async () => {
  const device = createFakeDevice();
  device.permissions.setStatus('notifications', 'requestable');
  device.permissions.requestAccess = async () => 'blocked';
  const openSettings = jest.spyOn(device.permissions, 'openSettings');

  await fixDeviceCheck(device, 'notifications');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

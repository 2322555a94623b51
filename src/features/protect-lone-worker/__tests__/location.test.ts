import {
  readLocationAccess,
  requestLocationAccess,
  selectLastFix,
  selectTimer,
  setBackgroundLocation,
  startMonitoring,
  stopMonitoring,
} from '..';
import { createFakeLocation, type LocationScenario } from '../../../../dev/fakes/fakeLocation';
import { startWorkerPhone, type WorkerPhone } from '../../../../test/startWorkerPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { locateWorker } from '../model/locateWorker';

describe('locateWorker', () => {
  const accessPoint = { bssid: '02:4b:4c:00:00:01', room: 'Plant', lat: 1, lng: 2, accuracyM: 15 };
  const gps = { lat: 3, lng: 4, accuracyM: 5, source: 'gps' } as const;
  const weakGps = { ...gps, accuracyM: 80 };
  const network = { lat: 5, lng: 6, accuracyM: 40, source: 'wifi' } as const;
  const room = { room: 'Plant', lat: 1, lng: 2, accuracyM: 15, source: 'wifi' };

  it.each<[string, LocationScenario, object | undefined]>([
    ['accurate GPS first', { gps, network, bssid: accessPoint.bssid }, gps],
    ['a listed access point before weak GPS', { gps: weakGps, bssid: accessPoint.bssid }, room],
    ["an access point in iOS's notation", { bssid: '2:4B:4c:0:0:1' }, room],
    ['the network at an unlisted access point', { network, bssid: '02:00:00:00:00:00' }, network],
    ['the network before weaker GPS', { gps: weakGps, network }, network],
    ['weak GPS if nothing else answers', { gps: weakGps }, weakGps],
    ['nothing without any source', {}, undefined],
  ])('selects %s', async (_title, scenario, expectedFix) => {
    const location = createFakeLocation();
    location.setScenario(scenario);

    expect(await locateWorker(location, [accessPoint])).toEqual(expectedFix);
  });
});

describe('on a phone', () => {
  let phone: WorkerPhone;

  beforeEach(async () => {
    phone = await startWorkerPhone();
  });
  afterEach(() => phone.stop());

  async function countReadsInBackground(): Promise<number> {
    await phone.runtime.dispatch(startMonitoring());
    await waitUntil(() => selectLastFix(phone.getState()));
    phone.device.appLifecycle.setForeground(false);
    phone.device.location.requests.length = 0;
    await phone.advanceClock(60_000);
    return phone.device.location.requests.length;
  }

  it.each(['requestable', 'blocked'] as const)('does not start while %s', async status => {
    phone.device.permissions.setStatus('location', status);

    await phone.runtime.dispatch(startMonitoring());

    expect(selectTimer(phone.getState())).toBeUndefined();
    expect(await phone.runtime.dispatch(readLocationAccess())).toBe(status);
  });

  it('asks for foreground access first, and for background access separately', async () => {
    const { dispatch } = phone.runtime;
    phone.device.permissions.setStatus('location', 'requestable');
    phone.device.permissions.setStatus('backgroundLocation', 'requestable');

    await dispatch(requestLocationAccess());
    expect(await phone.device.permissions.getStatus('backgroundLocation')).toBe('requestable');

    await dispatch(requestLocationAccess());
    expect(await dispatch(readLocationAccess())).toBe('full');
  });

  it('finds the room from the cached access points after an offline restart', async () => {
    await phone.goOffline();
    await phone.restart(0);
    phone.device.location.setScenario({ bssid: '02:4b:4c:00:00:01' });

    await phone.runtime.dispatch(startMonitoring());

    await waitUntil(() => selectLastFix(phone.getState()));
    expect(selectLastFix(phone.getState())).toMatchObject({ room: 'Boiler room', floor: -1 });
  });

  it('stops tracking in the background while the setting is off', async () => {
    expect(await countReadsInBackground()).toBe(0);
    expect(phone.device.backgroundHost).toMatchObject({ isRunning: true, capabilities: [] });
  });

  it('stops tracking in the background with foreground access only', async () => {
    await phone.runtime.dispatch(setBackgroundLocation(true));
    phone.device.permissions.setStatus('backgroundLocation', 'blocked');

    expect(await countReadsInBackground()).toBe(0);
    expect(await phone.runtime.dispatch(readLocationAccess())).toBe('foregroundOnly');
  });

  it('tracks in the background with the setting and the permission', async () => {
    await phone.runtime.dispatch(setBackgroundLocation(true));

    expect(await countReadsInBackground()).toBe(2);
    expect(phone.device.backgroundHost.capabilities).toEqual(['location']);
  });

  it('keeps and collects no position after the stop', async () => {
    await phone.runtime.dispatch(setBackgroundLocation(true));
    await countReadsInBackground();

    await phone.runtime.dispatch(stopMonitoring());
    phone.device.location.requests.length = 0;
    await phone.advanceClock(60_000);

    expect(phone.device.location.requests).toEqual([]);
    expect(phone.device.location.hasBackgroundAccess()).toBe(false);
    const storedRows = await phone.device.database.query(
      `SELECT json FROM stored_values WHERE key = 'loneWorker'`,
    );
    expect(storedRows).toEqual([{ json: expect.not.stringContaining('lat') }]);
  });
});

import { CELLULAR_STATE, OFFLINE_STATE, WIFI_STATE } from '../../dev/fakes/phone';
import { alarmsChanged } from '../../src/entities/alarm';
import { connectionStatusChanged, selectConnectionLog } from '../../src/entities/system';
import { setUpTestBed, type FaultProxy, type TestBed } from '../link';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

const isOnline = () => bed.status.state === 'online';
const listProxies = () => Object.values(bed.proxies);

it('stores an alarm that is raised during a hand-over exactly once', async () => {
  listProxies().forEach(proxy => (proxy.shape = { latencyMs: 100 }));
  bed.device.network.setState(CELLULAR_STATE);
  await bed.advanceTime(300);
  const alarm = bed.system.raiseAlarm();
  await bed.advanceTime(2000);

  const storedAlarms = bed.actions
    .filter(alarmsChanged.match)
    .flatMap(({ payload }) => payload.alarms);
  expect(storedAlarms.map(({ id }) => id)).toEqual([alarm.id]);
});

it('keeps the old socket until the new one has synchronised', async () => {
  bed.system.primary.delayFrames(1000, frame => frame.type === 'sync');
  bed.actions.length = 0;
  bed.device.network.setState(CELLULAR_STATE);
  await bed.settle();
  expect(bed.system.primary.socketCount).toBe(2);

  await bed.advanceTime(1000);

  expect(bed.system.primary.socketCount).toBe(1);
  const statuses = bed.actions
    .filter(connectionStatusChanged.match)
    .map(({ payload }) => payload.status);
  expect(new Set(statuses.map(status => status.roleInUse))).toEqual(new Set(['primary']));
});

it('replaces silently dead sockets at once when only the IP address changes', async () => {
  listProxies().forEach(proxy => proxy.stallConnections());
  const alarm = bed.system.raiseAlarm();
  bed.device.network.setState({ ...WIFI_STATE, ipAddress: '10.0.7.31' });
  await bed.settle();

  expect(bed.alarmIds).toEqual([alarm.id]);
});

it('sends an action again at once after a hand-over', async () => {
  const alarm = bed.system.raiseAlarm();
  await bed.settle();
  listProxies().forEach(proxy => proxy.stallConnections());
  await bed.acknowledgeAlarm(alarm.id);
  bed.device.network.setState(CELLULAR_STATE);
  await bed.settle();

  expect(bed.getAlarm(alarm.id)).toMatchObject({ state: 'acknowledged', isPendingSync: false });
});

it('opens no connection when the network state repeats', async () => {
  bed.device.network.setState({ ...WIFI_STATE });
  await bed.settle();

  expect(bed.proxies.standby.connectionCount).toBe(1);
});

it('logs the hand-over with both network types', async () => {
  bed.device.network.setState(CELLULAR_STATE);
  await bed.settle();

  const [entry] = selectConnectionLog(bed.state);
  expect(entry?.event).toMatchObject({ type: 'handedOver', from: 'wifi', to: 'cellular' });
});

it('is offline at once without a network', () => {
  bed.device.network.setState(OFFLINE_STATE);

  expect(bed.status).toMatchObject({ state: 'offline', problem: 'noNetwork' });
});

it('resets the backoff when the network returns after 20 min', async () => {
  bed.device.network.setState(OFFLINE_STATE);
  for (let minute = 0; minute < 20; minute += 1) {
    bed.clock.advance(60_000);
    await bed.settle();
  }
  bed.device.network.setState(WIFI_STATE);

  expect(await bed.advanceUntil(isOnline)).toBe(0);
});

it('detects a dead socket within 5 s of returning to the foreground', async () => {
  bed.device.appLifecycle.setForeground(false);
  listProxies().forEach(proxy => proxy.stallConnections());
  const alarm = bed.system.raiseAlarm();
  bed.device.appLifecycle.setForeground(true);

  expect(await bed.advanceUntil(() => bed.getAlarm(alarm.id))).toBeLessThanOrEqual(5500);
});

it('skips the backoff on returning to the foreground', async () => {
  listProxies().forEach(proxy => proxy.setFault('reset'));
  await bed.advanceTime(60_000);
  listProxies().forEach(proxy => proxy.setFault(undefined));
  bed.device.appLifecycle.setForeground(true);

  expect(await bed.advanceUntil(isOnline)).toBe(0);
});

describe('with an external address', () => {
  let externalProxy: FaultProxy;
  const getPrimaryUrl = () => bed.getServerStatus('primary')?.url;

  beforeEach(async () => {
    externalProxy = await bed.addProxy(bed.system.primary.url);
    const url = bed.proxies.primary.url;
    bed.system.updateProfile({
      servers: [{ name: 'Primary', role: 'primary', url, externalUrl: externalProxy.url }],
    });
    await bed.advanceTime(1000);
  });

  it('does not contact it while the on-site address answers', () => {
    expect(getPrimaryUrl()).toBe(bed.proxies.primary.url);
    expect(externalProxy.connectionCount).toBe(0);
  });

  it('uses it after a stagger of 250 ms when the on-site address is silent', async () => {
    bed.proxies.primary.setFault('blackHole');
    bed.device.network.setState(CELLULAR_STATE);

    expect(await bed.advanceUntil(() => getPrimaryUrl() === externalProxy.url)).toBe(300);
  });

  it('remembers the address for each network type across a restart', async () => {
    bed.proxies.primary.setFault('blackHole');
    bed.device.network.setState(CELLULAR_STATE);
    await bed.advanceTime(300);
    bed.proxies.primary.setFault(undefined);

    await bed.restartApp();
    expect(getPrimaryUrl()).toBe(externalProxy.url);
    bed.device.network.setState(WIFI_STATE);
    await bed.settle();
    expect(getPrimaryUrl()).toBe(bed.proxies.primary.url);
  });
});

describe('when Android prefers mobile data to a Wi-Fi without internet', () => {
  function connectOnlyThrough(route: 'unused' | 'bound') {
    const { network, openSocket } = bed.device;
    bed.device.openSocket = (url, handlers) => {
      const fault = network.getState().wifiRoute === route ? undefined : 'reset';
      listProxies().forEach(proxy => proxy.setFault(fault));
      return openSocket(url, handlers);
    };
  }

  it('binds to the Wi-Fi to reach an on-site server', async () => {
    connectOnlyThrough('bound');
    bed.device.network.setState({ ...CELLULAR_STATE, wifiRoute: 'unused' });
    await bed.advanceUntil(() => !isOnline());

    expect(await bed.advanceUntil(isOnline)).toBeLessThanOrEqual(2000);
    expect(bed.device.network.getState().wifiRoute).toBe('bound');
  });

  it('releases a Wi-Fi that does not reach the server', async () => {
    connectOnlyThrough('unused');
    bed.device.network.setState({ ...WIFI_STATE, ipAddress: '192.168.1.9', wifiRoute: 'bound' });
    await bed.advanceUntil(() => !isOnline());
    await bed.advanceUntil(isOnline);

    expect(bed.device.network.getState().wifiRoute).toBe('unused');
  });

  it('leaves the route alone while mobile data reaches the server', async () => {
    bed.device.network.setState({ ...CELLULAR_STATE, wifiRoute: 'unused' });
    await bed.advanceTime(30_000);

    expect(bed.device.network.getState().wifiRoute).toBe('unused');
  });
});

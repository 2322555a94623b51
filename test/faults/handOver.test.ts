import { CELLULAR_STATE, OFFLINE_STATE, WIFI_STATE } from '../../dev/fakes/phone';
import { alarmsChanged } from '../../src/entities/alarm';
import { connectionStatusChanged, selectConnectionLog } from '../../src/entities/system';
import { setUpTestBed, type FaultProxy, type TestBed } from '../link';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

const isOnline = () => testBed.status.state === 'online';
const listProxies = () => Object.values(testBed.proxies);

it('stores an alarm that is raised during a hand-over exactly once', async () => {
  listProxies().forEach(proxy => (proxy.shape = { latencyMs: 100 }));
  testBed.device.network.setState(CELLULAR_STATE);
  await testBed.advanceTime(300);
  const alarm = testBed.system.raiseAlarm();
  await testBed.advanceTime(2000);

  const storedAlarms = testBed.actions
    .filter(alarmsChanged.match)
    .flatMap(({ payload }) => payload.alarms);
  expect(storedAlarms.map(({ id }) => id)).toEqual([alarm.id]);
});

it('keeps the old socket until the new one has synchronised', async () => {
  testBed.system.primary.delayFrames(1000, frame => frame.type === 'sync');
  testBed.actions.length = 0;
  testBed.device.network.setState(CELLULAR_STATE);
  await testBed.flushSockets();
  expect(testBed.system.primary.socketCount).toBe(2);

  await testBed.advanceTime(1000);

  expect(testBed.system.primary.socketCount).toBe(1);
  const statuses = testBed.actions
    .filter(connectionStatusChanged.match)
    .map(({ payload }) => payload.status);
  expect(new Set(statuses.map(status => status.roleInUse))).toEqual(new Set(['primary']));
});

it('replaces silently dead sockets at once when only the IP address changes', async () => {
  listProxies().forEach(proxy => proxy.stallConnections());
  const alarm = testBed.system.raiseAlarm();
  testBed.device.network.setState({ ...WIFI_STATE, ipAddress: '10.0.7.31' });
  await testBed.flushSockets();

  expect(testBed.alarmIds).toEqual([alarm.id]);
});

it('sends an action again at once after a hand-over', async () => {
  const alarm = testBed.system.raiseAlarm();
  await testBed.flushSockets();
  listProxies().forEach(proxy => proxy.stallConnections());
  await testBed.acknowledgeAlarm(alarm.id);
  testBed.device.network.setState(CELLULAR_STATE);
  await testBed.flushSockets();

  expect(testBed.getAlarm(alarm.id)).toMatchObject({ state: 'acknowledged', isPendingSync: false });
});

it('opens no connection when the network state repeats', async () => {
  testBed.device.network.setState({ ...WIFI_STATE });
  await testBed.flushSockets();

  expect(testBed.proxies.standby.connectionCount).toBe(1);
});

it('logs the hand-over with both network types', async () => {
  testBed.device.network.setState(CELLULAR_STATE);
  await testBed.flushSockets();

  const [entry] = selectConnectionLog(testBed.state);
  expect(entry?.event).toMatchObject({ type: 'handedOver', from: 'wifi', to: 'cellular' });
});

it('is offline at once without a network', () => {
  testBed.device.network.setState(OFFLINE_STATE);

  expect(testBed.status).toMatchObject({ state: 'offline', problem: 'noNetwork' });
});

it('resets the backoff when the network returns after 20 min', async () => {
  testBed.device.network.setState(OFFLINE_STATE);
  for (let minute = 0; minute < 20; minute += 1) {
    testBed.clock.advance(60_000);
    await testBed.flushSockets();
  }
  testBed.device.network.setState(WIFI_STATE);

  expect(await testBed.advanceUntil(isOnline)).toBe(0);
});

it('detects a dead socket within 5 s of returning to the foreground', async () => {
  testBed.device.appLifecycle.setForeground(false);
  listProxies().forEach(proxy => proxy.stallConnections());
  const alarm = testBed.system.raiseAlarm();
  testBed.device.appLifecycle.setForeground(true);

  expect(await testBed.advanceUntil(() => testBed.getAlarm(alarm.id))).toBeLessThanOrEqual(5500);
});

it('skips the backoff on returning to the foreground', async () => {
  listProxies().forEach(proxy => proxy.setFault('reset'));
  await testBed.advanceTime(60_000);
  listProxies().forEach(proxy => proxy.setFault(undefined));
  testBed.device.appLifecycle.setForeground(true);

  expect(await testBed.advanceUntil(isOnline)).toBe(0);
});

describe('with an external address', () => {
  let externalProxy: FaultProxy;
  const getPrimaryUrl = () => testBed.getServerStatus('primary')?.url;

  beforeEach(async () => {
    externalProxy = await testBed.addProxy(testBed.system.primary.url);
    const url = testBed.proxies.primary.url;
    testBed.system.updateProfile({
      servers: [{ name: 'Primary', role: 'primary', url, externalUrl: externalProxy.url }],
    });
    await testBed.advanceTime(1000);
  });

  it('does not contact it while the on-site address answers', () => {
    expect(getPrimaryUrl()).toBe(testBed.proxies.primary.url);
    expect(externalProxy.connectionCount).toBe(0);
  });

  it('uses it after a stagger of 250 ms when the on-site address is silent', async () => {
    testBed.proxies.primary.setFault('blackHole');
    testBed.device.network.setState(CELLULAR_STATE);

    expect(await testBed.advanceUntil(() => getPrimaryUrl() === externalProxy.url)).toBe(300);
  });

  it('keeps the address for each network type across a restart', async () => {
    testBed.proxies.primary.setFault('blackHole');
    testBed.device.network.setState(CELLULAR_STATE);
    await testBed.advanceTime(300);
    testBed.proxies.primary.setFault(undefined);

    await testBed.restartApp();
    expect(getPrimaryUrl()).toBe(externalProxy.url);
    testBed.device.network.setState(WIFI_STATE);
    await testBed.flushSockets();
    expect(getPrimaryUrl()).toBe(testBed.proxies.primary.url);
  });
});

describe('when Android prefers mobile data to a Wi-Fi without internet', () => {
  function connectOnlyThrough(route: 'unused' | 'bound') {
    const { network, openSocket } = testBed.device;
    testBed.device.openSocket = (url, handlers) => {
      const fault = network.getState().wifiRoute === route ? undefined : 'reset';
      listProxies().forEach(proxy => proxy.setFault(fault));
      return openSocket(url, handlers);
    };
  }

  it('binds to the Wi-Fi to reach an on-site server', async () => {
    connectOnlyThrough('bound');
    testBed.device.network.setState({ ...CELLULAR_STATE, wifiRoute: 'unused' });
    await testBed.advanceUntil(() => !isOnline());

    expect(await testBed.advanceUntil(isOnline)).toBeLessThanOrEqual(2000);
    expect(testBed.device.network.getState().wifiRoute).toBe('bound');
  });

  it('releases a Wi-Fi that does not reach the server', async () => {
    connectOnlyThrough('unused');
    testBed.device.network.setState({
      ...WIFI_STATE,
      ipAddress: '192.168.1.9',
      wifiRoute: 'bound',
    });
    await testBed.advanceUntil(() => !isOnline());
    await testBed.advanceUntil(isOnline);

    expect(testBed.device.network.getState().wifiRoute).toBe('unused');
  });

  it('keeps the default route while mobile data reaches the server', async () => {
    testBed.device.network.setState({ ...CELLULAR_STATE, wifiRoute: 'unused' });
    await testBed.advanceTime(30_000);

    expect(testBed.device.network.getState().wifiRoute).toBe('unused');
  });
});

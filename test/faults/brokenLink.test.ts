import { systemSynchronised } from '../../src/entities/system';
import { setUpTestBed, type Fault, type TestBed } from '../link';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

const isOnline = () => testBed.status.state === 'online';

function setFault(fault: Fault | undefined) {
  Object.values(testBed.proxies).forEach(proxy => proxy.setFault(fault));
}

it('reports a black hole within 15 s and then receives the missed alarms', async () => {
  setFault('blackHole');
  const alarm = testBed.system.raiseAlarm();
  expect(await testBed.advanceUntil(() => testBed.status.state === 'offline')).toBeLessThanOrEqual(
    15_000,
  );

  setFault(undefined);
  await testBed.advanceUntil(isOnline);

  expect(testBed.alarmIds).toEqual([alarm.id]);
});

it('goes offline when the direction to the app is lost', async () => {
  setFault('dropToApp');

  expect(await testBed.advanceUntil(() => !isOnline())).toBeLessThanOrEqual(15_000);
});

it('goes offline when the direction to the server is lost, although heartbeats arrive', async () => {
  setFault('dropToServer');

  expect(await testBed.advanceUntil(() => !isOnline())).toBeLessThanOrEqual(50_000);
});

it('replaces a socket that loses an action, and applies the action once', async () => {
  const alarm = testBed.system.raiseAlarm();
  await testBed.flushSockets();
  setFault('dropToServer');
  await testBed.acknowledgeAlarm(alarm.id);
  await testBed.advanceTime(2000);
  setFault(undefined);

  const elapsedMs = await testBed.advanceUntil(() => !testBed.getAlarm(alarm.id)?.isPendingSync);

  expect(elapsedMs).toBeLessThanOrEqual(16_000);
  expect(testBed.system.appliedActions).toHaveLength(1);
});

it('times out and retries a connection that is accepted and never upgraded', async () => {
  setFault('noUpgrade');
  await testBed.restartApp();
  expect(await testBed.advanceUntil(() => testBed.status.state === 'offline')).toBe(10_000);

  setFault(undefined);

  expect(await testBed.advanceUntil(isOnline)).toBeLessThanOrEqual(10_100);
});

it('names a captive portal and keeps the session', async () => {
  setFault('captivePortal');
  await testBed.advanceUntil(() => testBed.status.problem === 'captivePortal');

  setFault(undefined);
  await testBed.advanceUntil(isOnline);

  expect(testBed.status.problem).toBeUndefined();
});

it('stays offline until a catch-up succeeds, although heartbeats arrive', async () => {
  const servers = [testBed.system.primary, testBed.system.standby];
  servers.forEach(server => server.dropFrames(frame => frame.type === 'sync'));
  testBed.runtime.stop();
  const alarm = testBed.system.raiseAlarm();
  testBed.actions.length = 0;
  await testBed.restartApp();
  await testBed.advanceTime(20_000);
  expect(testBed.status.state).toBe('offline');
  expect(testBed.actions.filter(systemSynchronised.match)).toEqual([]);

  servers.forEach(server => server.clearFaults());
  await testBed.advanceUntil(isOnline);

  expect(testBed.alarmIds).toEqual([alarm.id]);
});

it('delivers the next alarm while a receipt is delayed by 30 s', async () => {
  testBed.system.standby.dropFrames();
  testBed.system.primary.delayFrames(30_000, frame => frame.type === 'receipt');
  const firstAlarm = testBed.system.raiseAlarm({ priority: 1 });
  await testBed.advanceTime(29_000);

  const secondAlarm = testBed.system.raiseAlarm({ priority: 2 });
  await testBed.flushSockets();

  expect(testBed.alarmIds).toEqual([firstAlarm.id, secondAlarm.id]);
  await testBed.advanceTime(1000);
  expect(testBed.system.primary.receivedFrames).toContainEqual({
    type: 'receipt',
    alarmIds: [firstAlarm.id],
  });
});

describe('with 2 s latency at 50 kbit/s', () => {
  beforeEach(() => {
    for (const proxy of Object.values(testBed.proxies)) {
      proxy.shape = { latencyMs: 2000, bitsPerSecond: 50_000 };
    }
  });

  it('connects, delivers an alarm and applies its acknowledgement once', async () => {
    await testBed.restartApp();
    await testBed.advanceUntil(isOnline);
    const alarm = testBed.system.raiseAlarm();
    await testBed.advanceUntil(() => testBed.getAlarm(alarm.id));
    await testBed.acknowledgeAlarm(alarm.id);
    await testBed.advanceUntil(() => !testBed.getAlarm(alarm.id)?.isPendingSync);

    expect(testBed.system.appliedActions).toHaveLength(1);
  });

  it('connects when a TLS handshake adds a round trip', async () => {
    Object.values(testBed.proxies).forEach(proxy => (proxy.handshakeRoundTripCount = 2));
    await testBed.restartApp();

    expect(await testBed.advanceUntil(isOnline)).toBeLessThan(40_000);
  });

  it('keeps its sockets for 2 min', async () => {
    const { connectionCount } = testBed.proxies.primary;
    await testBed.advanceTime(120_000);

    expect(testBed.proxies.primary.connectionCount).toBe(connectionCount);
    expect(testBed.getServerStatus('primary')?.roundTripMs).toBeGreaterThanOrEqual(4000);
  });

  it('synchronises a page that takes longer than the first timeout', async () => {
    testBed.runtime.stop();
    await testBed.advanceTime(3000);
    for (let index = 0; index < 100; index += 1)
      testBed.system.raiseAlarm({ message: 'x'.repeat(1000) });
    await testBed.restartApp();
    await testBed.advanceUntil(isOnline, 180_000);

    expect(testBed.alarmIds).toHaveLength(100);
  });
});

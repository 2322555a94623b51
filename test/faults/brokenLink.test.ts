import { systemSynchronised } from '../../src/entities/system';
import { setUpTestBed, type Fault, type TestBed } from '../link';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

const isOnline = () => bed.status.state === 'online';

function setFault(fault: Fault | undefined) {
  Object.values(bed.proxies).forEach(proxy => proxy.setFault(fault));
}

it('reports a black hole within 15 s and then receives the missed alarms', async () => {
  setFault('blackHole');
  const alarm = bed.system.raiseAlarm();
  expect(await bed.advanceUntil(() => bed.status.state === 'offline')).toBeLessThanOrEqual(15_000);

  setFault(undefined);
  await bed.advanceUntil(isOnline);

  expect(bed.alarmIds).toEqual([alarm.id]);
});

it('goes offline when the direction to the app is lost', async () => {
  setFault('dropToApp');

  expect(await bed.advanceUntil(() => !isOnline())).toBeLessThanOrEqual(15_000);
});

it('goes offline when the direction to the server is lost, although heartbeats arrive', async () => {
  setFault('dropToServer');

  expect(await bed.advanceUntil(() => !isOnline())).toBeLessThanOrEqual(50_000);
});

it('replaces a socket that loses an action, and applies the action once', async () => {
  const alarm = bed.system.raiseAlarm();
  await bed.settle();
  setFault('dropToServer');
  await bed.acknowledgeAlarm(alarm.id);
  await bed.advanceTime(2000);
  setFault(undefined);

  const elapsedMs = await bed.advanceUntil(() => !bed.getAlarm(alarm.id)?.isPendingSync);

  expect(elapsedMs).toBeLessThanOrEqual(16_000);
  expect(bed.system.appliedActions).toHaveLength(1);
});

it('times out and retries a connection that is accepted and never upgraded', async () => {
  setFault('noUpgrade');
  await bed.restartApp();
  expect(await bed.advanceUntil(() => bed.status.state === 'offline')).toBe(10_000);

  setFault(undefined);

  expect(await bed.advanceUntil(isOnline)).toBeLessThanOrEqual(10_100);
});

it('names a captive portal and keeps the session', async () => {
  setFault('captivePortal');
  await bed.advanceUntil(() => bed.status.problem === 'captivePortal');

  setFault(undefined);
  await bed.advanceUntil(isOnline);

  expect(bed.status.problem).toBeUndefined();
});

it('stays offline until a catch-up succeeds, although heartbeats arrive', async () => {
  const servers = [bed.system.primary, bed.system.standby];
  servers.forEach(server => server.dropFrames(frame => frame.type === 'sync'));
  bed.runtime.stop();
  const alarm = bed.system.raiseAlarm();
  bed.actions.length = 0;
  await bed.restartApp();
  await bed.advanceTime(20_000);
  expect(bed.status.state).toBe('offline');
  expect(bed.actions.filter(systemSynchronised.match)).toEqual([]);

  servers.forEach(server => server.clearFaults());
  await bed.advanceUntil(isOnline);

  expect(bed.alarmIds).toEqual([alarm.id]);
});

it('delivers the next alarm while a receipt is delayed by 30 s', async () => {
  bed.system.standby.dropFrames();
  bed.system.primary.delayFrames(30_000, frame => frame.type === 'receipt');
  const firstAlarm = bed.system.raiseAlarm({ priority: 1 });
  await bed.advanceTime(29_000);

  const secondAlarm = bed.system.raiseAlarm({ priority: 2 });
  await bed.settle();

  expect(bed.alarmIds).toEqual([firstAlarm.id, secondAlarm.id]);
  await bed.advanceTime(1000);
  expect(bed.system.primary.receivedFrames).toContainEqual({
    type: 'receipt',
    alarmIds: [firstAlarm.id],
  });
});

describe('with 2 s latency at 50 kbit/s', () => {
  beforeEach(() => {
    for (const proxy of Object.values(bed.proxies)) {
      proxy.shape = { latencyMs: 2000, bitsPerSecond: 50_000 };
    }
  });

  it('connects, delivers an alarm and applies its acknowledgement once', async () => {
    await bed.restartApp();
    await bed.advanceUntil(isOnline);
    const alarm = bed.system.raiseAlarm();
    await bed.advanceUntil(() => bed.getAlarm(alarm.id));
    await bed.acknowledgeAlarm(alarm.id);
    await bed.advanceUntil(() => !bed.getAlarm(alarm.id)?.isPendingSync);

    expect(bed.system.appliedActions).toHaveLength(1);
  });

  it('connects when a TLS handshake adds a round trip', async () => {
    Object.values(bed.proxies).forEach(proxy => (proxy.handshakeRoundTripCount = 2));
    await bed.restartApp();

    expect(await bed.advanceUntil(isOnline)).toBeLessThan(40_000);
  });

  it('keeps its sockets for 2 min', async () => {
    const { connectionCount } = bed.proxies.primary;
    await bed.advanceTime(120_000);

    expect(bed.proxies.primary.connectionCount).toBe(connectionCount);
    expect(bed.getServerStatus('primary')?.roundTripMs).toBeGreaterThanOrEqual(4000);
  });

  it('synchronises a page that takes longer than the first timeout', async () => {
    bed.runtime.stop();
    await bed.advanceTime(3000);
    for (let index = 0; index < 100; index += 1)
      bed.system.raiseAlarm({ message: 'x'.repeat(1000) });
    await bed.restartApp();
    await bed.advanceUntil(isOnline, 180_000);

    expect(bed.alarmIds).toHaveLength(100);
  });
});

import { selectConnectionLog } from '../../src/entities/system';
import { setUpTestBed, type TestBed } from '../link';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

async function failAndRestorePrimary() {
  testBed.proxies.primary.setFault('reset');
  await testBed.flushSockets();
  testBed.proxies.primary.setFault(undefined);
  await testBed.advanceUntil(() => testBed.getServerStatus('primary')?.state === 'connected');
}

it('keeps a socket open to both servers and uses the primary', async () => {
  await testBed.advanceTime(60_000);

  expect(testBed.status).toMatchObject({
    state: 'online',
    roleInUse: 'primary',
    isFailedOver: false,
  });
  expect([testBed.system.primary.socketCount, testBed.system.standby.socketCount]).toEqual([1, 1]);
  expect(testBed.proxies.standby.connectionCount).toBe(1);
});

it('uses the standby at once when the primary resets the connection', async () => {
  testBed.proxies.primary.setFault('reset');
  await testBed.flushSockets();

  expect(testBed.status).toMatchObject({
    state: 'online',
    roleInUse: 'standby',
    isFailedOver: true,
  });
});

it('uses the standby after 15 s without a primary heartbeat', async () => {
  testBed.proxies.primary.setFault('blackHole');

  expect(await testBed.advanceUntil(() => testBed.status.roleInUse === 'standby')).toBe(15_000);
});

it('delivers an alarm without delay while the primary is frozen', async () => {
  testBed.proxies.primary.setFault('blackHole');
  const alarm = testBed.system.raiseAlarm();
  await testBed.flushSockets();

  expect(testBed.alarmIds).toEqual([alarm.id]);
});

it('returns to the primary after it has been connected for 60 s', async () => {
  await failAndRestorePrimary();

  const elapsedMs = await testBed.advanceUntil(
    () => testBed.status.roleInUse === 'primary',
    70_000,
  );

  expect(elapsedMs).toBe(60_000);
});

it('stays on the standby while the primary flaps', async () => {
  for (let flapIndex = 0; flapIndex < 3; flapIndex += 1) {
    await failAndRestorePrimary();
    await testBed.advanceTime(59_000);
  }

  const eventTypes = selectConnectionLog(testBed.state).map(entry => entry.event.type);
  expect(eventTypes).not.toContain('returnedToPrimary');
  expect(testBed.status.roleInUse).toBe('standby');
});

it('returns to the primary at once when the standby fails', async () => {
  await failAndRestorePrimary();
  testBed.proxies.standby.setFault('reset');
  await testBed.flushSockets();

  expect(testBed.status).toMatchObject({ roleInUse: 'primary', isFailedOver: false });
});

it('does not count a standby that synchronises first as a failover', async () => {
  testBed.proxies.primary.shape = { latencyMs: 100 };
  await testBed.restartApp();
  expect(testBed.status.roleInUse).toBe('standby');

  await testBed.advanceUntil(() => testBed.getServerStatus('primary')?.state === 'connected');

  expect(testBed.status.roleInUse).toBe('primary');
});

async function stopBothServersFor(durationMs: number) {
  Object.values(testBed.proxies).forEach(proxy => proxy.setFault('reset'));
  await testBed.advanceTime(durationMs);
}

it('is offline with its cached alarms while both servers are down', async () => {
  const cachedAlarm = testBed.system.raiseAlarm();
  await testBed.flushSockets();

  await stopBothServersFor(120_000);

  expect(testBed.status).toMatchObject({ state: 'offline', problem: 'unreachable' });
  expect(testBed.alarmIds).toEqual([cachedAlarm.id]);
});

it('catches up within 10 s after both servers were down', async () => {
  const cachedAlarm = testBed.system.raiseAlarm({ priority: 1 });
  await testBed.flushSockets();
  await stopBothServersFor(120_000);
  const missedAlarm = testBed.system.raiseAlarm({ priority: 2 });

  testBed.proxies.standby.setFault(undefined);

  expect(await testBed.advanceUntil(() => testBed.status.state === 'online')).toBeLessThanOrEqual(
    10_000,
  );
  expect(testBed.alarmIds).toEqual([cachedAlarm.id, missedAlarm.id]);
});

it('reads through the standby when the primary does not answer a request', async () => {
  const alarm = testBed.system.raiseAlarm();
  testBed.proxies.primary.setFault('noUpgrade');

  const path = { id: alarm.id };
  const response = testBed.runtime.services.api.request(testBed.system.id, 'get', '/alarms/{id}', {
    path,
  });
  await testBed.advanceTime(10_000);

  await expect(response).resolves.toMatchObject({ id: alarm.id });
});

it('bounds the connection log', async () => {
  for (let flapIndex = 0; flapIndex < 30; flapIndex += 1) await failAndRestorePrimary();

  expect(selectConnectionLog(testBed.state)).toHaveLength(50);
});

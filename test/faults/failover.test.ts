import { selectConnectionLog } from '../../src/entities/system';
import { setUpTestBed, type TestBed } from '../link';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

async function failAndRestorePrimary() {
  bed.proxies.primary.setFault('reset');
  await bed.settle();
  bed.proxies.primary.setFault(undefined);
  await bed.advanceUntil(() => bed.getServerStatus('primary')?.state === 'connected');
}

it('keeps a socket open to both servers and uses the primary', async () => {
  await bed.advanceTime(60_000);

  expect(bed.status).toMatchObject({ state: 'online', roleInUse: 'primary', isFailedOver: false });
  expect([bed.system.primary.socketCount, bed.system.standby.socketCount]).toEqual([1, 1]);
  expect(bed.proxies.standby.connectionCount).toBe(1);
});

it('uses the standby at once when the primary resets the connection', async () => {
  bed.proxies.primary.setFault('reset');
  await bed.settle();

  expect(bed.status).toMatchObject({ state: 'online', roleInUse: 'standby', isFailedOver: true });
});

it('uses the standby after 15 s without a primary heartbeat', async () => {
  bed.proxies.primary.setFault('blackHole');

  expect(await bed.advanceUntil(() => bed.status.roleInUse === 'standby')).toBe(15_000);
});

it('delivers an alarm without delay while the primary is frozen', async () => {
  bed.proxies.primary.setFault('blackHole');
  const alarm = bed.system.raiseAlarm();
  await bed.settle();

  expect(bed.alarmIds).toEqual([alarm.id]);
});

it('returns to the primary after it has been connected for 60 s', async () => {
  await failAndRestorePrimary();

  const elapsedMs = await bed.advanceUntil(() => bed.status.roleInUse === 'primary', 70_000);

  expect(elapsedMs).toBe(60_000);
});

it('stays on the standby while the primary flaps', async () => {
  for (let flapIndex = 0; flapIndex < 3; flapIndex += 1) {
    await failAndRestorePrimary();
    await bed.advanceTime(59_000);
  }

  const eventTypes = selectConnectionLog(bed.state).map(entry => entry.event.type);
  expect(eventTypes).not.toContain('returnedToPrimary');
  expect(bed.status.roleInUse).toBe('standby');
});

it('returns to the primary at once when the standby fails', async () => {
  await failAndRestorePrimary();
  bed.proxies.standby.setFault('reset');
  await bed.settle();

  expect(bed.status).toMatchObject({ roleInUse: 'primary', isFailedOver: false });
});

it('does not count a standby that synchronises first as a failover', async () => {
  bed.proxies.primary.shape = { latencyMs: 100 };
  await bed.restartApp();
  expect(bed.status.roleInUse).toBe('standby');

  await bed.advanceUntil(() => bed.getServerStatus('primary')?.state === 'connected');

  expect(bed.status.roleInUse).toBe('primary');
});

it('is offline with its cached alarms while both servers are down, and recovers within 10 s', async () => {
  const cachedAlarm = bed.system.raiseAlarm({ priority: 1 });
  await bed.settle();
  Object.values(bed.proxies).forEach(proxy => proxy.setFault('reset'));
  await bed.advanceTime(120_000);
  expect(bed.status).toMatchObject({ state: 'offline', problem: 'unreachable' });
  expect(bed.alarmIds).toEqual([cachedAlarm.id]);

  const missedAlarm = bed.system.raiseAlarm({ priority: 2 });
  bed.proxies.standby.setFault(undefined);

  expect(await bed.advanceUntil(() => bed.status.state === 'online')).toBeLessThanOrEqual(10_000);
  expect(bed.alarmIds).toEqual([cachedAlarm.id, missedAlarm.id]);
});

it('reads through the standby when the primary does not answer a request', async () => {
  const alarm = bed.system.raiseAlarm();
  bed.proxies.primary.setFault('noUpgrade');

  const path = { id: alarm.id };
  const response = bed.runtime.services.api.request(bed.system.id, 'get', '/alarms/{id}', { path });
  await bed.advanceTime(10_000);

  await expect(response).resolves.toMatchObject({ id: alarm.id });
});

it('bounds the connection log', async () => {
  for (let flapIndex = 0; flapIndex < 30; flapIndex += 1) await failAndRestorePrimary();

  expect(selectConnectionLog(bed.state)).toHaveLength(50);
});

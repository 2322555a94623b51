import { OFFLINE_STATE } from '../../../../dev/fakes/phone';
import { createApiAlarm } from '../../../../test/apiFactories';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { alarmsChanged, readClearedAlarms, selectActiveAlarms } from '../../../entities/alarm';
import { siteVersionChanged, systemSynchronised } from '../../../entities/system';
import type { ApiSchemas } from '../../../shared/api';
import { alarmsArrived } from '../../annunciate-alarm';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

function sendSyncPage(alarms: ApiSchemas['Alarm'][]) {
  const { databaseEpoch, primary } = testBed.system;
  primary.broadcastFrame({
    type: 'sync',
    databaseEpoch,
    alarms,
    tasks: [],
    discardIds: [],
    isComplete: true,
  });
  return testBed.flushSockets();
}

it('stores and signals an alarm once although both servers deliver it', async () => {
  testBed.actions.length = 0;
  testBed.system.raiseAlarm();
  await testBed.flushSockets();

  expect(testBed.actions.filter(alarmsChanged.match)).toHaveLength(1);
  expect(testBed.actions.filter(alarmsArrived.match)).toHaveLength(1);
});

it('keeps the highest version', async () => {
  const alarm = testBed.system.raiseAlarm();
  testBed.system.updateAlarm(alarm.id, { state: 'escalated' });
  await sendSyncPage([alarm]);

  expect(testBed.getAlarm(alarm.id)).toMatchObject({ state: 'escalated', version: 2 });
});

it('does not reactivate a cleared alarm that it never had as active', async () => {
  const alarm = createApiAlarm();
  await sendSyncPage([{ ...alarm, state: 'cleared', version: 2 }]);
  await sendSyncPage([alarm]);

  expect(testBed.alarmIds).toEqual([]);
});

it('removes a discarded alarm, and never one that is only absent from a page', async () => {
  const [discardedAlarm, keptAlarm] = [testBed.system.raiseAlarm(), testBed.system.raiseAlarm()];
  await testBed.flushSockets();
  testBed.system.alarms.delete(discardedAlarm.id);
  await testBed.restartApp();

  expect(testBed.alarmIds).toEqual([keptAlarm.id]);
});

it('makes one store update for each sync page', async () => {
  testBed.runtime.stop();
  for (let index = 0; index < 250; index += 1) testBed.system.raiseAlarm();
  testBed.proxies.standby.setFault('reset');
  testBed.actions.length = 0;
  await testBed.startApp();
  await testBed.advanceUntil(() => testBed.status.state === 'online');

  const pages = testBed.actions.filter(alarmsChanged.match);
  expect(pages.map(({ payload }) => payload.alarms.length)).toEqual([100, 100, 50]);
});

it('loads only active alarms at a cold start without a network', async () => {
  const activeAlarm = testBed.system.raiseAlarm();
  testBed.system.clearAlarm(testBed.system.raiseAlarm().id);
  await testBed.flushSockets();
  testBed.device.network.setState(OFFLINE_STATE);
  await testBed.restartApp();

  expect(Object.keys(testBed.state.alarms[testBed.system.id])).toEqual([activeAlarm.id]);
});

it('keeps the 500 most recently cleared alarms', async () => {
  const alarms = Array.from({ length: 510 }, (_, index) =>
    createApiAlarm({ state: 'cleared', clearedAt: new Date(index * 1000).toISOString() }),
  );
  await sendSyncPage(alarms);
  await testBed.advanceUntil(() => testBed.getAlarm(alarms[509].id));

  const expectedIds = alarms.slice(10).map(({ id }) => id);
  const owner = { systemId: testBed.system.id, userId: testBed.system.user.id };
  const storedAlarms = await readClearedAlarms(testBed.device.database, owner);
  expect(storedAlarms.map(({ id }) => id).reverse()).toEqual(expectedIds);
  expect(Object.keys(testBed.state.alarms[testBed.system.id])).toEqual(expectedIds);
});

it('keeps the object identity of unchanged rows', async () => {
  const unchangedAlarm = testBed.system.raiseAlarm({ priority: 1 });
  const changedAlarm = testBed.system.raiseAlarm({ priority: 2 });
  await testBed.flushSockets();
  const [rowBefore] = selectActiveAlarms(testBed.state);
  await testBed.acknowledgeAlarm(changedAlarm.id);

  expect(rowBefore.id).toBe(unchangedAlarm.id);
  expect(selectActiveAlarms(testBed.state)[0]).toBe(rowBefore);
});

describe('after a database restore', () => {
  let alarm: ApiSchemas['Alarm'];

  beforeEach(async () => {
    alarm = testBed.system.raiseAlarm();
    testBed.system.updateAlarm(alarm.id, { state: 'acknowledged' });
    testBed.system.clearAlarm(alarm.id);
    await testBed.flushSockets();
    testBed.system.alarms.set(alarm.id, alarm);
    testBed.system.databaseEpoch = 'restored';
  });

  it('accepts lower versions and replaces the other socket', async () => {
    testBed.system.primary.terminateSockets();
    await testBed.advanceTime(2000);

    expect(testBed.getAlarm(alarm.id)).toMatchObject({ state: 'new', version: 1 });
    expect(testBed.system.standby.requestLog.filter(line => line === 'GET /realtime')).toHaveLength(
      2,
    );
  });

  it('keeps an event that arrives before the first sync page', async () => {
    testBed.proxies.standby.setFault('reset');
    testBed.system.primary.delayFrames(2000, frame => frame.type === 'sync');
    testBed.system.primary.terminateSockets();
    await testBed.advanceTime(1000);
    testBed.system.updateAlarm(alarm.id, { state: 'escalated' });
    await testBed.advanceTime(2000);

    expect(testBed.getAlarm(alarm.id)).toMatchObject({ state: 'escalated', version: 2 });
  });
});

it('announces the first synchronisation once, and again after a reconnection', async () => {
  expect(testBed.actions.filter(systemSynchronised.match)).toHaveLength(1);

  testBed.proxies.primary.resetConnections();
  await testBed.advanceTime(1000);

  expect(testBed.actions.filter(systemSynchronised.match)).toHaveLength(2);
});

it('announces a new site version once', async () => {
  testBed.system.updateProfile({ siteVersion: 2 });
  await testBed.flushSockets();

  expect(testBed.actions.filter(siteVersionChanged.match)).toHaveLength(1);
});

it.each(['not JSON', 'null', '[]', '{"type":"future.frame"}'])(
  'ignores the frame %s',
  async text => {
    testBed.system.primary.broadcastText(text);
    await testBed.flushSockets();

    expect(testBed.status.roleInUse).toBe('primary');
  },
);

it('reports a frame with a malformed record and synchronises again', async () => {
  testBed.system.primary.broadcastText('{"type":"alarm.new","alarm":{}}');
  await testBed.advanceTime(1000);

  expect(testBed.device.crashReporter.errors.splice(0)).toMatchObject([{ name: 'TypeError' }]);
  expect(testBed.getServerStatus('primary')?.state).toBe('connected');
  expect(testBed.alarmIds).toEqual([]);
});

it("keeps its socket when a feature's frame listener throws", async () => {
  testBed.runtime.services.realtime.subscribe(() => {
    throw new Error('Listener failure');
  });
  testBed.system.raiseAlarm();
  await testBed.flushSockets();

  expect(testBed.device.crashReporter.errors.splice(0)).toHaveLength(2);
  expect(testBed.status.roleInUse).toBe('primary');
});

it('shows an alarm although the database cannot be written', async () => {
  await testBed.device.database.query('PRAGMA query_only = ON');
  const alarm = testBed.system.raiseAlarm();
  await testBed.flushSockets();

  expect(testBed.alarmIds).toEqual([alarm.id]);
  expect(testBed.device.crashReporter.errors.splice(0)).toHaveLength(1);
});

import { OFFLINE_STATE } from '../../../../dev/fakes/phone';
import { createApiAlarm } from '../../../../test/apiFactories';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { alarmsChanged, readClearedAlarms, selectActiveAlarms } from '../../../entities/alarm';
import { siteVersionChanged, systemSynchronised } from '../../../entities/system';
import type { ApiSchemas } from '../../../shared/api';
import { alarmsArrived } from '../../annunciate-alarm';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

function sendSyncPage(alarms: ApiSchemas['Alarm'][]) {
  const { databaseEpoch, primary } = bed.system;
  primary.broadcastFrame({
    type: 'sync',
    databaseEpoch,
    alarms,
    tasks: [],
    discardIds: [],
    isComplete: true,
  });
  return bed.settle();
}

it('stores and signals an alarm once although both servers deliver it', async () => {
  bed.actions.length = 0;
  bed.system.raiseAlarm();
  await bed.settle();

  expect(bed.actions.filter(alarmsChanged.match)).toHaveLength(1);
  expect(bed.actions.filter(alarmsArrived.match)).toHaveLength(1);
});

it('keeps the highest version', async () => {
  const alarm = bed.system.raiseAlarm();
  bed.system.updateAlarm(alarm.id, { state: 'escalated' });
  await sendSyncPage([alarm]);

  expect(bed.getAlarm(alarm.id)).toMatchObject({ state: 'escalated', version: 2 });
});

it('does not revive a cleared alarm that it never had as active', async () => {
  const alarm = createApiAlarm();
  await sendSyncPage([{ ...alarm, state: 'cleared', version: 2 }]);
  await sendSyncPage([alarm]);

  expect(bed.alarmIds).toEqual([]);
});

it('removes a discarded alarm, and never one that is only absent from a page', async () => {
  const [discardedAlarm, keptAlarm] = [bed.system.raiseAlarm(), bed.system.raiseAlarm()];
  await bed.settle();
  bed.system.alarms.delete(discardedAlarm.id);
  await bed.restartApp();

  expect(bed.alarmIds).toEqual([keptAlarm.id]);
});

it('makes one store update for each sync page', async () => {
  bed.runtime.stop();
  for (let index = 0; index < 250; index += 1) bed.system.raiseAlarm();
  bed.proxies.standby.setFault('reset');
  bed.actions.length = 0;
  await bed.startApp();
  await bed.advanceUntil(() => bed.status.state === 'online');

  const pages = bed.actions.filter(alarmsChanged.match);
  expect(pages.map(({ payload }) => payload.alarms.length)).toEqual([100, 100, 50]);
});

it('loads only active alarms at a cold start without a network', async () => {
  const activeAlarm = bed.system.raiseAlarm();
  bed.system.clearAlarm(bed.system.raiseAlarm().id);
  await bed.settle();
  bed.device.network.setState(OFFLINE_STATE);
  await bed.restartApp();

  expect(Object.keys(bed.state.alarms[bed.system.id])).toEqual([activeAlarm.id]);
});

it('keeps the 500 most recently cleared alarms', async () => {
  const alarms = Array.from({ length: 510 }, (_, index) =>
    createApiAlarm({ state: 'cleared', clearedAt: new Date(index * 1000).toISOString() }),
  );
  await sendSyncPage(alarms);
  await bed.advanceUntil(() => bed.getAlarm(alarms[509].id));

  const expectedIds = alarms.slice(10).map(({ id }) => id);
  const owner = { systemId: bed.system.id, userId: bed.system.user.id };
  const storedAlarms = await readClearedAlarms(bed.device.database, owner);
  expect(storedAlarms.map(({ id }) => id).reverse()).toEqual(expectedIds);
  expect(Object.keys(bed.state.alarms[bed.system.id])).toEqual(expectedIds);
});

it('keeps the object identity of unchanged rows', async () => {
  const unchangedAlarm = bed.system.raiseAlarm({ priority: 1 });
  const changedAlarm = bed.system.raiseAlarm({ priority: 2 });
  await bed.settle();
  const [rowBefore] = selectActiveAlarms(bed.state);
  await bed.acknowledgeAlarm(changedAlarm.id);

  expect(rowBefore.id).toBe(unchangedAlarm.id);
  expect(selectActiveAlarms(bed.state)[0]).toBe(rowBefore);
});

describe('after a database restore', () => {
  let alarm: ApiSchemas['Alarm'];

  beforeEach(async () => {
    alarm = bed.system.raiseAlarm();
    bed.system.updateAlarm(alarm.id, { state: 'acknowledged' });
    bed.system.clearAlarm(alarm.id);
    await bed.settle();
    bed.system.alarms.set(alarm.id, alarm);
    bed.system.databaseEpoch = 'restored';
  });

  it('accepts lower versions and replaces the other socket', async () => {
    bed.system.primary.terminateSockets();
    await bed.advanceTime(2000);

    expect(bed.getAlarm(alarm.id)).toMatchObject({ state: 'new', version: 1 });
    expect(bed.system.standby.requestLog.filter(line => line === 'GET /realtime')).toHaveLength(2);
  });

  it('keeps an event that overtakes the first sync page', async () => {
    bed.proxies.standby.setFault('reset');
    bed.system.primary.delayFrames(2000, frame => frame.type === 'sync');
    bed.system.primary.terminateSockets();
    await bed.advanceTime(1000);
    bed.system.updateAlarm(alarm.id, { state: 'escalated' });
    await bed.advanceTime(2000);

    expect(bed.getAlarm(alarm.id)).toMatchObject({ state: 'escalated', version: 2 });
  });
});

it('announces the first synchronisation once, and again after a reconnection', async () => {
  expect(bed.actions.filter(systemSynchronised.match)).toHaveLength(1);

  bed.proxies.primary.resetConnections();
  await bed.advanceTime(1000);

  expect(bed.actions.filter(systemSynchronised.match)).toHaveLength(2);
});

it('announces a new site version once', async () => {
  bed.system.updateProfile({ siteVersion: 2 });
  await bed.settle();

  expect(bed.actions.filter(siteVersionChanged.match)).toHaveLength(1);
});

it.each(['not JSON', 'null', '[]', '{"type":"future.frame"}'])(
  'ignores the frame %s',
  async text => {
    bed.system.primary.broadcastText(text);
    await bed.settle();

    expect(bed.status.roleInUse).toBe('primary');
  },
);

it('reports a frame with a malformed record and synchronises again', async () => {
  bed.system.primary.broadcastText('{"type":"alarm.new","alarm":{}}');
  await bed.advanceTime(1000);

  expect(bed.device.crashReporter.errors.splice(0)).toMatchObject([{ name: 'TypeError' }]);
  expect(bed.getServerStatus('primary')?.state).toBe('connected');
  expect(bed.alarmIds).toEqual([]);
});

it("keeps its socket when a feature's frame listener throws", async () => {
  bed.runtime.services.realtime.subscribe(() => {
    throw new Error('Listener failure');
  });
  bed.system.raiseAlarm();
  await bed.settle();

  expect(bed.device.crashReporter.errors.splice(0)).toHaveLength(2);
  expect(bed.status.roleInUse).toBe('primary');
});

it('shows an alarm although the database cannot be written', async () => {
  await bed.device.database.query('PRAGMA query_only = ON');
  const alarm = bed.system.raiseAlarm();
  await bed.settle();

  expect(bed.alarmIds).toEqual([alarm.id]);
  expect(bed.device.crashReporter.errors.splice(0)).toHaveLength(1);
});

import { OFFLINE_STATE, WIFI_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import type { StandInServer } from '../../../../test/stand-in';
import { actionResultReceived, enqueueAction } from '../../../entities/pending-action';
import { respondToAlarm } from '../../respond-to-alarm';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

async function raiseAlarmIds(count: number): Promise<string[]> {
  const alarmIds = Array.from({ length: count }, () => bed.system.raiseAlarm().id);
  await bed.settle();
  return alarmIds;
}

const listAppliedAlarmIds = () =>
  bed.system.appliedActions.map(frame => Reflect.get(frame, 'alarmId'));
const listAcks = (server: StandInServer) =>
  server.receivedFrames.filter(({ type }) => type === 'ack');

it('marks an offline acknowledgement as pending until the server has applied it', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  bed.device.network.setState(OFFLINE_STATE);
  await bed.acknowledgeAlarm(alarmId);
  expect(bed.getAlarm(alarmId)).toMatchObject({ state: 'acknowledged', isPendingSync: true });

  bed.device.network.setState(WIFI_STATE);
  await bed.settle();

  expect(bed.getAlarm(alarmId)).toMatchObject({ state: 'acknowledged', isPendingSync: false });
});

it('sends the queue in order after a restart while offline', async () => {
  const alarmIds = await raiseAlarmIds(4);
  bed.device.network.setState(OFFLINE_STATE);
  for (const alarmId of alarmIds) await bed.acknowledgeAlarm(alarmId);
  await bed.restartApp();
  bed.device.network.setState(WIFI_STATE);
  await bed.advanceUntil(() => bed.state.pendingActions.length === 0);

  expect(listAppliedAlarmIds()).toEqual(alarmIds);
});

it('does not send a confirmed action again after a restart', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  await bed.acknowledgeAlarm(alarmId);
  await bed.restartApp();

  expect([...listAcks(bed.system.primary), ...listAcks(bed.system.standby)]).toHaveLength(1);
});

it('has only the head of the queue in flight', async () => {
  bed.system.primary.dropFrames(frame => frame.type === 'action.result');
  for (const alarmId of await raiseAlarmIds(2)) await bed.acknowledgeAlarm(alarmId);

  expect(listAcks(bed.system.primary)).toHaveLength(1);
});

it('applies an action once when its result frame is lost', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  bed.system.primary.dropFrames(frame => frame.type === 'action.result');
  await bed.acknowledgeAlarm(alarmId);

  expect(await bed.advanceUntil(() => bed.state.pendingActions.length === 0)).toBe(2000);
  expect(listAppliedAlarmIds()).toEqual([alarmId]);
});

it('sends the next action first to the server that answered', async () => {
  const alarmIds = await raiseAlarmIds(3);
  bed.proxies.primary.setFault('blackHole');
  for (const alarmId of alarmIds) await bed.acknowledgeAlarm(alarmId);

  expect(await bed.advanceUntil(() => bed.state.pendingActions.length === 0)).toBe(2000);
});

it('retries for as long as no server answers', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  const servers = [bed.system.primary, bed.system.standby];
  servers.forEach(server => server.dropFrames(frame => frame.type === 'ack'));
  await bed.acknowledgeAlarm(alarmId);
  await bed.advanceTime(120_000);
  servers.forEach(server => server.clearFaults());
  await bed.advanceTime(10_000);

  expect(listAppliedAlarmIds()).toEqual([alarmId]);
});

it("reports a refusal once with the user's text, and continues with the next action", async () => {
  const [refusedId, appliedId] = await raiseAlarmIds(2);
  bed.system.handleAction = frame =>
    frame.type === 'reject' ? { status: 'refused', code: 'notRecipient' } : undefined;
  bed.device.network.setState(OFFLINE_STATE);
  const systemId = bed.system.id;
  await bed.dispatch(
    respondToAlarm({ systemId, alarmId: refusedId, type: 'reject', comment: 'Busy' }),
  );
  await bed.acknowledgeAlarm(appliedId);
  bed.device.network.setState(WIFI_STATE);
  await bed.advanceTime(1000);

  expect(
    bed.actions.filter(actionResultReceived.match).map(({ payload }) => payload),
  ).toMatchObject([
    { frame: { comment: 'Busy' }, result: { status: 'refused', code: 'notRecipient' } },
    { frame: { alarmId: appliedId }, result: { status: 'applied' } },
  ]);
  expect(bed.getAlarm(refusedId)?.state).toBe('new');
});

it('sends an emergency before older actions, also after a restart', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  bed.device.network.setState(OFFLINE_STATE);
  await bed.acknowledgeAlarm(alarmId);
  await bed.dispatch(enqueueAction(bed.system.id, { type: 'emergency' }));
  await bed.restartApp();
  bed.device.network.setState(WIFI_STATE);
  await bed.advanceTime(1000);

  expect(bed.system.appliedActions.map(({ type }) => type)).toEqual(['emergency', 'ack']);
});

describe('when the database cannot be written', () => {
  it('rejects an action and leaves the alarm unanswered', async () => {
    const [alarmId] = await raiseAlarmIds(1);
    await bed.device.database.query('PRAGMA query_only = ON');

    await expect(bed.acknowledgeAlarm(alarmId)).rejects.toThrow('readonly');
    expect(bed.getAlarm(alarmId)).toMatchObject({ state: 'new', isPendingSync: false });
  });

  it('still sends an emergency', async () => {
    await bed.device.database.query('PRAGMA query_only = ON');
    await bed.dispatch(enqueueAction(bed.system.id, { type: 'emergency' }));
    await bed.settle();

    expect(bed.system.appliedActions).toMatchObject([{ type: 'emergency' }]);
    expect(bed.device.crashReporter.errors.splice(0)).not.toEqual([]);
  });
});

it('starts a low-priority request only after the queue is empty', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  const requestLine = `GET /alarms/${alarmId}`;
  bed.system.primary.delayFrames(1000, frame => frame.type === 'action.result');
  await bed.acknowledgeAlarm(alarmId);

  const response = bed.runtime.services.api.request(bed.system.id, 'get', '/alarms/{id}', {
    path: { id: alarmId },
    isLowPriority: true,
  });
  await bed.advanceTime(900);
  expect(bed.system.primary.requestLog).not.toContain(requestLine);
  await bed.advanceTime(100);

  await expect(response).resolves.toMatchObject({ state: 'acknowledged' });
});

import { OFFLINE_STATE, WIFI_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import type { StandInServer } from '../../../../test/stand-in';
import { actionResultReceived, enqueueAction } from '../../../entities/pending-action';
import { respondToAlarm } from '../../respond-to-alarm';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

async function raiseAlarmIds(count: number): Promise<string[]> {
  const alarmIds = Array.from({ length: count }, () => testBed.system.raiseAlarm().id);
  await testBed.flushSockets();
  return alarmIds;
}

const listAppliedAlarmIds = () =>
  testBed.system.appliedActions.map(frame => Reflect.get(frame, 'alarmId'));
const listAcks = (server: StandInServer) =>
  server.receivedFrames.filter(({ type }) => type === 'ack');

it('marks an offline acknowledgement as pending until the server has applied it', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  testBed.device.network.setState(OFFLINE_STATE);
  await testBed.acknowledgeAlarm(alarmId);
  expect(testBed.getAlarm(alarmId)).toMatchObject({ state: 'acknowledged', isPendingSync: true });

  testBed.device.network.setState(WIFI_STATE);
  await testBed.flushSockets();

  expect(testBed.getAlarm(alarmId)).toMatchObject({ state: 'acknowledged', isPendingSync: false });
});

it('sends the queue in order after a restart while offline', async () => {
  const alarmIds = await raiseAlarmIds(4);
  testBed.device.network.setState(OFFLINE_STATE);
  for (const alarmId of alarmIds) await testBed.acknowledgeAlarm(alarmId);
  await testBed.restartApp();
  testBed.device.network.setState(WIFI_STATE);
  await testBed.advanceUntil(() => testBed.state.pendingActions.length === 0);

  expect(listAppliedAlarmIds()).toEqual(alarmIds);
});

it('does not send a confirmed action again after a restart', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  await testBed.acknowledgeAlarm(alarmId);
  await testBed.restartApp();

  expect([...listAcks(testBed.system.primary), ...listAcks(testBed.system.standby)]).toHaveLength(
    1,
  );
});

it('has only the head of the queue in flight', async () => {
  testBed.system.primary.dropFrames(frame => frame.type === 'action.result');
  for (const alarmId of await raiseAlarmIds(2)) await testBed.acknowledgeAlarm(alarmId);

  expect(listAcks(testBed.system.primary)).toHaveLength(1);
});

it('applies an action once when its result frame is lost', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  testBed.system.primary.dropFrames(frame => frame.type === 'action.result');
  await testBed.acknowledgeAlarm(alarmId);

  expect(await testBed.advanceUntil(() => testBed.state.pendingActions.length === 0)).toBe(2000);
  expect(listAppliedAlarmIds()).toEqual([alarmId]);
});

it('sends the next action first to the server that answered', async () => {
  const alarmIds = await raiseAlarmIds(3);
  testBed.proxies.primary.setFault('blackHole');
  for (const alarmId of alarmIds) await testBed.acknowledgeAlarm(alarmId);

  expect(await testBed.advanceUntil(() => testBed.state.pendingActions.length === 0)).toBe(2000);
});

it('retries for as long as no server answers', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  const servers = [testBed.system.primary, testBed.system.standby];
  servers.forEach(server => server.dropFrames(frame => frame.type === 'ack'));
  await testBed.acknowledgeAlarm(alarmId);
  await testBed.advanceTime(120_000);
  servers.forEach(server => server.clearFaults());
  await testBed.advanceTime(10_000);

  expect(listAppliedAlarmIds()).toEqual([alarmId]);
});

it("reports a refusal once with the user's text, and continues with the next action", async () => {
  const [refusedId, appliedId] = await raiseAlarmIds(2);
  testBed.system.handleAction = frame =>
    frame.type === 'reject' ? { status: 'refused', code: 'notRecipient' } : undefined;
  testBed.device.network.setState(OFFLINE_STATE);
  const systemId = testBed.system.id;
  await testBed.dispatch(
    respondToAlarm({ systemId, alarmId: refusedId, type: 'reject', comment: 'Busy' }),
  );
  await testBed.acknowledgeAlarm(appliedId);
  testBed.device.network.setState(WIFI_STATE);
  await testBed.advanceTime(1000);

  expect(
    testBed.actions.filter(actionResultReceived.match).map(({ payload }) => payload),
  ).toMatchObject([
    { frame: { comment: 'Busy' }, result: { status: 'refused', code: 'notRecipient' } },
    { frame: { alarmId: appliedId }, result: { status: 'applied' } },
  ]);
  expect(testBed.getAlarm(refusedId)?.state).toBe('new');
});

it('sends an emergency before older actions, also after a restart', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  testBed.device.network.setState(OFFLINE_STATE);
  await testBed.acknowledgeAlarm(alarmId);
  await testBed.dispatch(enqueueAction(testBed.system.id, { type: 'emergency' }));
  await testBed.restartApp();
  testBed.device.network.setState(WIFI_STATE);
  await testBed.advanceTime(1000);

  expect(testBed.system.appliedActions.map(({ type }) => type)).toEqual(['emergency', 'ack']);
});

describe('when the database cannot be written', () => {
  it('rejects an action and leaves the alarm unanswered', async () => {
    const [alarmId] = await raiseAlarmIds(1);
    await testBed.device.database.query('PRAGMA query_only = ON');

    await expect(testBed.acknowledgeAlarm(alarmId)).rejects.toThrow('readonly');
    expect(testBed.getAlarm(alarmId)).toMatchObject({ state: 'new', isPendingSync: false });
  });

  it('still sends an emergency', async () => {
    await testBed.device.database.query('PRAGMA query_only = ON');
    await testBed.dispatch(enqueueAction(testBed.system.id, { type: 'emergency' }));
    await testBed.flushSockets();

    expect(testBed.system.appliedActions).toMatchObject([{ type: 'emergency' }]);
    expect(testBed.device.crashReporter.errors.splice(0)).not.toEqual([]);
  });
});

it('starts a low-priority request only after the queue is empty', async () => {
  const [alarmId] = await raiseAlarmIds(1);
  const requestLine = `GET /alarms/${alarmId}`;
  testBed.system.primary.delayFrames(1000, frame => frame.type === 'action.result');
  await testBed.acknowledgeAlarm(alarmId);

  const response = testBed.runtime.services.api.request(testBed.system.id, 'get', '/alarms/{id}', {
    path: { id: alarmId },
    isLowPriority: true,
  });
  await testBed.advanceTime(900);
  expect(testBed.system.primary.requestLog).not.toContain(requestLine);
  await testBed.advanceTime(100);

  await expect(response).resolves.toMatchObject({ state: 'acknowledged' });
});

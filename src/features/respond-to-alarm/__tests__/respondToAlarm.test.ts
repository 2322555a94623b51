import { setUpTestBed, type TestBed } from '../../../../test/link';
import { isAwaitingResponse } from '../../../entities/alarm';
import type { ApiSchemas } from '../../../shared/api';
import { respondToAlarm, type AlarmResponse } from '../model/respondToAlarm';

let testBed: TestBed;
let alarmId: string;
setUpTestBed(instance => (testBed = instance));

async function raiseAlarmAndDropActions(overrides: Partial<ApiSchemas['Alarm']> = {}) {
  alarmId = testBed.system.raiseAlarm(overrides).id;
  await testBed.flushSockets();
  [testBed.system.primary, testBed.system.standby].forEach(server =>
    server.dropFrames(frame => 'actionId' in frame),
  );
}

function sendResponse(response: Partial<AlarmResponse>) {
  return testBed.dispatch(
    respondToAlarm({ systemId: testBed.system.id, alarmId, type: 'ack', ...response }),
  );
}

it('queues the current round and the trimmed comment', async () => {
  await raiseAlarmAndDropActions({ signalRound: 3 });
  await sendResponse({ type: 'reject', comment: ' Busy\n' });

  expect(testBed.state.pendingActions).toMatchObject([
    { frame: { signalRound: 3, comment: 'Busy' } },
  ]);
});

it('queues a repeated acknowledgement once', async () => {
  await raiseAlarmAndDropActions();

  expect([await sendResponse({}), await sendResponse({})]).toEqual(['queued', 'duplicate']);
});

it('requires verification for a requiresPin alarm', async () => {
  await raiseAlarmAndDropActions({ requiresPin: true });

  expect(await sendResponse({})).toBe('verificationRequired');
  expect(await sendResponse({ verificationMethod: 'pin' })).toBe('queued');
});

it('rejects a comment of more than 1000 characters', async () => {
  await raiseAlarmAndDropActions();

  await expect(sendResponse({ comment: 'x'.repeat(1001) })).rejects.toThrow('received 1001');
});

it('awaits a response again when a new round starts before the rejection is applied', async () => {
  await raiseAlarmAndDropActions();
  await sendResponse({ type: 'reject' });
  expect(isAwaitingResponse(testBed.getAlarm(alarmId))).toBe(false);

  testBed.system.updateAlarm(alarmId, { signalRound: 2 });
  await testBed.flushSockets();

  expect(isAwaitingResponse(testBed.getAlarm(alarmId))).toBe(true);
});

it('never shows a cleared alarm as active because of a pending response', async () => {
  await raiseAlarmAndDropActions();
  await sendResponse({});
  testBed.system.clearAlarm(alarmId);
  await testBed.flushSockets();

  expect(testBed.getAlarm(alarmId)).toMatchObject({ state: 'cleared', isPendingSync: true });
});

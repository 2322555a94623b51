import { OFFLINE_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { getTokenKey } from '../../../entities/system';
import { getSignOutImpact, signOut } from '..';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

async function acknowledgeOffline() {
  const alarm = testBed.system.raiseAlarm();
  await testBed.flushSockets();
  testBed.device.network.setState(OFFLINE_STATE);
  await testBed.acknowledgeAlarm(alarm.id);
}

it('revokes the session and closes both sockets', async () => {
  expect(await testBed.dispatch(signOut(testBed.system.id))).toBe(true);
  await testBed.flushSockets();

  expect(testBed.system.tokens.size).toBe(0);
  expect([testBed.system.primary.socketCount, testBed.system.standby.socketCount]).toEqual([0, 0]);
});

it("deletes the user's token, alarms and queue, also offline", async () => {
  await acknowledgeOffline();
  expect(await testBed.dispatch(signOut(testBed.system.id))).toBe(false);
  await testBed.restartApp();

  const { database, secureStore } = testBed.device;
  expect(testBed.state.systems).toEqual({ items: [], forcedSignOuts: [] });
  expect(await secureStore.readSecret(getTokenKey(testBed.system.id))).toBeUndefined();
  expect(
    await database.query('SELECT json FROM alarms UNION SELECT json FROM pending_actions'),
  ).toEqual([]);
});

it('counts the actions that would be lost', async () => {
  await acknowledgeOffline();

  expect(await testBed.dispatch(getSignOutImpact(testBed.storedSystem))).toEqual({
    lostActionCount: 1,
    withdrawalCount: 0,
    isServerUninformed: true,
  });
});

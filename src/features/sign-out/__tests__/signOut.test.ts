import { OFFLINE_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { getTokenKey } from '../../../entities/system';
import { getSignOutImpact, signOut } from '..';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

async function acknowledgeOffline() {
  const alarm = bed.system.raiseAlarm();
  await bed.settle();
  bed.device.network.setState(OFFLINE_STATE);
  await bed.acknowledgeAlarm(alarm.id);
}

it('revokes the session and closes both sockets', async () => {
  expect(await bed.dispatch(signOut(bed.system.id))).toBe(true);
  await bed.settle();

  expect(bed.system.tokens.size).toBe(0);
  expect([bed.system.primary.socketCount, bed.system.standby.socketCount]).toEqual([0, 0]);
});

it("deletes the user's token, alarms and queue, also offline", async () => {
  await acknowledgeOffline();
  expect(await bed.dispatch(signOut(bed.system.id))).toBe(false);
  await bed.restartApp();

  const { database, secureStore } = bed.device;
  expect(bed.state.systems).toEqual({ items: [], forcedSignOuts: [] });
  expect(await secureStore.readSecret(getTokenKey(bed.system.id))).toBeUndefined();
  expect(
    await database.query('SELECT json FROM alarms UNION SELECT json FROM pending_actions'),
  ).toEqual([]);
});

it('counts the actions that would be lost', async () => {
  await acknowledgeOffline();

  expect(await bed.dispatch(getSignOutImpact(bed.storedSystem))).toEqual({
    lostActionCount: 1,
    withdrawalCount: 0,
    isServerUninformed: true,
  });
});

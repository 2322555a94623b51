import { getServerNowMs } from '../../src/entities/system';
import { setUpTestBed, type TestBed } from '../link';

const TEN_MINUTES_MS = 600_000;
const FIVE_HOURS_MS = 18_000_000;

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance), { isSignedIn: false });

function getClockErrorMs(): number {
  const estimateMs = testBed.dispatch(getServerNowMs(testBed.system.id));
  return Math.abs(estimateMs - Date.parse(testBed.system.getTimestamp()));
}

function getActionTimeErrorMs(): number {
  const occurredAtMs = Date.parse(testBed.state.pendingActions[0]?.frame.occurredAt ?? '');
  return Math.abs(occurredAtMs - Date.parse(testBed.system.getTimestamp()));
}

describe.each([TEN_MINUTES_MS, -TEN_MINUTES_MS])('with a phone clock error of %i ms', errorMs => {
  it("derives ages and deadlines from the server's time", async () => {
    testBed.clock.shiftWallClock(errorMs);
    await testBed.signIn();

    expect(getClockErrorMs()).toBeLessThan(1000);
  });

  it("stamps an offline action with the server's time, also after a restart", async () => {
    testBed.clock.shiftWallClock(errorMs);
    const alarm = testBed.system.raiseAlarm();
    await testBed.signIn();
    Object.values(testBed.proxies).forEach(proxy => proxy.setFault('reset'));
    await testBed.restartApp();
    await testBed.acknowledgeAlarm(alarm.id);

    expect(getActionTimeErrorMs()).toBeLessThan(1000);
  });

  it("stamps an action with the server's time after a jump while offline", async () => {
    const alarm = testBed.system.raiseAlarm();
    await testBed.signIn();
    Object.values(testBed.proxies).forEach(proxy => proxy.setFault('reset'));
    await testBed.flushSockets();
    testBed.clock.shiftWallClock(errorMs);
    await testBed.acknowledgeAlarm(alarm.id);

    expect(getActionTimeErrorMs()).toBeLessThan(1000);
  });

  it('stores the corrected offset while offline, for the next start', async () => {
    await testBed.signIn();
    Object.values(testBed.proxies).forEach(proxy => proxy.setFault('reset'));
    await testBed.flushSockets();
    testBed.clock.shiftWallClock(errorMs);
    await testBed.advanceTime(10_000);
    await testBed.restartApp();

    expect(getClockErrorMs()).toBeLessThan(1000);
  });

  it('keeps its sockets and the order of alarms after a jump', async () => {
    await testBed.signIn();
    const olderAlarm = testBed.system.raiseAlarm();
    await testBed.flushSockets();
    testBed.clock.shiftWallClock(errorMs);
    await testBed.advanceTime(5000);
    const newerAlarm = testBed.system.raiseAlarm();
    await testBed.flushSockets();

    expect(getClockErrorMs()).toBeLessThan(1000);
    expect(testBed.proxies.standby.connectionCount).toBe(1);
    expect(testBed.alarmIds).toEqual([newerAlarm.id, olderAlarm.id]);
  });
});

it("loses nothing after the server's clock is set back by 5 h", async () => {
  const firstAlarm = testBed.system.raiseAlarm({ priority: 1 });
  await testBed.signIn();
  testBed.runtime.stop();
  testBed.system.clockShiftMs = -FIVE_HOURS_MS;
  testBed.system.updateAlarm(firstAlarm.id, { state: 'escalated' });
  const secondAlarm = testBed.system.raiseAlarm({ priority: 2 });
  await testBed.restartApp();

  expect(testBed.alarmIds).toEqual([firstAlarm.id, secondAlarm.id]);
  expect(testBed.getAlarm(firstAlarm.id)?.state).toBe('escalated');
});

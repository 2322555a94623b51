import { getServerNowMs } from '../../src/entities/system';
import { setUpTestBed, type TestBed } from '../link';

const TEN_MINUTES_MS = 600_000;
const FIVE_HOURS_MS = 18_000_000;

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed), { isSignedIn: false });

function getClockErrorMs(): number {
  const estimateMs = bed.dispatch(getServerNowMs(bed.system.id));
  return Math.abs(estimateMs - Date.parse(bed.system.getTimestamp()));
}

function getActionTimeErrorMs(): number {
  const occurredAtMs = Date.parse(bed.state.pendingActions[0]?.frame.occurredAt ?? '');
  return Math.abs(occurredAtMs - Date.parse(bed.system.getTimestamp()));
}

describe.each([TEN_MINUTES_MS, -TEN_MINUTES_MS])('with a phone clock error of %i ms', errorMs => {
  it("derives ages and deadlines from the server's time", async () => {
    bed.clock.shiftWallClock(errorMs);
    await bed.signIn();

    expect(getClockErrorMs()).toBeLessThan(1000);
  });

  it("stamps an offline action with the server's time, also after a restart", async () => {
    bed.clock.shiftWallClock(errorMs);
    const alarm = bed.system.raiseAlarm();
    await bed.signIn();
    Object.values(bed.proxies).forEach(proxy => proxy.setFault('reset'));
    await bed.restartApp();
    await bed.acknowledgeAlarm(alarm.id);

    expect(getActionTimeErrorMs()).toBeLessThan(1000);
  });

  it("stamps an action with the server's time after a jump while offline", async () => {
    const alarm = bed.system.raiseAlarm();
    await bed.signIn();
    Object.values(bed.proxies).forEach(proxy => proxy.setFault('reset'));
    await bed.settle();
    bed.clock.shiftWallClock(errorMs);
    await bed.acknowledgeAlarm(alarm.id);

    expect(getActionTimeErrorMs()).toBeLessThan(1000);
  });

  it('stores the corrected offset while offline, for the next start', async () => {
    await bed.signIn();
    Object.values(bed.proxies).forEach(proxy => proxy.setFault('reset'));
    await bed.settle();
    bed.clock.shiftWallClock(errorMs);
    await bed.advanceTime(10_000);
    await bed.restartApp();

    expect(getClockErrorMs()).toBeLessThan(1000);
  });

  it('keeps its sockets and the order of alarms after a jump', async () => {
    await bed.signIn();
    const olderAlarm = bed.system.raiseAlarm();
    await bed.settle();
    bed.clock.shiftWallClock(errorMs);
    await bed.advanceTime(5000);
    const newerAlarm = bed.system.raiseAlarm();
    await bed.settle();

    expect(getClockErrorMs()).toBeLessThan(1000);
    expect(bed.proxies.standby.connectionCount).toBe(1);
    expect(bed.alarmIds).toEqual([newerAlarm.id, olderAlarm.id]);
  });
});

it("loses nothing after the server's clock is set back by 5 h", async () => {
  const firstAlarm = bed.system.raiseAlarm({ priority: 1 });
  await bed.signIn();
  bed.runtime.stop();
  bed.system.clockShiftMs = -FIVE_HOURS_MS;
  bed.system.updateAlarm(firstAlarm.id, { state: 'escalated' });
  const secondAlarm = bed.system.raiseAlarm({ priority: 2 });
  await bed.restartApp();

  expect(bed.alarmIds).toEqual([firstAlarm.id, secondAlarm.id]);
  expect(bed.getAlarm(firstAlarm.id)?.state).toBe('escalated');
});

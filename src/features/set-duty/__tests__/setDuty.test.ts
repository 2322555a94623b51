import { OFFLINE_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { selectIsOnDuty } from '../../../entities/system';
import { setDuty } from '..';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

it('shows an offline duty change at once', async () => {
  testBed.device.network.setState(OFFLINE_STATE);
  await testBed.dispatch(setDuty(false));

  expect(selectIsOnDuty(testBed.state, testBed.system.id)).toBe(false);
});

it('keeps the new state when the result arrives before the profile', async () => {
  await testBed.dispatch(setDuty(false));
  await testBed.flushSockets();

  expect(testBed.state.pendingActions).toEqual([]);
  expect(selectIsOnDuty(testBed.state, testBed.system.id)).toBe(false);
});

it('queues nothing for the current state', async () => {
  await testBed.dispatch(setDuty(true));
  await testBed.flushSockets();

  expect(testBed.system.appliedActions).toEqual([]);
});

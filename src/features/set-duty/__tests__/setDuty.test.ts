import { OFFLINE_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { selectIsOnDuty } from '../../../entities/system';
import { setDuty } from '..';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

it('shows an offline duty change at once', async () => {
  bed.device.network.setState(OFFLINE_STATE);
  await bed.dispatch(setDuty(false));

  expect(selectIsOnDuty(bed.state, bed.system.id)).toBe(false);
});

it('keeps the new state when the result arrives before the profile', async () => {
  await bed.dispatch(setDuty(false));
  await bed.settle();

  expect(bed.state.pendingActions).toEqual([]);
  expect(selectIsOnDuty(bed.state, bed.system.id)).toBe(false);
});

it('queues nothing for the current state', async () => {
  await bed.dispatch(setDuty(true));
  await bed.settle();

  expect(bed.system.appliedActions).toEqual([]);
});

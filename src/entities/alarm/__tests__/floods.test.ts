import { createApiAlarm } from '../../../../test/apiFactories';
import { findAlarmFloods } from '../model/floods';
import type { Alarm } from '../model/types';

function createBurst(count: number, fields: Partial<Alarm> = {}, intervalSec = 1): Alarm[] {
  return Array.from({ length: count }, (_, index) => {
    const createdAt = new Date(Date.UTC(2030, 0, 1, 0, 0, index * intervalSec)).toISOString();
    const alarm = createApiAlarm({ type: 'bms', source: 'Plant', createdAt });
    return { ...alarm, systemId: 'system-1', receivedAt: createdAt, ...fields };
  });
}

const listFloodSizes = (alarms: Alarm[]) =>
  findAlarmFloods(alarms).map(flood => flood.alarms.length);

it('groups ten alarms of one source, but not nine', () => {
  expect(listFloodSizes(createBurst(10))).toEqual([10]);
  expect(listFloodSizes(createBurst(9))).toEqual([]);
});

it('does not group alarms that are more than a minute apart', () => {
  expect(listFloodSizes(createBurst(20, {}, 61))).toEqual([]);
});

it('leaves a standing alarm of the same source out of the flood', () => {
  const standingAlarms = createBurst(1, { createdAt: '2029-12-31T00:00:00.000Z' });
  const burst = createBurst(10);

  expect(findAlarmFloods([...standingAlarms, ...burst])).toMatchObject([{ alarms: burst }]);
});

it.each([{ source: 'Other' }, { systemId: 'system-2' }])(
  'keeps alarms with %o in their own flood',
  fields => {
    expect(listFloodSizes([...createBurst(10), ...createBurst(11, fields)])).toEqual([10, 11]);
  },
);

it.each<Partial<Alarm>>([
  { priority: 1 },
  { requiresPin: true },
  { type: 'fire' },
  { type: 'nurse' },
  { type: 'emergency' },
])('never groups alarms with %o', fields => {
  expect(listFloodSizes(createBurst(10, fields))).toEqual([]);
});

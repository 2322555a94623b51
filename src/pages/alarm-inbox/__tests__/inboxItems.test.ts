import { createApiAlarm } from '../../../../test/apiFactories';
import type { AlarmView } from '../../../entities/alarm';
import { listInboxItems } from '../model/inboxItems';

function createView(id: string): AlarmView {
  return { ...createApiAlarm({ id }), systemId: 'system', receivedAt: '', isPendingSync: false };
}

const [fire, firstMember, other, secondMember] = ['fire', 'a', 'other', 'b'].map(createView);
const flood = {
  key: 'flood',
  systemId: 'system',
  source: 'Plant',
  alarms: [firstMember, secondMember],
};
const floodByAlarm = new Map(flood.alarms.map(alarm => [alarm, flood]));

function listKeys(expandedKeys: string[]) {
  return listInboxItems([fire, firstMember, other, secondMember], floodByAlarm, expandedKeys).map(
    item => item.key,
  );
}

it('lists a flood at the position of its most urgent member', () => {
  expect(listKeys([])).toEqual(['system:fire', 'flood', 'system:other']);
});

it('lists the members of an expanded flood under its row', () => {
  expect(listKeys(['flood'])).toEqual([
    'system:fire',
    'flood',
    'system:a',
    'system:b',
    'system:other',
  ]);
});

it('limits a flood row to the members that pass the filter', () => {
  expect(listInboxItems([secondMember], floodByAlarm, [])).toMatchObject([
    { flood: { alarms: [secondMember] } },
  ]);
});

import { weakMapMemoize } from '@reduxjs/toolkit';
import { getAlarmKey, type AlarmFlood, type AlarmView } from '../../../entities/alarm';

export type InboxItem =
  | { type: 'alarm'; key: string; alarm: AlarmView; isInFlood: boolean }
  | { type: 'flood'; key: string; flood: AlarmFlood<AlarmView>; isExpanded: boolean };

// The list skips a cell whose item has the same identity.
const getAlarmItem = weakMapMemoize((alarm: AlarmView, isInFlood: boolean): InboxItem => ({
  type: 'alarm',
  key: getAlarmKey(alarm),
  alarm,
  isInFlood,
}));

/**
 * Replaces the members of each flood with one row, at the position of the most urgent. A flood's
 * row covers only its members among `alarms`, so "Acknowledge all" skips what a filter hides.
 */
export function listInboxItems(
  alarms: AlarmView[],
  floodByAlarm: Map<AlarmView, AlarmFlood<AlarmView>>,
  expandedKeys: string[],
): InboxItem[] {
  const listedFloods = new Set<AlarmFlood<AlarmView>>();
  return alarms.flatMap((alarm): InboxItem[] => {
    const flood = floodByAlarm.get(alarm);
    if (!flood) return [getAlarmItem(alarm, false)];
    if (listedFloods.has(flood)) return [];
    listedFloods.add(flood);

    const members = alarms.filter(candidate => floodByAlarm.get(candidate) === flood);
    const isExpanded = expandedKeys.includes(flood.key);
    return [
      { type: 'flood', key: flood.key, flood: { ...flood, alarms: members }, isExpanded },
      ...(isExpanded ? members.map(member => getAlarmItem(member, true)) : []),
    ];
  });
}

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  getAlarmKey,
  selectFloodByAlarm,
  type AlarmFlood,
  type AlarmView,
  type AlarmViewsState,
} from '../../../entities/alarm';
import { haveSameItems } from '../../../shared/store';
import { selectFilteredAlarms, type TypeFilter } from './typeFilter';

export type InboxItem =
  | { type: 'alarm'; key: string; alarm: AlarmView; isInFlood: boolean }
  | { type: 'flood'; key: string; flood: AlarmFlood<AlarmView>; isExpanded: boolean };

// A row renders only if its item changes.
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
  const items: InboxItem[] = [];
  for (const alarm of alarms) {
    const flood = floodByAlarm.get(alarm);
    if (!flood) items.push(getAlarmItem(alarm, false));
    if (!flood || listedFloods.has(flood)) continue;
    listedFloods.add(flood);

    const members = alarms.filter(candidate => floodByAlarm.get(candidate) === flood);
    const isExpanded = expandedKeys.includes(flood.key);
    items.push({ type: 'flood', key: flood.key, flood: { ...flood, alarms: members }, isExpanded });
    if (isExpanded) items.push(...members.map(member => getAlarmItem(member, true)));
  }
  return items;
}

export function isSameItem(first: InboxItem | undefined, second: InboxItem | undefined): boolean {
  if (first?.type !== 'flood' || second?.type !== 'flood') return first === second;
  return (
    first.isExpanded === second.isExpanded && haveSameItems(first.flood.alarms, second.flood.alarms)
  );
}

/** The list subscribes to the keys and each row to its own item, so an update skips the list. */
export function createInboxSelectors(filter: TypeFilter, expandedKeys: string[]) {
  const selectItemByKey = createSelector(
    [(state: AlarmViewsState) => selectFilteredAlarms(state, filter), selectFloodByAlarm],
    (alarms, floodByAlarm) => {
      const itemByKey = new Map<string, InboxItem>();
      for (const item of listInboxItems(alarms, floodByAlarm, expandedKeys)) {
        itemByKey.set(item.key, item);
      }
      return itemByKey;
    },
  );
  return {
    selectKeys: createSelector([selectItemByKey], itemByKey => [...itemByKey.keys()]),
    selectItem: (state: AlarmViewsState, key: string) => selectItemByKey(state).get(key),
  };
}

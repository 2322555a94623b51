import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlarmFlood, AlarmView } from '../../../entities/alarm';
import { SPACING } from '../../../shared/config';
import type { RecordListProps } from '../../../shared/navigation';
import { listInboxItems, type InboxItem } from '../model/inboxItems';
import { AlarmRow } from './AlarmRow';
import { FloodRow } from './FloodRow';

// By default the list keeps its visible rows in position, which would hide a new top row.
const CONTENT_POSITION = { disabled: true };

interface AlarmListProps extends RecordListProps {
  alarms: AlarmView[];
  floodByAlarm: Map<AlarmView, AlarmFlood<AlarmView>>;
  onPressChange(isPressed: boolean): void;
}

export function AlarmList({
  alarms,
  floodByAlarm,
  selectedId,
  onSelect,
  onPressChange,
}: AlarmListProps) {
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const toggleFlood = (key: string) =>
    setExpandedKeys(keys =>
      keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key],
    );

  function renderItem({ item }: { item: InboxItem }) {
    if (item.type === 'flood') {
      const { key, flood, isExpanded } = item;
      return (
        <FloodRow
          flood={flood}
          isExpanded={isExpanded}
          onToggle={() => toggleFlood(key)}
          onPressChange={onPressChange}
        />
      );
    }
    return (
      <View style={item.isInFlood && styles.floodMember}>
        <AlarmRow
          alarm={item.alarm}
          isSelected={item.alarm.id === selectedId}
          onSelect={onSelect}
          onPressChange={onPressChange}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={listInboxItems(alarms, floodByAlarm, expandedKeys)}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={styles.list}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.xs },
  floodMember: { marginLeft: SPACING.gutter },
});

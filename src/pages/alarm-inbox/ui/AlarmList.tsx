import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlarmFlood, AlarmView } from '../../../entities/alarm';
import { SPACING } from '../../../shared/config';
import type { RecordListProps } from '../../../shared/navigation';
import { listInboxItems, type InboxItem } from '../model/inboxItems';
import { AlarmRow } from './AlarmRow';
import { FloodRow } from './FloodRow';

// By default the list keeps its visible rows in position, which would hide a new top row.
const CONTENT_POSITION = { disabled: true };

const getItemKey = (item: InboxItem) => item.key;
const getItemType = (item: InboxItem) => item.type;

function toggleKey(keys: string[], key: string): string[] {
  return keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key];
}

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

  const renderItem = useCallback(
    ({ item }: { item: InboxItem }) => {
      if (item.type === 'flood') {
        const { key, flood, isExpanded } = item;
        return (
          <FloodRow
            flood={flood}
            isExpanded={isExpanded}
            onToggle={() => setExpandedKeys(keys => toggleKey(keys, key))}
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
    },
    [selectedId, onSelect, onPressChange],
  );

  return (
    <FlashList
      data={listInboxItems(alarms, floodByAlarm, expandedKeys)}
      keyExtractor={getItemKey}
      getItemType={getItemType}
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

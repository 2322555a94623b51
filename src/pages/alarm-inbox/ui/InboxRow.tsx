import { StyleSheet, View } from 'react-native';
import type { AlarmViewsState } from '../../../entities/alarm';
import { SPACING } from '../../../shared/config';
import type { RecordListProps } from '../../../shared/navigation';
import { useHeldSelector } from '../model/heldState';
import { isSameItem, type InboxItem } from '../model/inboxItems';
import { AlarmRow } from './AlarmRow';
import { FloodRow } from './FloodRow';

interface InboxRowProps extends RecordListProps {
  itemKey: string;
  selectItem(state: AlarmViewsState, key: string): InboxItem | undefined;
  onToggleFlood(key: string): void;
  onPressChange(isPressed: boolean): void;
}

export function InboxRow({
  itemKey,
  selectItem,
  selectedId,
  onSelect,
  onToggleFlood,
  onPressChange,
}: InboxRowProps) {
  const item = useHeldSelector(state => selectItem(state, itemKey), isSameItem);
  if (!item) return null;
  if (item.type === 'flood') {
    return (
      <FloodRow
        flood={item.flood}
        isExpanded={item.isExpanded}
        onToggle={() => onToggleFlood(itemKey)}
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

const styles = StyleSheet.create({ floodMember: { marginLeft: SPACING.gutter } });

import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../shared/config';
import type { RecordListProps } from '../../../shared/navigation';
import { haveSameItems } from '../../../shared/store';
import { useHeldSelector } from '../model/heldState';
import { createInboxSelectors } from '../model/inboxItems';
import type { TypeFilter } from '../model/typeFilter';
import { InboxRow } from './InboxRow';

// By default the list keeps its visible rows in position, which would hide a new top row.
const CONTENT_POSITION = { disabled: true };
/** The default on both phones. Without it, the preview would mount rows for twice the distance. */
const DRAW_DISTANCE = 250;

const getItemKey = (key: string) => key;

function toggleKey(keys: string[], key: string): string[] {
  return keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key];
}

interface AlarmListProps extends RecordListProps {
  filter: TypeFilter;
  onPressChange(isPressed: boolean): void;
}

export function AlarmList({ filter, selectedId, onSelect, onPressChange }: AlarmListProps) {
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const { selectKeys, selectItem } = useMemo(
    () => createInboxSelectors(filter, expandedKeys),
    [filter, expandedKeys],
  );
  const itemKeys = useHeldSelector(selectKeys, haveSameItems);

  const renderItem = useCallback(
    ({ item }: { item: string }) => (
      <InboxRow
        itemKey={item}
        selectItem={selectItem}
        selectedId={selectedId}
        onSelect={onSelect}
        onToggleFlood={key => setExpandedKeys(keys => toggleKey(keys, key))}
        onPressChange={onPressChange}
      />
    ),
    [selectItem, selectedId, onSelect, onPressChange],
  );

  return (
    <FlashList
      data={itemKeys}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={styles.list}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACING.xs } });

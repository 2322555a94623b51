import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLaunchDrafts, type DraftsState } from '../../../entities/draft';
import { selectTasksByTab, TASK_TABS, type TaskTab } from '../../../entities/task';
import { SIZES, SPACING } from '../../../shared/config';
import type { RecordListProps } from '../../../shared/navigation';
import { useDevice } from '../../../shared/store';
import { ChipBar, EmptyState, Icon, Page, useTheme } from '../../../shared/ui';
import { OfflineBanner } from '../../../widgets/connection-status';
import { NewTaskSheet } from '../../../widgets/launch-task';
import { LaunchDrafts } from './LaunchDrafts';
import { TaskRow } from './TaskRow';

// By default the list keeps its visible rows in position, which would hide a new top row.
const CONTENT_POSITION = { disabled: true };

export function TaskListScreen({ selectedId, onSelect }: RecordListProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { haptics } = useDevice();
  const tasksByTab = useSelector(selectTasksByTab);
  const [selectedTab, setSelectedTab] = useState<TaskTab>('open');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tasks = tasksByTab[selectedTab];
  const draftCount = useSelector((state: DraftsState) => selectLaunchDrafts(state).length);
  const hasDrafts = selectedTab === 'open' && draftCount > 0;
  const tabOptions = TASK_TABS.map(tab => ({
    value: tab,
    label: t(`tasks.tab.${tab}`),
    count: tasksByTab[tab].length,
  }));

  return (
    <Page title={t('tasks.list.title')}>
      <OfflineBanner />
      <ChipBar options={tabOptions} selectedValue={selectedTab} onSelect={setSelectedTab} />
      {tasks.length === 0 && !hasDrafts ? (
        <View style={styles.emptyList}>
          <EmptyState
            icon="wrench"
            title={t('tasks.list.empty')}
            description={t(`tasks.list.emptyDescription.${selectedTab}`)}
          />
        </View>
      ) : (
        <FlashList
          key={selectedTab}
          data={tasks}
          keyExtractor={task => `${task.systemId}:${task.id}`}
          maintainVisibleContentPosition={CONTENT_POSITION}
          contentContainerStyle={styles.list}
          ListHeaderComponent={hasDrafts ? LaunchDrafts : undefined}
          renderItem={({ item }) => (
            <TaskRow task={item} isSelected={item.id === selectedId} onSelect={onSelect} />
          )}
        />
      )}
      <Pressable
        role="button"
        aria-label={t('tasks.launch.title')}
        onPress={() => {
          haptics.play('impact');
          setIsSheetOpen(true);
        }}
        style={({ pressed }) => [
          styles.launchButton,
          { backgroundColor: pressed ? theme.secondary : theme.foreground },
        ]}
      >
        <Icon name="plus" size={28} tone="background" />
      </Pressable>
      {isSheetOpen && <NewTaskSheet onClose={() => setIsSheetOpen(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.xs, paddingBottom: SIZES.button + SPACING.xxl },
  emptyList: { flex: 1, paddingBottom: SIZES.button + SPACING.lg },
  launchButton: {
    position: 'absolute',
    right: SPACING.gutter,
    bottom: SPACING.lg,
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: SIZES.button / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

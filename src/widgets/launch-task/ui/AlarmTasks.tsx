import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { AlarmView } from '../../../entities/alarm';
import { describeTaskState, getTaskIcon, selectTasks } from '../../../entities/task';
import { selectTemplates, type TemplatesState } from '../../../entities/template';
import { useDetailState } from '../../../shared/navigation';
import { ListRow, SectionLabel } from '../../../shared/ui';
import { NewTaskSheet } from './NewTaskSheet';

/** The tasks that were launched from an alarm, and the row that launches another. */
export function AlarmTasks({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useDetailState('isNewTaskSheetOpen', false);
  const { systemId } = alarm;
  const tasks = useSelector(selectTasks).filter(task => task.alarmId === alarm.id);
  const hasTemplates = useSelector((state: TemplatesState) =>
    Boolean(selectTemplates(state, systemId)?.taskTemplates.length),
  );
  const canLaunch = hasTemplates && alarm.state !== 'cleared';
  if (tasks.length === 0 && !canLaunch) return null;

  return (
    <>
      <SectionLabel label={t('tasks.list.title')} />
      {tasks.map(task => (
        <ListRow
          key={task.id}
          icon={getTaskIcon(task)}
          title={task.title}
          subtitle={[describeTaskState(t, task), task.holder?.name].filter(Boolean).join(' · ')}
          hasChevron
          onPress={() => navigation.navigate('TaskDetail', { systemId, id: task.id })}
        />
      ))}
      {canLaunch && (
        <ListRow
          icon="plus"
          title={t('tasks.launch.fromAlarm')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <NewTaskSheet alarm={alarm} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

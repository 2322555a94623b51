import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  getAlarmIcon,
  getAlarmMessage,
  selectAlarm,
  type AlarmViewsState,
} from '../../../entities/alarm';
import { listAllowedActions, type TaskView } from '../../../entities/task';
import { formatDate, formatTime } from '../../../shared/i18n';
import { useDevice } from '../../../shared/store';
import { DetailLine, ListRow, SectionLabel, useConfirmation } from '../../../shared/ui';
import { useTaskTransition } from '../model/useTaskTransition';

function LinkedAlarmRow({ systemId, alarmId }: { systemId: string; alarmId: string }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const alarm = useSelector((state: AlarmViewsState) => selectAlarm(state, systemId, alarmId));
  // A task often goes to people who did not receive its alarm, and who cannot read it.
  if (!alarm) return null;
  return (
    <ListRow
      icon={getAlarmIcon(alarm)}
      title={t('tasks.detail.linkedAlarm')}
      subtitle={getAlarmMessage(i18n, alarm)}
      hasChevron
      onPress={() => navigation.navigate('AlarmDetail', { systemId, id: alarmId })}
    />
  );
}

function ReleaseRow({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const sendTransition = useTaskTransition(task);
  const requestConfirmation = useConfirmation();

  async function releaseTask() {
    const isConfirmed = await requestConfirmation({
      title: t('tasks.action.release'),
      message: t('tasks.release.message', { groups: task.groupNames.join(', ') }),
      confirmLabel: t('tasks.release.confirm'),
    });
    if (isConfirmed) await sendTransition({ action: 'release' });
  }

  return <ListRow icon="undo" title={t('tasks.action.release')} onPress={releaseTask} />;
}

export function TaskFacts({ task }: { task: TaskView }) {
  const { t, i18n } = useTranslation();
  const nowMs = useDevice().clock.getNowMs();
  const { dueAt, holder, alarmId } = task;
  const dueDate = dueAt && !isSameDay(dueAt, nowMs) ? `${formatDate(i18n.language, dueAt)} ` : '';

  return (
    <>
      <SectionLabel label={t('tasks.detail.facts')} />
      <DetailLine label={t('tasks.detail.from')} value={task.source} />
      <DetailLine label={t('tasks.detail.for')} value={task.groupNames.join(', ')} />
      {holder && <DetailLine label={t('tasks.detail.holder')} value={holder.name} />}
      {dueAt && <DetailLine label={t('tasks.detail.due')} value={dueDate + formatTime(dueAt)} />}
      {task.requiresPin && task.state === 'open' && (
        <DetailLine label={t('tasks.detail.identification')} value={t('tasks.pinNeeded')} />
      )}
      {task.notifyManager && (
        <DetailLine
          label={t('tasks.detail.manager')}
          value={t('tasks.detail.notificationRequested')}
        />
      )}
      {alarmId && <LinkedAlarmRow systemId={task.systemId} alarmId={alarmId} />}
      {listAllowedActions(task).includes('release') && <ReleaseRow task={task} />}
    </>
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectSystemLabel,
  useServerClockValue,
  type SystemsState,
} from '../../../entities/system';
import {
  describeDueTime,
  describeTaskState,
  getDueTone,
  getTaskIcon,
  isTaskReadOnly,
  type TaskView,
} from '../../../entities/task';
import { SPACING } from '../../../shared/config';
import { formatDuration } from '../../../shared/i18n';
import type { RecordListProps } from '../../../shared/navigation';
import { Icon, RecordRow, RowDisc, Typography, useTheme, type IconName } from '../../../shared/ui';

interface TaskRowProps extends Pick<RecordListProps, 'onSelect'> {
  task: TaskView;
  isSelected: boolean;
}

function Fact({ icon, text, label }: { icon?: IconName; text: string | number; label?: string }) {
  return (
    <View style={styles.fact}>
      {icon && <Icon name={icon} size={16} tone="secondary" />}
      <Typography aria-label={label} variant="meta" tone="secondary" style={styles.factText}>
        {text}
      </Typography>
    </View>
  );
}

function StatusFact({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  if (task.isPendingSync) return <Fact icon="clock" text={t('common.pendingSync')} />;
  if (isTaskReadOnly(task) || task.isHeldByUser || task.isRejectedByAll) {
    return <Fact text={describeTaskState(t, task)} />;
  }
  if (task.holder) return <Fact icon="check" text={task.holder.name} />;
  if (!task.isRecipient)
    return <Fact text={t('tasks.list.sentTo', { groups: task.groupNames.join(', ') })} />;
  if (task.requiresPin) return <Fact icon="lock" text={t('tasks.pinNeeded')} />;
  return <Fact text={t('tasks.list.from', { name: task.source })} />;
}

function TaskTime({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const isClosed = isTaskReadOnly(task);
  const dueAt = isClosed ? undefined : task.dueAt;
  const text = useServerClockValue(task.systemId, nowMs => {
    if (dueAt) return describeDueTime(t, dueAt, nowMs);
    const ageMs = nowMs - Date.parse(isClosed ? task.updatedAt : task.createdAt);
    return t('tasks.time.ago', { duration: formatDuration(t, ageMs) });
  });
  const tone = useServerClockValue(task.systemId, nowMs =>
    dueAt ? getDueTone(dueAt, nowMs) : 'secondary',
  );
  return (
    <Typography variant={tone === 'secondary' ? 'meta' : 'metaBold'} tone={tone}>
      {text}
    </Typography>
  );
}

export const TaskRow = memo(function TaskRow({ task, isSelected, onSelect }: TaskRowProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const systemLabel = useSelector((state: SystemsState) => selectSystemLabel(state, task.systemId));
  const { photoCount, commentCount } = task;
  const locationText = [systemLabel, task.location].filter(Boolean).join(' · ');
  const isActive = task.isHeldByUser && !isTaskReadOnly(task);

  return (
    <RecordRow
      isSelected={isSelected}
      onPress={() => onSelect({ systemId: task.systemId, id: task.id })}
    >
      <RowDisc
        icon={getTaskIcon(task)}
        fillColor={isActive ? theme.foreground : undefined}
        contentColor={isActive ? theme.background : undefined}
      />
      <View style={styles.text}>
        <Typography variant="bodyMedium" numberOfLines={4}>
          {task.title}
        </Typography>
        {locationText ? (
          <Typography variant="small" tone="secondary" numberOfLines={3}>
            {locationText}
          </Typography>
        ) : null}
        <View style={[styles.facts, styles.footer]}>
          <View style={styles.facts}>
            <StatusFact task={task} />
            {photoCount > 0 && (
              <Fact
                icon="image"
                text={photoCount}
                label={t('media.photos.count', { count: photoCount })}
              />
            )}
            {commentCount > 0 && (
              <Fact
                icon="comment"
                text={commentCount}
                label={t('media.comment.count', { count: commentCount })}
              />
            )}
          </View>
          <TaskTime task={task} />
        </View>
      </View>
    </RecordRow>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, flexShrink: 1 },
  footer: { justifyContent: 'space-between', marginTop: 2 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  factText: { flexShrink: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerClockValue } from '../../../entities/system';
import {
  describeDueTime,
  describeTaskState,
  getDueTone,
  isTaskReadOnly,
  type TaskView,
} from '../../../entities/task';
import { SPACING } from '../../../shared/config';
import { Gutter, Notice, Tag, Typography } from '../../../shared/ui';

function DueTime({ systemId, dueAt }: { systemId: string; dueAt: string }) {
  const { t } = useTranslation();
  const text = useServerClockValue(systemId, nowMs => describeDueTime(t, dueAt, nowMs));
  const tone = useServerClockValue(systemId, nowMs => getDueTone(dueAt, nowMs));
  return (
    <Typography variant="metaBold" tone={tone}>
      {text}
    </Typography>
  );
}

export function TaskHeadline({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const isReadOnly = isTaskReadOnly(task);
  const colleagueName = task.isHeldByUser || task.closedAt ? undefined : task.holder?.name;

  return (
    <>
      <Gutter gap={SPACING.xs}>
        <View style={[styles.wrappingRow, styles.statusLine]}>
          <View style={styles.wrappingRow}>
            <Tag label={describeTaskState(t, task)} />
            {task.isPendingSync && (
              <Typography variant="meta" tone="secondary">
                {t('common.pendingSync')}
              </Typography>
            )}
          </View>
          {task.dueAt && !isReadOnly && <DueTime systemId={task.systemId} dueAt={task.dueAt} />}
        </View>
        <Typography role="heading" variant="headline" selectable>
          {task.title}
        </Typography>
        {task.location ? (
          <Typography tone="secondary" selectable>
            {task.location}
          </Typography>
        ) : null}
        {task.description ? (
          <Typography selectable style={styles.description}>
            {task.description}
          </Typography>
        ) : null}
      </Gutter>
      {colleagueName && (
        <Notice tone="secondary" icon="people" title={t('tasks.heldBy', { name: colleagueName })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    flexShrink: 1,
  },
  statusLine: { justifyContent: 'space-between', marginVertical: SPACING.sm },
  description: { marginTop: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isAlarmActionFrame, selectAlarm, type AlarmViewsState } from '../../../entities/alarm';
import { selectPendingActions, type PendingAction } from '../../../entities/pending-action';
import { selectSystemLabel, type SystemsState } from '../../../entities/system';
import { Gutter, LogLine, SectionLabel, Typography } from '../../../shared/ui';
import { describeAction } from '../lib/descriptions';

const MAX_VISIBLE_ACTION_COUNT = 20;

function PendingActionLine({ systemId, frame }: PendingAction) {
  const { t } = useTranslation();
  const systemLabel = useSelector((state: SystemsState) => selectSystemLabel(state, systemId));
  const alarmMessage = useSelector((state: AlarmViewsState) =>
    isAlarmActionFrame(frame) ? selectAlarm(state, systemId, frame.alarmId)?.message : undefined,
  );
  return (
    <LogLine time={frame.occurredAt}>
      <Typography variant="smallBold">{describeAction(t, frame)}</Typography>
      {[alarmMessage, systemLabel].map(text => text && ` · ${text}`)}
    </LogLine>
  );
}

export function PendingActionList() {
  const { t } = useTranslation();
  const actions = useSelector(selectPendingActions);
  const hiddenCount = actions.length - MAX_VISIBLE_ACTION_COUNT;
  if (actions.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('connection.queue.title')} />
      {actions.slice(0, MAX_VISIBLE_ACTION_COUNT).map(action => (
        <PendingActionLine key={action.frame.actionId} {...action} />
      ))}
      {hiddenCount > 0 && (
        <Gutter>
          <Typography variant="small" tone="secondary">
            {t('connection.queue.more', { count: hiddenCount })}
          </Typography>
        </Gutter>
      )}
    </>
  );
}

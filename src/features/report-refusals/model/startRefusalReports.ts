import { isAlarmActionFrame } from '../../../entities/alarm';
import { restoreDraft } from '../../../entities/draft';
import { actionResultReceived, type ActionResult } from '../../../entities/pending-action';
import type { ActionFrame } from '../../../shared/api';
import type { TaskLaunch } from '../../../shared/navigation';
import { watchAction, type AppThunk, type ProcessThunk } from '../../../shared/store';
import { describeRefusal } from './describeRefusal';
import { refusalAdded, type Refusal } from './refusalsSlice';

type RefusedInput = Pick<Refusal, 'id' | 'kind' | 'subject'> & {
  text?: string;
  launch?: TaskLaunch;
};

function getRefusedInput(frame: ActionFrame): RefusedInput | undefined {
  if (isAlarmActionFrame(frame)) {
    return { id: frame.alarmId, kind: 'response', text: frame.comment };
  }
  switch (frame.type) {
    case 'task.transition':
      return { id: frame.taskId, kind: 'transition', text: frame.comment };
    case 'task.launch': {
      const { taskId, note, templateId, location, alarmId } = frame;
      return { id: taskId, kind: 'launch', text: note, launch: { templateId, location, alarmId } };
    }
    case 'comment.add':
      return { id: frame.parentId, kind: 'comment', text: frame.text };
    case 'alarm.raise':
      return { id: frame.actionId, kind: 'raise', subject: frame.location };
    default:
      return undefined;
  }
}

function reportRefusal({ systemId, userId, frame, result }: ActionResult): AppThunk {
  return async (dispatch, _getState, { device, i18n }) => {
    const input = result.status === 'refused' ? getRefusedInput(frame) : undefined;
    if (!input) return;
    const { id, kind, text = '', launch } = input;
    // An alarm can be purged meanwhile, and the link to it would then refuse every new attempt.
    if (launch && result.code === 'alarmNotFound') launch.alarmId = undefined;
    dispatch(restoreDraft({ systemId, id }, { text, launch }));

    const refusal: Refusal = {
      systemId,
      userId,
      id,
      kind,
      code: result.code,
      subject: input.subject ?? result.task?.title ?? result.alarm?.message,
      holderName: result.task?.holder?.name,
      texts: text ? [text] : [],
    };
    dispatch(refusalAdded(refusal));
    if (device.appLifecycle.isInForeground()) return;
    await device.notifications.post({
      id: `refusal:${id}`,
      channel: 'warning',
      title: describeRefusal(i18n.t, refusal).title,
      body: refusal.subject ?? '',
    });
  };
}

/** Puts refused input back into its draft, and tells the user why it was refused. */
export function startRefusalReports(): ProcessThunk {
  return dispatch =>
    dispatch(watchAction(actionResultReceived, ({ payload }) => dispatch(reportRefusal(payload))));
}

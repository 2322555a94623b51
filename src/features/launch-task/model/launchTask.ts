import { saveDraft, selectDraft, sendDraft, type DraftsState } from '../../../entities/draft';
import { enqueueAction } from '../../../entities/pending-action';
import { selectTemplates, type TemplatesState } from '../../../entities/template';
import { removeUpload, selectParentUploads, type UploadsState } from '../../../entities/upload';
import type { RecordReference } from '../../../shared/navigation';
import type { AppThunk } from '../../../shared/store';

export type LaunchOutcome = 'queued' | 'templateRequired';

/** Queues the task in the draft of `record`. The task gets the draft's id, and with it its photos. */
export function launchTask(
  record: RecordReference,
): AppThunk<DraftsState & TemplatesState, Promise<LaunchOutcome>> {
  return async (dispatch, getState) => {
    const { systemId, id: taskId } = record;
    const launch = selectDraft(getState(), record)?.launch;
    const template = selectTemplates(getState(), systemId)?.taskTemplates.find(
      ({ id }) => id === launch?.templateId,
    );
    if (!launch || !template) return 'templateRequired';

    const input = {
      type: 'task.launch',
      taskId,
      templateId: template.id,
      location: launch.location.trim(),
      alarmId: launch.alarmId,
    } as const;
    await dispatch(
      sendDraft(record, note => dispatch(enqueueAction(systemId, { ...input, note }))),
    );
    return 'queued';
  };
}

export function discardLaunchDraft(record: RecordReference): AppThunk<UploadsState> {
  return async (dispatch, getState) => {
    const parent = { systemId: record.systemId, parentType: 'task', parentId: record.id } as const;
    const uploads = selectParentUploads(getState(), parent);
    dispatch(saveDraft(record, { text: '' }));
    await Promise.all(uploads.map(upload => dispatch(removeUpload(upload))));
  };
}

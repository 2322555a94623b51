import { selectDraftText, sendDraft, type DraftsState } from '../../../entities/draft';
import { enqueueAction } from '../../../entities/pending-action';
import type { ParentReference } from '../../../shared/navigation';
import type { AppThunk } from '../../../shared/store';

/** Queues the draft of `parent` as a comment, unless it is blank. */
export function addComment({
  systemId,
  parentType,
  parentId,
}: ParentReference): AppThunk<DraftsState> {
  return async (dispatch, getState) => {
    const record = { systemId, id: parentId };
    if (selectDraftText(getState(), record).trim() === '') return;
    await dispatch(
      sendDraft(record, text =>
        dispatch(enqueueAction(systemId, { type: 'comment.add', parentType, parentId, text })),
      ),
    );
  };
}

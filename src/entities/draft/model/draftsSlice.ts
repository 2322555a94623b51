import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut } from '../../../shared/api';
import type { RecordReference, TaskLaunch } from '../../../shared/navigation';
import {
  isOwnerSignedIn,
  isSameOwner,
  persistSlice,
  removeSignedOutItems,
  selectOwner,
  type AppThunk,
  type OwnedItem,
  type SignedInUsersState,
} from '../../../shared/store';

export const MAX_COMMENT_LENGTH = 1000;

export interface DraftContent {
  /** A comment, or the note of a task to launch. */
  text: string;
  /** Present while the record is a task that has not been launched. */
  launch?: TaskLaunch;
}

/** Unsent input for the alarm or task with this `id`. */
export type Draft = OwnedItem & RecordReference & DraftContent;

export interface DraftsState extends SignedInUsersState {
  drafts: Draft[];
}

const initialState: Draft[] = [];

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded: (_drafts, { payload }: PayloadAction<Draft[]>) => payload,
    draftChanged(drafts, { payload }: PayloadAction<Draft>) {
      const otherDrafts = drafts.filter(
        draft => draft.id !== payload.id || !isSameOwner(draft, payload),
      );
      return payload.text !== '' || payload.launch ? [...otherDrafts, payload] : otherDrafts;
    },
  },
  extraReducers: builder => builder.addCase(systemSignedOut, removeSignedOutItems),
});

export const { loadSlice: loadDrafts, startSavingSlice: startSavingDrafts } = persistSlice(
  draftsSlice.name,
  draftsSlice.actions.draftsLoaded,
);

export function selectDraft(state: DraftsState, record: RecordReference): Draft | undefined {
  return state.drafts.find(
    draft =>
      draft.id === record.id && draft.systemId === record.systemId && isOwnerSignedIn(state, draft),
  );
}

export function selectDraftText(state: DraftsState, record: RecordReference): string {
  return selectDraft(state, record)?.text ?? '';
}

export function selectLaunchDrafts(state: DraftsState): Draft[] {
  return state.drafts.filter(draft => draft.launch && isOwnerSignedIn(state, draft));
}

/** Replaces the draft of `record`. Empty content deletes it. */
export function saveDraft(
  { systemId, id }: RecordReference,
  { text, launch }: DraftContent,
): AppThunk<DraftsState, void> {
  return (dispatch, getState) => {
    const owner = selectOwner(getState(), systemId);
    if (owner) dispatch(draftsSlice.actions.draftChanged({ ...owner, id, text, launch }));
  };
}

/** Puts `content` back into the draft of `record`, after anything that is already there. */
export function restoreDraft(
  record: RecordReference,
  content: DraftContent,
): AppThunk<DraftsState, void> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), record);
    const text = [draft?.text, content.text].filter(Boolean).join('\n');
    dispatch(saveDraft(record, { text, launch: content.launch ?? draft?.launch }));
  };
}

/**
 * Passes the trimmed text of the draft to `sendText` and deletes the draft. Deleting it first makes
 * a second tap harmless. The draft is restored if `sendText` rejects.
 */
export function sendDraft(
  record: RecordReference,
  sendText: (text: string) => Promise<unknown>,
): AppThunk<DraftsState> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), record) ?? { text: '' };
    const text = draft.text.trim();
    if (text.length > MAX_COMMENT_LENGTH) {
      throw new RangeError(
        `text must have at most ${MAX_COMMENT_LENGTH} characters, received ${text.length}`,
      );
    }
    dispatch(saveDraft(record, { text: '' }));
    try {
      await sendText(text);
    } catch (error) {
      dispatch(restoreDraft(record, draft));
      throw error;
    }
  };
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  selectPendingActionCount,
  type PendingActionsState,
} from '../../../entities/pending-action';
import { systemSignedOut } from '../../../shared/api';
import {
  isOwnerSignedIn,
  persistSlice,
  removeSignedOutItems,
  type OwnedItem,
  type SignedInUsersState,
} from '../../../shared/store';

/** A refused action. It is stored until the user has read why. */
export interface Refusal extends OwnedItem {
  /** The record's id, so that the refusals that follow from the first one are reported with it. */
  id: string;
  kind: 'response' | 'transition' | 'launch' | 'comment' | 'raise';
  code?: string;
  subject?: string;
  holderName?: string;
  texts: string[];
}

export interface RefusalsState extends SignedInUsersState, PendingActionsState {
  recordRefusals: Refusal[];
}

const initialState: Refusal[] = [];

export const recordRefusalsSlice = createSlice({
  name: 'recordRefusals',
  initialState,
  reducers: {
    refusalsLoaded: (_refusals, { payload }: PayloadAction<Refusal[]>) => payload,
    refusalAdded(refusals, { payload }: PayloadAction<Refusal>) {
      const earlier = refusals.find(
        ({ id, userId }) => id === payload.id && userId === payload.userId,
      );
      if (earlier) earlier.texts.push(...payload.texts);
      else refusals.push(payload);
    },
    refusalDismissed: (refusals, { payload }: PayloadAction<string>) =>
      refusals.filter(({ id }) => id !== payload),
  },
  extraReducers: builder => builder.addCase(systemSignedOut, removeSignedOutItems),
});

export const { refusalAdded, refusalDismissed } = recordRefusalsSlice.actions;

export const { loadSlice: loadRecordRefusals, startSavingSlice: startSavingRecordRefusals } =
  persistSlice(recordRefusalsSlice.name, recordRefusalsSlice.actions.refusalsLoaded);

/** A refusal waits for the rest of the queue, which can add to it. */
export function selectNextRefusal(state: RefusalsState): Refusal | undefined {
  return state.recordRefusals.find(
    refusal =>
      isOwnerSignedIn(state, refusal) &&
      (refusal.kind === 'raise' || selectPendingActionCount(state, refusal.systemId) === 0),
  );
}

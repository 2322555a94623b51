import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut } from '../../../shared/api';
import type { ActionResult, PendingAction } from './types';

export function isUrgentAction(action: PendingAction): boolean {
  return action.frame.type === 'emergency';
}

const initialState: PendingAction[] = [];

export const pendingActionsSlice = createSlice({
  name: 'pendingActions',
  initialState,
  reducers: {
    actionsQueued(queue, { payload: actions }: PayloadAction<PendingAction[]>) {
      for (const action of actions) {
        if (queue.some(({ frame }) => frame.actionId === action.frame.actionId)) continue;
        const index = isUrgentAction(action) ? queue.filter(isUrgentAction).length : queue.length;
        queue.splice(index, 0, action);
      }
    },
    /** The server applied or refused an action. Dispatched once for each action. */
    actionResultReceived(queue, { payload }: PayloadAction<ActionResult>) {
      return queue.filter(({ frame }) => frame.actionId !== payload.frame.actionId);
    },
  },
  extraReducers: builder => {
    builder.addCase(systemSignedOut, (queue, { payload }) =>
      queue.filter(({ systemId }) => systemId !== payload.systemId),
    );
  },
});

export const { actionsQueued, actionResultReceived } = pendingActionsSlice.actions;

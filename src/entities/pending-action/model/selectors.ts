import type { PendingAction, PendingActionsState } from './types';

export const selectPendingActions = (state: PendingActionsState) => state.pendingActions;

/** Counts the actions of `systemId`, or of all systems. */
export function selectPendingActionCount(state: PendingActionsState, systemId?: string): number {
  return state.pendingActions.filter(action => !systemId || action.systemId === systemId).length;
}

export function selectPendingAction(
  state: PendingActionsState,
  actionId: string,
): PendingAction | undefined {
  return state.pendingActions.find(action => action.frame.actionId === actionId);
}

export function selectHeadAction(
  state: PendingActionsState,
  systemId: string,
): PendingAction | undefined {
  return state.pendingActions.find(action => action.systemId === systemId);
}

export {
  deletePendingAction,
  deletePendingActions,
  readPendingActions,
} from './model/pendingActionRepository';
export { actionResultReceived, pendingActionsSlice } from './model/pendingActionsSlice';
export * from './model/selectors';
export * from './model/thunks';
export type * from './model/types';

import type { ActionFrame, ApiSchemas } from '../../../shared/api';

export interface PendingAction {
  systemId: string;
  userId: string;
  frame: ActionFrame;
}

type OmitQueueFields<Frame> = Frame extends unknown
  ? Omit<Frame, 'actionId' | 'occurredAt'>
  : never;

/** An action frame before the queue has given it an id and a time. */
export type ActionInput = OmitQueueFields<ActionFrame>;

export interface ActionResult extends PendingAction {
  result: ApiSchemas['ActionResultFrame'];
}

export interface PendingActionsState {
  /** The actions of all signed-in systems, in the order of sending. */
  pendingActions: PendingAction[];
}

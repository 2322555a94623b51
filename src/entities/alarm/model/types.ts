import type { ApiSchemas } from '../../../shared/api';

export type AlarmType = ApiSchemas['AlarmType'];
export type AlarmActionType = ApiSchemas['AlarmActionFrame']['type'];

export type Alarm = ApiSchemas['Alarm'] & {
  systemId: string;
  /** When this phone first received the alarm, by the server's clock. */
  receivedAt: string;
};

/** An alarm as the user sees it: the server's record with the pending actions applied. */
export type AlarmView = Alarm & {
  isPendingSync: boolean;
  /** The last of the user's actions that the server has not confirmed. */
  pendingActionType?: AlarmActionType;
};

export interface AlarmOwner {
  systemId: string;
  userId: string;
}

export interface AlarmsState {
  /** By system id, then by alarm id. */
  alarms: Record<string, Record<string, Alarm>>;
}

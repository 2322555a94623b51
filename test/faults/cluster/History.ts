import type { ActionFrame, ApiSchemas } from '../../../src/shared/api';

export interface AcceptedAlarm {
  id: string;
  /** Unique for each request, so that a second record of the same request can be found. */
  message: string;
}

export interface QueuedAction {
  username: string;
  frame: ActionFrame;
}

/** What the sources and the phones observed. The checker compares it with the database. */
export class History {
  readonly acceptedAlarms: AcceptedAlarm[] = [];
  /** The alarms that arrived, while active, on the phone of their first recipient. */
  readonly deliveredAlarmIds = new Set<string>();
  /** In the order in which they were queued. */
  readonly actions: QueuedAction[] = [];
  readonly resultsByActionId = new Map<string, ApiSchemas['ActionResultFrame']>();
  readonly signOuts: string[] = [];
  /** Errors that an app reported, unexpected HTTP statuses and unscheduled server exits. */
  readonly errors: string[] = [];
  readonly faultCounts: Record<string, number> = {};
  /** Accepted requests whose earlier attempt had been committed without a response. */
  repeatedIntakeCount = 0;

  recordFault(name: string): void {
    this.faultCounts[name] = (this.faultCounts[name] ?? 0) + 1;
  }
}

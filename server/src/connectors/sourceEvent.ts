import type { Schemas } from '../api/types.js';
import type { Logger } from '../logger.js';
import type { PointSettings } from './pointSchema.js';

export type PointCondition = Schemas['PointCondition'];

export interface PointDescription extends PointSettings {
  name: string;
  /** The source never reports a return to normal, so a responder may resolve the alarm. */
  isClearedManually?: boolean;
}

/** What a connector stores with a report to refer to it later. */
export type SourceReference = Record<string, string | number | boolean>;

/** The normalised form of everything that a connector receives. */
export interface SourceEvent {
  /** Identifies the point within its connector. */
  pointKey: string;
  /** `byLimits` compares `value` with the point's limits. `unchanged` only records `value`. */
  condition: PointCondition | 'byLimits' | 'unchanged';
  value?: number;
  /** Absent if the stored description still applies. An unknown point needs one. */
  description?: PointDescription;
  /**
   * Identifies one report of the condition. The same id again is a retransmission, and a new id is
   * a repeat. Polled state has none.
   */
  reportId?: string;
  reference?: SourceReference;
  /** Restarts the point's supervision: it becomes `silent` after this time without an event. */
  silenceTimeoutSec?: number;
}

export interface AbnormalPoint {
  pointKey: string;
  reference: SourceReference | null;
}

/** A connector's only access to the rest of the server. */
export interface EventSink {
  logger: Logger;
  /** Resolves after the commit. A connector confirms a message to its source only then. */
  reportEvent(event: SourceEvent): Promise<void>;
  /** Records a heartbeat of a device from `ConnectorDriver.supervisedDevices`. */
  recordHeartbeat(deviceKey: string): void;
  listAbnormalPoints(): Promise<AbnormalPoint[]>;
}

export interface RunningConnector {
  /** Writes an acknowledgement back to the source. A rejection causes a retry. */
  acknowledgeReport?: (reference: SourceReference, userName: string) => Promise<void>;
  stop(): Promise<void>;
}

export interface SupervisedDevice {
  key: string;
  name: string;
  silenceTimeoutSec: number;
}

export interface ConnectorDriver {
  supervisedDevices: SupervisedDevice[];
  /** False for a point that the site file no longer configures; its alarm is then cleared. */
  hasPoint(pointKey: string): boolean;
  /** Called on the server that holds the connector's lease. */
  start(sink: EventSink): RunningConnector;
}

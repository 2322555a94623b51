import type { DeviceServices, NetworkType } from '../../device';
import type {
  ApiSchemas,
  ConnectionProblem,
  ServerFrame,
  ServerRole,
  SessionRefusal,
} from '../types';

export type RealtimeDevice = Pick<
  DeviceServices,
  'appLifecycle' | 'clock' | 'crashReporter' | 'network' | 'openSocket'
>;

export interface ServerTarget {
  role: ServerRole;
  /** The base URLs that may receive the token. */
  urls: string[];
}

export interface Endpoint {
  baseUrl: string;
  token: string;
}

export type SyncState = Omit<ApiSchemas['HelloFrame'], 'type' | 'protocolVersion' | 'token'>;

export interface ServerStatus {
  role: ServerRole;
  /** `connecting` means that nothing has failed since the start or the last network change. */
  state: 'connecting' | 'connected' | 'down';
  /** The base URL of the connection. */
  url?: string;
  problem?: ConnectionProblem;
  roundTripMs?: number;
  /** The phone's time at the last heartbeat. */
  lastSeenAtMs?: number;
  connectedAtMonotonicMs?: number;
}

export interface SystemStatus {
  /** `online` means synchronised with a server whose heartbeat is not overdue. */
  state: 'connecting' | 'online' | 'offline';
  servers: ServerStatus[];
  roleInUse?: ServerRole;
  /** The standby is in use because the primary failed. */
  isFailedOver: boolean;
  returnToPrimaryAtMonotonicMs?: number;
  /** The most specific of the servers' problems, while offline. */
  problem?: ConnectionProblem;
  /** The phone's time when the system stopped being online. */
  offlineSinceMs?: number;
}

export type ConnectionEvent =
  | { type: 'serverConnected'; role: ServerRole }
  | { type: 'serverDown'; role: ServerRole }
  | { type: 'failedOver' }
  | { type: 'returnedToPrimary' }
  | { type: 'networkLost' }
  | { type: 'handedOver'; from: NetworkType; to: NetworkType; durationMs: number };

/** The owner of a system's connection, which stores its records and its state. */
export interface ConnectionDelegate {
  getSyncState(): SyncState;
  getPreferredUrl(role: ServerRole, networkType: NetworkType): string | undefined;
  onUrlSelected(role: ServerRole, networkType: NetworkType, url: string): void;
  /** If this throws, the socket closes and the next one synchronises again. */
  onFrame(frame: ServerFrame): void;
  onStatus(status: SystemStatus): void;
  onSynchronised(): void;
  onEvent(event: ConnectionEvent): void;
  /** `offsetMs` is the server's time minus the phone's. */
  onClockOffset(offsetMs: number): void;
  onRefusal(refusal: SessionRefusal): void;
}

export interface ConnectOptions {
  systemId: string;
  token: string;
  servers: ServerTarget[];
  delegate: ConnectionDelegate;
}

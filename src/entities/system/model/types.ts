import type {
  ApiSchemas,
  ConnectionEvent,
  ServerRole,
  SessionRefusal,
  SystemStatus,
} from '../../../shared/api';
import type { NetworkState, NetworkType } from '../../../shared/device';

export type Server = ApiSchemas['ServerAddress'];

/** One organisation's installation, and the user who is signed in to it. */
export interface AlarmSystem {
  id: string;
  profile: ApiSchemas['SystemProfile'];
  user: ApiSchemas['UserProfile'];
  /** The address that the user signed in with. */
  signInUrl: string;
  /** The user's changes to the servers that `profile` lists. `null` is a deleted server. */
  serverEdits: Partial<Record<ServerRole, Server | null>>;
  /** The `http://` addresses that the user has allowed. */
  confirmedCleartextUrls: string[];
  /** The address that last worked, for each server and network type. */
  preferredUrls: Partial<Record<`${ServerRole}:${NetworkType}`, string>>;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
  databaseEpoch?: string;
}

/** A session that the server ended. It remains until the user signs in again or signs out. */
export interface ForcedSignOut {
  system: AlarmSystem;
  reason: SessionRefusal;
}

export interface ConnectionLogEntry {
  id: number;
  systemId: string;
  occurredAtMs: number;
  event: ConnectionEvent;
}

export interface SystemsState {
  systems: { items: AlarmSystem[]; forcedSignOuts: ForcedSignOut[] };
}

export interface ConnectionsState {
  connections: {
    statusBySystemId: Record<string, SystemStatus>;
    network: NetworkState;
    /** Newest first. */
    log: ConnectionLogEntry[];
  };
}

import type { PendingActionsState } from '../../../entities/pending-action';
import type { SettingsRootState } from '../../../entities/settings';
import type { SiteDataState } from '../../../entities/site-data';
import type { ConnectionsState, SystemsState } from '../../../entities/system';
import type { ApiSchemas } from '../../../shared/api';

export type PositionFix = ApiSchemas['PositionFix'];

export type TimerPhase = 'running' | 'reminder' | 'grace' | 'expired';

export interface CheckInTimer {
  /** The `actionId` of the start or check-in that set the timer. */
  checkInId: string;
  intervalMin: number;
  graceMs: number;
  nextCheckAtMonotonicMs: number;
  phase: TimerPhase;
  isHeldByServer: boolean;
}

export interface Emergency {
  /** The `emergencyActionId` that cancels it. */
  id: string;
  cause: ApiSchemas['EmergencyCause'];
  raisedAtMonotonicMs: number;
  status: 'sending' | 'received' | 'refused';
  reachedCount: number;
  responders: ApiSchemas['UserSummary'][];
  isCancellationRefused?: boolean;
}

export interface LoneWorker {
  /** The system that holds the timer and receives an SOS. Default: the first one. */
  systemId?: string;
  intervalMin: number;
  timer?: CheckInTimer;
  emergency?: Emergency;
  /** How the last timer or emergency ended, once the server has confirmed it. */
  outcome?: 'stopped' | 'cancelled' | 'resolved';
  lastFix?: PositionFix;
}

export interface LoneWorkerState
  extends ConnectionsState, PendingActionsState, SettingsRootState, SiteDataState, SystemsState {
  loneWorker: LoneWorker;
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { actionResultReceived, type ActionResult } from '../../../entities/pending-action';
import { systemSignedOut, type ApiSchemas } from '../../../shared/api';
import type { CheckInTimer, Emergency, LoneWorker, PositionFix, TimerPhase } from './types';

interface ReceivedStatus {
  systemId: string;
  status: ApiSchemas['LoneWorkerStatus'];
  receivedAtMonotonicMs: number;
  graceMs: number;
}

/** A smaller difference between the two deadlines is network latency. */
const DEADLINE_TOLERANCE_MS = 2000;

const initialState: LoneWorker = { intervalMin: 15 };

function convertToMonotonicMs(timestamp: string, received: ReceivedStatus): number {
  const offsetMs = Date.parse(timestamp) - Date.parse(received.status.timestamp);
  return received.receivedAtMonotonicMs + offsetMs;
}

function removeUnneededFix(state: LoneWorker): void {
  if (!state.timer && !state.emergency) delete state.lastFix;
}

function endEmergency(state: LoneWorker, outcome: LoneWorker['outcome']): void {
  delete state.emergency;
  if (state.timer?.phase === 'expired') delete state.timer;
  state.outcome = outcome;
  removeUnneededFix(state);
}

function applyServerTimer(state: LoneWorker, received: ReceivedStatus): void {
  const { timer, emergency } = received.status;
  if (!timer) {
    if (state.timer) state.timer.isHeldByServer = false;
    if (state.timer && emergency) state.timer.phase = 'expired';
    return;
  }
  const { checkInId, intervalMin } = timer;
  const nextCheckAtMonotonicMs = convertToMonotonicMs(timer.nextCheckAt, received);
  const deadline = { checkInId, intervalMin, nextCheckAtMonotonicMs, isHeldByServer: true };
  if (state.timer?.checkInId !== checkInId) {
    state.timer = { ...deadline, graceMs: received.graceMs, phase: 'running' };
  } else if (nextCheckAtMonotonicMs < state.timer.nextCheckAtMonotonicMs - DEADLINE_TOLERANCE_MS) {
    // The server's deadline is earlier, for example because the site shortened the interval.
    Object.assign(state.timer, deadline);
  } else {
    state.timer.isHeldByServer = true;
  }
}

function applyServerEmergency(state: LoneWorker, received: ReceivedStatus): void {
  if (!received.status.emergency) {
    if (state.emergency?.status === 'received') endEmergency(state, 'resolved');
    return;
  }
  const { raisedAt, ...emergency } = received.status.emergency;
  const raisedAtMonotonicMs = convertToMonotonicMs(raisedAt, received);
  state.emergency = { raisedAtMonotonicMs, ...state.emergency, ...emergency, status: 'received' };
  delete state.outcome;
}

function applyActionResult(state: LoneWorker, { frame, result }: ActionResult): void {
  const { timer, emergency } = state;
  const isApplied = result.status === 'applied';
  if (timer?.checkInId === frame.actionId) {
    timer.isHeldByServer = isApplied;
  } else if (emergency?.id === frame.actionId) {
    emergency.status = isApplied ? 'received' : 'refused';
  } else if (frame.type === 'loneWorker.stop' && isApplied && !timer) {
    state.outcome = 'stopped';
  } else if (frame.type === 'emergency.cancel' && emergency?.id === frame.emergencyActionId) {
    if (isApplied || result.code === 'emergencyNotFound') endEmergency(state, 'cancelled');
    else emergency.isCancellationRefused = true;
  }
}

export const loneWorkerSlice = createSlice({
  name: 'loneWorker',
  initialState,
  reducers: {
    loneWorkerLoaded: (_state, { payload }: PayloadAction<LoneWorker>) => payload,
    systemSelected(state, { payload: systemId }: PayloadAction<string>) {
      if (!state.timer && !state.emergency) state.systemId = systemId;
    },
    intervalSelected(state, { payload: intervalMin }: PayloadAction<number>) {
      state.intervalMin = intervalMin;
    },
    timerStarted(state, { payload }: PayloadAction<{ systemId: string; timer: CheckInTimer }>) {
      Object.assign(state, payload);
      delete state.outcome;
    },
    timerStopped(state) {
      delete state.timer;
      delete state.outcome;
      removeUnneededFix(state);
    },
    phaseChanged({ timer }, { payload }: PayloadAction<{ checkInId: string; phase: TimerPhase }>) {
      if (timer?.checkInId === payload.checkInId) timer.phase = payload.phase;
    },
    emergencyRaised(state, { payload }: PayloadAction<{ systemId: string; emergency: Emergency }>) {
      Object.assign(state, payload);
      delete state.outcome;
    },
    fixMeasured(state, { payload: fix }: PayloadAction<PositionFix>) {
      if (state.timer || state.emergency) state.lastFix = fix;
    },
    /** The server's status is authoritative only while none of the worker's actions is queued. */
    statusReceived(state, { payload }: PayloadAction<ReceivedStatus>) {
      applyServerTimer(state, payload);
      applyServerEmergency(state, payload);
      if (state.timer || state.emergency) state.systemId = payload.systemId;
    },
    outcomeDismissed(state) {
      delete state.outcome;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(actionResultReceived, (state, { payload }) => applyActionResult(state, payload))
      // After a forced sign-out the server keeps the timer, and the next sign-in restores it.
      .addCase(systemSignedOut, (state, { payload }) => {
        const { systemId, intervalMin } = state;
        return systemId === payload.systemId ? { systemId, intervalMin } : state;
      });
  },
});

export const {
  emergencyRaised,
  fixMeasured,
  intervalSelected,
  loneWorkerLoaded,
  outcomeDismissed,
  phaseChanged,
  statusReceived,
  systemSelected,
  timerStarted,
  timerStopped,
} = loneWorkerSlice.actions;

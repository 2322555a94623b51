import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut } from '../../../shared/api';
import type { CallEvent } from '../../../shared/device';
import { FALLBACK_DIAL_PLAN } from '../../../shared/dial-plan';
import { getCallOutcome, getNextDigitGroup } from './rules';
import type {
  BlockedCall,
  Call,
  CallHistory,
  CallRecord,
  CallsRootState,
  CallsState,
  Line,
  NewCall,
} from './types';

const MAX_RECORD_COUNT = 200;
const INITIAL_LINE: Line = { status: 'connecting', dialPlan: FALLBACK_DIAL_PLAN };
const initialState: CallsState = { lineBySystemId: {}, historyBySystemId: {} };

type CallControls = Partial<Pick<Call, 'isMuted' | 'isSpeakerOn' | 'isHeld'>>;

function applyCallEvent(call: Call, event: CallEvent, nowMs: number): void {
  switch (event.type) {
    case 'progress':
      call.phase = event.progress;
      if (event.progress === 'connected') call.connectedAtMs ??= nowMs;
      return;
    case 'quality':
      call.quality = event.quality;
      return;
    case 'remoteHold':
      call.isHeldByRemote = event.isHeld;
      return;
    case 'ended':
      call.phase = 'ended';
      call.endReason = event.reason;
      call.endedAtMs = nowMs;
  }
}

export const callsSlice = createSlice({
  name: 'calls',
  initialState,
  reducers: {
    lineChanged(state, { payload }: PayloadAction<{ systemId: string; changes: Partial<Line> }>) {
      const line = state.lineBySystemId[payload.systemId] ?? INITIAL_LINE;
      state.lineBySystemId[payload.systemId] = { ...line, ...payload.changes };
    },
    callStarted(state, { payload }: PayloadAction<NewCall>) {
      state.blockedCall = undefined;
      state.current = {
        ...payload,
        phase: payload.direction === 'incoming' ? 'incoming' : 'calling',
        isConference: payload.isConference ?? false,
        isSpeakerOn: payload.isConference ?? false,
        isMuted: false,
        isHeld: false,
        isHeldByRemote: false,
        pendingDigits: payload.pendingDigits ?? '',
        sentDigits: '',
      };
    },
    callEventReceived(
      state,
      { payload }: PayloadAction<{ callId: string; event: CallEvent; nowMs: number }>,
    ) {
      if (state.current?.id === payload.callId) {
        applyCallEvent(state.current, payload.event, payload.nowMs);
      }
    },
    callAnswered(state) {
      if (state.current?.phase === 'incoming') state.current.phase = 'connecting';
    },
    /** Cancels, declines or ends the current call. */
    hangUpRequested() {},
    callControlsChanged(state, { payload }: PayloadAction<CallControls>) {
      if (state.current) Object.assign(state.current, payload);
    },
    digitsSent(state, { payload }: PayloadAction<string>) {
      if (state.current) state.current.sentDigits += payload.replaceAll(',', '');
    },
    digitGroupConsumed({ current }) {
      if (!current) return;
      current.pendingDigits = current.pendingDigits.slice(
        getNextDigitGroup(current.pendingDigits).length,
      );
    },
    endedCallDismissed(state) {
      if (state.current?.phase === 'ended') state.current = undefined;
    },
    callBlocked(state, { payload }: PayloadAction<BlockedCall>) {
      state.blockedCall = payload;
    },
    blockedCallDismissed(state) {
      state.blockedCall = undefined;
    },
    callHistoryLoaded(
      state,
      { payload }: PayloadAction<{ systemId: string; history: CallHistory }>,
    ) {
      state.historyBySystemId[payload.systemId] = payload.history;
    },
    callRecorded(state, { payload }: PayloadAction<CallRecord>) {
      const history = state.historyBySystemId[payload.systemId];
      if (!history) return;
      history.records = [payload, ...history.records].slice(0, MAX_RECORD_COUNT);
      if (getCallOutcome(payload) === 'missed') history.unseenMissedCount += 1;
    },
    missedCallsSeen(state) {
      for (const history of Object.values(state.historyBySystemId)) history.unseenMissedCount = 0;
    },
    callHistoryCleared(state) {
      for (const systemId of Object.keys(state.historyBySystemId)) {
        state.historyBySystemId[systemId] = { records: [], unseenMissedCount: 0 };
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(systemSignedOut, (state, { payload }) => {
      delete state.lineBySystemId[payload.systemId];
      delete state.historyBySystemId[payload.systemId];
      state.blockedCall = undefined;
    }),
});

export const {
  blockedCallDismissed,
  callAnswered,
  callBlocked,
  callControlsChanged,
  callEventReceived,
  callHistoryCleared,
  callHistoryLoaded,
  callRecorded,
  callStarted,
  digitGroupConsumed,
  digitsSent,
  endedCallDismissed,
  hangUpRequested,
  lineChanged,
  missedCallsSeen,
} = callsSlice.actions;

/** The call in progress, or the one that has just ended. */
export const selectCurrentCall = (state: CallsRootState) => state.calls.current;

export function selectActiveCall(state: CallsRootState): Call | undefined {
  return state.calls.current?.phase === 'ended' ? undefined : state.calls.current;
}

export const selectBlockedCall = (state: CallsRootState) => state.calls.blockedCall;

export function selectLine(state: CallsRootState, systemId: string | undefined): Line {
  return state.calls.lineBySystemId[systemId ?? ''] ?? INITIAL_LINE;
}

/** The system for a number that belongs to none: the first with a registered line, or the first. */
export function selectDefaultLineSystemId(state: CallsRootState): string | undefined {
  const systemIds = Object.keys(state.calls.lineBySystemId);
  return systemIds.find(id => selectLine(state, id).status === 'registered') ?? systemIds[0];
}

/** The calls of all signed-in systems, newest first. */
export const selectCallRecords = createSelector(
  (state: CallsRootState) => state.calls.historyBySystemId,
  historyBySystemId =>
    Object.values(historyBySystemId)
      .flatMap(history => history.records)
      .sort((first, second) => second.startedAtMs - first.startedAtMs),
);

export function selectUnseenMissedCount(state: CallsRootState): number {
  return Object.values(state.calls.historyBySystemId).reduce(
    (count, history) => count + history.unseenMissedCount,
    0,
  );
}

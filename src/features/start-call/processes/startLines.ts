import { v4 as createUuid } from 'uuid';
import {
  callEventReceived,
  callRecorded,
  callStarted,
  hangUpRequested,
  selectActiveCall,
  selectLine,
  type CallRecord,
} from '../../../entities/call';
import { findContactByNumber, selectPhoneBook } from '../../../entities/contact';
import { runForEachSystem } from '../../../entities/system';
import type { Caller, TelephonyCall } from '../../../shared/device';
import { resolveDialTarget } from '../../../shared/dial-plan';
import { routeRequested } from '../../../shared/navigation';
import { watchAction, type AppThunk, type ProcessThunk } from '../../../shared/store';
import { openLine } from './openLine';
import { runCall } from './runCall';
import type { TelephonyState } from './types';

function createIncomingRecord(
  state: TelephonyState,
  systemId: string,
  caller: Caller,
  nowMs: number,
): CallRecord {
  const { dialPlan } = selectLine(state, systemId);
  const target = resolveDialTarget(caller.number, dialPlan);
  const contact = findContactByNumber(selectPhoneBook(state), caller.number, systemId, dialPlan);
  return {
    id: createUuid(),
    systemId,
    direction: 'incoming',
    number: target ? caller.number : '',
    displayNumber: target?.displayNumber ?? caller.number,
    isInternal: target?.route === 'internal',
    name: contact?.name ?? caller.name,
    kind: contact?.kind,
    startedAtMs: nowMs,
  };
}

function receiveCall(
  systemId: string,
  telephonyCall: TelephonyCall,
  caller: Caller,
): AppThunk<TelephonyState, void> {
  return (dispatch, getState, { device }) => {
    const record = createIncomingRecord(getState(), systemId, caller, device.clock.getNowMs());
    if (selectActiveCall(getState())) {
      telephonyCall.hangUp();
      dispatch(callRecorded({ ...record, endReason: 'busy' }));
      return;
    }
    dispatch(callStarted({ ...record, dialledNumber: record.displayNumber }));
    const call = selectActiveCall(getState());
    if (call) dispatch(runCall(call, telephonyCall));
    dispatch(routeRequested({ name: 'ActiveCall', params: undefined }));
  };
}

/** Opens a line for each signed-in system, and runs the calls on it. */
export function startLines(): ProcessThunk<TelephonyState> {
  return runForEachSystem(system => (dispatch, getState: () => TelephonyState, { device }) => {
    const line = dispatch(
      openLine(system, (telephonyCall, caller) =>
        dispatch(receiveCall(system.id, telephonyCall, caller)),
      ),
    );

    function placeCall(): void {
      const call = selectActiveCall(getState());
      if (call?.systemId !== system.id || call.direction !== 'outgoing') return;
      const telephonyCall = line.getClient()?.createCall(call.dialledNumber);
      if (telephonyCall) return dispatch(runCall(call, telephonyCall));
      const event = { type: 'ended', reason: 'noConnection' } as const;
      dispatch(callEventReceived({ callId: call.id, event, nowMs: device.clock.getNowMs() }));
    }

    const stopPlacingCalls = dispatch(watchAction(callStarted, placeCall));
    return () => {
      stopPlacingCalls();
      if (selectActiveCall(getState())?.systemId === system.id) dispatch(hangUpRequested());
      line.close();
    };
  });
}

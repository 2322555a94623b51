import { v4 as createUuid } from 'uuid';
import type { AlarmsState } from '../../../entities/alarm';
import {
  blockedCallDismissed,
  callBlocked,
  callRecorded,
  callStarted,
  endedCallDismissed,
  selectActiveCall,
  selectDefaultLineSystemId,
  selectLine,
  type CallBlockReason,
  type CallRecord,
  type CallRequest,
  type CallsRootState,
} from '../../../entities/call';
import {
  findContactByNumber,
  selectPhoneBook,
  type ContactsRootState,
} from '../../../entities/contact';
import { resolveDialTarget, type DialTarget } from '../../../shared/dial-plan';
import { combineUnsubscribes } from '../../../shared/lib';
import { routeRequested } from '../../../shared/navigation';
import { ensurePermission, watchState, type AppThunk } from '../../../shared/store';

const REGISTRATION_TIMEOUT_MS = 4000;

export type StartCallState = CallsRootState & ContactsRootState & AlarmsState;

export type StartCallResult = 'started' | 'systemDialler' | CallBlockReason;

function resolveRequest(state: StartCallState, request: CallRequest) {
  const systemId = request.systemId ?? selectDefaultLineSystemId(state) ?? '';
  const target = resolveDialTarget(request.number, selectLine(state, systemId).dialPlan);
  return { systemId, target };
}

function createRecord(
  state: StartCallState,
  request: CallRequest,
  target: DialTarget,
  nowMs: number,
): CallRecord {
  const { systemId } = resolveRequest(state, request);
  const { dialPlan } = selectLine(state, systemId);
  const contact = findContactByNumber(selectPhoneBook(state), request.number, systemId, dialPlan);
  const alarm = request.alarmId ? state.alarms[systemId]?.[request.alarmId] : undefined;
  return {
    id: createUuid(),
    systemId,
    direction: 'outgoing',
    number: request.number,
    displayNumber: target.displayNumber,
    isInternal: target.route === 'internal',
    name: request.name ?? contact?.name ?? (request.fallbackName || undefined),
    kind: request.kind ?? contact?.kind,
    alarm: request.alarmId ? { id: request.alarmId, label: alarm?.message ?? '' } : undefined,
    startedAtMs: nowMs,
  };
}

/** Just after a start the line is still registering, which is no reason to refuse a call. */
function waitForRegistration(systemId: string): AppThunk<StartCallState> {
  return (dispatch, getState, { device }) =>
    new Promise(resolve => {
      const selectStatus = (state: StartCallState) => selectLine(state, systemId).status;
      if (selectStatus(getState()) !== 'connecting') return resolve();
      const stopWaiting = () => {
        unsubscribe();
        resolve();
      };
      const unsubscribe = combineUnsubscribes(
        dispatch(watchState(selectStatus, stopWaiting)),
        device.clock.setTimer(REGISTRATION_TIMEOUT_MS, stopWaiting),
      );
    });
}

function blockCall(
  reason: CallBlockReason,
  request: CallRequest,
  mobileNumber?: string,
): AppThunk<unknown, CallBlockReason> {
  return dispatch => {
    if (!request.isConference) dispatch(callBlocked({ reason, request, mobileNumber }));
    return reason;
  };
}

/** Hands the number to the phone's own dialler, if the mobile network can reach it. */
export function startMobileCall(
  request: CallRequest,
): AppThunk<StartCallState, Promise<StartCallResult>> {
  return async (dispatch, getState, { device }) => {
    const { target } = resolveRequest(getState(), request);
    if (!target?.mobileNumber) return dispatch(blockCall('invalidNumber', request));
    dispatch(blockedCallDismissed());
    dispatch(endedCallDismissed());
    if (!(await device.openSystemDialler(target.mobileNumber + target.postDialDigits))) {
      return dispatch(blockCall('noDialler', request));
    }
    const record = createRecord(getState(), request, target, device.clock.getNowMs());
    dispatch(callRecorded({ ...record, endReason: 'mobileNetwork' }));
    return 'systemDialler';
  };
}

/**
 * Calls a number through the PBX and opens the call screen. A public emergency number opens the
 * phone's own dialler. If the call cannot start, a sheet tells the user why and what else to do.
 */
export function startCall(
  request: CallRequest,
): AppThunk<StartCallState, Promise<StartCallResult>> {
  return async (dispatch, getState, { device }) => {
    const initialRequest = resolveRequest(getState(), request);
    const { systemId } = initialRequest;
    if (!initialRequest.target) return dispatch(blockCall('invalidNumber', request));
    if (initialRequest.target.route === 'emergency') return dispatch(startMobileCall(request));
    if (!(await dispatch(ensurePermission('microphone')))) {
      return dispatch(blockCall('microphoneDenied', request));
    }
    await dispatch(waitForRegistration(systemId));

    // The system's dial plan may have loaded during the wait.
    const lineRequest = { ...request, systemId };
    const { target = initialRequest.target } = resolveRequest(getState(), lineRequest);
    if (target.route === 'emergency') return dispatch(startMobileCall(lineRequest));
    const activeCall = selectActiveCall(getState());
    const isRepeatedPress =
      activeCall?.systemId === systemId && activeCall.dialledNumber === target.dialledNumber;
    if (activeCall && !isRepeatedPress) return dispatch(blockCall('callInProgress', lineRequest));

    const { status } = selectLine(getState(), systemId);
    if (!activeCall && status !== 'registered') {
      const reason = status === 'connecting' ? 'unreachable' : status;
      return dispatch(blockCall(reason, lineRequest, target.mobileNumber));
    }
    if (!activeCall) {
      dispatch(
        callStarted({
          ...createRecord(getState(), lineRequest, target, device.clock.getNowMs()),
          dialledNumber: target.dialledNumber,
          mobileNumber: target.mobileNumber,
          pendingDigits: target.postDialDigits,
          isConference: request.isConference,
        }),
      );
    }
    if (!request.isConference) dispatch(routeRequested({ name: 'ActiveCall', params: undefined }));
    return 'started';
  };
}

/** The request that calls the party of `record` again. */
export function getRedialRequest(record: CallRecord): CallRequest {
  const { number, systemId, name, kind } = record;
  return { number, systemId, name, kind };
}

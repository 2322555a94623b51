import {
  callHistoryLoaded,
  callRecorded,
  callStarted,
  getCallOutcome,
  getTalkDurationMs,
  selectCurrentCall,
  toCallRecord,
  type Call,
  type CallRecord,
} from '../../../entities/call';
import { enqueueAction } from '../../../entities/pending-action';
import { runForEachSystem, selectSystem, systemSignedOut } from '../../../entities/system';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchAction, watchState, type AppThunk, type ProcessThunk } from '../../../shared/store';
import { deleteTelephonyData, readCallHistory, writeCallHistory } from './storage';
import type { TelephonyState } from './types';

function persistHistory(systemId: string, userId: string): ProcessThunk<TelephonyState> {
  return (dispatch, getState, { device }) => {
    const owner = { systemId, userId };
    readCallHistory(device, owner).then(history => {
      if (selectSystem(getState(), systemId)?.user.id !== userId) return;
      dispatch(callHistoryLoaded({ systemId, history }));
    }, device.crashReporter.reportError);
    return dispatch(
      watchState(
        (state: TelephonyState) => state.calls.historyBySystemId[systemId],
        (history, previousHistory) =>
          history && previousHistory && writeCallHistory(device, owner, history),
      ),
    );
  };
}

/** The report has the number only: the server names it from the directory, never the phone. */
function reportToTimeline(record: CallRecord): AppThunk<TelephonyState> {
  return async (dispatch, getState) => {
    if (!record.alarm || !selectSystem(getState(), record.systemId)) return;
    const result = record.endReason && {
      outcome: getCallOutcome(record),
      durationSec: getTalkDurationMs(record) / 1000,
    };
    await dispatch(
      enqueueAction(record.systemId, {
        type: 'call.report',
        alarmId: record.alarm.id,
        number: record.displayNumber,
        ...result,
      }),
    );
  };
}

/** Keeps Recent on the phone, and reports the calls that belong to an alarm to its timeline. */
export function startCallHistory(): ProcessThunk<TelephonyState> {
  return (dispatch, getState, { device }) => {
    const selectEndedCallId = (state: TelephonyState) => {
      const call = selectCurrentCall(state);
      return call?.phase === 'ended' ? call.id : undefined;
    };
    const recordCall = (call: Call | undefined) => {
      if (call?.phase === 'ended' && !call.isConference) dispatch(callRecorded(toCallRecord(call)));
    };
    return combineUnsubscribes(
      dispatch(runForEachSystem(system => persistHistory(system.id, system.user.id))),
      dispatch(watchState(selectEndedCallId, () => recordCall(selectCurrentCall(getState())))),
      dispatch(watchAction(callStarted, ({ payload }) => dispatch(reportToTimeline(payload)))),
      dispatch(watchAction(callRecorded, ({ payload }) => dispatch(reportToTimeline(payload)))),
      dispatch(watchAction(systemSignedOut, ({ payload }) => deleteTelephonyData(device, payload))),
    );
  };
}

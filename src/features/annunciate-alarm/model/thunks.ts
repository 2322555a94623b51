import type { Alarm } from '../../../entities/alarm';
import { routeRequested } from '../../../shared/navigation';
import type { AppThunk } from '../../../shared/store';
import { incomingAlarmsDismissed, silenceStarted } from './annunciationSlice';
import {
  getSignalKey,
  selectFullScreenAlarms,
  selectSignalledAlarms,
  type AnnunciationState,
} from './selectors';

export const SILENCE_DURATION_MS = 30_000;

/** Mutes the current alarms for `SILENCE_DURATION_MS` without answering them. */
export function silenceAlarms(): AppThunk<AnnunciationState, void> {
  return (dispatch, getState) => {
    dispatch(silenceStarted(selectSignalledAlarms(getState()).map(getSignalKey)));
  };
}

/** Uncovers the app. The queued alarms keep sounding, and a later one shows the screen again. */
export function dismissIncomingAlarms(): AppThunk<AnnunciationState, void> {
  return (dispatch, getState) => {
    dispatch(incomingAlarmsDismissed(selectFullScreenAlarms(getState()).map(getSignalKey)));
  };
}

export function openAlarmDetail({
  systemId,
  id,
}: Pick<Alarm, 'systemId' | 'id'>): AppThunk<AnnunciationState, void> {
  return dispatch => {
    dispatch(dismissIncomingAlarms());
    dispatch(routeRequested({ name: 'AlarmDetail', params: { systemId, id } }));
  };
}

export function openInbox(): AppThunk<AnnunciationState, void> {
  return dispatch => {
    dispatch(dismissIncomingAlarms());
    dispatch(routeRequested({ name: 'Tabs', params: { screen: 'Alarms' } }));
  };
}

import {
  monitorEnded,
  monitorPaired,
  monitorReceived,
  parentConnectionChanged,
  selectBabyParent,
  type BabyPhoneState,
  type MonitorReference,
} from '../../../entities/baby-monitor';
import { selectSystem, systemSynchronised, type SystemsState } from '../../../entities/system';
import { voiceRoomLeft } from '../../../entities/voice-room';
import { ApiError } from '../../../shared/api';
import { deleteStoredValue, readStoredValue, writeStoredValue } from '../../../shared/db';
import type { NotificationRequest } from '../../../shared/device';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { BABY_PHONE_ROUTE } from '../../../shared/navigation';
import {
  runWhile,
  watchAction,
  watchState,
  type AppServices,
  type AppThunk,
  type ProcessThunk,
} from '../../../shared/store';

/** Longer than the 20 s after which the server reports a silent listener. */
const UPDATE_TIMEOUT_MS = 30_000;
const SIGNAL_REPEAT_DELAY_MS = 3000;
const SUSPENSION_TIMEOUT_MS = 60_000;
const SUSPENSION_RENEWAL_INTERVAL_MS = 20_000;
const STORAGE_KEY = 'babyPhoneParent';

type State = BabyPhoneState & SystemsState;

/** A disconnected listener sends no updates, and the server has raised an alarm for it. */
function selectExpectsUpdates(state: State): boolean {
  const monitorState = selectBabyParent(state)?.monitor.state;
  return monitorState === 'listening' || monitorState === 'microphoneStopped';
}

function selectIsMonitoring(state: State): boolean {
  const parent = selectBabyParent(state);
  return parent !== undefined && parent.monitor.state !== 'stopped';
}

function createLossNotification({ i18n }: AppServices, id: string): NotificationRequest {
  return {
    id,
    channel: 'alarm',
    title: i18n.t('babyPhone.parent.connectionLost'),
    body: i18n.t('babyPhone.parent.connectionLostDescription'),
    route: BABY_PHONE_ROUTE,
    sound: 'high',
  };
}

/** Times out on missing updates, which covers every failure between the listener and this phone. */
function runUpdateTimeout(): ProcessThunk<State> {
  return (dispatch, _getState, services) => {
    const { clock, crashReporter, notifications } = services.device;
    const suspensionNotification = createLossNotification(services, 'baby-phone-suspended');
    let cancelTimer: Unsubscribe | undefined;
    let renewalDueAtMs = -Infinity;

    function restartTimeout() {
      cancelTimer?.();
      cancelTimer = clock.setTimer(UPDATE_TIMEOUT_MS, () => {
        cancelNotification();
        dispatch(parentConnectionChanged('lost'));
      });
      // The OS posts this notification if it suspends or ends the app, and with it the timer.
      if (clock.getMonotonicMs() < renewalDueAtMs) return;
      renewalDueAtMs = clock.getMonotonicMs() + SUSPENSION_RENEWAL_INTERVAL_MS;
      notifications
        .schedule(suspensionNotification, SUSPENSION_TIMEOUT_MS)
        .catch(crashReporter.reportError);
    }

    function cancelNotification() {
      notifications.cancel(suspensionNotification.id).catch(crashReporter.reportError);
    }

    restartTimeout();
    return combineUnsubscribes(
      dispatch(watchState((state: State) => selectBabyParent(state)?.monitor, restartTimeout)),
      () => cancelTimer?.(),
      cancelNotification,
    );
  };
}

function runLossAlarm(): ProcessThunk {
  return (_dispatch, _getState, services) => {
    const { appLifecycle, crashReporter, notifications } = services.device;
    const notification = createLossNotification(services, 'baby-phone-lost');
    if (!appLifecycle.isInForeground()) {
      notifications.post(notification).catch(crashReporter.reportError);
    }
    return combineUnsubscribes(
      services.audio.startSignal({
        priority: 2,
        sound: 'high',
        repeatDelayMs: SIGNAL_REPEAT_DELAY_MS,
      }),
      () => void notifications.cancel(notification.id).catch(crashReporter.reportError),
    );
  };
}

function runMonitoring(): ProcessThunk {
  return (dispatch, _getState, { device }) =>
    combineUnsubscribes(device.backgroundService.acquire(), () =>
      dispatch(voiceRoomLeft('babyPhone')),
    );
}

/** Fetches the changes that this phone missed while it was offline. */
function refreshPairedMonitor(systemId: string): AppThunk<State> {
  return async (dispatch, getState, { api }) => {
    if (selectBabyParent(getState())?.systemId !== systemId) return;
    try {
      const monitor = await api.request(systemId, 'get', '/baby-phone/parent');
      dispatch(monitorReceived({ systemId, monitor }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status === 404) dispatch(monitorEnded());
    }
  };
}

function savePairing(): AppThunk<State> {
  return async (_dispatch, getState, { device: { database } }) => {
    const parent = selectBabyParent(getState());
    if (!parent) return deleteStoredValue(database, STORAGE_KEY);
    const { systemId, monitor } = parent;
    await writeStoredValue(database, STORAGE_KEY, { systemId, monitor });
  };
}

/** Restores the pairing, so that a restart with no connection still ends in an alarm. */
export function loadBabyPhonePairing(): AppThunk<State> {
  return async (dispatch, getState, { device }) => {
    const pairing = await readStoredValue<MonitorReference>(device.database, STORAGE_KEY);
    if (pairing && selectSystem(getState(), pairing.systemId)) dispatch(monitorPaired(pairing));
  };
}

export function startParentProcess(): ProcessThunk<State> {
  return dispatch =>
    combineUnsubscribes(
      dispatch(runWhile(selectIsMonitoring, runMonitoring)),
      dispatch(runWhile(selectExpectsUpdates, runUpdateTimeout)),
      dispatch(
        runWhile((state: State) => selectBabyParent(state)?.connection === 'lost', runLossAlarm),
      ),
      dispatch(
        watchAction(systemSynchronised, ({ payload }) =>
          dispatch(refreshPairedMonitor(payload.systemId)),
        ),
      ),
      dispatch(
        watchState(
          (state: State) => {
            const monitor = selectBabyParent(state)?.monitor;
            return monitor && `${monitor.id}:${monitor.state}`;
          },
          () => dispatch(savePairing()),
        ),
      ),
    );
}

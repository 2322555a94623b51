import { isAwaitingResponse, selectFloodByAlarm, type AlarmView } from '../../../entities/alarm';
import { selectAlarmSound } from '../../../entities/sound-rule';
import { selectSystemLabel } from '../../../entities/system';
import type { NotificationRequest, SoundName } from '../../../shared/device';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchAction, watchLanguage, type AppThunk } from '../../../shared/store';
import {
  buildAlarmNotification,
  buildFloodNotification,
  buildSummaryNotification,
  NOTIFICATION_ID_PREFIX,
} from './alarmNotification';
import { alarmSoundFailed } from './annunciationSlice';
import {
  getSignalKey,
  selectAlarmVolume,
  selectAnnouncedAlarms,
  selectSignalledAlarms,
  type AnnunciationState,
} from './selectors';

/** Android silently drops an app's notifications beyond a limit that is as low as 24. */
export const MAX_NOTIFICATION_COUNT = 20;

export interface AlarmNotifier {
  /** Posts and cancels notifications to match the store. */
  update(arrivedAlarms: AlarmView[]): void;
  stop(): void;
}

/** Returns the sound that `alarm`'s notification must carry, if the player may not be heard. */
function getNotificationSound(
  alarm: AlarmView,
): AppThunk<AnnunciationState, SoundName | undefined> {
  return (_dispatch, getState, { audio, device }) => {
    const { sound, fileUri } = selectAlarmSound(getState(), alarm);
    const isLoud =
      audio.getSignalMode() === 'full' && selectAlarmVolume(getState(), alarm) === 'loud';
    return isLoud && !fileUri && !device.alarmPlayer.isReliableInBackground() ? sound : undefined;
  };
}

export function createAlarmNotifier(): AppThunk<AnnunciationState, AlarmNotifier> {
  return (dispatch, getState, { device, i18n }) => {
    const { appLifecycle, notifications, crashReporter } = device;
    /** The JSON of each posted request, without its sound. */
    const postedJsonById = new Map<string, string>();
    /** An information alarm has a notification only if it arrived with the app in the background. */
    const backgroundArrivals = new Set<string>();
    let lastFailedKey: string | undefined;

    function buildRequest(alarm: AlarmView): NotificationRequest {
      const flood = selectFloodByAlarm(getState()).get(alarm);
      return flood
        ? buildFloodNotification(flood, alarm, i18n.t)
        : buildAlarmNotification(alarm, selectSystemLabel(getState(), alarm.systemId), i18n.t);
    }

    function listRequests(): NotificationRequest[] {
      const alarms = selectAnnouncedAlarms(getState()).filter(
        alarm => isAwaitingResponse(alarm) || backgroundArrivals.has(getSignalKey(alarm)),
      );
      if (alarms.length <= MAX_NOTIFICATION_COUNT) return alarms.map(buildRequest);
      const listedAlarms = alarms.slice(0, MAX_NOTIFICATION_COUNT - 1);
      const summary = buildSummaryNotification(alarms.length - listedAlarms.length, i18n.t);
      return [...listedAlarms.map(buildRequest), summary];
    }

    function postRequest(request: NotificationRequest, sound: SoundName | undefined) {
      postedJsonById.set(request.id, JSON.stringify(request));
      notifications.post({ ...request, sound }).catch(error => {
        postedJsonById.delete(request.id);
        crashReporter.reportError(error);
      });
    }

    function cancelNotification(id: string) {
      postedJsonById.delete(id);
      notifications.cancel(id).catch(crashReporter.reportError);
    }

    function update(arrivedAlarms: AlarmView[]) {
      const isInForeground = appLifecycle.isInForeground();
      if (selectSignalledAlarms(getState()).length === 0) backgroundArrivals.clear();
      if (!isInForeground)
        arrivedAlarms.forEach(alarm => backgroundArrivals.add(getSignalKey(alarm)));

      if (isInForeground && postedJsonById.size === 0) return;
      const requests = listRequests();
      for (const id of postedJsonById.keys()) {
        if (!requests.some(request => request.id === id)) cancelNotification(id);
      }
      // In the foreground, the incoming alarm screen and banners show new alarms.
      if (isInForeground) return;

      const [mostUrgentArrival] = arrivedAlarms;
      // The most urgent is posted last, so that it is the one on top.
      for (const request of requests.reverse()) {
        if (postedJsonById.get(request.id) === JSON.stringify(request)) continue;
        const isAudible = mostUrgentArrival && buildRequest(mostUrgentArrival).id === request.id;
        postRequest(
          request,
          isAudible ? dispatch(getNotificationSound(mostUrgentArrival)) : undefined,
        );
      }
    }

    function postAudibleFallback(alarm: AlarmView) {
      if (lastFailedKey === getSignalKey(alarm)) return;
      lastFailedKey = getSignalKey(alarm);
      backgroundArrivals.add(lastFailedKey);
      postRequest(buildRequest(alarm), selectAlarmSound(getState(), alarm).sound);
    }

    function translatePostedRequests() {
      for (const request of listRequests().reverse()) {
        if (postedJsonById.has(request.id)) postRequest(request, undefined);
      }
    }

    /** Takes over the notifications of an earlier process, so that stale ones are cancelled. */
    async function adoptPostedNotifications() {
      for (const id of await notifications.getPostedIds()) {
        if (id.startsWith(NOTIFICATION_ID_PREFIX) && !postedJsonById.has(id))
          postedJsonById.set(id, '');
      }
      update([]);
    }

    adoptPostedNotifications().catch(crashReporter.reportError);
    return {
      update,
      stop: combineUnsubscribes(
        appLifecycle.subscribe(() => update([])),
        dispatch(watchLanguage(translatePostedRequests)),
        dispatch(watchAction(alarmSoundFailed, ({ payload }) => postAudibleFallback(payload))),
      ),
    };
  };
}

import type { TFunction } from 'i18next';
import { formatTime } from '../../../shared/i18n';
import type { NotificationRequest, NotificationResponse } from '../../../shared/device';
import { combineUnsubscribes, createSerialQueue } from '../../../shared/lib';
import type { RouteTarget } from '../../../shared/navigation';
import { watchLanguage, watchState, type ProcessThunk } from '../../../shared/store';
import { getPhaseStarts, getWallClockTimes } from './rules';
import {
  selectActiveEmergency,
  selectCountingTimer,
  selectIsWorkerOffline,
  selectMonitoringStatus,
} from './selectors';
import { checkIn, sendSos } from './thunks';
import type { Emergency, LoneWorkerState } from './types';

export const LONE_WORKER_ROUTE = {
  name: 'Tabs',
  params: { screen: 'Safety', params: { section: 'loneWorker' } },
} as const satisfies RouteTarget;

export const NOTIFICATION_IDS = {
  status: 'loneWorker.status',
  reminder: 'loneWorker.reminder',
  grace: 'loneWorker.grace',
};

/** A running app replaces the scheduled notification within this time, and plays the sound itself. */
const SCHEDULE_MARGIN_MS = 2000;

function createActions(t: TFunction) {
  return [
    { id: 'checkIn', title: t('loneWorker.checkIn') },
    { id: 'sos', title: t('loneWorker.sos.label') },
  ];
}

function describeEmergency(t: TFunction, { status, responders }: Emergency, isOffline: boolean) {
  const names = responders.map(responder => responder.name).join(', ');
  if (names) return t('loneWorker.emergency.coming', { names, count: responders.length });
  const progress = status === 'sending' && isOffline ? 'notSent' : status;
  return t(`loneWorker.emergency.${progress}.title`);
}

/** Keeps the status, reminder and grace notifications current, and handles their actions. */
export function startNotifications(): ProcessThunk<LoneWorkerState> {
  return (dispatch, getState, { device, i18n: { t } }) => {
    const { alarmPlayer, clock, crashReporter, notifications } = device;
    // One queue, so that a cancellation never overtakes the next notification with its id.
    const enqueueUpdate = createSerialQueue(crashReporter.reportError);

    function createStatusContent(state: LoneWorkerState) {
      const emergency = selectActiveEmergency(state);
      const timer = selectCountingTimer(state);
      const isOffline = selectIsWorkerOffline(state);
      if (emergency) {
        const title = t(`loneWorker.emergency.cause.${emergency.cause}`);
        return { title, body: describeEmergency(t, emergency, isOffline) };
      }
      if (!timer) return undefined;
      const { dueAtMs } = getWallClockTimes(timer, clock);
      return {
        title: t('loneWorker.notification.status', { time: formatTime(dueAtMs) }),
        body: isOffline
          ? t('loneWorker.offline.title')
          : t(`loneWorker.monitoring.${selectMonitoringStatus(state)}`),
        actions: createActions(t),
      };
    }

    function updateStatus() {
      const content = createStatusContent(getState());
      const id = NOTIFICATION_IDS.status;
      const options = { id, channel: 'status', route: LONE_WORKER_ROUTE, isOngoing: true } as const;
      return content ? notifications.post({ ...options, ...content }) : notifications.cancel(id);
    }

    /** The OS posts a scheduled notification even if the app has been suspended or killed. */
    async function updateAlert(phase: 'reminder' | 'grace') {
      await notifications.cancel(NOTIFICATION_IDS[phase]);
      const timer = selectCountingTimer(getState());
      if (!timer) return;
      const isGrace = phase === 'grace';
      const request: NotificationRequest = {
        id: NOTIFICATION_IDS[phase],
        channel: 'alarm',
        title: t(`loneWorker.notification.${phase}.title`),
        body: t(`loneWorker.notification.${phase}.body`),
        route: LONE_WORKER_ROUTE,
        actions: createActions(t),
        sound: isGrace ? 'emergency' : 'reminder',
        isCritical: isGrace,
        isFullScreen: isGrace,
      };
      const delayMs = getPhaseStarts(timer)[phase] - clock.getMonotonicMs();
      if (timer.phase === phase) {
        const sound = alarmPlayer.isReliableInBackground() ? undefined : request.sound;
        await notifications.post({ ...request, sound });
      } else if (delayMs > 0) {
        await notifications.schedule(request, delayMs + SCHEDULE_MARGIN_MS);
      }
    }

    function updateAlerts() {
      void enqueueUpdate(() => updateAlert('reminder'));
      void enqueueUpdate(() => updateAlert('grace'));
    }

    async function handleResponse({ notificationId, actionId }: NotificationResponse) {
      if (!Object.values(NOTIFICATION_IDS).includes(notificationId)) return;
      if (actionId === 'checkIn') await dispatch(checkIn());
      if (actionId === 'sos') await dispatch(sendSos());
      // The OS may suspend the app once this resolves, so the queued updates must finish first.
      await enqueueUpdate(() => undefined);
    }

    const selectStatusKey = (state: LoneWorkerState) => JSON.stringify(createStatusContent(state));
    const selectAlertKey = (state: LoneWorkerState) => {
      const timer = selectCountingTimer(state);
      return timer && [timer.nextCheckAtMonotonicMs, timer.phase].join();
    };

    function updateNotifications() {
      void enqueueUpdate(updateStatus);
      updateAlerts();
    }

    updateNotifications();
    return combineUnsubscribes(
      dispatch(watchState(selectStatusKey, () => enqueueUpdate(updateStatus))),
      dispatch(watchState(selectAlertKey, updateAlerts)),
      dispatch(watchLanguage(updateNotifications)),
      notifications.subscribe(handleResponse),
    );
  };
}

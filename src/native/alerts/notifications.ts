import notifee, {
  AlarmType,
  TriggerType,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform, Settings } from 'react-native';
import type {
  CrashReporter,
  NotificationChannel,
  NotificationPresenter,
  NotificationRequest,
} from '../../shared/device';
import alarmModule from '../specs/NativeAlarmModule';
import {
  buildAndroidChannel,
  buildAndroidNotification,
  buildIosCategory,
  buildIosNotification,
  buildRenamedChannel,
} from './notificationPayload';
import { listenToNotificationResponses } from './notificationResponses';

/** Notifee rejects a trigger time that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** Whether this iOS build has `KLAXA_CRITICAL_ALERTS = YES`. */
export function areCriticalAlertsEnabled(): boolean {
  return Platform.OS === 'ios' && Boolean(Settings.get('KlaxaCriticalAlerts'));
}

export function createNotificationPresenter(crashReporter: CrashReporter): NotificationPresenter {
  const iosCategories = new Map<string, IOSNotificationCategory>();
  let channelNames: Record<NotificationChannel, string> | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Posting takes several native calls. Unserialised, a cancel could overtake the post before it.
  async function enqueueOperation(operation: () => Promise<unknown>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    await lastOperation;
  }

  async function prepareNotification(request: NotificationRequest): Promise<Notification> {
    if (Platform.OS === 'android') {
      const name = channelNames?.[request.channel] ?? request.channel;
      await notifee.createChannel(buildAndroidChannel(request, name));
      return buildAndroidNotification(request);
    }
    const category = buildIosCategory(request);
    if (!iosCategories.has(category.id)) {
      await notifee.setNotificationCategories([...iosCategories.values(), category]);
      iosCategories.set(category.id, category);
    }
    return buildIosNotification(request, areCriticalAlertsEnabled());
  }

  async function createTrigger(request: NotificationRequest, delayMs: number) {
    // An exact alarm is dropped without the permission, so an inexact one is the fallback.
    const alarmType = alarmModule?.getDeviceStatus().canScheduleExactAlarms
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(await prepareNotification(request), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + Math.max(delayMs, MIN_TRIGGER_DELAY_MS),
      alarmManager: { type: alarmType },
    });
  }

  async function renameChannels(names: Record<NotificationChannel, string>) {
    for (const { id, name } of await notifee.getChannels()) {
      const channel = buildRenamedChannel(id, names);
      if (channel && channel.name !== name) await notifee.createChannel(channel);
    }
  }

  return {
    setChannelNames(names) {
      channelNames = names;
      enqueueOperation(() => renameChannels(names)).catch(crashReporter.reportError);
    },
    post: request =>
      enqueueOperation(async () => notifee.displayNotification(await prepareNotification(request))),
    schedule: (request, delayMs) => enqueueOperation(() => createTrigger(request, delayMs)),
    cancel: id => enqueueOperation(() => notifee.cancelNotification(id)),
    getPostedIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(
        ({ notification }) => notification.id ?? [],
      ),
    subscribe: listenToNotificationResponses(crashReporter),
  };
}

import type { TFunction } from 'i18next';
import {
  getAlarmKey,
  getAlarmLocation,
  getAlarmTypeName,
  isAwaitingResponse,
  type Alarm,
  type AlarmFlood,
} from '../../../entities/alarm';
import type {
  NotificationAction,
  NotificationRequest,
  NotificationResponse,
} from '../../../shared/device';
import type { RecordReference } from '../../../shared/navigation';
import { isFullScreenAlarm } from './selectors';

export const NOTIFICATION_ID_PREFIX = 'alarm:';
const SUMMARY_ID = `${NOTIFICATION_ID_PREFIX}summary`;
const ACTION_IDS = ['ack', 'reject', 'silence'] as const;

export interface AlarmNotificationResponse {
  alarm: RecordReference;
  signalRound: number;
  /** Absent if the notification itself was pressed. */
  action?: (typeof ACTION_IDS)[number];
}

function getNotificationId(alarm: Alarm): string {
  return NOTIFICATION_ID_PREFIX + getAlarmKey(alarm);
}

/** A PIN needs the screen, and Android grants the conference's microphone only to a visible app. */
export function isAnsweredInApp(alarm: Alarm): boolean {
  return alarm.requiresPin || alarm.type === 'fire';
}

function buildActions(alarm: Alarm, t: TFunction): NotificationAction[] {
  const opensApp = isAnsweredInApp(alarm);
  return [
    { id: 'ack', title: t('alarms.action.acknowledge'), opensApp },
    { id: 'reject', title: t('alarms.action.reject'), opensApp },
    { id: 'silence', title: t('annunciation.silence') },
  ];
}

/** Omits the message, because a notification shows on the lock screen. */
export function buildAlarmNotification(
  alarm: Alarm,
  systemLabel: string | undefined,
  t: TFunction,
): NotificationRequest {
  const { systemId, id, priority } = alarm;
  const needsAnswer = isAwaitingResponse(alarm);
  const location = getAlarmLocation(t, alarm);
  return {
    id: getNotificationId(alarm),
    channel: 'alarm',
    title: `${getAlarmTypeName(t, alarm)} · ${t('alarms.priority', { priority })}`,
    body: [location, systemLabel].filter(Boolean).join(' · ') || t('annunciation.noLocation'),
    route: { name: 'AlarmDetail', params: { systemId, id } },
    data: { systemId, alarmId: id, signalRound: String(alarm.signalRound) },
    actions: needsAnswer ? buildActions(alarm, t) : [],
    isOngoing: needsAnswer,
    isCritical: priority === 1,
    isFullScreen: isFullScreenAlarm(alarm),
  };
}

/** Omits the number of alarms, because every change to a notification alerts again. */
export function buildFloodNotification(
  flood: AlarmFlood,
  representative: Alarm,
  t: TFunction,
): NotificationRequest {
  const { priority, signalRound } = representative;
  return {
    id: NOTIFICATION_ID_PREFIX + flood.key,
    channel: 'alarm',
    title: `${t('building.flood.notificationTitle')} · ${t('alarms.priority', { priority })}`,
    body: flood.source,
    route: { name: 'Tabs', params: { screen: 'Alarms' } },
    data: { signalRound: String(signalRound) },
    isOngoing: isAwaitingResponse(representative),
    isFullScreen: isFullScreenAlarm(representative),
  };
}

export function buildSummaryNotification(count: number, t: TFunction): NotificationRequest {
  return {
    id: SUMMARY_ID,
    channel: 'status',
    title: t('annunciation.summary', { count }),
    body: t('annunciation.summaryDescription'),
    route: { name: 'Tabs', params: { screen: 'Alarms' } },
  };
}

/** Returns `undefined` if `response` is not for the notification of one alarm. */
export function parseAlarmResponse({
  notificationId,
  actionId,
  data,
}: NotificationResponse): AlarmNotificationResponse | undefined {
  const { systemId, alarmId } = data;
  if (!notificationId.startsWith(NOTIFICATION_ID_PREFIX) || !systemId || !alarmId) return undefined;
  return {
    alarm: { systemId, id: alarmId },
    signalRound: Number(data.signalRound),
    action: ACTION_IDS.find(id => id === actionId),
  };
}

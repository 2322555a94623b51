import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  type AndroidChannel,
  type Event,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { z } from 'zod';
import type {
  NotificationChannel,
  NotificationRequest,
  NotificationResponse,
  SoundName,
} from '../../shared/device';
import type { RouteTarget } from '../../shared/navigation';

/** Android keeps a channel's sound and importance for ever. Increment this to change either. */
const CHANNEL_VERSION = 1;
const DEFAULT_ACTION_ID = 'default';
const LOCK_SCREEN_ACTIVITY = 'com.klaxa.alarm.LockScreenActivity';

interface ChannelTraits {
  importance: AndroidImportance;
  category: AndroidCategory;
  interruptionLevel: 'passive' | 'active' | 'timeSensitive';
  defaultSound?: 'default';
}

const URGENT_TRAITS = {
  importance: AndroidImportance.HIGH,
  interruptionLevel: 'timeSensitive',
} as const;

const CHANNEL_TRAITS: Record<NotificationChannel, ChannelTraits> = {
  alarm: { ...URGENT_TRAITS, category: AndroidCategory.ALARM },
  call: { ...URGENT_TRAITS, category: AndroidCategory.CALL },
  warning: { ...URGENT_TRAITS, category: AndroidCategory.ALARM, defaultSound: 'default' },
  task: {
    importance: AndroidImportance.HIGH,
    category: AndroidCategory.REMINDER,
    interruptionLevel: 'active',
    defaultSound: 'default',
  },
  status: {
    importance: AndroidImportance.LOW,
    category: AndroidCategory.STATUS,
    interruptionLevel: 'passive',
  },
};

const payloadSchema = z.object({
  // The navigator ignores a route name that it does not know.
  route: z
    .custom<RouteTarget>(route => z.object({ name: z.string() }).safeParse(route).success)
    .optional(),
  appOpeningActionIds: z.array(z.string()),
  data: z.record(z.string(), z.string()),
});

export function getChannelId(channel: NotificationChannel, sound?: SoundName): string {
  return [channel, sound, `v${CHANNEL_VERSION}`].filter(Boolean).join('_');
}

function getChannelName(name: string, sound?: string): string {
  return sound ? `${name} (${sound})` : name;
}

/**
 * Returns the update that renames the existing channel `id`, if `getChannelId` made that id. It
 * repeats the importance, because Android would otherwise lower it to Notifee's default.
 */
export function buildRenamedChannel(
  id: string,
  names: Record<NotificationChannel, string>,
): AndroidChannel | undefined {
  const [, idPrefix, sound] = /^([a-z]+)(?:_(\w+))?_v\d+$/.exec(id) ?? [];
  const traits = Object.entries(CHANNEL_TRAITS).find(([channel]) => channel === idPrefix)?.[1];
  const name = Object.entries(names).find(([channel]) => channel === idPrefix)?.[1];
  if (!traits || !name) return undefined;
  return { id, name: getChannelName(name, sound), importance: traits.importance };
}

export function buildAndroidChannel(
  { channel, sound }: NotificationRequest,
  name: string,
): AndroidChannel {
  const { importance, defaultSound } = CHANNEL_TRAITS[channel];
  const channelSound = sound ?? defaultSound;
  return {
    id: getChannelId(channel, sound),
    name: getChannelName(name, sound),
    importance,
    visibility: AndroidVisibility.PUBLIC,
    vibration: channelSound !== undefined,
    // Notifee's validators reject a key whose value is undefined.
    ...(channelSound && { sound: channelSound }),
  };
}

export function buildIosCategory({ actions = [] }: NotificationRequest): IOSNotificationCategory {
  return {
    id: JSON.stringify(actions),
    hiddenPreviewsShowTitle: true,
    actions: actions.map(({ id, title, opensApp = false }) => ({
      id,
      title,
      foreground: opensApp,
    })),
  };
}

/** Android renders a notification's title and body as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function buildCommonFields({ id, route, actions = [], data = {} }: NotificationRequest) {
  const appOpeningActionIds = actions.filter(action => action.opensApp).map(action => action.id);
  return { id, data: { payload: JSON.stringify({ route, appOpeningActionIds, data }) } };
}

export function buildAndroidNotification(request: NotificationRequest): Notification {
  const { channel, sound, actions = [], isOngoing = false, isFullScreen } = request;
  const { importance, category } = CHANNEL_TRAITS[channel];
  const body = escapeHtml(request.body);
  return {
    ...buildCommonFields(request),
    title: escapeHtml(request.title),
    body,
    android: {
      channelId: getChannelId(channel, sound),
      importance,
      category,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      ongoing: isOngoing,
      autoCancel: !isOngoing,
      pressAction: { id: DEFAULT_ACTION_ID, launchActivity: 'default' },
      actions: actions.map(({ id, title, opensApp }) => ({
        title,
        pressAction: { id, ...(opensApp && { launchActivity: 'default' }) },
      })),
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      ...(isFullScreen && {
        fullScreenAction: { id: 'lockScreen', launchActivity: LOCK_SCREEN_ACTIVITY },
      }),
    },
  };
}

export function buildIosNotification(
  request: NotificationRequest,
  areCriticalAlertsEnabled: boolean,
): Notification {
  const { interruptionLevel, defaultSound } = CHANNEL_TRAITS[request.channel];
  const sound = request.sound ? `${request.sound}.wav` : defaultSound;
  const isCritical = areCriticalAlertsEnabled && request.isCritical;
  return {
    ...buildCommonFields(request),
    title: request.title,
    body: request.body,
    ios: {
      categoryId: buildIosCategory(request).id,
      threadId: request.channel,
      interruptionLevel: isCritical ? 'critical' : interruptionLevel,
      ...(sound && { sound }),
      ...(isCritical && { critical: true, criticalVolume: 1 }),
    },
  };
}

/** Returns `undefined` for an event that is not a press on one of the app's notifications. */
export function parseResponse({ type, detail }: Event): NotificationResponse | undefined {
  const { notification, pressAction } = detail;
  const payloadJson = notification?.data?.payload;
  const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
  if (!isPress || !notification?.id || typeof payloadJson !== 'string') return undefined;

  const { route, appOpeningActionIds, data } = payloadSchema.parse(JSON.parse(payloadJson));
  const actionId = pressAction?.id === DEFAULT_ACTION_ID ? undefined : pressAction?.id;
  const hasOpenedApp = actionId === undefined || appOpeningActionIds.includes(actionId);
  return {
    notificationId: notification.id,
    actionId,
    route: hasOpenedApp ? route : undefined,
    data,
  };
}

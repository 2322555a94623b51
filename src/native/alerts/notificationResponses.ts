import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  CrashReporter,
  NotificationPresenter,
  NotificationResponse,
} from '../../shared/device';
import { parseResponse } from './notificationPayload';

/** Registers Notifee's handlers, which must happen while the bundle is being evaluated. */
export function listenToNotificationResponses(
  crashReporter: CrashReporter,
): NotificationPresenter['subscribe'] {
  const listeners = new Set<(response: NotificationResponse) => unknown>();
  let markSubscribed = () => {};
  const firstSubscription = new Promise<void>(resolve => (markSubscribed = resolve));
  /** Android can report the press that started the app as an event, as the initial notification, or as both. */
  let firstResponse: { json: string; isInitial: boolean } | undefined;
  let responseCount = 0;

  function isDuplicateOfFirstResponse(response: NotificationResponse, isInitial: boolean) {
    const json = JSON.stringify(response);
    firstResponse ??= { json, isInitial };
    responseCount += 1;
    return (
      responseCount === 2 && firstResponse.json === json && firstResponse.isInitial !== isInitial
    );
  }

  async function deliverEvent(event: Event, isInitial = false) {
    try {
      const response = parseResponse(event);
      if (!response || isDuplicateOfFirstResponse(response, isInitial)) return;
      await firstSubscription;
      await Promise.all([...listeners].map(listener => listener(response)));
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  notifee.onBackgroundEvent(event => deliverEvent(event));
  notifee.onForegroundEvent(event => void deliverEvent(event));
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(detail => detail && deliverEvent({ type: EventType.PRESS, detail }, true))
      .catch(crashReporter.reportError);
  }

  return listener => {
    listeners.add(listener);
    markSubscribed();
    return () => listeners.delete(listener);
  };
}

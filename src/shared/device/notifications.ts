import type { Unsubscribe } from '../lib';
import type { RouteTarget } from '../navigation';
import type { SoundName } from './sound';

/**
 * `alarm` and `call` are urgent, and silent unless the request names a sound, because
 * `services.audio` sounds them. `task` and `warning` play the system sound. `status` never alerts.
 */
export type NotificationChannel = 'alarm' | 'call' | 'task' | 'warning' | 'status';

export interface NotificationAction {
  id: string;
  title: string;
  /** Brings the app to the foreground, after unlocking. Needed for a PIN or the microphone. */
  opensApp?: boolean;
}

export interface NotificationRequest {
  /** Posting or scheduling an id again replaces that notification. */
  id: string;
  channel: NotificationChannel;
  /** `title` and `body` are visible on the lock screen. */
  title: string;
  body: string;
  /** Opens when the notification, or an `opensApp` action, is pressed. */
  route?: RouteTarget;
  data?: Record<string, string>;
  actions?: NotificationAction[];
  sound?: SoundName;
  /** Cannot be dismissed, and stays after a press. */
  isOngoing?: boolean;
  /** iOS: bypasses the mute switch, in builds that have the critical alerts entitlement. */
  isCritical?: boolean;
  /** Android: opens the lock-screen activity on a locked phone. */
  isFullScreen?: boolean;
}

export interface NotificationResponse {
  notificationId: string;
  /** Absent if the notification itself was pressed. */
  actionId?: string;
  /** Present if the response opened the app and the request had a route. */
  route?: RouteTarget;
  data: Record<string, string>;
}

export interface NotificationPresenter {
  /** Sets the names that Android's settings show for the channels. */
  setChannelNames(names: Record<NotificationChannel, string>): void;
  post(request: NotificationRequest): Promise<void>;
  /** The OS posts `request` after `delayMs`, even if the app is suspended or terminated. */
  schedule(request: NotificationRequest, delayMs: number): Promise<void>;
  /** Removes the posted and the scheduled notification with this id. */
  cancel(id: string): Promise<void>;
  getPostedIds(): Promise<string[]>;
  /**
   * Reports responses with no screen mounted too. Those of a cold start are delivered once the
   * processes have subscribed. The OS keeps the app running until `listener` settles.
   */
  subscribe(listener: (response: NotificationResponse) => unknown): Unsubscribe;
}

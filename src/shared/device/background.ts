import type { ApiSchemas } from '../api/types';
import type { Unsubscribe } from '../lib';

/** Android grants these only while the app is visible and holds the matching permission. */
export type BackgroundCapability = 'microphone' | 'location';

export interface BackgroundStatus {
  title: string;
  text: string;
}

/** The Android foreground service, or the iOS background audio session. */
export interface BackgroundHost {
  /** Starts the host, or updates it if it is running. */
  start(capabilities: BackgroundCapability[], status: BackgroundStatus | undefined): void;
  stop(): void;
}

export interface BackgroundService {
  /** Keeps the app running, on or off duty, until every caller has called the returned function. */
  acquire(capability?: BackgroundCapability): Unsubscribe;
  /** Stops a service that the OS restarted for requests that no longer exist. */
  stopIfUnused(): void;
  /** Sets the text of the service's notification. */
  setStatus(status: BackgroundStatus): void;
}

export interface PushMessage {
  systemId: string;
  alarm: ApiSchemas['Alarm'];
}

export interface PushGateway {
  /** Starts background delivery, and returns the function that ends it. */
  register(): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Emits an alarm that the connection manager received. */
  publish(message: PushMessage): void;
}

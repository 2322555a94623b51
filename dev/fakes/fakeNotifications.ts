import type {
  Clock,
  NotificationPresenter,
  NotificationRequest,
  NotificationResponse,
} from '../../src/shared/device';
import type { Unsubscribe } from '../../src/shared/lib';

export interface FakeNotifications extends NotificationPresenter {
  posted: Map<string, NotificationRequest>;
  /** Presses the posted notification `id`, or its action `actionId`, as the user would. */
  press(id: string, actionId?: string): Promise<void>;
}

/** Scheduled notifications move to `posted` when their delay has passed on `clock`. */
export function createFakeNotifications(clock: Clock): FakeNotifications {
  const posted = new Map<string, NotificationRequest>();
  const scheduledTimers = new Map<string, Unsubscribe>();
  const listeners = new Set<(response: NotificationResponse) => unknown>();

  return {
    posted,
    setChannelNames: () => undefined,
    post: async request => void posted.set(request.id, request),
    async schedule(request, delayMs) {
      scheduledTimers.get(request.id)?.();
      scheduledTimers.set(
        request.id,
        clock.setTimer(delayMs, () => posted.set(request.id, request)),
      );
    },
    async cancel(id) {
      scheduledTimers.get(id)?.();
      posted.delete(id);
    },
    getPostedIds: async () => [...posted.keys()],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async press(id, actionId) {
      const request = posted.get(id);
      if (!request) throw new Error(`No posted notification has id ${id}`);
      const action = request.actions?.find(candidate => candidate.id === actionId);
      if (actionId && !action) throw new Error(`Notification ${id} has no action ${actionId}`);
      if (!action && !request.isOngoing) posted.delete(id);
      const route = !action || action.opensApp ? request.route : undefined;
      const response = { notificationId: id, actionId, route, data: request.data ?? {} };
      await Promise.all([...listeners].map(listener => listener(response)));
    },
  };
}

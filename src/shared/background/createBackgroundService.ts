import type {
  AppLifecycle,
  BackgroundCapability,
  BackgroundHost,
  BackgroundService,
  BackgroundStatus,
} from '../device';

/** Runs `host` for as long as at least one request is held. */
export function createBackgroundService(
  host: BackgroundHost,
  appLifecycle: AppLifecycle,
): BackgroundService {
  const requests = new Set<{ capability?: BackgroundCapability }>();
  let status: BackgroundStatus | undefined;

  function updateRunningHost() {
    if (requests.size === 0) return;
    const capabilities = new Set([...requests].flatMap(request => request.capability ?? []));
    host.start([...capabilities], status);
  }

  // The OS can refuse a start or a capability in the background, and grants both in the foreground.
  appLifecycle.subscribe(isInForeground => {
    if (isInForeground) updateRunningHost();
  });

  return {
    acquire(capability) {
      const request = { capability };
      requests.add(request);
      updateRunningHost();
      return () => {
        if (!requests.delete(request)) return;
        if (requests.size === 0) host.stop();
        else updateRunningHost();
      };
    },
    stopIfUnused() {
      if (requests.size === 0) host.stop();
    },
    setStatus(nextStatus) {
      if (nextStatus.title === status?.title && nextStatus.text === status.text) return;
      status = nextStatus;
      updateRunningHost();
    },
  };
}

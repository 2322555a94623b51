import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../device';
import { useDevice } from './hooks';

export interface PermissionControl {
  /** `undefined` until the first check has finished. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens the system settings if the permission is blocked. */
  requestAccess(): Promise<void>;
}

export function usePermission(name: PermissionName): PermissionControl {
  const { permissions, appLifecycle, crashReporter } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const refreshStatus = () => {
      permissions.getStatus(name).then(setStatus, crashReporter.reportError);
    };
    refreshStatus();
    return appLifecycle.subscribe(isInForeground => {
      if (isInForeground) refreshStatus();
    });
  }, [name, permissions, appLifecycle, crashReporter]);

  const requestAccess = useCallback(async () => {
    if (status === 'blocked') await permissions.openSettings();
    else setStatus(await permissions.requestAccess(name));
  }, [name, permissions, status]);

  return { status, requestAccess };
}

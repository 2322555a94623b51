import type { PermissionName, Permissions } from '../device';
import type { AppThunk } from './types';

/** Shows the system prompt if it has not been answered, and resolves to whether access is granted. */
export function ensurePermission(name: PermissionName): AppThunk<unknown, Promise<boolean>> {
  return async (_dispatch, _getState, { device: { permissions } }) => {
    const status = await permissions.getStatus(name);
    if (status !== 'requestable') return status === 'granted';
    return (await permissions.requestAccess(name)) === 'granted';
  };
}

/**
 * Shows the system prompt, or the settings if the permission is blocked. Android reports a blocked
 * permission only as the result of a request, which shows no prompt.
 */
export async function requestOrOpenSettings(
  permissions: Permissions,
  name: PermissionName,
): Promise<void> {
  const status = await permissions.getStatus(name);
  if (status === 'granted') return;
  const result = status === 'requestable' ? await permissions.requestAccess(name) : status;
  const wasPromptDeclined =
    status === 'requestable' && (await permissions.getStatus(name)) === 'blocked';
  if (result === 'blocked' && !wasPromptDeclined) await permissions.openSettings();
}

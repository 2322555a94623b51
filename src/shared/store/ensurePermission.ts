import type { PermissionName } from '../device';
import type { AppThunk } from './types';

/** Shows the system prompt if it has not been answered, and resolves to whether access is granted. */
export function ensurePermission(name: PermissionName): AppThunk<unknown, Promise<boolean>> {
  return async (_dispatch, _getState, { device: { permissions } }) => {
    const status = await permissions.getStatus(name);
    if (status !== 'requestable') return status === 'granted';
    return (await permissions.requestAccess(name)) === 'granted';
  };
}

import { selectSettings, updateSettings, type SettingsRootState } from '../../../entities/settings';
import type { PermissionName, Permissions } from '../../../shared/device';
import type { AppThunk } from '../../../shared/store';

/** `backgroundOff` is the user's setting in the app; `foregroundOnly` is the OS permission. */
export type LocationAccess =
  'requestable' | 'blocked' | 'backgroundOff' | 'foregroundOnly' | 'full';

export function isLocationAllowed(access: LocationAccess): boolean {
  return access !== 'requestable' && access !== 'blocked';
}

export function readLocationAccess(): AppThunk<SettingsRootState, Promise<LocationAccess>> {
  return async (_dispatch, getState, { device: { permissions } }) => {
    const status = await permissions.getStatus('location');
    if (status === 'requestable' || status === 'blocked') return status;
    if (!selectSettings(getState()).backgroundLocation) return 'backgroundOff';
    const backgroundStatus = await permissions.getStatus('backgroundLocation');
    return backgroundStatus === 'granted' ? 'full' : 'foregroundOnly';
  };
}

/** Android reports a blocked permission only as the result of a request, which shows no prompt. */
async function requestPermission(permissions: Permissions, name: PermissionName): Promise<void> {
  const status = await permissions.getStatus(name);
  if (status === 'granted') return;
  const result = status === 'requestable' ? await permissions.requestAccess(name) : status;
  const wasPromptDeclined =
    status === 'requestable' && (await permissions.getStatus(name)) === 'blocked';
  if (result === 'blocked' && !wasPromptDeclined) await permissions.openSettings();
}

/** Asks for the permissions before the setting changes, so that tracking starts with them. */
export function setBackgroundLocation(isEnabled: boolean): AppThunk<SettingsRootState> {
  return async (dispatch, _getState, { device: { permissions } }) => {
    if (isEnabled) await requestPermission(permissions, 'location');
    if (isEnabled && isLocationAllowed(await dispatch(readLocationAccess()))) {
      await requestPermission(permissions, 'backgroundLocation');
    }
    await dispatch(updateSettings({ backgroundLocation: isEnabled }));
  };
}

/** Takes the next step towards full access: first the foreground, then the background. */
export function requestLocationAccess(): AppThunk<SettingsRootState> {
  return async (dispatch, _getState, { device: { permissions } }) => {
    const isAllowed = isLocationAllowed(await dispatch(readLocationAccess()));
    await (isAllowed
      ? dispatch(setBackgroundLocation(true))
      : requestPermission(permissions, 'location'));
  };
}

import { selectSettings, updateSettings, type SettingsRootState } from '../../../entities/settings';
import { requestOrOpenSettings, type AppThunk } from '../../../shared/store';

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

/** Asks for the permissions before the setting changes, so that tracking starts with them. */
export function setBackgroundLocation(isEnabled: boolean): AppThunk<SettingsRootState> {
  return async (dispatch, _getState, { device: { permissions } }) => {
    if (isEnabled) await requestOrOpenSettings(permissions, 'location');
    if (isEnabled && isLocationAllowed(await dispatch(readLocationAccess()))) {
      await requestOrOpenSettings(permissions, 'backgroundLocation');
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
      : requestOrOpenSettings(permissions, 'location'));
  };
}

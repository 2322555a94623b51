import type { AppThunk } from '../../../shared/store';

/** Shows the system prompt if necessary, and resolves to whether the microphone may be used. */
export function requestMicrophone(): AppThunk<unknown, Promise<boolean>> {
  return async (_dispatch, _getState, { device: { permissions } }) => {
    const status = await permissions.getStatus('microphone');
    if (status !== 'requestable') return status === 'granted';
    return (await permissions.requestAccess('microphone')) === 'granted';
  };
}

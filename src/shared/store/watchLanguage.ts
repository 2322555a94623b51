import type { NotificationRequest } from '../device';
import type { ProcessThunk } from './types';

/** Calls `onChange` after each change of language. A rejection is reported. */
export function watchLanguage(onChange: () => unknown): ProcessThunk {
  return (_dispatch, _getState, { device, i18n }) => {
    const runOnChange = async () => onChange();
    const listener = () => void runOnChange().catch(device.crashReporter.reportError);
    i18n.on('languageChanged', listener);
    return () => i18n.off('languageChanged', listener);
  };
}

/** Replaces a notification after each change of language, unless it is no longer posted. */
export function keepNotificationTranslated(
  buildRequest: () => NotificationRequest | undefined,
): ProcessThunk {
  return (dispatch, _getState, { device: { notifications } }) => {
    let isStopped = false;
    const stopWatching = dispatch(
      watchLanguage(async () => {
        const postedIds = await notifications.getPostedIds();
        const request = isStopped ? undefined : buildRequest();
        if (request && postedIds.includes(request.id)) await notifications.post(request);
      }),
    );
    return () => {
      isStopped = true;
      stopWatching();
    };
  };
}

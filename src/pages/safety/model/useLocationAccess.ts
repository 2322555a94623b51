import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../../entities/settings';
import {
  readLocationAccess,
  requestLocationAccess,
  type LocationAccess,
} from '../../../features/protect-lone-worker';
import { useAppDispatch, useDevice } from '../../../shared/store';

/** `access` is undefined until the first check has finished. */
export function useLocationAccess() {
  const dispatch = useAppDispatch();
  const { appLifecycle, crashReporter } = useDevice();
  const { backgroundLocation } = useSelector(selectSettings);
  const [access, setAccess] = useState<LocationAccess>();

  const refreshAccess = useCallback(() => {
    dispatch(readLocationAccess()).then(setAccess, crashReporter.reportError);
  }, [dispatch, crashReporter]);
  useEffect(refreshAccess, [refreshAccess, backgroundLocation]);
  useEffect(() => appLifecycle.subscribe(refreshAccess), [refreshAccess, appLifecycle]);

  const requestAccess = () => {
    dispatch(requestLocationAccess()).then(refreshAccess, crashReporter.reportError);
  };
  return { access, requestAccess };
}

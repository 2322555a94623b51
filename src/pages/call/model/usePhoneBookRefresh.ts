import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { refreshAllDirectories, refreshDeviceContacts } from '../../../features/sync-contacts';
import { repeatEvery, useAppDispatch, useDevice } from '../../../shared/store';

const DUTY_REFRESH_INTERVAL_MS = 30_000;

/** While the Call tab is in view, keeps the contacts and the colleagues' duty status current. */
export function usePhoneBookRefresh(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useDevice();
  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshDeviceContacts());
      return dispatch(
        repeatEvery(DUTY_REFRESH_INTERVAL_MS, async () => {
          if (appLifecycle.isInForeground()) await dispatch(refreshAllDirectories());
        }),
      );
    }, [appLifecycle, dispatch]),
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectAreAllSystemsOnline } from '../../../entities/system';
import { useDevice } from '../../../shared/store';
import {
  fixDeviceCheck,
  listChecks,
  readDeviceChecks,
  type DeviceCheckName,
  type DeviceCheckResults,
  type ReadinessCheck,
} from './readinessChecks';

export interface Readiness {
  /** `undefined` until the first reading has finished. */
  checks: ReadinessCheck[] | undefined;
  fixCheck(name: DeviceCheckName): Promise<void>;
}

/** Reads the checks again whenever the user returns to the screen or from the system's settings. */
export function useReadiness(): Readiness {
  const device = useDevice();
  const isOnline = useSelector(selectAreAllSystemsOnline);
  const [results, setResults] = useState<DeviceCheckResults>();

  const refreshResults = useCallback(() => {
    readDeviceChecks(device).then(setResults, device.crashReporter.reportError);
  }, [device]);

  useFocusEffect(
    useCallback(() => {
      refreshResults();
      return device.appLifecycle.subscribe(isInForeground => {
        if (isInForeground) refreshResults();
      });
    }, [device, refreshResults]),
  );

  return {
    checks: results && listChecks(results, isOnline),
    fixCheck: name =>
      fixDeviceCheck(device, name).then(refreshResults, device.crashReporter.reportError),
  };
}

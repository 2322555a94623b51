import { Suspense, use, type ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsInGrace } from '../features/protect-lone-worker';
import type { DeviceServices } from '../shared/device';
import { useAlarmResponse } from '../widgets/alarm-actions';
import { LockScreenAlarm } from '../widgets/incoming-alarm';
import { GraceAlarm } from '../widgets/lone-worker';
import { AppProviders } from './AppProviders';
import { AppShell } from './AppShell';
import { ErrorBoundary } from './ErrorBoundary';
import { createRuntime, type Runtime } from './runtime';

export const APP_COMPONENT_NAME = 'Klaxa';
/** The root of Android's `LockScreenActivity`. */
export const LOCK_SCREEN_COMPONENT_NAME = 'KlaxaLockScreen';

function LockScreenShell() {
  const respondToAlarm = useAlarmResponse();
  const isInGrace = useSelector(selectIsInGrace);
  return isInGrace ? <GraceAlarm /> : <LockScreenAlarm onRespond={respondToAlarm} />;
}

function registerRoot(name: string, Shell: ComponentType, runtimePromise: Promise<Runtime>): void {
  function StartedRoot() {
    return (
      <AppProviders runtime={use(runtimePromise)}>
        <ErrorBoundary>
          <Shell />
        </ErrorBoundary>
      </AppProviders>
    );
  }

  AppRegistry.registerComponent(name, () => () => (
    <Suspense>
      <StartedRoot />
    </Suspense>
  ));
}

/** Starts the runtime at once, because a headless start mounts no component. */
export function registerApp(device: DeviceServices): Promise<Runtime> {
  const runtimePromise = createRuntime(device);
  registerRoot(APP_COMPONENT_NAME, AppShell, runtimePromise);
  registerRoot(LOCK_SCREEN_COMPONENT_NAME, LockScreenShell, runtimePromise);
  return runtimePromise;
}

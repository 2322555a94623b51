import { Suspense, use } from 'react';
import { AppRegistry } from 'react-native';
import type { DeviceServices } from '../shared/device';
import { AppProviders } from './AppProviders';
import { AppShell } from './AppShell';
import { createRuntime, type Runtime } from './runtime';

export const APP_COMPONENT_NAME = 'Klaxa';

/** Starts the runtime at once, because a headless start mounts no component. */
export function registerApp(device: DeviceServices): Promise<Runtime> {
  const runtimePromise = createRuntime(device);

  function StartedApp() {
    return (
      <AppProviders runtime={use(runtimePromise)}>
        <AppShell />
      </AppProviders>
    );
  }

  AppRegistry.registerComponent(APP_COMPONENT_NAME, () => () => (
    <Suspense>
      <StartedApp />
    </Suspense>
  ));
  return runtimePromise;
}

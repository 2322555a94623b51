import { AppRegistry } from 'react-native';
import { APP_COMPONENT_NAME, registerApp } from '../../src/app';
import type { Runtime } from '../../src/app/runtime';
import { createPreviewDevice, type PreviewDevice } from './createPreviewDevice';
import { showLockScreen } from './showLockScreen';

declare global {
  interface Window {
    /** Lets the dev panel and the end-to-end tests operate the stand-ins. */
    klaxa: { device: PreviewDevice; runtime: Runtime; showLockScreen(): void };
  }
}

export async function mountApp(rootTag: HTMLElement): Promise<void> {
  const device = await createPreviewDevice();
  window.klaxa = {
    device,
    runtime: await registerApp(device),
    showLockScreen: () => showLockScreen(device),
  };
  AppRegistry.runApplication(APP_COMPONENT_NAME, { rootTag, initialProps: {} });
}

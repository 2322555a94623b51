import { AppRegistry } from 'react-native';
import { LOCK_SCREEN_COMPONENT_NAME } from '../../src/app';
import type { PreviewDevice } from './createPreviewDevice';

/** Mounts the root of Android's lock-screen activity over the app, until it closes itself. */
export function showLockScreen(device: PreviewDevice): void {
  const rootTag = document.body.appendChild(document.createElement('div'));
  rootTag.style.cssText = 'position: fixed; inset: 0; display: flex';
  device.lockScreen.close = () => rootTag.remove();
  AppRegistry.runApplication(LOCK_SCREEN_COMPONENT_NAME, { rootTag, initialProps: {} });
}

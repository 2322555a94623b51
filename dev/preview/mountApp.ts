import { AppRegistry } from 'react-native';
import { APP_COMPONENT_NAME, registerApp } from '../../src/app';
import type { Runtime } from '../../src/app/runtime';
import { getLanguageTag, loadTranslations, type Language } from '../../src/shared/i18n';
import { selectJsAnimationDriver } from './animationDriver';
import { createPreviewDevice, type PreviewDevice } from './createPreviewDevice';
import { createFontScaleSetter } from './fontScale';
import { showLockScreen } from './showLockScreen';

declare global {
  interface Window {
    /** Lets the dev panel and the end-to-end tests operate the stand-ins. */
    klaxa: {
      device: PreviewDevice;
      runtime: Runtime;
      showLockScreen(): void;
      setFontScale(fontScale: number): void;
      /** Changes the displayed language, but not the stored setting. */
      setLanguage(language: Language): Promise<void>;
    };
  }
}

export async function mountApp(rootTag: HTMLElement): Promise<void> {
  selectJsAnimationDriver();
  const device = await createPreviewDevice();
  const runtime = await registerApp(device);
  window.klaxa = {
    device,
    runtime,
    showLockScreen: () => showLockScreen(device),
    setFontScale: createFontScaleSetter(document.body),
    setLanguage: async language => {
      await loadTranslations(runtime.services.i18n, language);
      await runtime.services.i18n.changeLanguage(getLanguageTag(language));
    },
  };
  AppRegistry.runApplication(APP_COMPONENT_NAME, { rootTag, initialProps: {} });
}

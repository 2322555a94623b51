import type { IncomingLinks } from '../../src/shared/device';
import { createEmitter } from '../../src/shared/lib';

/** A link that is opened before the app's window exists becomes the launch URL. */
export function createFakeIncomingLinks() {
  const emitter = createEmitter<string>();
  let lastUrl: string | undefined;
  const links: IncomingLinks = { getLaunchUrl: async () => lastUrl, subscribe: emitter.subscribe };
  return {
    ...links,
    openUrl(url: string) {
      lastUrl = url;
      emitter.emit(url);
    },
  };
}

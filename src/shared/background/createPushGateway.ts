import type { BackgroundService, PushGateway, PushMessage } from '../device';
import { createEmitter } from '../lib';

/** Push without a vendor: the app's own sockets, kept open by the background service. */
export function createPushGateway(backgroundService: BackgroundService): PushGateway {
  const messages = createEmitter<PushMessage>();
  return {
    register: () => backgroundService.acquire(),
    onMessage: messages.subscribe,
    publish: messages.emit,
  };
}

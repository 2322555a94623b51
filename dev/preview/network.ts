import { openSocket as openWebSocket } from '../../src/native/socket';
import type { OpenSocket } from '../../src/shared/device';
import { createFakeNetwork } from '../fakes/phone';

const NETWORK_STATE_KEY = 'network';
const ABNORMAL_CLOSURE_CODE = 1006;

/** The browser's sockets and requests, which fail while the fake network's type is `none`. */
export function createPreviewNetwork() {
  const network = createFakeNetwork();
  const isOffline = () => network.getState().type === 'none';

  const storedState = sessionStorage.getItem(NETWORK_STATE_KEY);
  if (storedState) network.setState(JSON.parse(storedState));
  network.subscribe(state => sessionStorage.setItem(NETWORK_STATE_KEY, JSON.stringify(state)));

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null) {
      if (isOffline()) queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
      else super.send(body);
    }
  };

  const openSocket: OpenSocket = (url, handlers, subprotocol) => {
    if (isOffline()) {
      setTimeout(() => handlers.onClose(ABNORMAL_CLOSURE_CODE, 'Network is unreachable'));
      return { send: () => undefined, close: () => undefined };
    }
    const unsubscribe = network.subscribe(() => isOffline() && socket.close());
    const socket = openWebSocket(
      url,
      {
        ...handlers,
        onClose: (code, reason) => {
          unsubscribe();
          handlers.onClose(code, reason);
        },
      },
      subprotocol,
    );
    return socket;
  };

  return { network, openSocket };
}

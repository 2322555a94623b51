import type { OpenSocket } from '../shared/device';

const ABNORMAL_CLOSURE_CODE = 1006;

export const openSocket: OpenSocket = (url, handlers, subprotocol) => {
  const socket = new WebSocket(url, subprotocol);
  let isCloseRequested = false;

  socket.onopen = () => {
    // On Android, close() has no effect while readyState is CONNECTING, so the socket can still open.
    if (isCloseRequested) socket.close();
    else handlers.onOpen();
  };
  socket.onmessage = event => {
    if (!isCloseRequested && typeof event.data === 'string') handlers.onMessage(event.data);
  };
  socket.onclose = event =>
    handlers.onClose(event.code ?? ABNORMAL_CLOSURE_CODE, event.reason ?? '');

  return {
    send: text => {
      if (socket.readyState === WebSocket.OPEN) socket.send(text);
    },
    close: () => {
      isCloseRequested = true;
      socket.close();
    },
  };
};

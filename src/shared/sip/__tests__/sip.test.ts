import { createFakeClock } from '../../../../dev/fakes/clock';
import type { SocketHandlers } from '../../device';
import { rateQuality } from '../callQuality';
import { getEndReason } from '../endReason';
import { SipSocket } from '../SipSocket';

describe('getEndReason', () => {
  it.each([
    [486, 'busy'],
    [404, 'unknownNumber'],
    [480, 'noAnswer'],
    [603, 'declined'],
    [503, 'noConnection'],
  ])('maps the status code %i to %s', (statusCode, expectedReason) => {
    const message = { status_code: statusCode, getHeader: () => undefined };
    expect(getEndReason({ cause: 'SIP Failure Code', message })).toBe(expectedReason);
  });

  it('recognises a call that another phone answered', () => {
    const message = { getHeader: () => 'SIP;cause=200;text="Call completed elsewhere"' };
    expect(getEndReason({ cause: 'Canceled', message })).toBe('answeredElsewhere');
  });

  it('reports an ICE failure as noConnection', () => {
    expect(getEndReason({ cause: 'RTP Timeout', message: null })).toBe('noConnection');
  });
});

describe('rateQuality', () => {
  const previous = { packetsReceived: 1000, packetsLost: 500, roundTripSec: 0.05 };
  it.each([
    ['good', 100, 0, 0.05],
    ['good', 0, 0, 0.05],
    ['fair', 97, 3, 0.05],
    ['fair', 100, 0, 0.4],
    ['poor', 90, 10, 0.05],
  ])(
    'is %s with %i received, %i lost and a round trip of %f s',
    (expectedQuality, receivedCount, lostCount, roundTripSec) => {
      const current = {
        packetsReceived: 1000 + receivedCount,
        packetsLost: 500 + lostCount,
        roundTripSec,
      };
      expect(rateQuality(previous, current)).toBe(expectedQuality);
    },
  );
});

describe('SipSocket', () => {
  function connectSocket() {
    const clock = createFakeClock();
    const attempts: { handlers: SocketHandlers; send: jest.Mock; close: jest.Mock }[] = [];
    const openSocket = (_url: string, handlers: SocketHandlers) => {
      const attempt = { handlers, send: jest.fn(), close: jest.fn() };
      attempts.push(attempt);
      return attempt;
    };
    const socket = new SipSocket(
      { clock, openSocket },
      ['wss://inside.test', 'wss://outside.test'],
      'pbx.test',
    );
    socket.ondisconnect = jest.fn();
    socket.connect();
    return { clock, socket, inside: attempts[0], outside: attempts[1] };
  }

  it('uses the first address that opens, and closes the other', () => {
    const { socket, inside, outside } = connectSocket();
    outside.handlers.onOpen();
    inside.handlers.onClose(1006, '');
    socket.send('REGISTER');

    expect(outside.send).toHaveBeenCalledWith('REGISTER');
    expect(inside.close).toHaveBeenCalled();
    expect(socket.ondisconnect).not.toHaveBeenCalled();
  });

  it('reports a failure only when every address has failed', () => {
    const { socket, inside, outside } = connectSocket();
    inside.handlers.onClose(1006, '');
    expect(socket.ondisconnect).not.toHaveBeenCalled();
    outside.handlers.onClose(1006, '');
    expect(socket.ondisconnect).toHaveBeenCalledTimes(1);
  });

  it('closes a socket that opens after the timeout of 5 s', () => {
    const { clock, socket, inside } = connectSocket();
    clock.advance(5000);
    inside.handlers.onOpen();

    expect(socket.ondisconnect).toHaveBeenCalledTimes(1);
    expect(socket.isConnected()).toBe(false);
  });
});

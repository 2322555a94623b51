import { setImmediate } from 'node:timers/promises';
import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createFakeClock } from '../../../../dev/fakes/clock';
import { advanceClock } from '../../../../test/advanceClock';
import type { LineStatus, OpenSocket } from '../../device';
import { SipClient } from '../SipClient';

const ACCOUNT = {
  webSocketUrls: ['wss://pbx.test'],
  domain: 'pbx.test',
  realm: 'pbx.test',
  username: '2001',
  authUsername: '2001',
  displayName: 'Anna',
  ha1: '0'.repeat(32),
};

function createResponse(request: string, statusCode: number, expirySec: number): string {
  const headers = request
    .split('\r\n')
    .filter(line => /^(Via|From|To|Call-ID|CSeq|Contact):/.test(line))
    .map(line => line.replace(/;expires=\d+/, `;expires=${expirySec}`));
  const otherPhone = 'Contact: <sip:other@other.invalid>;expires=3';
  return [`SIP/2.0 ${statusCode} Reason`, otherPhone, ...headers, '', ''].join('\r\n');
}

/** Starts the real JsSIP against a registrar that answers according to its mutable fields. */
async function startClient(registrarOptions = {}) {
  const registrar = {
    statusCode: 200,
    expirySec: 120,
    isResponding: true,
    requestCount: 0,
    connectionCount: 0,
    closeConnection: () => {},
    ...registrarOptions,
  };
  const openSocket: OpenSocket = (_url, handlers) => {
    registrar.connectionCount += 1;
    registrar.closeConnection = () => handlers.onClose(1006, '');
    queueMicrotask(handlers.onOpen);
    return {
      send(request) {
        registrar.requestCount += 1;
        const response = createResponse(request, registrar.statusCode, registrar.expirySec);
        if (registrar.isResponding) queueMicrotask(() => handlers.onMessage(response));
      },
      close() {},
    };
  };
  const clock = createFakeClock();
  const statuses: LineStatus[] = [];
  const client = new SipClient(
    { ...createFakeDevice(clock), openSocket, loadWebRtc: jest.fn() },
    {
      account: ACCOUNT,
      getIceConfiguration: jest.fn(),
      onIncomingCall: jest.fn(),
      onStatusChange: status => statuses.push(status),
    },
  );
  await setImmediate();
  return { client, clock, registrar, statuses };
}

// JS timers are fake and never advanced, as when Android has paused them.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it.each([
  [120, 60_000],
  [30, 15_000],
])('refreshes a registration of %i s every %i ms', async (expirySec, intervalMs) => {
  const { clock, registrar, statuses } = await startClient({ expirySec });

  await advanceClock(clock, 3 * intervalMs);

  expect(registrar.requestCount).toBe(4);
  expect(statuses).toEqual(['connecting', 'registered']);
});

it('reconnects 5 s after the socket closes', async () => {
  const { clock, registrar, statuses } = await startClient();

  registrar.closeConnection();
  await advanceClock(clock, 5000);

  expect(statuses).toEqual(['connecting', 'registered', 'unreachable', 'registered']);
});

it('replaces a socket that does not answer a refresh within 32 s', async () => {
  const { clock, registrar, statuses } = await startClient();

  registrar.isResponding = false;
  await advanceClock(clock, 60_000 + 32_000);
  registrar.isResponding = true;
  await advanceClock(clock, 5000);

  expect(statuses).toEqual(['connecting', 'registered', 'unreachable', 'registered']);
});

it('replaces a socket that does not answer the first REGISTER within 32 s', async () => {
  const { clock, registrar } = await startClient({ isResponding: false });

  await advanceClock(clock, 32_000 + 5000);

  expect(registrar.connectionCount).toBe(2);
});

it('retries refused credentials only after 10 min', async () => {
  const { clock, registrar, statuses } = await startClient({ statusCode: 403 });
  registrar.statusCode = 200;

  await advanceClock(clock, 599_000);
  expect(statuses).toEqual(['connecting', 'refused']);
  await advanceClock(clock, 1000);
  expect(statuses).toEqual(['connecting', 'refused', 'registered']);
});

it('does not reconnect after stop', async () => {
  const { client, clock, registrar } = await startClient();

  client.stop();
  registrar.closeConnection();
  await advanceClock(clock, 60_000);

  expect(registrar.connectionCount).toBe(1);
});

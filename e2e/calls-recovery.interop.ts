import { CELLULAR_STATE } from '../dev/fakes/phone';
import type { FaultProxy } from '../test/link/FaultProxy';
import { expect, type Phone } from './support';
import { expectCallStatus } from './support/calls';
import {
  callTerminal,
  expectAudioInBothDirections,
  expectTerminalEvents,
} from './support/pbxAudio';
import { test } from './support/pbxFixtures';

let phone: Phone;
test.beforeEach(async ({ openSipPhone, pbx }) => {
  phone = await openSipPhone('m.keller');
  await callTerminal(phone, pbx);
});

async function resetSocket(sipProxy: FaultProxy) {
  sipProxy.setFault('reset');
  await expectCallStatus(phone, 'Reconnecting…');
}

test('a call recovers after a TCP reset', async ({ pbx, sipProxy }) => {
  await resetSocket(sipProxy);
  sipProxy.setFault(undefined);

  await expectCallStatus(phone, 'Connected');
  await expectAudioInBothDirections(phone, pbx);
});

test('a call recovers after a hand-over that leaves the old socket half-open', async ({
  pbx,
  sipProxy,
}) => {
  const { connectionCount } = sipProxy;
  sipProxy.stallConnections();
  await phone.page.evaluate(state => window.klaxa.device.network.setState(state), CELLULAR_STATE);

  await expect.poll(() => sipProxy.connectionCount).toBeGreaterThan(connectionCount);
  await expectCallStatus(phone, 'Connected');
  await expectAudioInBothDirections(phone, pbx);
});

test("the peer's BYE arrives on the new socket", async ({ pbx, sipProxy }) => {
  await resetSocket(sipProxy);
  sipProxy.setFault(undefined);
  await expectCallStatus(phone, 'Connected');

  pbx.terminal.sendCommand('2104', 'hangup');

  await expect(phone.getButton('Redial')).toBeVisible();
});

test('a hang-up without a socket reaches the peer after the reconnect', async ({
  pbx,
  sipProxy,
}) => {
  await resetSocket(sipProxy);
  await phone.press('End call');
  sipProxy.setFault(undefined);

  await expectTerminalEvents(pbx, 'CALL_CLOSED', 1);
});

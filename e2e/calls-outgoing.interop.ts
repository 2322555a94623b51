import { TERMINAL_TONE_HZ } from '../dev/pbx/tone';
import { expect, ROUTINE_CALL, type Phone } from './support';
import {
  dialNumber,
  expectCallStatus,
  getCallControl,
  openCallSection,
  waitForLineStatus,
} from './support/calls';
import {
  callTerminal,
  expectAudioInBothDirections,
  expectPhoneToPlay,
  expectTerminalEvents,
  expectTerminalToHear,
} from './support/pbxAudio';
import { test } from './support/pbxFixtures';

let phone: Phone;
test.beforeEach(async ({ openSipPhone }) => {
  phone = await openSipPhone('m.keller');
});

test('a call-back has audio in both directions', async ({ installation, pbx }) => {
  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.press('Call back');

  await expectCallStatus(phone, 'Connected');
  await expectAudioInBothDirections(phone, pbx);
  await expect(phone.getText(/(Good|Fair|Poor) connection/)).toBeVisible();
});

test('End call ends the dialog and releases the microphone', async ({ installation, pbx }) => {
  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.press('Call back');
  await expectCallStatus(phone, 'Connected');

  await phone.press('End call');

  await expectTerminalEvents(pbx, 'CALL_CLOSED', 1);
  await expect(phone.getText(/Call to Room 104, bed 2 ended after/)).toBeVisible();
  expect(await phone.page.evaluate(() => window.klaxa.device.microphone.isOpen())).toBe(false);
});

test('Mute silences the microphone until it is pressed again', async ({ pbx }) => {
  await callTerminal(phone, pbx);

  await getCallControl(phone, 'Mute').click();
  await expectTerminalToHear(pbx, false);
  await getCallControl(phone, 'Mute').click();
  await expectTerminalToHear(pbx, true);
});

// baresip stops recording after a hold, so the test between two apps covers the other direction.
test('Hold silences the peer until it is pressed again', async ({ pbx }) => {
  await callTerminal(phone, pbx);

  await getCallControl(phone, 'Hold').click();
  await expectPhoneToPlay(phone, TERMINAL_TONE_HZ, false);
  await getCallControl(phone, 'Hold').click();
  await expectPhoneToPlay(phone, TERMINAL_TONE_HZ, true);
});

test('the keypad sends DTMF', async ({ pbx }) => {
  await callTerminal(phone, pbx);

  await getCallControl(phone, 'Keypad').click();
  for (const digit of '5*0#') await phone.press(digit);

  await expect.poll(() => pbx.terminal.getReceivedDigits()).toBe('5*0#');
});

test('an external number gets the trunk prefix, and its extension as DTMF', async ({ pbx }) => {
  await callTerminal(phone, pbx, 'tel:+1-418-555-0154;ext=102');

  expect(pbx.getDialledNumbers()).toEqual(['00014185550154']);
  await expect.poll(() => pbx.terminal.getReceivedDigits()).toBe('102');
});

test('a call that the peer ends appears in Recent', async ({ pbx }) => {
  await callTerminal(phone, pbx, 'tel:+1-418-555-0154;ext=102');

  pbx.terminal.sendCommand('trunk', 'hangup');

  await expect(phone.getButton('Redial')).toBeVisible();
  await openCallSection(phone, 'Recent');
  await expect(phone.getRow('Ventilation support')).toContainText(/Outgoing · 00:\d\d/);
});

test('a number that the PBX does not know shows "Unknown number"', async () => {
  await dialNumber(phone, '*21#');

  await expectCallStatus(phone, 'Unknown number');
});

test('End call cancels a ringing call', async ({ pbx }) => {
  await dialNumber(phone, '2108');
  await expectCallStatus(phone, 'Ringing…');

  await phone.press('End call');

  await expectTerminalEvents(pbx, 'CALL_CLOSED', 1);
  expect(pbx.terminal.countEvents('CALL_ESTABLISHED')).toBe(0);
});

test('a call with early media connects when the peer answers', async ({ pbx }) => {
  await dialNumber(phone, '2103');
  await expectCallStatus(phone, 'Waiting for an answer…');

  pbx.terminal.sendCommand('2103', 'accept');

  await expectCallStatus(phone, 'Connected');
  await expectAudioInBothDirections(phone, pbx);
});

test('a terminal that is in another call shows "Busy"', async ({ openSipPhone, pbx }) => {
  await callTerminal(phone, pbx);
  const secondPhone = await openSipPhone('b.okafor');

  await dialNumber(secondPhone, '2104');

  await expectCallStatus(secondPhone, 'Busy');
});

test('a wrong SIP password is reported with an offer of the mobile network', async ({
  installation,
}) => {
  await installation.cli.run(['sip-account', 'set', 'm.keller'], 'not the password');
  await waitForLineStatus(phone, 'refused');

  await dialNumber(phone, '4127');

  await expect(phone.getText(/didn't accept your account/)).toBeVisible();
  await expect(phone.getButton('Use mobile network')).toBeVisible();
});

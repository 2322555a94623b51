import { TERMINAL_TONE_HZ } from '../dev/pbx/tone';
import { expect, type Phone } from './support';
import { expectCallStatus, getCallControl, openCallSection } from './support/calls';
import {
  expectAudioInBothDirections,
  expectPhoneToPlay,
  expectTerminalEvents,
  PHONE_TONE_HZ,
} from './support/pbxAudio';
import { test } from './support/pbxFixtures';

const TERMINAL_NAME = 'Room 104, bed 2';

test.describe('a call from a terminal', () => {
  let phone: Phone;
  test.beforeEach(async ({ openSipPhone, pbx }) => {
    phone = await openSipPhone('m.keller');
    pbx.terminal.sendCommand('2104', 'dial', '4231');
    await expectCallStatus(phone, 'Incoming call');
    await expect(phone.page.getByRole('heading', { name: TERMINAL_NAME })).toBeVisible();
  });

  async function expectRecentCall(outcome: RegExp) {
    await openCallSection(phone, 'Recent');
    await expect(phone.getRow(TERMINAL_NAME)).toContainText(outcome);
  }

  test('has audio in both directions after Answer', async ({ pbx }) => {
    await phone.press('Answer');
    await expectCallStatus(phone, 'Connected');
    await expectAudioInBothDirections(phone, pbx);

    await phone.press('End call');
    await expectTerminalEvents(pbx, 'CALL_CLOSED', 1);
    await expectRecentCall(/Incoming · 00/);
  });

  test("shows the peer's hold, and has audio after it", async ({ pbx }) => {
    await phone.press('Answer');
    await expectCallStatus(phone, 'Connected');

    pbx.terminal.sendCommand('2104', 'hold');
    await expectCallStatus(phone, "You're on hold");
    pbx.terminal.sendCommand('2104', 'resume');

    await expectCallStatus(phone, 'Connected');
    await expectPhoneToPlay(phone, TERMINAL_TONE_HZ, true);
  });

  test('ends at the terminal after Decline', async ({ pbx }) => {
    await phone.press('Decline');

    await expectTerminalEvents(pbx, 'CALL_CLOSED', 1);
    await expectRecentCall(/Declined/);
  });

  test('is missed if the terminal cancels it', async ({ pbx }) => {
    pbx.terminal.sendCommand('2104', 'hangup');

    await expect(phone.getTab('Call')).toContainText('1');
    await expectRecentCall(/Missed call/);
  });
});

test('Hold silences both directions of a call between two apps', async ({ openSipPhone }) => {
  const callee = await openSipPhone('a.costa');
  const caller = await openSipPhone('m.keller');
  async function expectBothToPlayTone(isToneExpected: boolean) {
    for (const phone of [caller, callee])
      await expectPhoneToPlay(phone, PHONE_TONE_HZ, isToneExpected);
  }

  await openCallSection(caller, 'Phone book');
  await caller.press('Call Ana Costa');
  await expect(callee.page.getByRole('heading', { name: 'Mia Keller' })).toBeVisible();
  await callee.press('Answer');
  await expectCallStatus(callee, 'Connected');
  await expectBothToPlayTone(true);

  await getCallControl(caller, 'Hold').click();
  await expectCallStatus(callee, "You're on hold");
  await expectBothToPlayTone(false);
  await getCallControl(caller, 'Hold').click();
  await expectBothToPlayTone(true);
});

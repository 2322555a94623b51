import { writeFile } from 'node:fs/promises';
import { CELLULAR_STATE } from '../dev/fakes/phone';
import { createFakeClock } from '../dev/fakes/clock';
import { TestPbx } from '../dev/pbx/TestPbx';
import { measureToneAmplitude, TERMINAL_TONE_HZ } from '../dev/pbx/tone';
import { FaultProxy } from '../test/link/FaultProxy';
import { test as baseTest, expect, ROUTINE_CALL, type Phone } from './support';
import {
  dialNumber,
  expectCallStatus,
  getCallControl,
  openCallSection,
  waitForLineStatus,
} from './support/calls';

const PHONE_TONE_HZ = 440;
const AUDIBLE_AMPLITUDE = 0.1;
const SILENT_AMPLITUDE = 0.005;

interface PbxFixtures {
  pbx: TestPbx;
  /** Between the app and Kamailio's WebSocket. */
  sipProxy: FaultProxy;
  /** Signs in, with a tone as the microphone, and waits for the SIP registration. */
  openSipPhone(username: string): Promise<Phone>;
}

const test = baseTest.extend<PbxFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixture's dependencies from it
  pbx: async ({}, provide, testInfo) => {
    const pbx = new TestPbx(testInfo.parallelIndex + 1);
    try {
      await pbx.start();
      await provide(pbx);
      if (testInfo.status !== 'passed')
        await writeFile(testInfo.outputPath('pbx.log'), pbx.getOutput());
    } finally {
      await pbx.stop();
    }
  },
  sipProxy: async ({ pbx }, provide) => {
    const proxy = await FaultProxy.start(pbx.webSocketUrl, createFakeClock({ isRunning: true }));
    await provide(proxy);
    await proxy.stop();
  },
  openSipPhone: async ({ installation, pbx, sipProxy, openPhone }, provide) => {
    await pbx.connectInstallation(installation, [sipProxy.url.replace('http', 'ws')]);
    await provide(async username => {
      const phone = await openPhone(username);
      await phone.page.evaluate(() => window.klaxa.device.microphone.setToneAmplitude(0.3));
      await waitForLineStatus(phone, 'registered');
      return phone;
    });
  },
});

/** The amplitude of `frequencyHz` in the audio that the app is playing. */
async function measurePlayedTone({ page }: Phone, frequencyHz: number) {
  const { samples, sampleRateHz } = await page.evaluate(async () => {
    const [connection] = window.klaxa.device.playingConnections;
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 2048 });
    const stream = new MediaStream(connection.getReceivers().map(({ track }) => track));
    context.createMediaStreamSource(stream).connect(analyser);
    // The analyser's buffer must fill first.
    while (context.currentTime < 0.3) await new Promise(resolve => setTimeout(resolve, 20));
    const buffer = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(buffer);
    await context.close();
    return { samples: [...buffer], sampleRateHz: context.sampleRate };
  });
  return measureToneAmplitude(samples, frequencyHz, sampleRateHz);
}

function expectAmplitude(measureAmplitude: () => Promise<number>, isToneExpected: boolean) {
  const amplitude = expect.poll(measureAmplitude);
  return isToneExpected
    ? amplitude.toBeGreaterThan(AUDIBLE_AMPLITUDE)
    : amplitude.toBeLessThan(SILENT_AMPLITUDE);
}

function expectPhoneToPlay(phone: Phone, frequencyHz: number, isToneExpected: boolean) {
  return expectAmplitude(() => measurePlayedTone(phone, frequencyHz), isToneExpected);
}

/** Considers only audio that arrives from now on. */
async function expectTerminalToHear({ terminal }: TestPbx, isToneExpected: boolean) {
  const startOffset = (await terminal.readReceivedAudio()).length;
  await expectAmplitude(
    async () => (await terminal.measureReceivedTone(PHONE_TONE_HZ, startOffset)) ?? NaN,
    isToneExpected,
  );
}

async function expectAudioInBothDirections(phone: Phone, pbx: TestPbx) {
  await expectPhoneToPlay(phone, TERMINAL_TONE_HZ, true);
  await expectTerminalToHear(pbx, true);
}

async function callTerminal(phone: Phone, pbx: TestPbx, number = '2104') {
  await dialNumber(phone, number);
  await expectCallStatus(phone, 'Connected');
  await expectAudioInBothDirections(phone, pbx);
}

function expectTerminalEvents({ terminal }: TestPbx, type: string, expectedCount: number) {
  return expect.poll(() => terminal.countEvents(type)).toBe(expectedCount);
}

test('a call-back has audio both ways, mute, hold and DTMF, and the app ends it', async ({
  installation,
  openSipPhone,
  pbx,
}) => {
  const phone = await openSipPhone('m.keller');
  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(ROUTINE_CALL.message).click();

  await test.step('tone in each direction', async () => {
    await phone.press('Call back');
    await expectCallStatus(phone, 'Connected');
    await expectAudioInBothDirections(phone, pbx);
    await expect(phone.getText(/(Good|Fair|Poor) connection/)).toBeVisible();
  });
  await test.step('mute', async () => {
    await getCallControl(phone, 'Mute').click();
    await expectTerminalToHear(pbx, false);
    await getCallControl(phone, 'Mute').click();
    await expectTerminalToHear(pbx, true);
  });
  // baresip stops recording after a hold, so the test between two apps covers the other direction.
  await test.step('hold', async () => {
    await getCallControl(phone, 'Hold').click();
    await expectPhoneToPlay(phone, TERMINAL_TONE_HZ, false);
    await getCallControl(phone, 'Hold').click();
    await expectPhoneToPlay(phone, TERMINAL_TONE_HZ, true);
  });
  await test.step('DTMF', async () => {
    await getCallControl(phone, 'Keypad').click();
    for (const digit of '5*0#') await phone.press(digit);
    await expect.poll(() => pbx.terminal.getReceivedDigits()).toBe('5*0#');
  });
  await test.step('local hang-up', async () => {
    await phone.press('End call');
    await expectTerminalEvents(pbx, 'CALL_CLOSED', 1);
    await expect(phone.getText(/Call to Room 104, bed 2 ended after/)).toBeVisible();
    expect(await phone.page.evaluate(() => window.klaxa.device.microphone.isOpen())).toBe(false);
  });
});

test('an external number gets the trunk prefix and its extension as DTMF, and the peer ends the call', async ({
  openSipPhone,
  pbx,
}) => {
  const phone = await openSipPhone('m.keller');

  await callTerminal(phone, pbx, 'tel:+1-418-555-0154;ext=102');
  expect(pbx.getDialledNumbers()).toEqual(['00014185550154']);
  await expect.poll(() => pbx.terminal.getReceivedDigits()).toBe('102');

  pbx.terminal.sendCommand('trunk', 'hangup');
  await expect(phone.getButton('Redial')).toBeVisible();
  await openCallSection(phone, 'Recent');
  await expect(phone.getRow('Ventilation support')).toContainText(/Outgoing · 00:\d\d/);
});

test('a call that is not answered shows why', async ({ openSipPhone, pbx }) => {
  const phone = await openSipPhone('m.keller');

  await test.step('unknown number', async () => {
    await dialNumber(phone, '*21#');
    await expectCallStatus(phone, 'Unknown number');
    await phone.press('Close');
  });
  await test.step('cancel', async () => {
    await dialNumber(phone, '2108');
    await expectCallStatus(phone, 'Ringing…');
    await phone.press('End call');
    await expectTerminalEvents(pbx, 'CALL_CLOSED', 1);
    expect(pbx.terminal.countEvents('CALL_ESTABLISHED')).toBe(0);
  });
  await test.step('early media, then the answer', async () => {
    await dialNumber(phone, '2103');
    await expectCallStatus(phone, 'Waiting for an answer…');
    pbx.terminal.sendCommand('2103', 'accept');
    await expectCallStatus(phone, 'Connected');
    await expectAudioInBothDirections(phone, pbx);
  });
  await test.step('busy', async () => {
    const secondPhone = await openSipPhone('b.okafor');
    await dialNumber(secondPhone, '2103');
    await expectCallStatus(secondPhone, 'Busy');
  });
});

test('incoming calls ring with the name, and are answered, missed or declined', async ({
  openSipPhone,
  pbx,
}) => {
  const phone = await openSipPhone('m.keller');
  async function ringPhone() {
    pbx.terminal.sendCommand('2104', 'dial', '4231');
    await expectCallStatus(phone, 'Incoming call');
  }

  await test.step('answered', async () => {
    await ringPhone();
    await expect(phone.page.getByRole('heading', { name: 'Room 104, bed 2' })).toBeVisible();
    await phone.press('Answer');
    await expectCallStatus(phone, 'Connected');
    await expectAudioInBothDirections(phone, pbx);
    pbx.terminal.sendCommand('2104', 'hold');
    await expectCallStatus(phone, "You're on hold");
    pbx.terminal.sendCommand('2104', 'resume');
    await expectCallStatus(phone, 'Connected');
    await expectPhoneToPlay(phone, TERMINAL_TONE_HZ, true);
    await phone.press('End call');
    await expectTerminalEvents(pbx, 'CALL_CLOSED', 1);
  });
  await test.step('declined', async () => {
    await ringPhone();
    await phone.press('Decline');
    await expectTerminalEvents(pbx, 'CALL_CLOSED', 2);
  });
  await test.step('missed', async () => {
    await ringPhone();
    pbx.terminal.sendCommand('2104', 'hangup');
    await expect(phone.getTab('Call')).toContainText('1');
    await openCallSection(phone, 'Recent');
    await expect(phone.getRow('Room 104, bed 2')).toContainText([
      /Missed call/,
      /Declined/,
      /Incoming · 00/,
    ]);
  });
});

test('one app calls another from the phone book, and holds the call', async ({ openSipPhone }) => {
  const callee = await openSipPhone('a.costa');
  const caller = await openSipPhone('m.keller');

  await openCallSection(caller, 'Phone book');
  await caller.press('Call Ana Costa');
  await expect(callee.page.getByRole('heading', { name: 'Mia Keller' })).toBeVisible();
  await callee.press('Answer');

  async function expectBothToPlayTone(isToneExpected: boolean) {
    for (const phone of [caller, callee])
      await expectPhoneToPlay(phone, PHONE_TONE_HZ, isToneExpected);
  }
  await expectCallStatus(callee, 'Connected');
  await expectBothToPlayTone(true);

  await getCallControl(caller, 'Hold').click();
  await expectCallStatus(callee, "You're on hold");
  await expectBothToPlayTone(false);
  await getCallControl(caller, 'Hold').click();
  await expectBothToPlayTone(true);
});

test('a call recovers after the SIP socket is cut', async ({ openSipPhone, pbx, sipProxy }) => {
  const phone = await openSipPhone('m.keller');
  async function expectRecovery() {
    await expectCallStatus(phone, 'Connected');
    await expectAudioInBothDirections(phone, pbx);
  }
  async function cutSocket() {
    sipProxy.setFault('reset');
    await expectCallStatus(phone, 'Reconnecting…');
  }
  await callTerminal(phone, pbx);

  await test.step('TCP reset', async () => {
    await cutSocket();
    sipProxy.setFault(undefined);
    await expectRecovery();
  });
  await test.step('hand-over, in which the old socket reports nothing', async () => {
    const { connectionCount } = sipProxy;
    sipProxy.stallConnections();
    await phone.page.evaluate(state => window.klaxa.device.network.setState(state), CELLULAR_STATE);
    await expect.poll(() => sipProxy.connectionCount).toBeGreaterThan(connectionCount);
    await expectRecovery();
  });
  await test.step("the peer's BYE arrives on the new socket", async () => {
    pbx.terminal.sendCommand('2104', 'hangup');
    await expect(phone.getButton('Redial')).toBeVisible();
  });
  await test.step('a hang-up during the cut reaches the peer afterwards', async () => {
    await callTerminal(phone, pbx);
    await cutSocket();
    await phone.press('End call');
    sipProxy.setFault(undefined);
    await expectTerminalEvents(pbx, 'CALL_CLOSED', 2);
  });
});

test('a wrong SIP password is reported, and the mobile network is offered', async ({
  installation,
  openSipPhone,
}) => {
  const phone = await openSipPhone('m.keller');

  await installation.cli.run(['sip-account', 'set', 'm.keller'], 'not the password');
  await waitForLineStatus(phone, 'refused');
  await dialNumber(phone, '4127');

  await expect(phone.getText(/didn't accept your account/)).toBeVisible();
  await expect(phone.getButton('Use mobile network')).toBeVisible();
});

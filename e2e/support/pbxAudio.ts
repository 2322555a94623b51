import { expect } from '@playwright/test';
import type { TestPbx } from '../../dev/pbx/TestPbx';
import { measureToneAmplitude, TERMINAL_TONE_HZ } from '../../dev/pbx/tone';
import { dialNumber, expectCallStatus } from './calls';
import type { Phone } from './Phone';

export const PHONE_TONE_HZ = 440;
const AUDIBLE_AMPLITUDE = 0.1;
const SILENT_AMPLITUDE = 0.005;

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

export function expectPhoneToPlay(phone: Phone, frequencyHz: number, isToneExpected: boolean) {
  return expectAmplitude(() => measurePlayedTone(phone, frequencyHz), isToneExpected);
}

/** Considers only audio that arrives from now on. */
export async function expectTerminalToHear({ terminal }: TestPbx, isToneExpected: boolean) {
  const startOffset = (await terminal.readReceivedAudio()).length;
  await expectAmplitude(
    async () => (await terminal.measureReceivedTone(PHONE_TONE_HZ, startOffset)) ?? NaN,
    isToneExpected,
  );
}

export async function expectAudioInBothDirections(phone: Phone, pbx: TestPbx) {
  await expectPhoneToPlay(phone, TERMINAL_TONE_HZ, true);
  await expectTerminalToHear(pbx, true);
}

export async function callTerminal(phone: Phone, pbx: TestPbx, number = '2104') {
  await dialNumber(phone, number);
  await expectCallStatus(phone, 'Connected');
  await expectAudioInBothDirections(phone, pbx);
}

export function expectTerminalEvents({ terminal }: TestPbx, type: string, expectedCount: number) {
  return expect.poll(() => terminal.countEvents(type)).toBe(expectedCount);
}

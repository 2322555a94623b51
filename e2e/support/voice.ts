import { expect } from '@playwright/test';
import type { Phone } from './Phone';

/** Amplitudes of the generated tone, from 0 to 1. They measure about 87 dB and 37 dB. */
export const LOUD_AMPLITUDE = 0.3;
export const QUIET_AMPLITUDE = 0.001;

const SILENT_RMS = 0.002;

export async function setMicrophoneTone(phone: Phone, amplitude: number) {
  await phone.page.evaluate(
    value => window.klaxa.device.microphone.setToneAmplitude(value),
    amplitude,
  );
}

/** Signs each user in on a phone whose microphone receives a loud tone. */
export async function openPhonesWithTone(
  openPhone: (username: string) => Promise<Phone>,
  usernames: string[],
) {
  const phones: Phone[] = [];
  for (const username of usernames) phones.push(await openPhone(username));
  for (const phone of phones) await setMicrophoneTone(phone, LOUD_AMPLITUDE);
  return phones;
}

export function blockMicrophone({ page }: Phone) {
  return page.evaluate(() => window.klaxa.device.permissions.setStatus('microphone', 'blocked'));
}

export function isMicrophoneOpen(phone: Phone) {
  return phone.page.evaluate(() => window.klaxa.device.microphone.isOpen());
}

export function getPlayedTones(phone: Phone) {
  return phone.page.evaluate(() => window.klaxa.device.alarmPlayer.playedTones);
}

/** Waits until the phone has exactly `expectedCount` established audio connections. */
export async function waitForPeers(phone: Phone, expectedCount: number) {
  const getConnectedCount = () =>
    [...window.klaxa.device.playingConnections].filter(
      ({ connectionState }) => connectionState === 'connected',
    ).length;
  await expect
    .poll(() => phone.page.evaluate(getConnectedCount), { timeout: 45_000 })
    .toBe(expectedCount);
}

/** The RMS amplitude that each connection plays during the next 500 ms. */
function measurePlayback(phone: Phone): Promise<number[]> {
  return phone.page.evaluate(() => {
    async function readTotals(connection: RTCPeerConnection) {
      const entries = [...(await connection.getStats()).values()];
      const inbound = entries.find(entry => entry.type === 'inbound-rtp');
      return { energy: inbound?.totalAudioEnergy ?? 0, sec: inbound?.totalSamplesDuration ?? 0 };
    }
    return Promise.all(
      [...window.klaxa.device.playingConnections].map(async connection => {
        const start = await readTotals(connection);
        await new Promise(resolve => setTimeout(resolve, 500));
        const end = await readTotals(connection);
        return end.sec > start.sec
          ? Math.sqrt((end.energy - start.energy) / (end.sec - start.sec))
          : 0;
      }),
    );
  });
}

/** Waits until the phone plays exactly `expectedCount` others, and silence from all the rest. */
export async function expectAudibleCount(phone: Phone, expectedCount: number) {
  await expect
    .poll(async () => (await measurePlayback(phone)).filter(rms => rms > SILENT_RMS))
    .toEqual(Array.from({ length: expectedCount }, () => expect.closeTo(LOUD_AMPLITUDE, 0.5)));
}

export async function holdTalkButton(phone: Phone) {
  await expect(phone.getButton('Hold to talk')).toBeEnabled();
  await phone.getButton('Hold to talk').hover();
  await phone.page.mouse.down();
}

export async function joinChannel(phone: Phone, name: string) {
  await phone.getTab('Call').click();
  await phone.getTab('Talk').click();
  await phone.getRow(name).click();
}

export async function openBabyPhone(phone: Phone) {
  await phone.getTab('Safety').click();
  await phone.getTab('Baby phone').click();
}

/** Resolves to the pairing code. */
export async function startListening(listener: Phone) {
  await setMicrophoneTone(listener, QUIET_AMPLITUDE);
  await listener.getField('Room (optional)').fill('Room 214');
  await listener.press('Start listening');
  return listener.getText(/^\d{3} \d{3}$/).innerText();
}

export async function pairParent(parent: Phone, code: string) {
  await parent.page.getByRole('radio', { name: 'Parent mode' }).click();
  await parent.getField('Code from the listening phone').fill(code);
  await parent.press('Pair');
}

import { expect, test, type Phone } from './support';
import {
  blockMicrophone,
  expectAudibleCount,
  getPlayedTones,
  holdTalkButton,
  joinChannel,
  openPhonesWithTone,
  waitForPeers,
} from './support/voice';

async function openChannel(
  openPhone: (username: string) => Promise<Phone>,
  usernames = ['m.keller', 'j.weber'],
) {
  const phones = await openPhonesWithTone(openPhone, usernames);
  for (const phone of phones) await joinChannel(phone, 'Fire team');
  for (const phone of phones) await waitForPeers(phone, phones.length - 1);
  return phones;
}

async function startTransmission(speaker: Phone, listener: Phone) {
  await holdTalkButton(speaker);
  await expectAudibleCount(listener, 1);
}

function setForeground({ page }: Phone, isInForeground: boolean) {
  return page.evaluate(
    value => window.klaxa.device.appLifecycle.setForeground(value),
    isInForeground,
  );
}

test('two simultaneous presses on a channel give one speaker', async ({ openPhone }) => {
  const [mia, jonas, ana] = await openChannel(openPhone, ['m.keller', 'j.weber', 'a.costa']);
  await expectAudibleCount(ana, 0);

  await Promise.all([mia, jonas].map(holdTalkButton));

  await expect
    .poll(async () => (await Promise.all([mia, jonas].map(getPlayedTones))).flat().sort())
    .toEqual(['busy', 'granted']);
  await expectAudibleCount(ana, 1);
  await Promise.all([mia, jonas].map(phone => phone.page.mouse.up()));
  await expectAudibleCount(ana, 0);
});

test('a channel is audible in the background', async ({ openPhone }) => {
  const [mia, jonas] = await openChannel(openPhone);
  await setForeground(jonas, false);

  await holdTalkButton(mia);

  await expectAudibleCount(jonas, 1);
});

test('leaving the foreground ends a transmission until the next press', async ({ openPhone }) => {
  const [mia, jonas] = await openChannel(openPhone);
  await startTransmission(mia, jonas);

  await setForeground(mia, false);
  await expectAudibleCount(jonas, 0);
  await expect(jonas.getText('Channel is free')).toBeVisible();

  await setForeground(mia, true);
  await mia.page.mouse.up();
  await startTransmission(mia, jonas);
});

test('losing the connection ends a transmission', async ({ openPhone }) => {
  const [mia, jonas] = await openChannel(openPhone);
  await startTransmission(mia, jonas);

  await mia.setOffline(true);

  await expectAudibleCount(jonas, 0);
});

test('a denied microphone blocks the channels', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await blockMicrophone(phone);

  await phone.getTab('Call').click();
  await phone.getTab('Talk').click();

  await expect(phone.page.getByRole('heading', { name: 'Microphone access is off' })).toBeVisible();
});

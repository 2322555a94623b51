import type { Installation } from '../dev/installation';
import { expect, SAMPLE_ALARMS, test, type Phone } from './support';
import {
  expectAudibleCount,
  getPlayedTones,
  holdTalkButton,
  isMicrophoneOpen,
  joinChannel,
  LOUD_AMPLITUDE,
  setMicrophoneTone,
  waitForPeers,
} from './support/voice';

const FIRE_TEAM = ['m.keller', 'j.weber', 'a.costa'];

async function openPhones(openPhone: (username: string) => Promise<Phone>, usernames: string[]) {
  const phones: Phone[] = [];
  for (const username of usernames) phones.push(await openPhone(username));
  for (const phone of phones) await setMicrophoneTone(phone, LOUD_AMPLITUDE);
  return phones;
}

async function startConference(installation: Installation, phones: Phone[]) {
  const alarm = await installation.raiseAlarm(SAMPLE_ALARMS.fire);
  for (const phone of phones) await phone.press('Acknowledge');
  for (const phone of phones) await waitForPeers(phone, phones.length - 1);
  return alarm;
}

test('acceptance check 3: acknowledging a fire alarm joins its conference', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(SAMPLE_ALARMS.fire);

  await phone.press('Acknowledge');

  await expect(phone.page.getByRole('heading', { name: 'Conference' })).toBeVisible();
  await expect(phone.getText('1 in the room')).toBeVisible();
  await expect(phone.getText('Microphone off')).toBeVisible();

  await phone.press('Leave');
  await expect.poll(() => isMicrophoneOpen(phone)).toBe(false);
  await phone.getRow(SAMPLE_ALARMS.fire.message).click();
  await expect(phone.getText(/acknowledged/i).first()).toBeVisible();
  await phone.press('Join conference');
  await expect(phone.getText('1 in the room')).toBeVisible();
});

test('a conference is audible only while the button is held, and survives both servers', async ({
  installation,
  openPhone,
}) => {
  const [mia, jonas, ana] = await openPhones(openPhone, FIRE_TEAM);
  await startConference(installation, [mia, jonas, ana]);
  await expectAudibleCount(jonas, 0);

  await holdTalkButton(mia);
  await expectAudibleCount(jonas, 1);
  await expectAudibleCount(ana, 1);
  await expect(ana.getText('Speaking')).toBeVisible();
  await mia.page.mouse.up();
  await expectAudibleCount(jonas, 0);
  await expectAudibleCount(ana, 0);

  await jonas.press('Open mic');
  await installation.primary.kill();
  await expectAudibleCount(mia, 1);

  // Joining again proves that signalling has moved to the standby.
  await ana.press('Leave');
  await ana.getRow(SAMPLE_ALARMS.fire.message).click();
  await ana.press('Join conference');
  await waitForPeers(ana, 2);
  await expectAudibleCount(ana, 1);

  await installation.standby.kill();
  await expect(mia.getText('No connection to the server')).toBeVisible();
  await holdTalkButton(mia);
  await expectAudibleCount(ana, 2);
});

test('a further fire alarm gives one tone and keeps the room', async ({
  installation,
  openPhone,
}) => {
  const [mia] = await openPhones(openPhone, ['m.keller']);
  await startConference(installation, [mia]);
  await expect(mia.getText('1 in the room')).toBeVisible();
  await mia.press('Open mic');

  await installation.raiseAlarm({ ...SAMPLE_ALARMS.fire, location: 'Block B · Floor 3' });
  await expect(mia.getText('Block B · Floor 3')).toBeVisible();
  await mia.press('Acknowledge');

  await expect(mia.getButton('Close mic')).toBeVisible();
  expect(await getPlayedTones(mia)).toEqual(['attention']);
});

test('an offline acknowledgement offers the conference and keeps the microphone closed', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(SAMPLE_ALARMS.fire);
  await expect(phone.getButton('Acknowledge')).toBeVisible();
  await phone.setOffline(true);
  await phone.press('Acknowledge');

  await phone.setOffline(false);

  await expect(phone.getText('Join the fire conference')).toBeVisible();
  expect(await isMicrophoneOpen(phone)).toBe(false);
  await phone.getText('Join the fire conference').click();
  await expect(phone.getText('1 in the room')).toBeVisible();
});

test('a denied microphone blocks each feature, but not the acknowledgement', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.page.evaluate(() =>
    window.klaxa.device.permissions.setStatus('microphone', 'blocked'),
  );
  const alarm = await installation.raiseAlarm(SAMPLE_ALARMS.fire);

  await phone.press('Acknowledge');

  await expect(phone.getText('Microphone access is off')).toBeVisible();
  expect((await installation.getAlarm(alarm.id)).responderCount).toBe(1);
  await phone.press('Leave');
  for (const [tab, section] of [
    ['Call', 'Talk'],
    ['Safety', 'Baby phone'],
  ]) {
    await phone.getTab(tab).click();
    await phone.getTab(section).click();
    await expect(
      phone.page.getByRole('heading', { name: 'Microphone access is off' }),
    ).toBeVisible();
  }
});

test('two simultaneous presses on a channel give one speaker', async ({ openPhone }) => {
  const [mia, jonas, ana] = await openPhones(openPhone, FIRE_TEAM);
  for (const phone of [mia, jonas, ana]) await joinChannel(phone, 'Fire team');
  await waitForPeers(ana, 2);
  await ana.page.evaluate(() => window.klaxa.device.appLifecycle.setForeground(false));
  await expectAudibleCount(ana, 0);

  await Promise.all([mia, jonas].map(holdTalkButton));

  await expect
    .poll(async () => (await Promise.all([mia, jonas].map(getPlayedTones))).flat().sort())
    .toEqual(['busy', 'granted']);
  await expectAudibleCount(ana, 1);
  await Promise.all([mia, jonas].map(phone => phone.page.mouse.up()));
  await expectAudibleCount(ana, 0);
});

test('leaving the foreground or losing the connection ends a transmission', async ({
  openPhone,
}) => {
  const [mia, jonas] = await openPhones(openPhone, ['m.keller', 'j.weber']);
  for (const phone of [mia, jonas]) await joinChannel(phone, 'Fire team');
  await holdTalkButton(mia);
  await expectAudibleCount(jonas, 1);

  await mia.page.evaluate(() => window.klaxa.device.appLifecycle.setForeground(false));
  await expectAudibleCount(jonas, 0);
  await expect(jonas.getText('Channel is free')).toBeVisible();

  await mia.page.evaluate(() => window.klaxa.device.appLifecycle.setForeground(true));
  await mia.page.mouse.up();
  await holdTalkButton(mia);
  await expectAudibleCount(jonas, 1);
  await mia.setOffline(true);
  await expectAudibleCount(jonas, 0);
});

test.describe('with a PBX bridge', () => {
  test.use({ siteSections: { voice: { bridgeExtensions: ['8900'] } } });

  test('a conference for more than 8 dials the bridge, and falls back to the mesh', async ({
    installation,
    openPhone,
  }) => {
    const [mia, jonas] = await openPhones(openPhone, ['m.keller', 'j.weber']);
    await installation.query(
      `INSERT INTO users (username, name, pin_hash, group_names, is_on_duty)
       SELECT 'responder' || index, 'Responder', '', '{Fire team}', true
       FROM generate_series(1, 7) AS index`,
    );
    await installation.raiseAlarm(SAMPLE_ALARMS.fire);
    for (const phone of [mia, jonas]) await phone.press('Acknowledge');

    for (const phone of [mia, jonas]) {
      await expect(phone.getText("On the telephone system's conference line")).toBeVisible();
    }
    const getCall = () => mia.page.evaluate(() => window.klaxa.device.pbx.getCalls().at(-1));
    expect(await getCall()).toMatchObject({ number: '8900', isMuted: true });
    await mia.press('Open mic');
    await expect.poll(getCall).toMatchObject({ isMuted: false });

    await jonas.page.evaluate(() =>
      window.klaxa.device.pbx.emitCallEvent({ type: 'ended', reason: 'connectionLost' }),
    );
    await waitForPeers(jonas, 1);
    await expectAudibleCount(jonas, 1);
  });
});

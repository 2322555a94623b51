import type { Installation } from '../dev/installation';
import { expect, SAMPLE_ALARMS, test, type Phone } from './support';
import { getPbxCalls } from './support/calls';
import {
  blockMicrophone,
  expectAudibleCount,
  getPlayedTones,
  holdTalkButton,
  isMicrophoneOpen,
  openPhonesWithTone,
  waitForPeers,
} from './support/voice';

const FIRE_TEAM = ['m.keller', 'j.weber', 'a.costa'];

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

test('a participant is audible only while the button is held', async ({
  installation,
  openPhone,
}) => {
  const [mia, jonas, ana] = await openPhonesWithTone(openPhone, FIRE_TEAM);
  await startConference(installation, [mia, jonas, ana]);
  await expectAudibleCount(jonas, 0);

  await holdTalkButton(mia);
  await expectAudibleCount(jonas, 1);
  await expectAudibleCount(ana, 1);
  await expect(ana.getText('Speaking')).toBeVisible();

  await mia.page.mouse.up();
  await expectAudibleCount(jonas, 0);
  await expectAudibleCount(ana, 0);
});

test('a conference continues on the standby', async ({ installation, openPhone }) => {
  const [mia, jonas] = await openPhonesWithTone(openPhone, ['m.keller', 'j.weber']);
  await startConference(installation, [mia, jonas]);
  await jonas.press('Open mic');

  await installation.primary.kill();

  await expectAudibleCount(mia, 1);
  // Joining again proves that signalling has moved to the standby.
  await mia.press('Leave');
  await mia.getRow(SAMPLE_ALARMS.fire.message).click();
  await mia.press('Join conference');
  await waitForPeers(mia, 1);
  await expectAudibleCount(mia, 1);
});

test('a conference stays audible with both servers down', async ({ installation, openPhone }) => {
  const [mia, jonas, ana] = await openPhonesWithTone(openPhone, FIRE_TEAM);
  await startConference(installation, [mia, jonas, ana]);
  await jonas.press('Open mic');

  await installation.stop();

  await expect(mia.getText('No connection to the server')).toBeVisible();
  await holdTalkButton(mia);
  await expectAudibleCount(ana, 2);
});

test('a further fire alarm gives one tone and keeps the room', async ({
  installation,
  openPhone,
}) => {
  const [mia] = await openPhonesWithTone(openPhone, ['m.keller']);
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

test('a denied microphone blocks the conference, but not the acknowledgement', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await blockMicrophone(phone);
  const alarm = await installation.raiseAlarm(SAMPLE_ALARMS.fire);

  await phone.press('Acknowledge');

  await expect(phone.getText('Microphone access is off')).toBeVisible();
  expect((await installation.getAlarm(alarm.id)).responderCount).toBe(1);
});

test.describe('with a PBX bridge', () => {
  test.use({ siteSections: { voice: { bridgeExtensions: ['8900'] } } });

  /** Raises a fire alarm for seven further users on duty, and acknowledges it on `phones`. */
  async function startBridgeConference(installation: Installation, phones: Phone[]) {
    await installation.query(
      `INSERT INTO users (username, name, pin_hash, group_names, is_on_duty)
       SELECT 'responder' || index, 'Responder', '', '{Fire team}', true
       FROM generate_series(1, 7) AS index`,
    );
    await installation.raiseAlarm(SAMPLE_ALARMS.fire);
    for (const phone of phones) await phone.press('Acknowledge');
    for (const phone of phones) {
      await expect(phone.getText("On the telephone system's conference line")).toBeVisible();
    }
  }

  test('a conference for more than 8 is a bridge call that is muted until Open mic', async ({
    installation,
    openPhone,
  }) => {
    const [mia, jonas] = await openPhonesWithTone(openPhone, ['m.keller', 'j.weber']);
    const getLastCall = async () => (await getPbxCalls(mia)).at(-1);

    await startBridgeConference(installation, [mia, jonas]);

    expect(await getLastCall()).toMatchObject({ number: '8900', isMuted: true });
    await mia.press('Open mic');
    await expect.poll(getLastCall).toMatchObject({ isMuted: false });
  });

  test('a conference falls back to the mesh when a bridge call is lost', async ({
    installation,
    openPhone,
  }) => {
    const [mia, jonas] = await openPhonesWithTone(openPhone, ['m.keller', 'j.weber']);
    await startBridgeConference(installation, [mia, jonas]);
    await mia.press('Open mic');

    await jonas.page.evaluate(() =>
      window.klaxa.device.pbx.emitCallEvent({ type: 'ended', reason: 'connectionLost' }),
    );

    await waitForPeers(jonas, 1);
    await expectAudibleCount(jonas, 1);
  });
});

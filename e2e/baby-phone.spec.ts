import { expect, test, type Phone } from './support';
import {
  blockMicrophone,
  expectAudibleCount,
  LOUD_AMPLITUDE,
  openBabyPhone,
  pairParent,
  QUIET_AMPLITUDE,
  setMicrophoneTone,
  startListening,
} from './support/voice';

async function pairPhones(openPhone: (username: string) => Promise<Phone>) {
  const listener = await openPhone('m.keller');
  const parent = await openPhone('m.keller');
  for (const phone of [listener, parent]) await openBabyPhone(phone);
  await pairParent(parent, await startListening(listener));
  await expect(parent.getText('Quiet · Room 214')).toBeVisible();
  return { listener, parent };
}

function getSoundCount(phone: Phone) {
  return phone.page.evaluate(() => window.klaxa.device.alarmPlayer.playedSounds.length);
}

async function startListenIn(parent: Phone) {
  await parent.press('Listen in');
  await expect(parent.getText('You are hearing the room')).toBeVisible();
}

test("the parent sees the listener's battery level", async ({ openPhone }) => {
  const { parent } = await pairPhones(openPhone);

  await expect(parent.getText('82 %')).toBeVisible();
});

test('the listener shows a notice only while a parent listens in', async ({ openPhone }) => {
  const { listener, parent } = await pairPhones(openPhone);

  await startListenIn(parent);
  await expect(listener.getText('A parent is listening in')).toBeVisible();

  await parent.press('Stop listening in');
  await expect(listener.getText('A parent is listening in')).toBeHidden();
});

test('a parent who listens in hears the room', async ({ openPhone }) => {
  const { listener, parent } = await pairPhones(openPhone);
  await startListenIn(parent);

  await setMicrophoneTone(listener, LOUD_AMPLITUDE);

  await expectAudibleCount(parent, 1);
});

test('noise alarms only the parent, also during a listen-in', async ({ openPhone }) => {
  const { listener, parent } = await pairPhones(openPhone);
  await startListenIn(parent);

  await setMicrophoneTone(listener, LOUD_AMPLITUDE);

  await expect(parent.getText('Baby phone: there is noise in the room.').last()).toBeVisible();
  await setMicrophoneTone(listener, QUIET_AMPLITUDE);
  await parent.press('Acknowledge');
  await parent.press('Stop listening in');
  await expect(parent.getText('Quiet · Room 214')).toBeVisible();
  expect(await getSoundCount(listener)).toBe(0);
});

test('the loss of the listener raises a repeating alarm on the parent device', async ({
  installation,
  openPhone,
}) => {
  const { listener, parent } = await pairPhones(openPhone);

  await listener.closeApp();
  await installation.query(`UPDATE baby_monitors SET deadline_at = deadline_at - interval '18 s'`);

  const message = 'Baby phone: the listening phone is not connected.';
  await expect(parent.getText(message).last()).toBeVisible({ timeout: 40_000 });
  await expect.poll(() => getSoundCount(parent), { timeout: 40_000 }).toBeGreaterThan(1);
  await parent.press('Acknowledge');
  await expect(parent.getText(/^The listening phone is not connected$/)).toBeVisible();
  await expect(parent.getText('Connected to the listening phone')).toBeHidden();
});

test('a guest from the CLI sees only the baby phone', async ({ installation, openPhone }) => {
  const output = await installation.cli.run(['guest', 'add', 'Room 214', '--hours', '48']);
  const [, username, pin] = /Username: (\S+)\nPIN: (\d+)/.exec(output) ?? [];
  const phone = await openPhone();

  await phone.submitSignIn({ username, pin });

  expect(await startListening(phone)).toMatch(/^\d{3} \d{3}$/);
  await expect(phone.page.getByRole('tab')).toHaveCount(3);
  for (const name of ['Baby phone', 'Alarms', 'Settings']) {
    await expect(phone.getTab(name)).toBeVisible();
  }
});

test('a denied microphone blocks the baby phone', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await blockMicrophone(phone);

  await openBabyPhone(phone);

  await expect(phone.page.getByRole('heading', { name: 'Microphone access is off' })).toBeVisible();
});

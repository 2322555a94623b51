import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { expect, getLastSound, ROUTINE_CALL, test, type Phone } from './support';
import { importAudioFile, openSetting } from './support/settings';

const IMPORTED_PATH = 'assets/sounds/busy.wav';

const soundRules = [{ type: 'nurse', file: resolve('assets/sounds/reminder.wav') }];
test.use({ siteSections: { soundRules } });

async function openAlarmSounds(phone: Phone) {
  await openSetting(phone, 'Alarm sounds');
  await expect(phone.getButton('Play reminder.wav')).toBeVisible();
}

async function importNurseCallSound(phone: Phone, path: string) {
  await openAlarmSounds(phone);
  await phone.press('Add rule');
  await phone.page.getByRole('radio', { name: 'Nurse call' }).click();
  await importAudioFile(phone, path);
}

async function addNurseCallRule(phone: Phone) {
  await importNurseCallSound(phone, IMPORTED_PATH);
  await expect(phone.page.getByRole('radio', { name: 'busy.wav' })).toBeChecked();
  await phone.press('Save rule');
  await expect(phone.getButton('Save rule')).toBeHidden();
}

test('an imported file that is not audio is refused', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');

  await importNurseCallSound(phone, 'package.json');

  await expect(phone.getText('This is not a WAV, MP3 or M4A audio file.')).toBeVisible();
});

test('"Which sound plays?" names the rule that applies', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await addNurseCallRule(phone);

  await phone.getRow('Which sound plays?').click();
  await phone.page.getByRole('radio', { name: 'Nurse call' }).click();

  await expect(phone.getRow('From your rule')).toContainText('busy.wav');
});

test("an imported file overrides the site's after a restart", async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await addNurseCallRule(phone);
  await phone.startApp();

  await installation.raiseAlarm(ROUTINE_CALL);

  await expect.poll(() => getLastSound(phone)).toMatchObject({ fileUri: expect.any(String) });
  const byteCount = await phone.page.evaluate(
    async ({ fileUri }) => (await (await fetch(fileUri)).blob()).size,
    await getLastSound(phone),
  );
  expect(byteCount).toBe(statSync(IMPORTED_PATH).size);
});

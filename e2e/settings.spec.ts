import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { getTestLogin } from '../dev/installation';
import { expect, ROUTINE_CALL, test, type Phone } from './support';
import { dialNumber, waitForLineStatus } from './support/calls';
import { importAudioFile, openSetting } from './support/history';
import { takePhoto } from './support/tasks';

const NEW_PIN = '908172';

function getLastSound({ page }: Phone) {
  return page.evaluate(() => window.klaxa.device.alarmPlayer.playedSounds.at(-1));
}

/** The files and the database rows that belong to a user. */
function listUserData({ page }: Phone) {
  return page.evaluate(async () => {
    const { database, files, fileCache } = window.klaxa.device;
    const rows = await database.query(
      `SELECT 'alarm' AS kind FROM alarms UNION SELECT 'timeline' FROM timelines
       UNION SELECT 'calls' FROM stored_values WHERE key LIKE 'callHistory%'`,
    );
    const paths = [...(await files.listPaths()), ...(await fileCache.listPaths())];
    return [...new Set([...rows.map(row => row.kind), ...paths.map(path => path.split('/')[0])])];
  });
}

test.describe('with a sound file in the site file', () => {
  const soundRules = [{ type: 'nurse', file: resolve('assets/sounds/reminder.wav') }];
  test.use({ siteSections: { soundRules } });

  test("an imported file overrides the site's and survives a restart", async ({
    installation,
    openPhone,
  }) => {
    const phone = await openPhone('m.keller');
    await openSetting(phone, 'Alarm sounds');
    await expect(phone.getButton('Play reminder.wav')).toBeVisible();
    await phone.press('Add rule');
    await phone.page.getByRole('radio', { name: 'Nurse call' }).click();
    await importAudioFile(phone, 'package.json');
    await expect(phone.getText('This is not a WAV, MP3 or M4A audio file.')).toBeVisible();
    await importAudioFile(phone, 'assets/sounds/busy.wav');
    await expect(phone.page.getByRole('radio', { name: 'busy.wav' })).toBeChecked();
    await phone.press('Save rule');
    await phone.getRow('Which sound plays?').click();
    await phone.page.getByRole('radio', { name: 'Nurse call' }).click();
    await expect(phone.getRow('From your rule')).toContainText('busy.wav');

    await phone.startApp();
    await installation.raiseAlarm(ROUTINE_CALL);
    await expect.poll(() => getLastSound(phone)).toMatchObject({ fileUri: expect.any(String) });
    const byteCount = await phone.page.evaluate(
      async ({ fileUri }) => (await (await fetch(fileUri)).blob()).size,
      await getLastSound(phone),
    );
    expect(byteCount).toBe(statSync('assets/sounds/busy.wav').size);
  });
});

test('a changed PIN is verified offline', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await openSetting(phone, 'Change PIN');
  await phone.getField('Current PIN').fill('000000');
  await phone.getField('New PIN').fill(NEW_PIN);
  await phone.getField('New PIN again').fill('1234');
  await phone.press('Change PIN');
  await expect(phone.getText('The two new PINs are different.')).toBeVisible();
  await phone.getField('New PIN again').fill(NEW_PIN);
  await phone.press('Change PIN');
  await expect(phone.getText('Your current PIN is wrong.')).toBeVisible();
  await phone.getField('Current PIN').fill(getTestLogin('m.keller').pin);
  await phone.press('Change PIN');
  await expect(phone.getText('PIN changed')).toBeVisible();

  const { message } = await installation.raiseAlarm({ ...ROUTINE_CALL, requiresPin: true });
  await phone.getTab('Alarms').click();
  await phone.getRow(message).last().click();
  await phone.setOffline(true);
  await phone.press('Acknowledge');
  await phone.enterPin(NEW_PIN);
  await expect(phone.getText(/pending sync/).first()).toBeVisible();
});

test('Switch user keeps alarms arriving until the next sign-in succeeds', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await openSetting(phone, 'Switch user');
  await phone.press('Continue');
  await phone.getField('Username').fill('t.novak');
  await phone.getField('PIN').fill('000000');
  await phone.press('Sign in');
  await expect(phone.getText('Wrong credentials')).toBeVisible();
  await installation.raiseAlarm(ROUTINE_CALL);
  await expect.poll(() => getLastSound(phone)).toMatchObject({ name: 'low' });

  await phone.getField('PIN').fill(getTestLogin('t.novak').pin);
  await phone.press('Sign in');
  await expect(phone.getTab('Alarms')).toHaveAttribute('aria-selected', 'true');
  await phone.waitUntilOnline();

  expect(await listUserData(phone)).not.toContain('alarm');
  const onDutyUsers = await installation.query('SELECT username FROM users WHERE is_on_duty');
  expect(onDutyUsers).toEqual([{ username: 't.novak' }]);
});

test("signing out removes the user's alarms, photos and calls", async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await waitForLineStatus(phone, 'registered');
  await dialNumber(phone, '4127');
  await phone.press('End call');
  await phone.getTab('Alarms').click();
  const { message } = await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(message).last().click();
  await takePhoto(phone);
  await expect.poll(() => listUserData(phone)).toEqual(['alarm', 'calls', 'timeline', 'photos']);
  await phone.press('Back');

  await openSetting(phone, 'Sign out');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listUserData(phone)).toEqual([]);
});

import { captureDialog, captureScreen, expect, SAMPLE_ALARMS, test } from '../support';
import { addAnsweredAlarm, addPastAlarm, SEARCH_LABEL } from '../support/history';
import { importAudioFile, openSetting } from '../support/settings';

test.use({ siteSections: { soundRules: [{ type: 'lift', sound: 'high' }] } });

test('history', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await phone.press('History');
  await expect(phone.getText('No past alarms')).toBeVisible();
  await captureScreen(phone, 'history-empty');
  await phone.press('Back');
  await addAnsweredAlarm(installation, phone);
  for (const [index, alarm] of Object.values(SAMPLE_ALARMS).entries()) {
    await addPastAlarm(installation, { ...alarm, priority: 3 }, Math.floor(index / 2));
  }
  // A restart removes the banners of these alarms.
  await phone.startApp();
  await phone.press('History');
  await phone.getField(SEARCH_LABEL).fill('oo');
  await expect(phone.getText('Yesterday')).toBeVisible();
  await captureScreen(phone, 'history');
  await phone.getRow('You · after').click();
  await captureScreen(phone, 'history-detail');
  await phone.press('Back');
  await phone.getTab('Dates…').click();
  await captureScreen(phone, 'history-dates');
  await phone.press('Show alarms');
  await phone.getField(SEARCH_LABEL).fill('Helipad');
  await expect(phone.getButton('Clear filters')).toBeVisible();
  await captureScreen(phone, 'history-no-match');
  await phone.press('Clear filters');
  await phone.setOffline(true);
  await captureScreen(phone, 'history-offline');
});

test('sounds', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await openSetting(phone, 'Alarm sounds');
  await phone.press('Add rule');
  await importAudioFile(phone, 'package.json');
  await phone.getText(/^This is not a WAV/).waitFor();
  await captureScreen(phone, 'sound-import-error');
  await importAudioFile(phone, 'assets/sounds/reminder.wav');
  await phone.page.getByRole('radio', { name: 'One level and priority' }).click();
  await captureScreen(phone, 'sound-rule', phone.getRow('Import audio file'));
  await phone.press('Save rule');
  await captureScreen(phone, 'sounds');
  await phone.getRow('Which sound plays?').click();
  await captureScreen(phone, 'sound-check');
});

test('display and account', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await openSetting(phone, 'About');
  await captureScreen(phone, 'about');
  await phone.press('Back');
  await openSetting(phone, 'Change PIN');
  await captureScreen(phone, 'change-pin');
  await phone.press('Change PIN');
  await captureScreen(phone, 'change-pin-errors');
  await phone.press('Back');

  await openSetting(phone, 'Language');
  await captureScreen(phone, 'language');
  await phone.page.getByRole('radio', { name: 'English', exact: true }).click();
  await openSetting(phone, 'Theme');
  await captureScreen(phone, 'theme');
  await phone.page.mouse.click(20, 20);

  await captureScreen(phone, 'settings-scrolled', phone.getRow('Sign out'));
  await captureDialog(phone, 'switch-user-confirmation', phone.getRow('Switch user'));
  await phone.getRow('Switch user').click();
  await phone.press('Continue');
  await captureScreen(phone, 'switch-user');
});

import { captureScreen, expect, ROUTINE_CALL, SAMPLE_ALARMS, test } from '../support';
import { addPastAlarm, importAudioFile, openSetting, SEARCH_LABEL } from '../support/history';

test.use({ siteSections: { soundRules: [{ type: 'lift', sound: 'high' }] } });

test('history and settings', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await captureScreen(phone, 'inbox-header');
  const { id, message } = await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(message).click();
  await phone.press('Acknowledge');
  await expect.poll(async () => (await installation.getAlarm(id)).responderCount).toBe(1);
  await installation.clearAlarm(id);
  await phone.press('Back');
  for (const [index, alarm] of Object.values(SAMPLE_ALARMS).entries()) {
    await addPastAlarm(installation, { ...alarm, priority: 3 }, Math.floor(index / 2));
  }
  // A restart removes the banners of these alarms.
  await phone.startApp();
  await phone.press('History');
  await phone.getField(SEARCH_LABEL).fill('oo');
  await expect(phone.getText('Yesterday')).toBeVisible();
  await captureScreen(phone, 'history');
  await phone.getTab('Dates…').click();
  await captureScreen(phone, 'history-dates');
  await phone.press('Show alarms');
  await phone.press('Back');

  await openSetting(phone, 'Alarm sounds');
  await phone.press('Add rule');
  await importAudioFile(phone, 'assets/sounds/reminder.wav');
  await phone.getTab('One level and priority').click();
  await captureScreen(phone, 'sound-rule');
  await phone.press('Save rule');
  await captureScreen(phone, 'sounds');
  await phone.getRow('Which sound plays?').click();
  await captureScreen(phone, 'sound-check');
  await phone.press('Back');
  await phone.press('Back');

  for (const title of ['About', 'Change PIN']) {
    await openSetting(phone, title);
    await captureScreen(phone, title.toLowerCase().replace(' ', '-'));
    await phone.press('Back');
  }
  await openSetting(phone, 'Theme');
  await captureScreen(phone, 'theme');
});

import { seedHospital } from '../../dev/seed/seedHospital';
import { captureDialog, captureScreen, expect, SAMPLE_ALARMS, test } from '../support';
import { createTask, openTask, SAMPLE_TASKS, takePhoto } from '../support/tasks';

test('task list and detail', async ({ installation, openPhone }) => {
  await seedHospital(installation);
  const phone = await openPhone('m.keller');
  await openTask(phone, SAMPLE_TASKS.fridge.title);
  await takePhoto(phone);
  await takePhoto(phone);
  await expect(phone.getText('Mia Keller added a photo')).toHaveCount(2);
  await captureScreen(phone, 'task-open');
  await phone.press('Photo 1 of 2');
  await captureScreen(phone, 'photo-viewer');
  await phone.press('Back');
  await phone.press('Back');
  await captureScreen(phone, 'task-list');

  await phone.getRow(SAMPLE_TASKS.fridge.title).click();
  await phone.press('Add photo');
  await captureScreen(phone, 'photo-sources-sheet');
  await phone.page.getByLabel('Close', { exact: true }).click({ position: { x: 10, y: 10 } });
  await captureDialog(phone, 'task-reject-dialog', phone.getButton('Reject').last());
  await phone.press('Accept');
  await captureScreen(phone, 'task-accepted');
  await phone.page.route('**/attachments', route =>
    route.fulfill({
      status: 415,
      headers: { 'access-control-allow-origin': '*' },
      json: { title: 'Unsupported Media Type', status: 415, code: 'notAnImage' },
    }),
  );
  await takePhoto(phone);
  await phone.press('Close negative');
  await captureScreen(phone, 'task-close-sheet-empty');
  await phone.press('Close task');
  await captureScreen(phone, 'task-close-sheet');
  await phone.getField('Closing comment').fill('The spare seal has the wrong size.');
  await phone.press('Close task');
  await captureScreen(phone, 'task-closed-upload-failed');
  await phone.press('Back');
  await phone.getTab(/^Closed/).click();
  await captureScreen(phone, 'task-list-closed');

  await phone.getTab(/^Alarms/).click();
  await phone.getRow(SAMPLE_ALARMS.emergency.message).click();
  await phone.getField('Comment').fill('Security is at reception. The visitor has left.');
  await captureScreen(phone, 'alarm-composer');
});

test('identification', async ({ installation, openPhone }) => {
  await createTask(installation, SAMPLE_TASKS.transport);
  const phone = await openPhone('m.keller');
  await phone.page.evaluate(() => window.klaxa.device.biometrics.setOutcome('match'));
  await openTask(phone, SAMPLE_TASKS.transport.title);
  await phone.setOffline(true);
  await phone.press('Accept');
  await captureScreen(phone, 'pin-empty');
  for (const pin of ['0001', '0002', '0003']) await phone.enterPin(pin);
  await captureScreen(phone, 'pin-locked');
  await phone.advanceClock(60_000);
  await phone.press('Use fingerprint or face');
  await expect(phone.getButton('Start')).toBeVisible();
  await captureScreen(phone, 'task-pending-sync');
});

test('launching and raising', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await phone.press('Raise alarm');
  await phone.press('Raise alarm');
  await captureScreen(phone, 'raise-alarm-errors');
  await phone.page.getByRole('radio', { name: 'Resuscitation' }).click();
  await phone.getField('Location').fill('Ward 3 · Room 104');
  await captureScreen(phone, 'raise-alarm');
  await captureDialog(phone, 'raise-alarm-confirmation', phone.getButton('Raise alarm').last());
  await phone.press('Back');

  await phone.getTab('Tasks').click();
  await captureScreen(phone, 'task-list-empty');
  await phone.press('New task');
  await captureScreen(phone, 'task-templates');
  await phone.getRow('Patient transport').click();
  await phone.getField('Location').fill('Ward 3 · Room 108');
  await phone.page.evaluate(() => window.klaxa.device.permissions.setStatus('camera', 'blocked'));
  await phone.press('Add photo');
  await phone.press('Take photo');
  await captureScreen(phone, 'camera-blocked');
  await phone.press('Open Settings');
  await phone.page.evaluate(() => window.klaxa.device.appLifecycle.setForeground(true));
  await captureScreen(phone, 'camera');
  await phone.press('Take photo');
  await captureScreen(phone, 'camera-review');
  await phone.press('Use photo');
  await captureScreen(phone, 'task-new');
  await phone.press('Back');
  await phone.setOffline(true);
  await captureScreen(phone, 'task-list-draft-offline');
});

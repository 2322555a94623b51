import { captureDialog, captureScreen, expect, ROUTINE_CALL } from '../support';
import { addSystem, openServers, test } from '../support/secondSystem';

test('servers', async ({ clinic, installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await openServers(phone);
  await captureScreen(phone, 'servers');
  await phone.getRow(installation.standby.url).click();
  await phone.getField('External address (optional)').fill(clinic.primary.url);
  await phone.press('Test connection');
  await expect(phone.getText(/Answers in/)).toBeVisible();
  await captureScreen(phone, 'server-editor');
  await captureDialog(phone, 'server-delete', phone.getRow('Delete server'));
  await phone.press('Back');
  await phone.press('Discard');

  await addSystem(phone, clinic);
  await phone.press('Add');
  await captureScreen(phone, 'servers-add');
  await phone.page.mouse.click(20, 20);
  await clinic.primary.stop();
  await installation.primary.kill();
  await installation.primary.start();
  await expect(phone.getText(/Back to the primary in 0:5/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(phone, 'servers-failover');
  await phone.press('Back');
  await installation.raiseAlarm(ROUTINE_CALL);
  await expect(phone.page.getByRole('alert')).toBeInViewport();
  await expect(phone.page.getByRole('alert')).not.toBeInViewport();
  await captureScreen(phone, 'inbox-one-system-down');

  clinic.isLicenceValid = false;
  await clinic.primary.start();
  await expect(phone.getText('Signed out of Lakeside Clinic')).toBeVisible({ timeout: 30_000 });
  await phone.setOffline(true);
  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.press('Acknowledge');
  await phone.press('Back');
  await captureScreen(phone, 'inbox-offline-and-signed-out');
  await openServers(phone);
  await captureScreen(phone, 'servers-offline');
  await captureScreen(phone, 'servers-pending', phone.getText('Connection log'));
  await captureDialog(phone, 'servers-sign-out', phone.getRow('Signed in as'));
});

test('two systems', async ({ clinic, openPhone }) => {
  const phone = await openPhone('m.keller');
  await openServers(phone);
  await addSystem(phone, clinic);
  await phone.press('Back');
  await phone.press('History');
  await captureScreen(phone, 'history-two-systems');
  await phone.press('Back');
  await phone.getTab('Settings').click();
  await captureScreen(phone, 'settings-two-systems');
  await phone.getTab('Alarms').click();
  await phone.press('On duty');
  await captureScreen(phone, 'duty-two-systems');
});

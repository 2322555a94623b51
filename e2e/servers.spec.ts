import { createFakeClock } from '../dev/fakes/clock';
import { CELLULAR_STATE } from '../dev/fakes/phone';
import type { Installation } from '../dev/installation';
import { FaultProxy } from '../test/link/FaultProxy';
import type { StandInSystem } from '../test/stand-in/StandInSystem';
import { expect, ROUTINE_CALL, type Phone } from './support';
import { addSystem, openServers, test } from './support/secondSystem';

async function addSystemFromInbox(phone: Phone, system: StandInSystem) {
  await openServers(phone);
  await addSystem(phone, system);
  await phone.press('Back');
}

/** Deletes the standby, and enters `address` in the form that adds one. */
async function replaceStandbyAddress(installation: Installation, phone: Phone, address: string) {
  await openServers(phone);
  await phone.getRow(installation.standby.url).click();
  await phone.press('Delete server');
  await phone.press('Delete');
  await expect(phone.getRow(installation.standby.url)).toHaveCount(0);
  await phone.press('Add');
  await phone.getRow('A standby server').click();
  await phone.getField('On-site address').fill(address);
}

/** Acknowledges an alarm offline, and opens Servers from the notice of the pending action. */
async function openServersWithPendingAction(installation: Installation, phone: Phone) {
  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.setOffline(true);
  await phone.press('Acknowledge');
  await phone.getRow('1 action waiting').click();
}

test('Servers shows the failover and counts down to the primary', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await openServers(phone);
  await expect(phone.getRow(installation.primary.url)).toContainText(
    /IN USE.*Connected · \d+\sms/s,
  );

  await installation.primary.kill();
  await expect(phone.getRow(installation.standby.url)).toContainText('IN USE');
  await expect(phone.getRow(installation.primary.url)).toContainText('Down · last seen');
  await installation.primary.start();

  await expect(phone.getText(/Back to the primary in 0:5\d/)).toBeVisible({ timeout: 30_000 });
  await expect(phone.getText('Now on the standby')).toBeVisible();
});

test('an alarm that a dead Wi-Fi missed arrives over the external address', async ({
  installation,
  openPhone,
}) => {
  const onSiteProxy = await FaultProxy.start(installation.primary.url, createFakeClock());
  try {
    const externalUrl = installation.primary.url;
    await installation.applySite({
      servers: [{ name: 'Primary', role: 'primary', url: onSiteProxy.url, externalUrl }],
    });
    const phone = await openPhone('m.keller');
    onSiteProxy.setFault('blackHole');
    await installation.raiseAlarm(ROUTINE_CALL);

    await phone.page.evaluate(state => window.klaxa.device.network.setState(state), CELLULAR_STATE);

    await expect(phone.getRow(ROUTINE_CALL.message)).toHaveCount(1);
    await openServers(phone);
    await expect(phone.getRow(externalUrl)).toContainText('Connected');
    await expect(phone.getText('Wi-Fi → Mobile data')).toBeVisible();
  } finally {
    await onSiteProxy.stop();
  }
});

test("an alarm's row names its system when there are two", async ({ clinic, openPhone }) => {
  const phone = await openPhone('m.keller');
  await addSystemFromInbox(phone, clinic);

  clinic.raiseAlarm({ priority: 3, message: 'Door left open' });

  await expect(phone.getRow('Door left open')).toContainText('Lakeside Clinic');
});

test('the banner names a second system that is down, and the first keeps working', async ({
  clinic,
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await addSystemFromInbox(phone, clinic);

  await clinic.primary.stop();
  await installation.raiseAlarm(ROUTINE_CALL);

  await expect(phone.getText("Lakeside Clinic: alarms can't arrive")).toBeVisible();
  await expect(phone.getRow(ROUTINE_CALL.message)).toBeVisible();
});

test('a deleted standby can be added again', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await replaceStandbyAddress(installation, phone, ` ${new URL(installation.standby.url).host}/ `);

  await phone.press('Test connection');
  await expect(phone.getText(/Answers in \d+ ms/)).toBeVisible();
  await phone.press('Save');

  await expect(phone.getRow(installation.standby.url)).toContainText('Connected');
});

test('a standby from another system is refused', async ({ clinic, installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await replaceStandbyAddress(installation, phone, clinic.primary.url);

  await phone.press('Save');

  await expect(phone.getText('This server belongs to another system')).toBeVisible();
});

test('Back asks before it discards an unsaved address', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await replaceStandbyAddress(installation, phone, installation.standby.url);

  await phone.press('Back');

  await expect(phone.getText('Discard your changes?')).toBeVisible();
  await phone.press('Cancel');
  await expect(phone.getField('On-site address')).toHaveValue(installation.standby.url);
});

test('Servers lists a pending action', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');

  await openServersWithPendingAction(installation, phone);

  await expect(phone.getText(`Acknowledge · ${ROUTINE_CALL.message}`)).toBeVisible();
});

test('signing out warns that a pending action will be lost', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await openServersWithPendingAction(installation, phone);

  await phone.getRow('Sign out and remove').click();

  await expect(phone.getText('1 action that is not sent yet will be lost.')).toBeVisible();
  await phone.press('Sign out');
  await expect(phone.getField('Server address')).toBeVisible();
});

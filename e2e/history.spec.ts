import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { expect, ROUTINE_CALL, test } from './support';
import { addPastAlarm, SEARCH_LABEL } from './support/history';

test('History filters by text, type and date, also offline after a restart', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await addPastAlarm(installation, { message: 'Kühlraum zu warm', type: 'bms' }, 10);
  await addPastAlarm(installation, { message: 'Lift stopped', type: 'lift' });
  const [coldRoomRow, liftRow] = [phone.getRow('raum zu warm'), phone.getRow('Lift stopped')];
  await phone.press('History');
  await expect(liftRow).toContainText('Not answered');

  await phone.getTab('Dates…').click();
  for (const end of ['From', 'To']) {
    await phone.page.getByRole('dialog').getByRole('button', { name: end }).click();
    await phone.page.locator('[type=date]').fill(format(subDays(Date.now(), 10), 'yyyy-MM-dd'));
  }
  await phone.press('Show alarms');
  await expect(liftRow).toBeHidden();
  await expect(coldRoomRow).toBeVisible();
  await phone.getTab('Fire').click();
  await phone.press('Clear filters');
  await expect(liftRow).toBeVisible();

  await phone.startApp();
  await phone.setOffline(true);
  await phone.press('History');
  await expect(phone.getText('Offline: recent alarms only')).toBeVisible();
  await phone.getField(SEARCH_LABEL).fill('KUHL');
  await expect(coldRoomRow.getByText('Kühl', { exact: true })).toBeVisible();
  await expect(liftRow).toBeHidden();
});

test('History loads older pages while the user scrolls', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await addPastAlarm(installation, { message: 'Oldest alarm' }, 1);
  // One at a time, because each opens a database connection and PostgreSQL allows 100.
  for (let index = 0; index < 52; index++) await addPastAlarm(installation, { priority: 5 });
  await phone.press('History');
  await phone.getRow('Not answered').first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.getRow('Oldest alarm')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a past alarm names its responder, shares its timeline and stays open on rotation', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const { id, message } = await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(message).click();
  await phone.press('Acknowledge');
  await expect.poll(async () => (await installation.getAlarm(id)).responderCount).toBe(1);
  await installation.clearAlarm(id);
  await phone.press('Back');
  await phone.press('History');
  await phone.getRow('You · after').click();
  await phone.press('Share timeline');

  const [report] = await phone.page.evaluate(() => window.klaxa.device.sharedTexts);
  expect(report).toContain(`${message}\n${ROUTINE_CALL.location}`);
  expect(report).toMatch(/^\[\d\d:\d\d:\d\d\] .*Mia Keller/m);

  await phone.page.setViewportSize({ width: 960, height: 600 });
  await expect(phone.getField(SEARCH_LABEL)).toBeVisible();
  await expect(phone.getButton('Share timeline')).toBeVisible();
  await phone.page.setViewportSize({ width: 600, height: 960 });
  await expect(phone.getField(SEARCH_LABEL)).toBeHidden();
  await expect(phone.getButton('Share timeline')).toBeVisible();
  await phone.press('Back');
  await expect(phone.getField(SEARCH_LABEL)).toBeVisible();
});

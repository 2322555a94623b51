import type { Installation } from '../dev/installation';
import { expect, ROUTINE_CALL, test, type Phone } from './support';
import { addAnsweredAlarm, addPastAlarm, SEARCH_LABEL } from './support/history';

/** Opens History with an old cold room alarm and a lift alarm of today. */
async function openHistoryWithTwoAlarms(installation: Installation, phone: Phone) {
  await addPastAlarm(installation, { message: 'Kühlraum zu warm', type: 'bms' }, 10);
  await addPastAlarm(installation, { message: 'Lift stopped', type: 'lift' });
  const [coldRoomRow, liftRow] = [phone.getRow('raum zu warm'), phone.getRow('Lift stopped')];
  await phone.press('History');
  await expect(liftRow).toContainText('Not answered');
  return { coldRoomRow, liftRow };
}

async function filterByDayOfOldestAlarm(installation: Installation, phone: Phone) {
  const [{ created_at }] = await installation.query(
    'SELECT min(created_at) AS created_at FROM alarms',
  );
  // The browser's time zone differs from this process's. Swedish dates have the form yyyy-MM-dd.
  const day = await phone.page.evaluate(date => date.toLocaleDateString('sv'), created_at);
  await phone.getTab('Dates…').click();
  for (const end of ['From', 'To']) {
    await phone.page.getByRole('dialog').getByRole('button', { name: end }).click();
    await phone.page.locator('[type=date]').fill(day);
  }
  await phone.press('Show alarms');
}

function listStoredClearedAlarms({ page }: Phone) {
  return page.evaluate(() =>
    window.klaxa.device.database.query('SELECT id FROM alarms WHERE cleared_at IS NOT NULL'),
  );
}

async function openHistoryWithAnsweredAlarm(installation: Installation, phone: Phone) {
  await addAnsweredAlarm(installation, phone);
  await phone.press('History');
}

test('History filters by date', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const { coldRoomRow, liftRow } = await openHistoryWithTwoAlarms(installation, phone);

  await filterByDayOfOldestAlarm(installation, phone);

  await expect(liftRow).toBeHidden();
  await expect(coldRoomRow).toBeVisible();
});

test('Clear filters resets the type and the dates', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const { liftRow } = await openHistoryWithTwoAlarms(installation, phone);
  await filterByDayOfOldestAlarm(installation, phone);
  await phone.getTab('Fire').click();

  await phone.press('Clear filters');

  await expect(liftRow).toBeVisible();
});

test('History searches the stored alarms offline after a restart', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const { coldRoomRow, liftRow } = await openHistoryWithTwoAlarms(installation, phone);
  await expect.poll(() => listStoredClearedAlarms(phone)).toHaveLength(2);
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

test('Try again loads a History that failed with no stored alarm', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const isHistoryUrl = (url: URL) => url.pathname === '/alarms';
  // The app is closed, so that it does not receive and store the alarm.
  await phone.closeApp();
  await addPastAlarm(installation, { message: 'Lift stopped' });
  await phone.page.route(isHistoryUrl, route => route.abort());
  await phone.startApp();
  await phone.waitUntilOnline();
  await phone.press('History');
  await expect(phone.getText('History could not be loaded')).toBeVisible();
  await phone.page.unrouteAll();

  await phone.press('Try again');

  await expect(phone.getRow('Lift stopped')).toBeVisible();
});

test("a past alarm's row names its responder", async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');

  await openHistoryWithAnsweredAlarm(installation, phone);

  await expect(phone.getRow('You · after')).toContainText(ROUTINE_CALL.message);
});

test("Share timeline shares a past alarm's report", async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await openHistoryWithAnsweredAlarm(installation, phone);
  await phone.getRow('You · after').click();

  await phone.press('Share timeline');

  const [report] = await phone.page.evaluate(() => window.klaxa.device.sharedTexts);
  expect(report).toContain(`${ROUTINE_CALL.message}\n${ROUTINE_CALL.location}`);
  expect(report).toMatch(/^\[\d\d:\d\d:\d\d\] .*Mia Keller/m);
});

test('a past alarm stays open through a rotation and back', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await addPastAlarm(installation, {});
  await phone.press('History');
  await phone.getRow('Not answered').click();
  await expect(phone.getButton('Share timeline')).toBeVisible();

  await phone.page.setViewportSize({ width: 960, height: 600 });
  await expect(phone.getField(SEARCH_LABEL)).toBeVisible();
  await expect(phone.getButton('Share timeline')).toBeVisible();

  await phone.page.setViewportSize({ width: 600, height: 960 });
  await expect(phone.getField(SEARCH_LABEL)).toBeHidden();
  await expect(phone.getButton('Share timeline')).toBeVisible();
  await phone.press('Back');
  await expect(phone.getField(SEARCH_LABEL)).toBeVisible();
});

import { expect, ROUTINE_CALL, test, type Phone } from './support';
import { openSetting } from './support/settings';
import { startMonitoring } from './support/loneWorker';
import { createTask, SAMPLE_TASKS } from './support/tasks';

async function chooseLanguage(phone: Phone, languageName: string) {
  await openSetting(phone, 'Language');
  await phone.page.getByRole('radio', { name: languageName, exact: true }).click();
}

function listNotificationTitles({ page }: Phone) {
  return page.evaluate(() =>
    [...window.klaxa.device.notifications.posted.values()].map(({ title }) => title),
  );
}

function setForeground({ page }: Phone, isInForeground: boolean) {
  return page.evaluate(
    value => window.klaxa.device.appLifecycle.setForeground(value),
    isInForeground,
  );
}

test('acceptance check 11: all labels change to Japanese without a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.getTab('Tasks').click();
  await expect(phone.getText('No tasks')).toBeVisible();

  await chooseLanguage(phone, '日本語');

  await expect(phone.getRow('言語')).toContainText('日本語');
  const labelsByTab = {
    タスク: 'タスクなし',
    電話: '電話帳',
    安全: 'ひとりで作業しますか？',
    設定: 'アラーム音',
    アラーム: '発生中のアラームなし',
  };
  for (const [tab, label] of Object.entries(labelsByTab)) {
    await phone.getTab(tab).click();
    await expect(phone.getText(label).first()).toBeVisible();
  }
  await expect(phone.getText(/^(Alarms|Tasks|Call|Safety|Settings|On duty)$/)).toHaveCount(0);
});

test('Sign-in changes its language, and keeps it across a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.press('English');
  await phone.page.getByRole('radio', { name: 'Português', exact: true }).click();
  await expect(phone.getButton('Iniciar sessão')).toBeVisible();

  await phone.startApp();

  await expect(phone.getButton('Iniciar sessão')).toBeVisible();
});

test('posted alarm and task notifications and speech follow the language', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await setForeground(phone, false);
  await installation.raiseAlarm(ROUTINE_CALL);
  await createTask(installation, SAMPLE_TASKS.transport);
  await expect.poll(() => listNotificationTitles(phone)).toHaveLength(2);
  await setForeground(phone, true);

  await chooseLanguage(phone, 'Deutsch');

  await expect
    .poll(async () => (await listNotificationTitles(phone)).sort())
    .toEqual([expect.stringContaining('Neuer Auftrag'), 'Patientenruf · Priorität 3']);
  await expect
    .poll(() => phone.page.evaluate(() => window.klaxa.device.alarmPlayer.spokenTexts.at(-1)))
    .toMatch(/^Patientenruf/);
});

test('the lone worker notification follows the language', async ({ openPhone }) => {
  const phone = await openPhone('j.weber');
  await startMonitoring(phone);

  await chooseLanguage(phone, 'Русский');

  await expect
    .poll(() => listNotificationTitles(phone))
    .toEqual([expect.stringMatching(/^Работа в одиночку: отметьтесь до/)]);
});

import { getTestLogin } from '../dev/installation';
import { startMailListener } from '../dev/installation/mailListener';
import { expect, ROUTINE_CALL, test as base, type Phone } from './support';
import { createTask, getTask, openTask, SAMPLE_TASKS, takePhoto } from './support/tasks';

const test = base.extend<{ mails: string[] }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  mails: ({}, provide) => provide([]),
  serverEnvironment: async ({ mails }, provide) => {
    const listener = await startMailListener(message => mails.push(message));
    await provide(listener.environment);
    await listener.stop();
  },
});

async function acceptTask(phone: Phone, title: string) {
  await openTask(phone, title);
  await phone.press('Accept');
  await phone.getButton('Start').waitFor();
  await phone.press('Back');
}

test('acceptance check 12: a new account shows "No tasks"', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');

  await phone.getTab('Tasks').click();

  await expect(phone.getText('No tasks')).toBeVisible();
});

test('acceptance check 6: three wrong PINs lock the input for 60 s', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const task = await createTask(installation, SAMPLE_TASKS.transport);
  await openTask(phone, task.title);

  await phone.press('Accept');
  for (const pin of ['0001', '0002', '0003']) await phone.enterPin(pin);

  await expect(phone.getText(/^Locked. Try again in (1:00|0:5\d)/)).toBeVisible();
  await expect(phone.getButton('1')).toBeDisabled();
  expect((await getTask(installation, task.id)).state).toBe('open');

  await phone.advanceClock(60_000);
  await phone.enterPin(getTestLogin('m.keller').pin);
  await expect.poll(async () => (await getTask(installation, task.id)).state).toBe('accepted');
});

test('acceptance check 7: suspend, continue and close negative notifies the manager', async ({
  installation,
  openPhone,
  mails,
}) => {
  const phone = await openPhone('m.keller');
  const task = await createTask(installation, SAMPLE_TASKS.fridge);
  await openTask(phone, task.title);

  for (const label of ['Accept', 'Suspend', 'Continue', 'Close negative', 'Close task']) {
    await phone.press(label);
  }
  await expect(phone.getText('Write a comment to close the task.')).toBeVisible();
  await phone.getField('Closing comment').fill('No spare seal in stock');
  await phone.page.getByRole('switch', { name: 'Notify manager' }).click();
  await phone.press('Close task');

  await expect(phone.getText('Manager notified by e-mail')).toBeVisible();
  await expect(phone.getField('Comment')).toBeHidden();
  await phone.press('Back');
  await phone.getTab('Closed 1').click();
  await expect(phone.getRow(task.title)).toContainText('Closed negative');
  expect(await getTask(installation, task.id)).toMatchObject({
    state: 'closedNegative',
    notifyManager: true,
  });
  await expect.poll(() => mails).toHaveLength(1);
  expect(mails[0]).toContain('To: general.manager@st-anna.example');
  expect(mails[0]).toContain('Comment: No spare seal in stock');
});

test('Accept on a notification opens PIN Verify', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await createTask(installation, SAMPLE_TASKS.transport);
  const idHandle = await phone.page.waitForFunction(() =>
    [...window.klaxa.device.notifications.posted.keys()].find(id => id.startsWith('task:')),
  );

  await idHandle.evaluate(
    id => void window.klaxa.device.notifications.press(`${id}`, 'task.accept'),
  );
  await phone.enterPin(getTestLogin('m.keller').pin);

  await expect(phone.getText('Mia Keller accepted')).toBeVisible();
});

test('going off duty releases a held task', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const task = await createTask(installation, SAMPLE_TASKS.fridge);
  await acceptTask(phone, task.title);
  await phone.getTab('Alarms').click();

  await phone.press('On duty');
  await phone.page.getByRole('switch').click();
  await phone.press('Go off duty');
  await phone.press('Release');

  await expect
    .poll(() => getTask(installation, task.id))
    .toMatchObject({ state: 'open', offerRound: 2 });
});

test('signing out releases all held tasks before the session ends', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  for (const sample of [SAMPLE_TASKS.fridge, SAMPLE_TASKS.linen]) {
    await acceptTask(phone, (await createTask(installation, sample)).title);
  }

  await phone.getTab(/^Settings/).click();
  await phone.getRow('Sign out').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await phone.press('Release');

  await expect(phone.getButton('Sign in')).toBeVisible();
  const expectedRow = { state: 'open', offer_round: 2 };
  expect(await installation.query('SELECT state, offer_round FROM tasks')).toEqual([
    expectedRow,
    expectedRow,
  ]);
});

test('a whole task with photos is done offline and arrives after a restart', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.getButton('Raise alarm').waitFor();
  await phone.setOffline(true);
  await phone.getTab('Tasks').click();
  await phone.press('New task');
  await phone.getRow('Prepare room').click();
  await phone.getField('Location').fill('Room 61');
  await phone.getField('Note').fill('Isolation room');
  await takePhoto(phone);
  await phone.press('Launch task');
  await phone.getRow('Room 61').click();
  await phone.press('Accept');
  await takePhoto(phone);
  await phone.press('Close positive');
  await phone.getField('Closing comment').fill('Ready');
  await phone.press('Close task');
  await expect(phone.getText('Mia Keller closed positive: Ready · pending sync')).toBeVisible();
  await expect(phone.getButton('Photo 2 of 2, Waiting')).toBeVisible();

  await phone.startApp();
  await phone.setOffline(false);

  await expect
    .poll(() => installation.query('SELECT state, location, photo_count FROM tasks'))
    .toEqual([{ state: 'closedPositive', location: 'Room 61', photo_count: 2 }]);
});

test('an offline accepter is told who has the task and keeps their text', async ({
  installation,
  openPhone,
  connectColleague,
}) => {
  const [phone, ben] = await Promise.all([openPhone('m.keller'), connectColleague('b.okafor')]);
  const task = await createTask(installation, SAMPLE_TASKS.fridge);
  await openTask(phone, task.title);
  await phone.setOffline(true);
  await phone.press('Accept');
  await phone.press('Close positive');
  await phone.getField('Closing comment').fill('Seal replaced');
  await phone.press('Close task');
  await ben.sendAction({ type: 'task.transition', taskId: task.id, state: 'accepted' });

  await phone.setOffline(false);

  const dialog = phone.page.getByRole('alertdialog', { name: 'Ben Okafor has this task' });
  await dialog.getByRole('button').click();
  await expect(phone.getField('Comment')).toHaveValue('Seal replaced');
});

test("a task that is launched from an alarm is linked to it on a colleague's phone", async ({
  installation,
  openPhone,
}) => {
  const mia = await openPhone('m.keller');
  const ben = await openPhone('b.okafor');
  const { message } = await installation.raiseAlarm(ROUTINE_CALL);
  for (const phone of [ben, mia]) await phone.getRow(message).click();

  await mia.press('Launch a task');
  await mia.getRow('Prepare room').click();
  await mia.press('Launch task');

  await ben.getRow('Prepare room').last().click();
  await expect(ben.getRow('Linked alarm')).toContainText(message);
});

test('a sheet that is closed before it slides in leaves the screen', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await phone.getTab('Tasks').click();
  // Chooses the first template as soon as it is in the DOM, which precedes the sheet's layout.
  await phone.page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const row = document.querySelector<HTMLElement>('[role=dialog] [role=button]');
      if (!row) return;
      observer.disconnect();
      row.click();
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });

  await phone.press('New task');

  await expect(phone.getButton('Launch task')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

import sharp from 'sharp';
import { getTestLogin } from '../dev/installation';
import { startMailListener } from '../dev/installation/mailListener';
import { expect, ROUTINE_CALL, test as base } from './support';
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

test('Accept on a notification opens PIN Verify, and going off duty releases the task', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const task = await createTask(installation, SAMPLE_TASKS.transport);
  const idHandle = await phone.page.waitForFunction(() =>
    [...window.klaxa.device.notifications.posted.keys()].find(id => id.startsWith('task:')),
  );

  await idHandle.evaluate(
    id => void window.klaxa.device.notifications.press(`${id}`, 'task.accept'),
  );
  await phone.enterPin(getTestLogin('m.keller').pin);
  await expect(phone.getText('Mia Keller accepted')).toBeVisible();

  await phone.press('Back');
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
    await openTask(phone, (await createTask(installation, sample)).title);
    await phone.press('Accept');
    await phone.getButton('Start').waitFor();
    await phone.press('Back');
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

test("a colleague sees an alarm's comment, photo and task live", async ({
  installation,
  openPhone,
}) => {
  const mia = await openPhone('m.keller');
  const ben = await openPhone('b.okafor');
  const { message } = await installation.raiseAlarm(ROUTINE_CALL);
  await ben.getRow(message).click();
  await mia.getRow(message).click();

  await mia.getField('Comment').fill('Fall risk, go in twos');
  await mia.press('Back');
  await mia.getRow(message).click();
  await mia.press('Send comment');
  await takePhoto(mia);
  await takePhoto(mia);
  await mia.press('Launch a task');
  await mia.getRow('Prepare room').click();
  await mia.press('Launch task');

  await expect(ben.getText('Mia Keller Fall risk, go in twos')).toBeVisible();
  await ben.press('Photo 1 of 2');
  const photo = ben.page.locator('img[alt="Photo 1 of 2"]');
  await expect(photo).toHaveJSProperty('naturalHeight', 1600);
  await ben.page.mouse.move(300, 400);
  await ben.page.mouse.down();
  await ben.page.mouse.move(100, 400, { steps: 8 });
  await ben.page.mouse.up();
  await expect(ben.getText('Photo 2 of 2')).toBeVisible();
  await ben.press('Back');
  await ben.getRow('Prepare room').click();
  await expect(ben.getRow('Linked alarm')).toContainText(message);
});

test('a library photo is uploaded after a cut connection, and zooms with a pinch', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const { page } = phone;
  const task = await createTask(installation, SAMPLE_TASKS.fridge);
  await openTask(phone, task.title);
  // The server stores the first attempt, but its response never reaches the phone.
  await page.route('**/attachments', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const repeatResponse = page.waitForResponse('**/attachments');
  const fileChooser = page.waitForEvent('filechooser');
  const buffer = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();

  await phone.press('Add photo');
  await phone.press('Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

  expect((await repeatResponse).status()).toBe(200);
  expect((await getTask(installation, task.id)).photoCount).toBe(1);
  await phone.press('Photo 1 of 1');
  const photo = page.locator('img[alt="Photo 1 of 1"]');
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  const session = await page.context().newCDPSession(page);
  for (const offset of [20, 30, 40, 60, 80, 100, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((dx, id) => ({ id, x: 195 + dx, y: 400 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
});

test('a permitted user raises an alarm after a confirmation, offline too', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('s.lindqvist');
  await phone.press('Raise alarm');
  await phone.setOffline(true);
  await phone.page.getByRole('radio', { name: 'Resuscitation' }).click();
  await phone.getField('Location').fill('Room 104');
  await phone.press('Raise alarm');
  await expect(phone.getText('nobody is alerted until the phone reconnects')).toBeVisible();
  await phone.press('Raise now');
  await expect(phone.getText('Your alarm for Room 104 is not sent yet')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('Alarm raised')).toBeVisible();
  expect(await installation.query('SELECT type, location, source FROM alarms')).toEqual([
    { type: 'emergency', location: 'Room 104', source: 'Sara Lindqvist' },
  ]);
});

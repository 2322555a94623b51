import { expect, ROUTINE_CALL, SAMPLE_ALARMS, test } from './support';

const { it: itAlarm, other: information } = SAMPLE_ALARMS;

test('the inbox lists the most urgent alarm first', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');

  for (const alarm of [itAlarm, ROUTINE_CALL, information]) await installation.raiseAlarm(alarm);

  await expect(phone.getRow(information.message)).toBeVisible();
  const getTop = async ({ message }) => (await phone.getRow(message).boundingBox()).y;
  await expect
    .poll(async () => {
      const tops = await Promise.all([ROUTINE_CALL, itAlarm, information].map(getTop));
      return tops[0] < tops[1] && tops[1] < tops[2];
    })
    .toBe(true);
});

test('the type filter says that it hides an unanswered alarm', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  for (const alarm of [itAlarm, ROUTINE_CALL]) await installation.raiseAlarm(alarm);

  await phone.getTab('IT 1').click();

  await expect(phone.getRow(ROUTINE_CALL.message)).toBeHidden();
  await expect(phone.getText('The filter hides 1 unanswered alarm')).toBeVisible();
});

test('a pressed row stays in position when a more urgent alarm arrives', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(itAlarm);
  const row = phone.getRow(itAlarm.message);
  await row.hover();
  const expectedBox = await row.boundingBox();
  const getRowColor = () => row.evaluate(element => getComputedStyle(element).backgroundColor);
  const idleColor = await getRowColor();
  await phone.page.mouse.down();
  await expect.poll(getRowColor).not.toBe(idleColor);

  await installation.raiseAlarm(ROUTINE_CALL);
  await expect(phone.getTab('Alarms')).toContainText('2');

  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('a cleared alarm leaves the inbox', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const alarm = await installation.raiseAlarm(ROUTINE_CALL);
  await expect(phone.getRow(alarm.message)).toBeVisible();

  await installation.clearAlarm(alarm.id);

  await expect(phone.getText('No active alarms')).toBeVisible();
});

test('coming on duty adds the alarms raised while off duty', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.press('On duty');
  await phone.page.getByRole('switch').click();
  await phone.press('Go off duty');
  await expect
    .poll(() => installation.query("SELECT FROM users WHERE username = 'm.keller' AND is_on_duty"))
    .toEqual([]);
  const alarm = await installation.raiseAlarm(ROUTINE_CALL);
  expect(alarm.recipientCount).toBe(0);

  await phone.getRow('Tap to go on duty').click();

  await expect(phone.getRow(alarm.message)).toBeVisible();
});

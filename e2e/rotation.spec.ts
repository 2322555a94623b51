import { expect, ROUTINE_CALL, test, type Phone } from './support';
import { openCallSection } from './support/calls';
import { createTask, openTask, SAMPLE_TASKS } from './support/tasks';

const REASON = 'With another patient';

const rotateToLandscape = ({ page }: Phone) => page.setViewportSize({ width: 1133, height: 744 });
const rotateToPortrait = ({ page }: Phone) => page.setViewportSize({ width: 744, height: 1133 });

test('a reject reason stays in its open sheet through a rotation and back', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.press('Reject');
  await phone.getField('Reason (optional)').fill(REASON);

  await rotateToLandscape(phone);
  await expect(phone.getTab('Tasks')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(1);
  await expect(phone.getField('Reason (optional)')).toHaveValue(REASON);

  await rotateToPortrait(phone);
  await expect(phone.getButton('Back')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(1);
  await expect(phone.getField('Reason (optional)')).toHaveValue(REASON);
});

test('a reject reason does not carry over to the next alarm in the side pane', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const otherCall = { ...ROUTINE_CALL, message: 'Needs a blanket', location: 'Ward 3 · Room 110' };
  await rotateToLandscape(phone);
  for (const alarm of [ROUTINE_CALL, otherCall]) await installation.raiseAlarm(alarm);
  await phone.getRow(ROUTINE_CALL.message).click();
  await phone.press('Reject');
  await phone.getField('Reason (optional)').fill(REASON);
  await phone.press('Cancel');

  await phone.getRow(otherCall.message).click();
  await phone.press('Reject');

  await expect(phone.getField('Reason (optional)')).toHaveValue('');
});

test("a task's closing sheet keeps its comment through a rotation", async ({
  installation,
  openPhone,
}) => {
  await createTask(installation, SAMPLE_TASKS.fridge);
  const phone = await openPhone('m.keller');
  await openTask(phone, SAMPLE_TASKS.fridge.title);
  await phone.press('Accept');
  await phone.press('Close negative');
  await phone.getField('Closing comment').fill('Wrong size');

  await rotateToLandscape(phone);

  await expect(phone.getTab('Call')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(1);
  await expect(phone.getField('Closing comment')).toHaveValue('Wrong size');
});

test("the keypad's digits move to the side pane on a rotation", async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await openCallSection(phone, 'Keypad');
  for (const digit of '412') await phone.press(digit);

  await rotateToLandscape(phone);

  await expect(phone.getField('Name, number or room')).toBeVisible();
  await expect(phone.getField('Phone number')).toHaveValue('412');
});

import { expect, ROUTINE_CALL, test } from './support';

const { message } = ROUTINE_CALL;
const COMMENT = 'Fall risk, go in twos';

test('an unsent comment is kept when the alarm is closed', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(message).click();
  await phone.getField('Comment').fill(COMMENT);

  await phone.press('Back');
  await phone.getRow(message).click();

  await expect(phone.getField('Comment')).toHaveValue(COMMENT);
});

test("a colleague sees an alarm's comment live", async ({ installation, openPhone }) => {
  const mia = await openPhone('m.keller');
  const ben = await openPhone('b.okafor');
  await installation.raiseAlarm(ROUTINE_CALL);
  for (const phone of [ben, mia]) await phone.getRow(message).click();

  await mia.getField('Comment').fill(COMMENT);
  await mia.press('Send comment');

  await expect(ben.getText(`Mia Keller ${COMMENT}`)).toBeVisible();
});

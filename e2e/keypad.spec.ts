import { expect, test, type Phone } from './support';
import { dialNumber, expectCallStatus, openCallSection, waitForLineStatus } from './support/calls';

const LONG_PRESS = { delay: 1000 };

async function typeOnKeypad(phone: Phone, digits: string) {
  await openCallSection(phone, 'Keypad');
  for (const digit of digits) await phone.press(digit);
}

test('Delete digit removes the last digit', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await typeOnKeypad(phone, '4128');

  await phone.press('Delete digit');
  await phone.press('7');

  await expect(phone.getText('Internal call · 4127')).toBeVisible();
});

test('a long press on Delete digit clears the number', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await typeOnKeypad(phone, '4127');

  await phone.getButton('Delete digit').click(LONG_PRESS);

  await expect(phone.getField('Phone number')).toHaveValue('');
});

test('a long press on 0 enters +', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await openCallSection(phone, 'Keypad');

  await phone.getButton('0').click(LONG_PRESS);

  await expect(phone.getField('Phone number')).toHaveValue('+');
});

test('the keypad lists the contact that matches the digits', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');

  await typeOnKeypad(phone, '4127');

  await expect(phone.getButton('Call Ana Costa')).toBeVisible();
});

test('Paste replaces the input with the normalised number', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await typeOnKeypad(phone, '4');
  await phone.page.evaluate(
    () => (window.klaxa.device.clipboard.text = '\u202a+49 (0)30 23125-486\u202c'),
  );

  await phone.press('Paste');

  await expect(phone.getText('External call · +49 30 23125486')).toBeVisible();
});

test('Redial enters the number of the last call', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await waitForLineStatus(phone, 'registered');
  await dialNumber(phone, '+493023125486');
  await expectCallStatus(phone, 'Busy');
  await phone.press('Close');

  await phone.press('Redial');

  await expect(phone.getField('Phone number')).toHaveValue('+493023125486');
});

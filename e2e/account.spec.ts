import { getTestLogin } from '../dev/installation';
import { expect, getLastSound, ROUTINE_CALL, test, type Phone } from './support';
import { dialNumber, waitForLineStatus } from './support/calls';
import { openSetting } from './support/settings';
import { takePhoto } from './support/tasks';

const CURRENT_PIN = getTestLogin('m.keller').pin;
const WRONG_PIN = '000000';
const NEW_PIN = '908172';

/** The files and the database rows that belong to a user. */
function listUserData({ page }: Phone) {
  return page.evaluate(async () => {
    const { database, files, fileCache } = window.klaxa.device;
    const rows = await database.query(
      `SELECT 'alarm' AS kind FROM alarms UNION SELECT 'timeline' FROM timelines
       UNION SELECT 'calls' FROM stored_values WHERE key LIKE 'callHistory%'`,
    );
    const paths = [...(await files.listPaths()), ...(await fileCache.listPaths())];
    return [...new Set([...rows.map(row => row.kind), ...paths.map(path => path.split('/')[0])])];
  });
}

async function submitPinChange(
  phone: Phone,
  { currentPin = CURRENT_PIN, repeatedPin = NEW_PIN } = {},
) {
  await openSetting(phone, 'Change PIN');
  await phone.getField('Current PIN').fill(currentPin);
  await phone.getField('New PIN').fill(NEW_PIN);
  await phone.getField('New PIN again').fill(repeatedPin);
  await phone.press('Change PIN');
}

async function submitUserSwitch(phone: Phone, username: string, pin: string) {
  await openSetting(phone, 'Switch user');
  await phone.press('Continue');
  await phone.getField('Username').fill(username);
  await phone.getField('PIN').fill(pin);
  await phone.press('Sign in');
}

test('Change PIN refuses two different new PINs', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');

  await submitPinChange(phone, { repeatedPin: '1234' });

  await expect(phone.getText('The two new PINs are different.')).toBeVisible();
});

test('Change PIN succeeds only with the correct current PIN', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');

  await submitPinChange(phone, { currentPin: WRONG_PIN });
  await expect(phone.getText('Your current PIN is wrong.')).toBeVisible();

  await phone.getField('Current PIN').fill(CURRENT_PIN);
  await phone.press('Change PIN');
  await expect(phone.getText('PIN changed')).toBeVisible();
});

test('a changed PIN is verified offline', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await submitPinChange(phone);
  await expect(phone.getText('PIN changed')).toBeVisible();
  const { message } = await installation.raiseAlarm({ ...ROUTINE_CALL, requiresPin: true });
  await phone.getTab('Alarms').click();
  await phone.getRow(message).last().click();
  await phone.setOffline(true);

  await phone.press('Acknowledge');
  await phone.enterPin(NEW_PIN);

  await expect(phone.getText(/pending sync/).first()).toBeVisible();
});

test('alarms keep arriving after a failed sign-in in Switch user', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await submitUserSwitch(phone, 't.novak', WRONG_PIN);
  await expect(phone.getText('Wrong credentials')).toBeVisible();

  await installation.raiseAlarm(ROUTINE_CALL);

  await expect.poll(() => getLastSound(phone)).toMatchObject({ name: 'low' });
});

test('Switch user signs the previous user out', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await installation.raiseAlarm(ROUTINE_CALL);
  await expect.poll(() => listUserData(phone)).toContain('alarm');

  await submitUserSwitch(phone, 't.novak', getTestLogin('t.novak').pin);

  await expect(phone.getTab('Alarms')).toHaveAttribute('aria-selected', 'true');
  await phone.waitUntilOnline();
  expect(await listUserData(phone)).not.toContain('alarm');
  const onDutyUsers = await installation.query('SELECT username FROM users WHERE is_on_duty');
  expect(onDutyUsers).toEqual([{ username: 't.novak' }]);
});

test("signing out removes the user's alarms, photos and calls", async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await waitForLineStatus(phone, 'registered');
  await dialNumber(phone, '4127');
  await phone.press('End call');
  await phone.getTab('Alarms').click();
  const { message } = await installation.raiseAlarm(ROUTINE_CALL);
  await phone.getRow(message).last().click();
  await takePhoto(phone);
  await expect.poll(() => listUserData(phone)).toEqual(['alarm', 'calls', 'timeline', 'photos']);
  await phone.press('Back');

  await openSetting(phone, 'Sign out');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listUserData(phone)).toEqual([]);
});

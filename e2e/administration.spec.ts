import type { Installation } from '../dev/installation';
import { expect, test, type Phone } from './support';
import { requireFirstGroup } from './support/requireFirstGroup';

async function signInFromOutside(installation: Installation, phone: Phone, enrolmentCode: string) {
  await installation.applySite({ networks: [] });
  await phone.submitSignIn();
  await expect(phone.getText('This phone is new here')).toBeVisible();
  await phone.getField('Enrolment code').fill(enrolmentCode);
  await phone.press('Sign in');
}

test('the set-up link fills in the server address', async ({ installation, openPhone }) => {
  const phone = await openPhone();
  const link = await installation.cli.run(['device', 'link']);

  await phone.page.evaluate(url => window.klaxa.device.incomingLinks.openUrl(url), link);

  await expect(phone.getField('Server address')).toHaveValue(installation.primary.url);
});

test('a set-up link for another system opens the form on a signed-in phone', async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');

  await phone.page.evaluate(() =>
    window.klaxa.device.incomingLinks.openUrl('klaxa://setup?address=alarm.example'),
  );

  await expect(phone.getField('Server address')).toHaveValue('https://alarm.example');
});

test('a new phone outside the site signs in with an enrolment code', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone();
  const code = await installation.cli.run(['device', 'enrol', 'm.keller']);

  await signInFromOutside(installation, phone, code.toLowerCase());

  await expect(phone.getText('No active alarms')).toBeVisible();
});

test('a wrong enrolment code is refused and can be corrected', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone();
  const code = await installation.cli.run(['device', 'enrol', 'm.keller']);

  await signInFromOutside(installation, phone, 'AAAA-AAAA-AAAA');

  await expect(phone.getText('This code does not work')).toBeVisible();
  await phone.getField('Enrolment code').fill(code);
  await phone.press('Sign in');
  await expect(phone.getText('No active alarms')).toBeVisible();
});

test("status lists a phone's app version", async ({ installation, openPhone }) => {
  await openPhone('m.keller');

  await expect
    .poll(() => installation.cli.run(['status']))
    .toMatch(/m\.keller +signed in +1\.0\.0 /);
});

test('status lists a readiness check that starts to fail', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  const getStatus = () => installation.cli.run(['status']);
  await expect.poll(getStatus).toMatch(/m\.keller +signed in .* none/);

  await phone.page.evaluate(() => {
    window.klaxa.device.permissions.setStatus('notifications', 'blocked');
    window.klaxa.device.appLifecycle.setForeground(true);
  });

  await expect.poll(getStatus).toMatch(/m\.keller +signed in .* notifications/);
});

test('the last person of a required group is warned before going off duty', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const groupName = await requireFirstGroup(installation, 'm.keller');
  await phone.press('On duty');

  await phone.page.getByRole('switch').click();

  await expect(
    phone.getText(new RegExp(`You are the last person on duty in ${groupName}`)),
  ).toBeVisible();
  await phone.press('Go off duty');
  await expect
    .poll(() =>
      installation.query('SELECT FROM alarms WHERE location = $1 AND cleared_at IS NULL', [
        groupName,
      ]),
    )
    .toHaveLength(1);
});

import { captureScreen, expect, test } from '../support';
import { requireFirstGroup } from '../support/requireFirstGroup';

test('enrolment', async ({ installation, openPhone }) => {
  await installation.applySite({ networks: [] });
  const phone = await openPhone();
  await phone.submitSignIn();
  await phone.getField('Enrolment code').fill('K7QD-2M9X-AAAA');
  await phone.press('Sign in');
  await expect(phone.getText('This code does not work')).toBeVisible();
  await captureScreen(phone, 'sign-in-enrolment');
});

test('the last person on duty', async ({ installation, openPhone }) => {
  await requireFirstGroup(installation, 'm.keller');
  const phone = await openPhone('m.keller');
  await phone.press('On duty');
  await phone.page.getByRole('switch').click();
  await expect(phone.getButton('Go off duty')).toBeVisible();
  await captureScreen(phone, 'duty-last-person');
});

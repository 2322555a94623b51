import { captureDialog, captureScreen, expect, test } from '../support';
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

test('the last person on duty and a set-up link', async ({ installation, openPhone }) => {
  await requireFirstGroup(installation, 'm.keller');
  const phone = await openPhone('m.keller');
  await phone.press('On duty');
  await captureDialog(phone, 'duty-last-person', phone.page.getByRole('switch'));
  await phone.page.mouse.click(20, 20);

  await phone.page.evaluate(() =>
    window.klaxa.device.incomingLinks.openUrl('klaxa://setup?address=alarm.lakeside.example'),
  );
  await expect(phone.getField('Server address')).toBeVisible();
  await captureScreen(phone, 'sign-in-setup-link');
});

import { expect, test } from './support';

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

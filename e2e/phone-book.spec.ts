import { writeFile } from 'node:fs/promises';
import { expect, test, type Phone } from './support';
import { getPbxCalls, openCallSection, waitForLineStatus } from './support/calls';

async function searchPhoneBook(phone: Phone, query: string) {
  await openCallSection(phone, 'Phone book');
  await phone.getField('Name, number or room').fill(query);
}

/** Waits until the directory and the SIP account are available, and restarts without a network. */
async function restartOffline(phone: Phone) {
  await waitForLineStatus(phone, 'registered');
  await phone.waitForStoredText('Room 104, bed 2');
  await phone.setOffline(true);
  await phone.startApp();
}

test("the phone book shows a colleague's duty status", async ({ openPhone, connectColleague }) => {
  await connectColleague('a.costa');
  const phone = await openPhone('m.keller');

  await openCallSection(phone, 'Phone book');

  await expect(phone.getRow('On duty · Security · 4127')).toContainText('Ana Costa');
});

test('the letter index scrolls to a section', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await openCallSection(phone, 'Phone book');
  await expect(phone.getButton('Call Ana Costa')).toBeVisible();
  const index = phone.page.getByRole('slider', { name: 'Jump to letter' });

  await index.getByText('T', { exact: true }).click();

  await expect(phone.getButton('Call Taxi')).toBeInViewport();
});

test('the phone book finds a room offline after a restart', async ({ openPhone }) => {
  const phone = await openPhone('m.keller');
  await restartOffline(phone);

  await searchPhoneBook(phone, '104 BED 2');

  await expect(phone.getButton('Call Room 104, bed 2')).toBeVisible();
});

test("a device contact's chosen number is called, also without the servers", async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await restartOffline(phone);
  await searchPhoneBook(phone, 'muller');

  await phone.press('Call Dr. Jürgen Müller');
  await phone.getRow('Home · External').click();

  await expect.poll(() => getPbxCalls(phone)).toMatchObject([{ number: '003023125101' }]);
});

test('an imported directory reaches an open phone book', async ({
  installation,
  openPhone,
}, testInfo) => {
  const phone = await openPhone('m.keller');
  await searchPhoneBook(phone, 'rontgen');
  const path = testInfo.outputPath('directory.csv');
  await writeFile(path, '\uFEFFPhone list\r\n\r\nName;Extension\r\nRöntgen;0620\r\n');

  await installation.cli.run(['directory', 'import', path]);

  await expect(phone.getRow('Internal · 0620')).toContainText('Röntgen');
});

test('with contacts denied, only the keypad places calls until Settings allows them', async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.page.evaluate(() => window.klaxa.device.permissions.setStatus('contacts', 'blocked'));

  await phone.getTab('Call').click();
  await expect(phone.getTab('Keypad')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.getTab('Phone book')).toBeHidden();
  await expect(phone.getTab('Talk')).toBeVisible();

  await phone.getRow('The phone book is off').click();
  await expect(phone.getTab('Phone book')).toBeVisible();
});

test('with contacts denied, a small phone links to Settings above the keys', async ({
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.page.evaluate(() => window.klaxa.device.permissions.setStatus('contacts', 'blocked'));
  await phone.getTab('Call').click();
  const link = phone.page.getByRole('link', { name: 'The phone book is off' });
  await expect(link).toBeInViewport();

  await link.click();

  await expect(phone.getTab('Phone book')).toBeVisible();
});

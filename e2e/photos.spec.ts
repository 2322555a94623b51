import sharp from 'sharp';
import type { Installation } from '../dev/installation';
import { expect, ROUTINE_CALL, test, type Phone } from './support';
import { createTask, getTask, openTask, SAMPLE_TASKS, takePhoto } from './support/tasks';

async function openNewTask(installation: Installation, phone: Phone) {
  const task = await createTask(installation, SAMPLE_TASKS.fridge);
  await openTask(phone, task.title);
  return task;
}

async function addLibraryPhoto(phone: Phone) {
  const buffer = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Add photo');
  await phone.press('Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Opens the viewer, and resolves to the image once it has loaded. */
async function openPhoto(phone: Phone, label: string) {
  await phone.press(label);
  const photo = phone.page.locator(`img[alt="${label}"]`);
  await expect(photo).toHaveJSProperty('complete', true);
  return photo;
}

async function swipeLeft({ page }: Phone) {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
}

async function pinchOut({ page }: Phone) {
  const session = await page.context().newCDPSession(page);
  for (const offset of [20, 30, 40, 60, 80, 100, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((dx, id) => ({ id, x: 195 + dx, y: 400 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test("a colleague sees an alarm's photo live", async ({ installation, openPhone }) => {
  const mia = await openPhone('m.keller');
  const ben = await openPhone('b.okafor');
  const { message } = await installation.raiseAlarm(ROUTINE_CALL);
  for (const phone of [ben, mia]) await phone.getRow(message).click();

  await takePhoto(mia);

  await expect(await openPhoto(ben, 'Photo 1 of 1')).toHaveJSProperty('naturalHeight', 1600);
});

test('a photo is stored once when the response to its upload is lost', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');
  const task = await openNewTask(installation, phone);
  // The server stores the first attempt, but its response never reaches the phone.
  await phone.page.route('**/attachments', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const repeatResponse = phone.page.waitForResponse('**/attachments');

  await addLibraryPhoto(phone);

  expect((await repeatResponse).status()).toBe(200);
  expect((await getTask(installation, task.id)).photoCount).toBe(1);
});

test('a library photo is reduced to 1,600 px', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await openNewTask(installation, phone);

  await addLibraryPhoto(phone);

  await expect(await openPhoto(phone, 'Photo 1 of 1')).toHaveJSProperty('naturalWidth', 1600);
});

test('a swipe shows the next photo', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await openNewTask(installation, phone);
  await takePhoto(phone);
  await takePhoto(phone);
  await openPhoto(phone, 'Photo 1 of 2');

  await swipeLeft(phone);

  await expect(phone.getText('Photo 2 of 2')).toBeVisible();
});

test('a pinch zooms a photo', async ({ installation, openPhone }) => {
  const phone = await openPhone('m.keller');
  await openNewTask(installation, phone);
  await addLibraryPhoto(phone);
  const photo = await openPhoto(phone, 'Photo 1 of 1');

  await pinchOut(phone);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
});

import { CELLULAR_STATE } from '../dev/fakes/phone';
import type { SimulatedPlant } from '../dev/plant/SimulatedPlant';
import { expect, type Phone } from './support';
import { plantTest as test } from './support/plant';

const OUTAGE_TIMEOUT = { timeout: 90_000 };

async function openMotionAlarm(plant: SimulatedPlant, phone: Phone) {
  await plant.reportMotion();
  await phone.getRow('Person at the goods entrance').click();
}

function expectLiveVideo(phone: Phone) {
  return expect(phone.getText(/^LIVE$/)).toBeVisible();
}

/** Returns a list to which the headers of each later request to the camera are appended. */
function recordCameraHeaders(plant: SimulatedPlant, { page }: Phone) {
  const cameraHeaders: Promise<Record<string, string>>[] = [];
  page.on('request', request => {
    if (request.url() === plant.description.videoUrl) cameraHeaders.push(request.allHeaders());
  });
  return cameraHeaders;
}

test('video waits for a tap on mobile data', async ({ plant, openPhone }) => {
  const phone = await openPhone('a.costa');
  const cameraHeaders = recordCameraHeaders(plant, phone);
  await phone.page.evaluate(state => window.klaxa.device.network.setState(state), CELLULAR_STATE);

  await openMotionAlarm(plant, phone);
  await expect(phone.getText('Uses mobile data')).toBeVisible();
  expect(cameraHeaders).toEqual([]);

  await phone.press('Play live video');
  await expectLiveVideo(phone);
});

test('the request to the camera has no token', async ({ plant, openPhone }) => {
  const phone = await openPhone('a.costa');
  const cameraHeaders = recordCameraHeaders(plant, phone);

  await openMotionAlarm(plant, phone);

  await expectLiveVideo(phone);
  expect(await cameraHeaders[0]).not.toHaveProperty('authorization');
});

test("Full screen replaces the detail's player", async ({ plant, openPhone }) => {
  const phone = await openPhone('a.costa');
  await openMotionAlarm(plant, phone);
  await expectLiveVideo(phone);

  await phone.press('Full screen');

  await expectLiveVideo(phone);
  await expect(phone.page.locator('video')).toHaveCount(1);
});

test('a camera outage is reported until Try again succeeds', async ({ plant, openPhone }) => {
  const phone = await openPhone('a.costa');
  await openMotionAlarm(plant, phone);
  await expectLiveVideo(phone);

  await plant.runCommand('Camera off');
  await expect(phone.getText("The video can't be played")).toBeVisible(OUTAGE_TIMEOUT);

  await plant.runCommand('Camera on');
  await phone.press('Try again');
  await expectLiveVideo(phone);
});

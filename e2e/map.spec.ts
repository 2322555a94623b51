import { LOCATION_SCENARIOS } from '../dev/fakes/fakeLocation';
import type { Installation } from '../dev/installation';
import { expect, SAMPLE_ALARMS, test, type Phone } from './support';
import { getMapFrame } from './support/loneWorker';

const { lat, lng } = LOCATION_SCENARIOS.outdoors.gps;
const HTML_NAME = '<img src=x onerror="parent.document.title=1"></script>';

const geometry = { type: 'Point', coordinates: [lng, lat] };
const features = [{ geometry, properties: { name: HTML_NAME } }];
test.use({ siteSections: { map: { plan: { type: 'FeatureCollection', features } } } });

async function openAlarmAtFeature(installation: Installation, phone: Phone) {
  await installation.raiseAlarm({ ...SAMPLE_ALARMS.bms, location: HTML_NAME, lat, lng });
  await phone.getRow(SAMPLE_ALARMS.bms.message).last().click();
}

/** Resolves to the map once it shows the label of the plan's only feature. */
async function openAlarmMap(installation: Installation, phone: Phone) {
  await openAlarmAtFeature(installation, phone);
  const mapFrame = getMapFrame(phone);
  await expect(mapFrame.getByText(HTML_NAME)).toBeVisible();
  return mapFrame;
}

test('HTML in the site plan and the location is shown as text', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('j.weber');

  const mapFrame = await openAlarmMap(installation, phone);

  await expect(mapFrame.locator('img')).toHaveCount(0);
  await expect(phone.getText(HTML_NAME).last()).toBeVisible();
});

test('the map follows the colour scheme', async ({ installation, openPhone }) => {
  const phone = await openPhone('j.weber');
  const mapFrame = await openAlarmMap(installation, phone);

  await phone.page.emulateMedia({ colorScheme: 'dark' });

  await expect(mapFrame.getByText(HTML_NAME)).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('the map loads bundled files only', async ({ installation, openPhone }) => {
  const phone = await openPhone('j.weber');
  const origins = new Set<string>();
  phone.page.on('request', request => {
    if (request.frame().parentFrame()) origins.add(new URL(request.url()).origin);
  });

  await openAlarmMap(installation, phone);

  expect([...origins]).toEqual([new URL(phone.page.url()).origin]);
});

test('Try again loads a map that failed to load', async ({ installation, openPhone }) => {
  const phone = await openPhone('j.weber');
  await phone.page.route('**/map/index.html', route => route.abort());
  await openAlarmAtFeature(installation, phone);
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.page.unrouteAll();

  await phone.press('Try again');

  await expect(getMapFrame(phone).getByText(HTML_NAME)).toBeVisible();
});

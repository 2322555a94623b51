import { createI18n, loadTranslations } from '../../../shared/i18n';
import { getAlarmLocation, getAlarmTypeName } from '../lib/presentation';

async function getGermanLocation(location: string, fix: object) {
  const translator = await createI18n();
  await loadTranslations(translator, 'de');
  await translator.changeLanguage('de');
  return getAlarmLocation(translator.t, { location, details: { emergency: { fix } } });
}

it("translates the floor of a lone worker's location", async () => {
  const location = await getGermanLocation('Heizraum, level -1', { room: 'Heizraum', floor: -1 });

  expect(location).toBe('Heizraum, Etage -1');
});

it("returns the server's location for a fix without a room", async () => {
  const location = await getGermanLocation('47.39985, 8.49919', { lat: 47.39985, lng: 8.49919 });

  expect(location).toBe('47.39985, 8.49919');
});

it.each([
  ['babyPhoneNoise', 'Baby phone'],
  ['testAlarm', 'Other'],
])('names an alarm of type other with the text %s "%s"', async (key, expectedName) => {
  const { t } = await createI18n();

  expect(getAlarmTypeName(t, { type: 'other', messageText: { key } })).toBe(expectedName);
});

import { combineSlices } from '@reduxjs/toolkit';
import { createFakeDeviceInfo } from '../../../../dev/fakes/phone';
import { createTestDevice } from '../../../../test/createTestDevice';
import { startRuntime } from '../../../app/runtime/startRuntime';
import { loadSettings, settingsSlice } from '../../../entities/settings';
import { applyLanguage, chooseLanguage } from '../model/language';

const PARTS = {
  reducer: combineSlices(settingsSlice),
  loaders: [loadSettings, applyLanguage],
  processes: [],
};

function createDevice(languageTag) {
  return createTestDevice({ deviceInfo: createFakeDeviceInfo(languageTag) });
}

it.each([
  ['de-CH', 'de'],
  ['zh-Hans-CN', 'zh'],
  ['pt_BR', 'pt-PT'],
  ['nl-NL', 'en'],
])('starts a device with language tag %s in %s', async (languageTag, expectedLanguage) => {
  const runtime = await startRuntime(await createDevice(languageTag), PARTS);

  expect(runtime.services.i18n.language).toBe(expectedLanguage);
});

it('keeps the chosen language across a restart', async () => {
  const device = await createDevice('en-GB');
  await (await startRuntime(device, PARTS)).dispatch(chooseLanguage('ja'));

  const { services } = await startRuntime(device, PARTS);

  expect(services.i18n.t('common.tabs.alarms')).toBe('アラーム');
});

it('selects the Russian plural form by count', async () => {
  const { services } = await startRuntime(await createDevice('ru-RU'), PARTS);

  const texts = [1, 2, 5, 21].map(count => services.i18n.t('pin.wrongPin', { count }));

  expect(texts.map(text => /попыт[а-я]+/.exec(text)[0])).toEqual([
    'попытка',
    'попытки',
    'попыток',
    'попытка',
  ]);
});

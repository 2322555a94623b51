import { createI18n, loadTranslations, translateServerText } from '..';

async function translateIntoGerman(key, parameters) {
  const translator = await createI18n();
  await loadTranslations(translator, 'de');
  await translator.changeLanguage('de');
  return translateServerText(translator, { key, parameters }, 'Fallback text');
}

it("formats a limit with the language's decimal separator, and leaves the name unchanged", async () => {
  const text = await translateIntoGerman('point.above', { name: 'Kühlraum 2.1', limit: '7.5 °C' });

  expect(text).toBe('Kühlraum 2.1 über 7,5 °C');
});

it('formats a date in the language', async () => {
  const text = await translateIntoGerman('licenceExpiring', { date: '2027-01-31' });

  expect(text).toContain('31. Januar 2027');
});

it('returns the fallback text for an unknown key', async () => {
  expect(await translateIntoGerman('unknownKey', {})).toBe('Fallback text');
});

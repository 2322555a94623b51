import plist from 'plist';
import { LANGUAGES, matchLanguage } from '../../src/shared/i18n';
import { readProjectFile } from './projectFiles';

const infoPlist = plist.parse(readProjectFile('ios/Klaxa/Info.plist'));
const { strings } = JSON.parse(readProjectFile('ios/Klaxa/InfoPlist.xcstrings'));
const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

describe.each(usageKeys)('%s', usageKey => {
  it('has the English text of Info.plist', () => {
    expect(strings[usageKey].localizations.en.stringUnit.value).toBe(infoPlist[usageKey]);
  });

  it('is translated into each language', () => {
    const translatedLanguages = Object.entries(strings[usageKey].localizations)
      .filter(([, { stringUnit }]) => stringUnit.value && stringUnit.value !== infoPlist[usageKey])
      .map(([languageTag]) => matchLanguage(languageTag));

    expect(translatedLanguages.sort()).toEqual(
      LANGUAGES.filter(language => language !== 'en').sort(),
    );
  });
});

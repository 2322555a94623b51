import type { i18n } from 'i18next';

export const LANGUAGES = ['en', 'de', 'fr', 'it', 'es', 'pt', 'zh', 'ja', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's own name, so that a user can find it in a language that they cannot read. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
  pt: 'Português',
  zh: '中文',
  ja: '日本語',
  ru: 'Русский',
};

const TRANSLATION_LOADERS = {
  de: () => import('./locales/de.json'),
  fr: () => import('./locales/fr.json'),
  it: () => import('./locales/it.json'),
  es: () => import('./locales/es.json'),
  pt: () => import('./locales/pt.json'),
  zh: () => import('./locales/zh.json'),
  ja: () => import('./locales/ja.json'),
  ru: () => import('./locales/ru.json'),
};

/** The supported language for a BCP 47 tag such as `de-CH`, or English. */
export function matchLanguage(languageTag: string): Language {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === primarySubtag) ?? 'en';
}

/** The tag for dates, numbers, plural rules and speech. `pt` alone means Brazilian Portuguese. */
export function getLanguageTag(language: Language): string {
  return language === 'pt' ? 'pt-PT' : language;
}

export async function loadTranslations(translator: i18n, language: Language): Promise<void> {
  const languageTag = getLanguageTag(language);
  if (language === 'en' || translator.hasResourceBundle(languageTag, 'translation')) return;
  const { default: translations } = await TRANSLATION_LOADERS[language]();
  translator.addResourceBundle(languageTag, 'translation', translations);
}

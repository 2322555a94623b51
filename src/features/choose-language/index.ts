export { applyLanguage } from './model/language';
export * from './ui/LanguageButton';
export * from './ui/LanguageRow';

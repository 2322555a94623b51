export * from './createI18n';
export * from './formatters';
export * from './languages';

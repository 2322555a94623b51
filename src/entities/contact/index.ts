export * from './model/contactsSlice';
export * from './model/phoneBook';
export * from './model/search';
export * from './model/sections';
export * from './model/selectors';
export * from './model/startPhoneBookIndexing';
export type * from './model/types';

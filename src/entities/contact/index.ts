export * from './model/contactsSlice';
export * from './model/phoneBook';
export * from './model/search';
export * from './model/sections';
export * from './model/selectors';
export type * from './model/types';

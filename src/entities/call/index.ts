export * from './model/callsSlice';
export * from './model/descriptions';
export * from './model/rules';
export type * from './model/types';

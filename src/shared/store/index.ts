export * from './hooks';
export * from './ownedItems';
export * from './persistSlice';
export * from './processes';
export type * from './types';
export * from './useClockValue';
export * from './usePermission';
export * from './useRemoteData';
export * from './watchers';

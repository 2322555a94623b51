export { siteVersionChanged, systemSignedOut, systemSynchronised } from '../../shared/api';
export * from './lib/describeProblem';
export * from './model/connectionsSlice';
export * from './model/selectors';
export * from './model/serverClock';
export * from './model/servers';
export * from './model/storage';
export * from './model/systemsSlice';
export type * from './model/types';

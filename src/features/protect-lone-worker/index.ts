export * from './model/locationAccess';
export { loneWorkerSlice, outcomeDismissed, systemSelected } from './model/loneWorkerSlice';
export { LONE_WORKER_ROUTE } from './model/notifications';
export * from './model/rules';
export * from './model/selectors';
export * from './model/startLoneWorkerProtection';
export { loadLoneWorker } from './model/storage';
export * from './model/thunks';
export type * from './model/types';

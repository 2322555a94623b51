export { deleteAlarms, readClearedAlarms, resetAlarmVersions } from './model/alarmRepository';
export { alarmsChanged, alarmsSlice } from './model/alarmsSlice';
export { compareAlarms, getAlarmKey, isAwaitingResponse } from './model/rules';
export * from './model/floods';
export * from './model/selectors';
export * from './model/thunks';
export type * from './model/types';
export * from './lib/escalation';
export * from './lib/presentation';

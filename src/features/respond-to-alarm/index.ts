export * from './model/respondToAlarm';
export * from './model/refusalsSlice';

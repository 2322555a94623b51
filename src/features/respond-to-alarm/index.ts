export * from './model/respondToAlarm';
export * from './model/refusalsSlice';
export * from './model/acknowledgeFlood';

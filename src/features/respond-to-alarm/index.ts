export * from './model/respondToAlarm';
export * from './model/acknowledgeFlood';

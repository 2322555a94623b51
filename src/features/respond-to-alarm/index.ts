export * from './model/respondToAlarm';

export { IncomingAlarmLayer } from './ui/IncomingAlarmLayer';
export * from './ui/LockScreenAlarm';

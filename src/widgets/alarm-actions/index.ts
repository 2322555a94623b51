export * from './model/useAlarmResponse';
export * from './ui/AlarmActionBar';

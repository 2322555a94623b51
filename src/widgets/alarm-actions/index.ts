export * from './model/useAlarmResponse';
export * from './ui/AlarmActionBar';
export * from './ui/RefusalDialog';

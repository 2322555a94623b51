export * from './model/useAlarmResponse';
export * from './model/verifyAndRespond';
export * from './ui/AlarmActionBar';
export * from './ui/RefusalDialog';

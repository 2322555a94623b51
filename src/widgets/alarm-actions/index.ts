export * from './model/useAlarmResponse';
export * from './model/verifyAndRespond';
export * from './model/useFloodAcknowledgement';
export * from './ui/AlarmActionBar';

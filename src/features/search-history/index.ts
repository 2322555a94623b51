export * from './model/dateRange';
export * from './model/matching';
export * from './model/useAlarmHistory';

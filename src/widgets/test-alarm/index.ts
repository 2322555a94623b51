export * from './ui/TestAlarmControl';

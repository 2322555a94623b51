export * from './ui/AlarmInboxScreen';

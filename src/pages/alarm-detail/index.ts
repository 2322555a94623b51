export * from './ui/AlarmDetailScreen';

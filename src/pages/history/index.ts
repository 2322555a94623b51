export * from './ui/HistoryScreen';

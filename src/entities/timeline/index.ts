export * from './model/timelineCache';

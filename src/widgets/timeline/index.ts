export * from './lib/describeEntry';
export * from './ui/Timeline';
export * from './model/useTimeline';

export * from './lib/describeEntry';
export * from './ui/Timeline';

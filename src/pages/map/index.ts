export * from './ui/MapScreen';

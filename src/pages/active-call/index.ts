export * from './ui/ActiveCallScreen';

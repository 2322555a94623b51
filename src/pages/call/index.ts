export * from './ui/CallScreen';

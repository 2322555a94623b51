export * from './ui/LiveVideoScreen';

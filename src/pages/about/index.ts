export * from './ui/AboutScreen';

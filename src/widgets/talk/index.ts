export * from './ui/Talk';

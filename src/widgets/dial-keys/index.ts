export * from './ui/DialKeys';

export * from './ui/ReadinessScreen';

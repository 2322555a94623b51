export * from './ui/SafetyScreen';

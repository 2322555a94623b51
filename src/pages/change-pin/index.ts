export * from './ui/ChangePinScreen';

export * from './ui/VoiceActivityStrips';

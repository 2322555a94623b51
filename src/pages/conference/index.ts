export * from './ui/ConferenceScreen';

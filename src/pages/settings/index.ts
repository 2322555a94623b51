export * from './ui/SettingsScreen';

export * from './model/settingsSlice';

export * from './model/conference';
export * from './model/startVoiceSessions';

export * from './model/importSoundFile';
export * from './model/startSiteSoundSync';
export * from './model/userRules';

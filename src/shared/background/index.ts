export * from './createBackgroundService';
export * from './createPushGateway';

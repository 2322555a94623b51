export * from './lib/useConfirmedSignOut';

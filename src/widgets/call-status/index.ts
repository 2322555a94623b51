export * from './ui/BlockedCallSheet';
export * from './ui/CallBar';

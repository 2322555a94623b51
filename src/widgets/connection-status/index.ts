export * from './ui/ConnectionLine';
export * from './ui/OfflineBanner';

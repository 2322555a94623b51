export * from './ui/PositionMap';

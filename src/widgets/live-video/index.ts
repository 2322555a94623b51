export * from './ui/LiveVideo';
export * from './ui/LiveVideoSection';

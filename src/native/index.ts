export * from './createNativeServices';

export * from './model/photoFiles';
export * from './model/uploadsSlice';
export * from './lib/usePhoto';

export * from './model/draftsSlice';

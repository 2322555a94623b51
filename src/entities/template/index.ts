export * from './model/templatesSlice';

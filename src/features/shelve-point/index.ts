export * from './model/shelving';

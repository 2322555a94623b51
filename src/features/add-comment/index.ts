export * from './model/addComment';

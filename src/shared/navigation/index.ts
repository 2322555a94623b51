export * from './navigationSlice';
export type * from './routes';

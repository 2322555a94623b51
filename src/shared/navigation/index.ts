export type * from './media';
export * from './navigationSlice';
export type * from './routes';
export * from './sectionRoutes';
export * from './useDetailState';

export * from './createRuntime';
export type { RootState } from './rootReducer';

export * from './createAudioManager';
export type * from './types';

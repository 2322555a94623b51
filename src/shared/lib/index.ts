export * from './color';
export * from './duration';
export * from './emitter';
export * from './imageSize';
export * from './text';

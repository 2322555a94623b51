export * from './color';
export * from './duration';
export * from './emitter';
export * from './text';

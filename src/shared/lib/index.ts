export * from './color';
export * from './duration';
export * from './emitter';
export * from './imageSize';
export * from './repeatOnClock';
export * from './serialQueue';
export * from './text';
export * from './Timer';

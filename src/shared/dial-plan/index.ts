export * from './parseDialString';
export * from './resolveDialTarget';

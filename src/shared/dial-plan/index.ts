export * from './formatPublicNumber';
export * from './parseDialString';
export * from './resolveDialTarget';

export * from './http/ApiError';
export * from './http/createApiClient';
export * from './http/probeServer';
export * from './http/sendHttpRequest';
export * from './protocol';
export * from './realtime';
export * from './serverAddress';
export * from './systemEvents';
export type * from './types';

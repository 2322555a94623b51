export { RETURN_TO_PRIMARY_DELAY_MS } from './failover';
export * from './Realtime';
export type * from './types';

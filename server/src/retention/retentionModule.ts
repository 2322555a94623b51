import type { ServerContext, ServerModule } from '../serverModule.js';
import { deleteExpiredRecords } from './retention.js';

const RETENTION_INTERVAL_MS = 3_600_000;

export function createRetentionModule({ db, site }: ServerContext): ServerModule {
  const run = (signal: AbortSignal) => deleteExpiredRecords(db, site.current.retention, signal);
  return { deadlineJobs: [{ name: 'retention', intervalMs: RETENTION_INTERVAL_MS, run }] };
}

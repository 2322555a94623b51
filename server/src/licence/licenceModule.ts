import { refreshAllConnections } from '../auth/profiles.js';
import { queryRows, runTransaction, type Transaction } from '../db/database.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { licenceTopic } from './licenceMonitor.js';
import { DAY_MS } from './licenceToken.js';

const WARNING_PERIOD_MS = 30 * DAY_MS;
const DEDUPE_KEY = 'klaxa:licence-expiry';

export function createLicenceModule(context: ServerContext): ServerModule {
  const { db, bus, licence, alarms } = context;
  bus.subscribe(licenceTopic, async () => {
    await licence.refresh();
    await refreshAllConnections(context);
  });

  /** Raises the warning at most once a day across both servers, and clears it after a renewal. */
  async function checkExpiry(transaction: Transaction): Promise<void> {
    if (!licence.current || !licence.isValid) return;
    const { expiresAt } = licence.current;
    const isWarningDue = expiresAt.getTime() - transaction.now.getTime() <= WARNING_PERIOD_MS;
    const claimedRows = await queryRows(
      transaction,
      isWarningDue
        ? `UPDATE system_state SET licence_warned_at = now()
           WHERE licence_warned_at IS NULL OR licence_warned_at < now() - interval '1 day'
           RETURNING true`
        : `UPDATE system_state SET licence_warned_at = NULL
           WHERE licence_warned_at IS NOT NULL RETURNING true`,
    );
    if (claimedRows.length === 0) return;
    await alarms.clear(transaction, { dedupeKey: DEDUPE_KEY });
    if (!isWarningDue) return;
    const date = expiresAt.toISOString().slice(0, 10);
    await alarms.raise(transaction, {
      type: 'it',
      level: 2,
      priority: 4,
      source: 'Klaxa',
      location: '',
      message: `Renew the Klaxa licence. Its expiry date is ${date}.`,
      messageText: { key: 'licenceExpiring', parameters: { date } },
      dedupeKey: DEDUPE_KEY,
      policy: { canResolve: true, clearTimeoutSec: null },
    });
  }

  return {
    deadlineJobs: [
      { name: 'licence expiry', intervalMs: 5000, run: () => runTransaction(db, checkExpiry) },
    ],
  };
}

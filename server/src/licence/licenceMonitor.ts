import type { CryptoKey } from 'jose';
import { z } from 'zod';
import { queryOne, type Queryable, type Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { createBatcher } from '../lib/batcher.js';
import { defineTopic, publishMessage } from '../realtime/topics.js';
import { isLicenceValid, verifyLicence, type Licence } from './licenceToken.js';

export const licenceTopic = defineTopic('licence', z.null());

export async function storeLicence(transaction: Transaction, token: string | null): Promise<void> {
  await transaction.query('UPDATE system_state SET licence_token = $1', [token]);
  await publishMessage(transaction, licenceTopic, null);
}

/** This server's view of the installed licence. Every heartbeat refreshes it. */
export class LicenceMonitor {
  private state: { token: string | null; licence?: Licence; isValid: boolean } = {
    token: null,
    isValid: false,
  };
  // One read at a time, so that an older read cannot overwrite a newer one.
  private readonly enqueueRead = createBatcher(() => this.readLicence());

  constructor(
    private readonly db: Queryable,
    private readonly publicKey: CryptoKey,
  ) {}

  /** The installed licence, if its signature is correct. It can be expired. */
  get current(): Licence | undefined {
    return this.state.licence;
  }

  get isValid(): boolean {
    return this.state.isValid;
  }

  assertValid(): void {
    if (this.isValid) return;
    throw new Problem(503, 'licenceInvalid', 'The licence is missing, invalid or expired');
  }

  /** Reads the licence and the database clock, and returns whether the licence is valid. */
  refresh(): Promise<boolean> {
    return this.enqueueRead(null);
  }

  private async readLicence(): Promise<boolean> {
    const { token, now } = await queryOne<{ token: string | null; now: Date }>(
      this.db,
      'SELECT licence_token AS token, now() FROM system_state',
    );
    const licence =
      token === this.state.token
        ? this.state.licence
        : await verifyLicence(token ?? '', this.publicKey);
    this.state = { token, licence, isValid: licence !== undefined && isLicenceValid(licence, now) };
    return this.state.isValid;
  }
}

import { revokeSessions } from '../auth/sessions.js';
import { getAccountThrottleKey } from '../auth/throttling.js';
import { normaliseUsername, type NewUser } from '../auth/users.js';
import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import { incrementSiteVersion } from '../site/siteStore.js';

export interface Account extends Pick<NewUser, 'username' | 'name' | 'groupNames'> {
  id: string;
  extension: string | null;
  department: string | null;
  isOnDuty: boolean;
  isDisabled: boolean;
  isGuest: boolean;
  isExpired: boolean;
}

export type AccountDetails = Pick<
  Account,
  'username' | 'name' | 'groupNames' | 'extension' | 'department'
>;

export function listAccounts(db: Queryable, username?: string): Promise<Account[]> {
  return queryRows<Account>(
    db,
    `SELECT id, username, name, group_names AS "groupNames", extension, department,
       is_on_duty AS "isOnDuty", disabled_at IS NOT NULL AS "isDisabled",
       guest_expires_at IS NOT NULL AS "isGuest", (guest_expires_at <= now()) IS TRUE AS "isExpired"
     FROM users WHERE $1::text IS NULL OR username = $1 ORDER BY username`,
    [username],
  );
}

export async function getAccount(db: Queryable, username: string): Promise<Account> {
  const [account] = await listAccounts(db, normaliseUsername(username));
  if (!account) throw new Error(`No user has the username "${username}"`);
  return account;
}

export async function updateAccounts(
  transaction: Transaction,
  accounts: AccountDetails[],
): Promise<void> {
  await transaction.query(
    `UPDATE users SET name = account.name, group_names = "groupNames",
       extension = account.extension, department = account.department,
       is_duty_review_due = is_duty_review_due OR (is_on_duty AND group_names <> "groupNames")
     FROM json_to_recordset($1)
       AS account (username text, name text, "groupNames" text[], extension text, department text)
     WHERE users.username = account.username`,
    [JSON.stringify(accounts)],
  );
  await incrementSiteVersion(transaction);
}

/** Signs the user out of one device, or of all. A server then reviews their duty state. */
export async function signOutAccount(
  transaction: Transaction,
  userId: string,
  deviceId?: string,
): Promise<void> {
  await transaction.query('UPDATE users SET is_duty_review_due = true WHERE id = $1', [userId]);
  await revokeSessions(transaction, userId, deviceId);
}

export async function setAccountDisabled(
  transaction: Transaction,
  { id, username, isExpired }: Account,
  isDisabled: boolean,
): Promise<void> {
  if (isExpired && !isDisabled) {
    throw new Error(`The guest account "${username}" has expired. Create another with "guest add"`);
  }
  await transaction.query(
    'UPDATE users SET disabled_at = CASE WHEN $2 THEN coalesce(disabled_at, now()) END WHERE id = $1',
    [id, isDisabled],
  );
  if (isDisabled) await signOutAccount(transaction, id);
  await incrementSiteVersion(transaction);
}

/** Signs the user out everywhere, because each phone verifies the old PIN offline. */
export async function resetPin(
  transaction: Transaction,
  { id, username }: Account,
  pinHash: string,
): Promise<void> {
  await transaction.query('UPDATE users SET pin_hash = $2 WHERE id = $1', [id, pinHash]);
  const throttleKey = getAccountThrottleKey(username);
  await transaction.query('DELETE FROM sign_in_failures WHERE key = $1', [throttleKey]);
  await signOutAccount(transaction, id);
}

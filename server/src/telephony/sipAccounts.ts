import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Schemas } from '../api/types.js';
import { normaliseUsername } from '../auth/users.js';
import { findDuplicateRows } from '../csv/rowErrors.js';
import type { CsvRow, CsvRowError } from '../csv/types.js';
import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import type { Site } from '../site/siteSchema.js';
import { incrementSiteVersion, readSite } from '../site/siteStore.js';

const sipNameSchema = z
  .string()
  .regex(/^[\w.+-]{1,64}$/, 'must consist of letters, digits and . _ + -');

export const sipAccountInputSchema = z.object({
  username: z.string().transform(normaliseUsername),
  password: z.string().min(1, 'is empty').max(200),
  /** Default: the user's extension. */
  sipUsername: sipNameSchema.optional(),
  /** Default: `sipUsername`. */
  authUsername: sipNameSchema.optional(),
});

export type SipAccountInput = z.output<typeof sipAccountInputSchema>;

export async function findSipAccount(
  db: Queryable,
  { telephony: { pbx } }: Site,
  userId: string,
): Promise<Schemas['SipAccount'] | undefined> {
  if (!pbx) return undefined;
  const [account] = await queryRows<Omit<Schemas['SipAccount'], 'webSocketUrls' | 'domain'>>(
    db,
    `SELECT sip_accounts.username, auth_username AS "authUsername", realm, ha1, name AS "displayName"
     FROM sip_accounts JOIN users ON users.id = user_id WHERE user_id = $1`,
    [userId],
  );
  return account && { ...account, webSocketUrls: pbx.webSocketUrls, domain: pbx.domain };
}

interface UserRow {
  id: string;
  username: string;
  extension: string | null;
  sipUsername: string | null;
}

/** Stores all accounts and returns no error, or stores none. */
export async function storeSipAccounts(
  transaction: Transaction,
  rows: CsvRow<SipAccountInput>[],
): Promise<CsvRowError[]> {
  const realm = (await readSite(transaction)).site.telephony.pbx?.realm;
  if (!realm) throw new Error('The site file has no telephony.pbx, whose realm the digest needs');
  const users = await queryRows<UserRow>(
    transaction,
    `SELECT id, users.username, extension, sip_accounts.username AS "sipUsername"
     FROM users LEFT JOIN sip_accounts ON user_id = id WHERE guest_expires_at IS NULL`,
  );
  const userByName = new Map(users.map(user => [user.username, user]));
  const changedUsernames = new Set(rows.map(({ value }) => value.username));
  const otherOwners = new Map(
    users
      .filter(user => !changedUsernames.has(user.username))
      .map(user => [user.sipUsername, user.username]),
  );

  const errors = findDuplicateRows(rows, 'username', value => value.username);
  const accounts = rows.flatMap(({ rowNumber, value }) => {
    function rejectRow(message: string) {
      errors.push({ rowNumber, message });
      return [];
    }
    const user = userByName.get(value.username);
    if (!user) return rejectRow(`no user has the username "${value.username}"`);
    const username = sipNameSchema.safeParse(value.sipUsername ?? user.extension).data;
    if (!username)
      return rejectRow(`"${user.username}" has no usable extension, so a SIP username is needed`);
    const owner = otherOwners.get(username);
    if (owner) return rejectRow(`the SIP username "${username}" belongs to "${owner}"`);
    const authUsername = value.authUsername ?? username;
    const ha1 = createHash('md5')
      .update(`${authUsername}:${realm}:${value.password}`)
      .digest('hex');
    return [
      { rowNumber, value: { user_id: user.id, username, auth_username: authUsername, realm, ha1 } },
    ];
  });
  if (errors.length === 0)
    errors.push(...findDuplicateRows(accounts, 'SIP username', value => value.username));
  if (errors.length > 0) return errors;

  await transaction.query(
    `INSERT INTO sip_accounts SELECT * FROM json_populate_recordset(NULL::sip_accounts, $1)
     ON CONFLICT (user_id) DO UPDATE SET (username, auth_username, realm, ha1) =
       (excluded.username, excluded.auth_username, excluded.realm, excluded.ha1)`,
    [JSON.stringify(accounts.map(({ value }) => value))],
  );
  await incrementSiteVersion(transaction);
  return [];
}

export async function deleteSipAccount(transaction: Transaction, username: string): Promise<void> {
  const { rowCount } = await transaction.query(
    'DELETE FROM sip_accounts USING users WHERE users.id = user_id AND users.username = $1',
    [normaliseUsername(username)],
  );
  if (!rowCount) throw new Error(`No user with the username "${username}" has a SIP account`);
  await incrementSiteVersion(transaction);
}

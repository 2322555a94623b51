import { queryRows, type Queryable } from '../db/database.js';
import { hashSecret } from './secrets.js';

const KEY_PATTERN = /^[\w.~+/=-]{20,200}$/;

export interface ApiKey {
  id: string;
  name: string;
}

/** Storing an existing key again only renames it. A revoked key stays revoked. */
export async function storeApiKey(db: Queryable, name: string, key: string): Promise<void> {
  if (name.trim().length === 0 || name.length > 200) {
    throw new RangeError(`name must have 1 to 200 characters, received ${name.trim().length}`);
  }
  if (!KEY_PATTERN.test(key)) {
    throw new RangeError('key must have 20 to 200 letters, digits or characters from _.~+/=-');
  }
  const { rowCount } = await db.query(
    `INSERT INTO api_keys (name, key_hash) VALUES ($1, $2)
     ON CONFLICT (key_hash) DO UPDATE SET name = excluded.name WHERE api_keys.revoked_at IS NULL`,
    [name.trim(), hashSecret(key)],
  );
  if (rowCount === 0) throw new Error('key has been revoked and cannot be used again');
}

/** Finds a key that is not revoked, and records its use once a minute. */
export async function findApiKey(db: Queryable, key: string): Promise<ApiKey | undefined> {
  const [row] = await queryRows<ApiKey & { isUseRecorded: boolean | null }>(db, {
    name: 'find_api_key',
    text: `SELECT id, name, last_used_at > now() - interval '1 minute' AS "isUseRecorded"
           FROM api_keys WHERE key_hash = $1 AND revoked_at IS NULL`,
    values: [hashSecret(key)],
  });
  if (!row) return undefined;
  const { isUseRecorded, ...apiKey } = row;
  if (!isUseRecorded) {
    await db.query(
      `UPDATE api_keys SET last_used_at = now()
       WHERE id = (SELECT id FROM api_keys WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED)`,
      [apiKey.id],
    );
  }
  return apiKey;
}

export function listApiKeys(db: Queryable) {
  return queryRows<ApiKey & { createdAt: Date; lastUsedAt: Date | null }>(
    db,
    `SELECT id, name, created_at AS "createdAt", last_used_at AS "lastUsedAt"
     FROM api_keys WHERE revoked_at IS NULL ORDER BY name, created_at`,
  );
}

/** `reference` is a key's id, or its name if no other key has that name. */
export async function revokeApiKey(db: Queryable, reference: string): Promise<ApiKey> {
  const matches = (await listApiKeys(db)).filter(({ id, name }) => [id, name].includes(reference));
  const [apiKey] = matches;
  if (!apiKey) throw new Error(`No API key has the id or name "${reference}"`);
  if (matches.length > 1) {
    throw new Error(`${matches.length} API keys have the name "${reference}". Give the id instead`);
  }
  await db.query('UPDATE api_keys SET revoked_at = now() WHERE id = $1', [apiKey.id]);
  return apiKey;
}

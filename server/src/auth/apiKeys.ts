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

export async function findApiKey(db: Queryable, key: string): Promise<ApiKey | undefined> {
  const [apiKey] = await queryRows<ApiKey>(db, {
    name: 'find_api_key',
    text: 'SELECT id, name FROM api_keys WHERE key_hash = $1 AND revoked_at IS NULL',
    values: [hashSecret(key)],
  });
  return apiKey;
}

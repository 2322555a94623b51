import { createHash } from 'node:crypto';
import type { Schemas } from '../api/types.js';
import { queryOne, queryRows, type Queryable, type Transaction } from '../db/database.js';
import { serialiseJson } from '../lib/json.js';
import type { DirectoryInput } from '../site/sections/directory.js';
import type { Site } from '../site/siteSchema.js';
import { incrementSiteVersion } from '../site/siteStore.js';
import { removeSeparators } from './phoneNumbers.js';

type DirectoryEntry = Schemas['DirectoryEntry'];

const LISTED_USERS = `users WHERE extension IS NOT NULL AND disabled_at IS NULL AND guest_expires_at IS NULL`;

type NamedNumbers = Pick<DirectoryEntry, 'name' | 'numbers'>;

export function getEntryIdentity({ name, numbers }: NamedNumbers): string {
  return `${name.toLowerCase()}, ${removeSeparators(numbers[0] ?? '')}`;
}

/** Derived from the content, so that the phones' favourites survive a new import. */
function getEntryId(entry: NamedNumbers): string {
  return createHash('sha256').update(getEntryIdentity(entry)).digest('base64url').slice(0, 16);
}

export async function replaceImportedEntries(transaction: Transaction, entriesJson: string) {
  await transaction.query('UPDATE imported_directory SET entries = $1, revision = DEFAULT', [
    entriesJson,
  ]);
  await incrementSiteVersion(transaction);
}

export function serialiseEntries(inputs: DirectoryInput[]): string {
  return serialiseJson(inputs.map(input => ({ id: getEntryId(input), ...input })));
}

/** Changes whenever `listEntries` would return something else, and is much cheaper to read. */
export async function readDirectoryStatus(db: Queryable, siteVersion: number) {
  return queryOne<Pick<Schemas['Directory'], 'revision' | 'onDutyUserIds'>>(
    db,
    `SELECT md5(concat($1::int, (SELECT revision FROM imported_directory),
                       string_agg(ROW(id, name, extension, department)::text, '' ORDER BY id))) AS revision,
            coalesce(array_agg(id::text) FILTER (WHERE is_on_duty), '{}') AS "onDutyUserIds"
     FROM ${LISTED_USERS}`,
    [siteVersion],
  );
}

async function listColleagues(db: Queryable): Promise<DirectoryEntry[]> {
  const rows = await queryRows<{ entry: DirectoryEntry }>(
    db,
    `SELECT json_strip_nulls(json_build_object('id', id, 'userId', id, 'kind', 'person', 'name', name,
       'numbers', ARRAY[extension], 'department', department)) AS entry
     FROM ${LISTED_USERS} ORDER BY id`,
  );
  return rows.map(row => row.entry);
}

/**
 * Users, then the site file's entries, then the imported ones. A later entry with the same name and
 * first number adds its other numbers and details to the earlier one.
 */
export async function listEntries(db: Queryable, site: Site): Promise<DirectoryEntry[]> {
  const [colleagues, imported] = await Promise.all([
    listColleagues(db),
    queryOne<{ entries: DirectoryEntry[] }>(db, 'SELECT entries FROM imported_directory'),
  ]);
  const entryById = new Map(colleagues.map(entry => [getEntryId(entry), entry]));
  const siteEntries = site.directory.map(input => ({ id: getEntryId(input), ...input }));
  for (const entry of [...siteEntries, ...imported.entries]) {
    const earlierEntry = entryById.get(entry.id);
    const numbers = earlierEntry && [
      ...new Set([...earlierEntry.numbers, ...entry.numbers.slice(1)]),
    ];
    entryById.set(entry.id, numbers ? { ...entry, ...earlierEntry, numbers } : entry);
  }
  return [...entryById.values()];
}

export async function findEntryName(
  db: Queryable,
  site: Site,
  number: string,
): Promise<string | undefined> {
  const { userName, importedName } = await queryOne<
    Record<'userName' | 'importedName', string | null>
  >(
    db,
    `SELECT (SELECT min(name) FROM ${LISTED_USERS} AND extension = $1) AS "userName",
            jsonb_path_query_first(entries, '$[*] ? (@.numbers[*] == $number).name',
              jsonb_build_object('number', $1::text)) AS "importedName"
     FROM imported_directory`,
    [number],
  );
  const siteName = site.directory.find(({ numbers }) => numbers.includes(number))?.name;
  return userName ?? siteName ?? importedName ?? undefined;
}

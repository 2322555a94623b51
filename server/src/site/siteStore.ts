import { z } from 'zod';
import { queryOne, type Queryable, type Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { defineTopic, publishMessage } from '../realtime/topics.js';
import { parseSiteFile } from './siteFile.js';
import { siteSchema, type Site } from './siteSchema.js';

export const siteTopic = defineTopic('site', z.null());

interface StoredSite {
  systemId: string;
  version: number;
  site: Site;
}

export async function readSite(db: Queryable): Promise<StoredSite> {
  const { document, ...row } = await queryOne<Omit<StoredSite, 'site'> & { document: unknown }>(
    db,
    `SELECT system_id AS "systemId", site_version AS version, site_document AS document
     FROM system_state`,
  );
  if (!document) throw new Error('No site file has been applied. Run the command: site apply FILE');
  return { ...row, site: siteSchema.parse(document) };
}

/** Validates and stores a site file. Running servers load it when the transaction commits. */
export async function applySiteFile(transaction: Transaction, text: string): Promise<number> {
  const { version } = await queryOne<{ version: number }>(
    transaction,
    `UPDATE system_state SET site_document = $1, site_version = site_version + 1
     RETURNING site_version AS version`,
    [JSON.stringify(parseSiteFile(text))],
  );
  await publishMessage(transaction, siteTopic, null);
  return version;
}

/** Makes the apps reload their site data, after a change that is not in the site file. */
export async function incrementSiteVersion(transaction: Transaction): Promise<void> {
  await transaction.query('UPDATE system_state SET site_version = site_version + 1');
  await publishMessage(transaction, siteTopic, null);
}

/** Returns the site's spelling of `name`, ignoring letter case and outer whitespace. */
export function findGroupName({ groups }: Site, name: string): string | undefined {
  const group =
    groups.find(candidate => candidate.name === name) ??
    groups.find(candidate => candidate.name.toLowerCase() === name.trim().toLowerCase());
  return group?.name;
}

export function resolveGroupNames(site: Site, names: string[]): string[] {
  return names.map(name => {
    const groupName = findGroupName(site, name);
    if (groupName) return groupName;
    throw new Problem(400, 'unknownGroup', `groupNames: "${name}" is not a group of this site`);
  });
}

/** This server's copy of the applied site file. */
export class SiteStore {
  private readonly listeners: ((site: Site) => void)[] = [];

  private constructor(
    private readonly db: Queryable,
    private stored: StoredSite,
  ) {}

  static async load(db: Queryable): Promise<SiteStore> {
    return new SiteStore(db, await readSite(db));
  }

  get current(): Site {
    return this.stored.site;
  }

  get version(): number {
    return this.stored.version;
  }

  get systemId(): string {
    return this.stored.systemId;
  }

  /** `listener` runs in the delivery queue, so it starts slow work without awaiting it. */
  onChange(listener: (site: Site) => void): void {
    this.listeners.push(listener);
  }

  async refresh(): Promise<void> {
    const stored = await readSite(this.db);
    if (stored.version === this.stored.version) return;
    this.stored = stored;
    for (const listener of this.listeners) listener(stored.site);
  }
}

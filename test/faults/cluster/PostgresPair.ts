import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { Pool } from 'pg';
import { waitUntil } from '../../waitUntil';

const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
const ROLE_NAME = 'klaxa';
const TIMEOUT_SEC = 120;

// fsync protects against a crash of the operating system, and the schedule only ends processes.
const SETTINGS = `
listen_addresses = '127.0.0.1'
unix_socket_directories = ''
synchronous_standby_names = '*'
fsync = off
full_page_writes = off
max_wal_size = 256MB
wal_keep_size = 128MB
wal_retrieve_retry_interval = 200ms
`;

function findBinaryDirectory(): string {
  const debianVersions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directories = [
    ...debianVersions.sort().map(version => join(DEBIAN_DIRECTORY, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ];
  return (
    directories.find(directory => existsSync(join(directory, 'initdb'))) ??
    execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim()
  );
}

/** PostgreSQL refuses to run as root. */
function getOwner(): { uid: number; gid: number } {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  const readId = (option: string) => Number(execFileSync('id', [option, 'postgres']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** A PostgreSQL primary and its synchronous replica, in a temporary directory. */
export class PostgresPair {
  readonly url: string;
  private readonly binaryDirectory = findBinaryDirectory();
  private readonly owner = getOwner();
  private readonly pool: Pool;
  private directory = '';
  private names = { primary: 'first', replica: 'second' };

  constructor(
    private readonly primaryPort: number,
    private readonly replicaPort: number,
  ) {
    this.url = `postgres://${ROLE_NAME}@127.0.0.1:${primaryPort}/postgres`;
    this.pool = new Pool({ connectionString: this.url });
    // Database faults end the idle connections, which the pool then replaces.
    this.pool.on('error', () => undefined);
  }

  async start(): Promise<void> {
    this.directory = await mkdtemp(join(tmpdir(), 'klaxa-postgres-'));
    await chown(this.directory, this.owner.uid, this.owner.gid);
    const { primary } = this.names;
    const options = ['--auth=trust', '--no-sync', '--encoding=UTF8', '--locale=C'];
    await this.runProgram('initdb', ...options, `--username=${ROLE_NAME}`, primary);
    await appendFile(join(this.directory, primary, 'postgresql.conf'), SETTINGS);
    await this.startNode(primary, this.primaryPort);
    await this.createReplica();
  }

  async stop(): Promise<void> {
    if (!this.directory) return;
    await Promise.allSettled(Object.values(this.names).map(name => this.stopNode(name)));
    await rm(this.directory, { recursive: true, force: true });
  }

  async query(sql: string, parameters?: unknown[]) {
    return (await this.pool.query(sql, parameters)).rows;
  }

  async restartPrimary(): Promise<void> {
    await this.stopNode(this.names.primary, 'fast');
    await this.startNode(this.names.primary, this.primaryPort);
    await this.waitForReplication();
  }

  /** Recovery makes the unconfirmed commits visible, so the retries find their own records. */
  async crashPrimary(isolationMs: number): Promise<void> {
    await this.stopWithUnconfirmedCommits(isolationMs);
    await this.startNode(this.names.primary, this.primaryPort);
    await this.startNode(this.names.replica, this.replicaPort);
    await this.waitForReplication();
  }

  /** The unconfirmed commits are lost. The replica takes over the port while still read-only. */
  async promoteReplica(isolationMs: number): Promise<void> {
    const { primary, replica } = this.names;
    await this.stopWithUnconfirmedCommits(isolationMs);
    this.names = { primary: replica, replica: primary };
    await this.startNode(replica, this.primaryPort);
    await this.runControl('promote', replica);
    await this.createReplica();
  }

  async createBackup(): Promise<void> {
    await this.runProgram('pg_dump', '--format=custom', '--compress=0', '--file=backup', this.url);
  }

  async restoreBackup(): Promise<void> {
    const options = ['--clean', '--if-exists', '--single-transaction'];
    await this.runProgram('pg_restore', ...options, `--dbname=${this.url}`, 'backup');
  }

  /** For `isolationMs`, commits reach the primary's WAL and wait for the stopped replica. */
  private async stopWithUnconfirmedCommits(isolationMs: number): Promise<void> {
    await this.stopNode(this.names.replica);
    await delay(isolationMs);
    await this.stopNode(this.names.primary);
  }

  private async createReplica(): Promise<void> {
    const { replica } = this.names;
    await rm(join(this.directory, replica), { recursive: true, force: true });
    await this.runProgram(
      'pg_basebackup',
      ...['--checkpoint=fast', '--no-sync', '--no-manifest', '--write-recovery-conf'],
      ...[`--dbname=${this.url}`, `--pgdata=${replica}`],
    );
    await this.startNode(replica, this.replicaPort);
    await this.waitForReplication();
  }

  private waitForReplication(): Promise<void> {
    const sql = `SELECT FROM pg_stat_replication WHERE sync_state = 'sync' AND state = 'streaming'`;
    return waitUntil(async () => (await this.query(sql)).length > 0, TIMEOUT_SEC * 1000, 100);
  }

  private startNode(name: string, port: number) {
    return this.runControl('start', name, `--log=${name}.log`, `--options=-p ${port}`);
  }

  private stopNode(name: string, mode = 'immediate') {
    return this.runControl('stop', name, `--mode=${mode}`);
  }

  private runControl(command: string, name: string, ...options: string[]) {
    const commonOptions = [`--pgdata=${name}`, `--timeout=${TIMEOUT_SEC}`];
    return this.runProgram('pg_ctl', command, ...commonOptions, ...options);
  }

  private runProgram(name: string, ...programArguments: string[]) {
    // An empty environment keeps the caller's PGHOST and PGPORT away from these programs.
    const options = { ...this.owner, cwd: this.directory, env: { LC_ALL: 'C' } };
    return promisify(execFile)(join(this.binaryDirectory, name), programArguments, options);
  }
}

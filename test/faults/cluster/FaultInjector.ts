import { setTimeout as delay } from 'node:timers/promises';
import type { ServerRole } from '../../../src/shared/api';
import { waitUntil } from '../../waitUntil';
import type { Cluster } from './Cluster';
import type { History } from './History';
import { retryUntilResolved } from './retry';
import type { DatabaseFault, Fault, PhoneFault, ServerFault } from './schedule';

const RECOVERY_TIMEOUT_MS = 120_000;
const RETRY_INTERVAL_MS = 250;
const MAX_FREEZE_ATTEMPT_COUNT = 40;

function getTargetName(fault: Fault): string {
  if ('role' in fault) return fault.role;
  return 'phoneIndex' in fault ? `phone ${fault.phoneIndex}` : 'database';
}

export class FaultInjector {
  constructor(
    private readonly cluster: Cluster,
    private readonly history: History,
  ) {}

  /** Resolves once every fault has ended. The faults of one target run one after another. */
  async runSchedule(schedule: Fault[]): Promise<void> {
    const startedAtMs = performance.now();
    const runTargetFaults = async (targetName: string) => {
      for (const fault of schedule.filter(entry => getTargetName(entry) === targetName)) {
        await delay(Math.max(0, startedAtMs + fault.startMs - performance.now()));
        if ('role' in fault) await this.injectServerFault(fault, fault.durationMs);
        else if ('phoneIndex' in fault) await this.injectPhoneFault(fault, fault.durationMs);
        else await this.injectDatabaseFault(fault, fault.durationMs);
      }
    };
    await Promise.all([...new Set(schedule.map(getTargetName))].map(runTargetFaults));
  }

  /** Records an exit that the schedule did not cause, and starts the server again. */
  async checkServerRunning(role: ServerRole): Promise<void> {
    if (this.cluster.servers[role].isRunning()) return;
    this.history.errors.push(`The ${role} server exited by itself`);
    await this.startServer(role);
  }

  private async injectServerFault({ name, role }: ServerFault, durationMs: number): Promise<void> {
    const server = this.cluster.servers[role];
    await this.checkServerRunning(role);
    if (name === 'dropListenConnection') {
      await waitUntil(() => this.terminateListener(role), RECOVERY_TIMEOUT_MS, RETRY_INTERVAL_MS);
      return this.history.recordFault(name);
    }

    const isInTransaction = name.endsWith('InTransaction') && (await this.freezeInWrite(role));
    const isKill = name.startsWith('kill');
    this.history.recordFault(isInTransaction ? name : isKill ? 'killServer' : 'freezeServer');
    if (isKill) {
      await server.kill();
      await this.startServer(role);
    } else {
      server.freeze();
      await delay(durationMs);
      server.resume();
    }
  }

  /** Returns true, with the server frozen, once PostgreSQL shows an uncommitted write of it. */
  private async freezeInWrite(role: ServerRole): Promise<boolean> {
    const server = this.cluster.servers[role];
    const sql = `SELECT FROM pg_stat_activity
      WHERE application_name = $1 AND state = 'idle in transaction' AND backend_xid IS NOT NULL`;
    for (let attemptCount = 0; attemptCount < MAX_FREEZE_ATTEMPT_COUNT; attemptCount += 1) {
      server.freeze();
      if (await this.hasRows(sql, role)) return true;
      server.resume();
      await delay(100);
    }
    return false;
  }

  private terminateListener(role: ServerRole): Promise<boolean> {
    const sql = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE application_name = $1 AND query LIKE 'LISTEN %'`;
    return this.hasRows(sql, role);
  }

  /** False while an overlapping fault keeps the database down. */
  private hasRows(sql: string, role: ServerRole): Promise<boolean> {
    return this.cluster.postgres.query(sql, [role]).then(
      rows => rows.length > 0,
      () => false,
    );
  }

  /** A server exits if the database is down at its start, so this retries like a service manager. */
  private startServer(role: ServerRole): Promise<void> {
    return retryUntilResolved(() => this.cluster.servers[role].start());
  }

  private async injectDatabaseFault({ name }: DatabaseFault, durationMs: number): Promise<void> {
    const { postgres } = this.cluster;
    this.history.recordFault(name);
    if (name === 'promoteReplica') await postgres.promoteReplica(durationMs);
    else if (name === 'crashDatabase') await postgres.crashPrimary(durationMs);
    else await postgres.restartPrimary();
  }

  private async injectPhoneFault({ name, phoneIndex }: PhoneFault, durationMs: number) {
    const phone = this.cluster.phones[phoneIndex];
    if (!phone) throw new RangeError(`No phone at phoneIndex ${phoneIndex}`);
    this.history.recordFault(name);
    // With `dropToApp`, the server applies the comment and the app repeats it, after a restart too.
    const networkFault = name === 'restartApp' ? 'dropToApp' : name;
    phone.proxies.forEach(proxy => proxy.setFault(networkFault));
    await phone.commentOnLastAlarm(`Written during ${name}`);
    await delay(durationMs);
    phone.proxies.forEach(proxy => proxy.setFault(undefined));
    if (name === 'restartApp') {
      phone.stopApp();
      await phone.startApp();
    }
  }
}

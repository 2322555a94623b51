import type { ServerRole } from '../../../src/shared/api';
import type { Random } from './random';

const SERVER_FAULTS = [
  'killServerInTransaction',
  'freezeServerInTransaction',
  'dropListenConnection',
  'killServer',
  'freezeServer',
] as const;
const DATABASE_FAULTS = ['promoteReplica', 'crashDatabase', 'restartDatabase'] as const;
const PHONE_FAULTS = [
  'restartApp',
  'stopReading',
  'reset',
  'blackHole',
  'dropToApp',
  'dropToServer',
] as const;
const ROLES: ServerRole[] = ['primary', 'standby'];

export type ServerFault = { name: (typeof SERVER_FAULTS)[number]; role: ServerRole };
export type DatabaseFault = { name: (typeof DATABASE_FAULTS)[number] };
export type PhoneFault = { name: (typeof PHONE_FAULTS)[number]; phoneIndex: number };
export type Fault = (ServerFault | DatabaseFault | PhoneFault) & {
  startMs: number;
  durationMs: number;
};

export interface ScheduleSize {
  durationSec: number;
  phoneCount: number;
  serverFaultCount: number;
  databaseFaultCount: number;
  phoneFaultCount: number;
}

/** Faults of different targets overlap. Each list of names is used in turn, so none is left out. */
export function createSchedule(size: ScheduleSize, random: Random): Fault[] {
  function spreadFaults<Name>(names: readonly Name[], count: number, maxDurationMs: number) {
    const intervalMs = (size.durationSec * 1000) / count;
    return Array.from({ length: Math.ceil(count / names.length) }, () => names)
      .flat()
      .slice(0, count)
      .map((name, index) => ({
        name,
        startMs: random.getInteger(index * intervalMs, (index + 1) * intervalMs),
        durationMs: random.getInteger(200, maxDurationMs),
      }));
  }

  // The longest durations pass the heartbeat timeout (15 s) and, in a long run, reachability (30 s).
  const limitDuration = (durationMs: number) => Math.min(durationMs, size.durationSec * 200);
  return [
    ...spreadFaults(SERVER_FAULTS, size.serverFaultCount, limitDuration(20_000)).map(fault => ({
      ...fault,
      role: random.pickItem(ROLES),
    })),
    ...spreadFaults(DATABASE_FAULTS, size.databaseFaultCount, 2000),
    ...spreadFaults(PHONE_FAULTS, size.phoneFaultCount, limitDuration(40_000)).map(fault => ({
      ...fault,
      phoneIndex: random.getInteger(0, size.phoneCount),
    })),
  ].sort((first, second) => first.startMs - second.startMs);
}

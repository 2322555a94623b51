import type { Alarm, AlarmType } from './types';

/** The flood threshold of ISA-18.2. */
const MIN_FLOOD_ALARM_COUNT = 10;
/** A longer pause between two alarms of a source ends their burst. */
const MAX_BURST_GAP_MS = 60_000;
const LIFE_SAFETY_TYPES: AlarmType[] = ['fire', 'nurse', 'emergency'];

export interface AlarmFlood<Member extends Alarm = Alarm> {
  /** The same for as long as the source floods. */
  key: string;
  systemId: string;
  source: string;
  /** In the order of the input. */
  alarms: Member[];
}

/** Such an alarm is never collapsed into a flood and never shelved. */
export function isSafetyCritical({ type, priority }: Pick<Alarm, 'type' | 'priority'>): boolean {
  return priority === 1 || LIFE_SAFETY_TYPES.includes(type);
}

function findBurstMembers<Member extends Alarm>(sourceAlarms: Member[]): Set<Member> {
  const bursts: Member[][] = [];
  let previousTimeMs = -Infinity;
  const timedAlarms = sourceAlarms.map(alarm => ({ alarm, timeMs: Date.parse(alarm.createdAt) }));
  for (const { alarm, timeMs } of timedAlarms.sort((left, right) => left.timeMs - right.timeMs)) {
    if (timeMs - previousTimeMs > MAX_BURST_GAP_MS) bursts.push([]);
    bursts.at(-1)?.push(alarm);
    previousTimeMs = timeMs;
  }
  return new Set(bursts.filter(burst => burst.length >= MIN_FLOOD_ALARM_COUNT).flat());
}

export function canJoinFlood(alarm: Alarm): boolean {
  return !isSafetyCritical(alarm) && !alarm.requiresPin;
}

/** Groups `alarms` by the value of `field`, and omits the groups that are too small for a flood. */
function listLargeGroups<Member extends Alarm>(
  alarms: Member[],
  field: 'source' | 'systemId',
): [string, Member[]][] {
  const groups = new Map<string, Member[]>();
  for (const alarm of alarms) {
    const group = groups.get(alarm[field]);
    if (group) group.push(alarm);
    else groups.set(alarm[field], [alarm]);
  }
  return [...groups].filter(([, group]) => group.length >= MIN_FLOOD_ALARM_COUNT);
}

/** Returns one flood for each source that floods among the active `alarms`. */
export function findAlarmFloods<Member extends Alarm>(alarms: Member[]): AlarmFlood<Member>[] {
  return listLargeGroups(alarms.filter(canJoinFlood), 'systemId').flatMap(
    ([systemId, systemAlarms]) =>
      listLargeGroups(systemAlarms, 'source').flatMap(([source, sourceAlarms]) => {
        const members = findBurstMembers(sourceAlarms);
        if (members.size === 0) return [];
        const key = `flood:${systemId}:${source}`;
        return { key, systemId, source, alarms: sourceAlarms.filter(alarm => members.has(alarm)) };
      }),
  );
}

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

/** Splits active alarms into one flood per flooding source, and the rest. */
export function groupAlarmFloods<Member extends Alarm>(
  alarms: Member[],
): { floods: AlarmFlood<Member>[]; ungroupedAlarms: Member[] } {
  const candidates = new Map<string, AlarmFlood<Member>>();
  for (const alarm of alarms) {
    if (isSafetyCritical(alarm) || alarm.requiresPin) continue;
    const { systemId, source } = alarm;
    const key = `flood:${systemId}:${source}`;
    const candidate = candidates.get(key) ?? { key, systemId, source, alarms: [] };
    candidate.alarms.push(alarm);
    candidates.set(key, candidate);
  }

  const floods = [...candidates.values()].flatMap(candidate => {
    const members = findBurstMembers(candidate.alarms);
    const floodAlarms = candidate.alarms.filter(alarm => members.has(alarm));
    return members.size > 0 ? [{ ...candidate, alarms: floodAlarms }] : [];
  });
  const groupedAlarms = new Set(floods.flatMap(flood => flood.alarms));
  return { floods, ungroupedAlarms: alarms.filter(alarm => !groupedAlarms.has(alarm)) };
}

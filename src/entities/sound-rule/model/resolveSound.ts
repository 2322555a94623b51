import type { ApiSchemas } from '../../../shared/api';
import type { AlarmSoundName } from '../../../shared/device';

export type SoundCriteria = Pick<ApiSchemas['Alarm'], 'type' | 'level' | 'priority'>;

/** A rule names a level and a priority, or neither, which makes it apply to the whole type. */
export interface SoundRule {
  type: SoundCriteria['type'];
  level?: number;
  priority?: number;
  /** A bundled sound. */
  sound?: AlarmSoundName;
  /** An imported file. If it cannot be played, `sound` or the default takes its place. */
  fileUri?: string;
  /** The display name and the storage path of that file. */
  file?: { name: string; path: string };
}

export interface ResolvedSound {
  sound: AlarmSoundName;
  fileUri?: string;
  file?: SoundRule['file'];
  origin: 'user' | 'site' | 'default';
}

const SOUNDS_BY_TYPE: Partial<Record<SoundCriteria['type'], AlarmSoundName>> = {
  fire: 'fire',
  emergency: 'emergency',
  intrusion: 'intrusion',
};

/** Bursts of 10, 3 and 2 pulses, as in IEC 60601-1-8. Index 0 is priority 1. */
const SOUNDS_BY_PRIORITY: AlarmSoundName[] = ['high', 'medium', 'low', 'low'];

export function getDefaultSound({ type, priority }: SoundCriteria): AlarmSoundName {
  return SOUNDS_BY_TYPE[type] ?? SOUNDS_BY_PRIORITY[priority - 1] ?? 'information';
}

function findRule(rules: SoundRule[], { type, level, priority }: SoundCriteria) {
  const rulesOfType = rules.filter(rule => rule.type === type);
  return (
    rulesOfType.find(rule => rule.level === level && rule.priority === priority) ??
    rulesOfType.find(rule => rule.level === undefined && rule.priority === undefined)
  );
}

/** The user's rules come before the site's. In each, an exact rule comes before a type rule. */
export function resolveSound(
  criteria: SoundCriteria,
  userRules: SoundRule[],
  siteRules: SoundRule[],
): ResolvedSound {
  const userRule = findRule(userRules, criteria);
  const rule = userRule ?? findRule(siteRules, criteria);
  if (!rule) return { sound: getDefaultSound(criteria), origin: 'default' };
  return {
    sound: rule.sound ?? getDefaultSound(criteria),
    fileUri: rule.fileUri,
    file: rule.fileUri ? rule.file : undefined,
    origin: userRule ? 'user' : 'site',
  };
}

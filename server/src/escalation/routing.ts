import type { EscalationPolicy, NewAlarm } from '../alarms/alarmRecord.js';
import { DEFAULT_STEP_TIMEOUT_SEC, policySettingsSchema } from '../site/sections/policies.js';
import type { Site } from '../site/siteSchema.js';

type RoutedFields = Pick<NewAlarm, 'type' | 'priority' | 'source' | 'location'>;

function normaliseForMatch(text: string): string {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Matches the whole text, ignoring case. `*` stands for any characters. Runs in linear time. */
export function matchesPattern(text: string, pattern: string): boolean {
  const subject = normaliseForMatch(text);
  const [prefix = '', ...parts] = normaliseForMatch(pattern).split('*');
  const suffix = parts.pop();
  if (suffix === undefined) return subject === prefix;
  let offset = prefix.length;
  for (const part of parts) {
    const index = subject.indexOf(part, offset);
    if (index < 0) return false;
    offset = index + part.length;
  }
  return subject.startsWith(prefix) && subject.slice(offset).endsWith(suffix);
}

/** Returns the index of the first matching rule, or -1. */
export function findRuleIndex({ routing }: Site, alarm: RoutedFields): number {
  return routing.rules.findIndex(
    ({ types, priorities, sources, locations }) =>
      (types?.includes(alarm.type) ?? true) &&
      (priorities?.includes(alarm.priority) ?? true) &&
      (sources?.some(pattern => matchesPattern(alarm.source, pattern)) ?? true) &&
      (locations?.some(pattern => matchesPattern(alarm.location, pattern)) ?? true),
  );
}

export function findPolicyName(site: Site, alarm: RoutedFields): string {
  return site.routing.rules[findRuleIndex(site, alarm)]?.policy ?? site.routing.fallbackPolicy;
}

/** The policy that a new alarm keeps for its lifetime. */
export function selectPolicy(site: Site, alarm: NewAlarm): EscalationPolicy {
  const basePolicy = alarm.policy?.steps
    ? policySettingsSchema.parse({})
    : site.policies[findPolicyName(site, alarm)];
  if (!basePolicy) throw new Error(`Policy ${findPolicyName(site, alarm)} does not exist`);
  const policy: EscalationPolicy = { steps: [], ...basePolicy, ...alarm.policy };
  policy.requiresPin ||= alarm.requiresPin ?? false;

  if (alarm.groupNames ?? alarm.recipientIds) {
    const [firstStep, ...laterSteps] = policy.steps;
    const timeoutSec = firstStep?.timeoutSec ?? DEFAULT_STEP_TIMEOUT_SEC;
    const step = { groupNames: alarm.groupNames ?? [], userIds: alarm.recipientIds, timeoutSec };
    policy.steps = [step, ...laterSteps];
  }
  if (policy.steps.length === 0) throw new RangeError('policy.steps must not be empty');
  return policy;
}

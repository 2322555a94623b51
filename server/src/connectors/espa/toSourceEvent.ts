import { randomUUID } from 'node:crypto';
import { fillPlaceholders, fillPointSettings } from '../fillPlaceholders.js';
import type { SourceEvent } from '../sourceEvent.js';
import type { EspaCall } from './parser.js';
import { compileRulePattern, type EspaConfig } from './schema.js';

const PRIORITY_BY_ESPA_PRIORITY = new Map([
  ['1', 1],
  ['2', 2],
]);

function findRule({ rules }: EspaConfig, call: EspaCall) {
  for (const rule of rules) {
    if (rule.callAddress !== undefined && rule.callAddress !== call.callAddress) continue;
    if (rule.beepCode !== undefined && rule.beepCode !== call.beepCode) continue;
    const match = compileRulePattern(rule.pattern).exec(call.text ?? '');
    if (match) return { rule, groups: match.groups };
  }
  return {};
}

/** A call that matches no rule is still an alarm. Returns `undefined` only for an ignored call. */
export function toSourceEvent(config: EspaConfig, call: EspaCall): SourceEvent | undefined {
  const { rule, groups } = findRule(config, call);
  if (rule?.action === 'ignore') return undefined;

  const { callAddress = '' } = call;
  const text = call.text ?? `${config.name} ${callAddress}`.trim();
  const placeholderValues = new Map(Object.entries({ text, callAddress, ...groups }));
  const getPlaceholderValue = (name: string) => placeholderValues.get(name);
  const pointKey = (fillPlaceholders(rule?.key ?? '', getPlaceholderValue) || text).toLowerCase();
  if (call.isReset || rule?.action === 'reset') return { pointKey, condition: 'normal' };

  const settings = fillPointSettings(rule ?? {}, getPlaceholderValue);
  return {
    pointKey,
    condition: 'alarm',
    reportId: randomUUID(),
    reference: { callAddress },
    description: {
      type: 'other',
      priority: PRIORITY_BY_ESPA_PRIORITY.get(call.priority ?? ''),
      // A person resets a call, so it does not chatter.
      offDelaySec: 0,
      ...settings,
      name: text,
      message: settings.message ?? text,
      isClearedManually: !config.sendsResets,
    },
  };
}

import type { ApiSchemas } from '../../../shared/api';

type Escalation = NonNullable<ApiSchemas['Alarm']['escalation']>;

/** The time left, within 0 and the step's timeout, so that clock error never shows more than that. */
export function getRemainingEscalationMs(escalation: Escalation, serverNowMs: number): number {
  const remainingMs = Date.parse(escalation.dueAt) - serverNowMs;
  return Math.min(Math.max(remainingMs, 0), escalation.timeoutSec * 1000);
}

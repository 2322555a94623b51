import type { TFunction } from 'i18next';
import type { ApiSchemas } from '../../../shared/api';
import { formatTimer } from '../../../shared/lib';

export function describeCall(
  t: TFunction,
  user: string,
  call?: ApiSchemas['TimelineCall'],
): string {
  const party = call?.name ?? call?.number ?? '';
  if (!call?.outcome) return t('calls.timeline.started', { user, party });
  switch (call.outcome) {
    case 'mobileNetwork':
      return t('calls.timeline.mobile', { user, party });
    case 'answered': {
      const duration = formatTimer((call.durationSec ?? 0) * 1000);
      return t('calls.timeline.answered', { party, duration });
    }
    default:
      return t('calls.timeline.failed', { party, outcome: t(`calls.outcome.${call.outcome}`) });
  }
}

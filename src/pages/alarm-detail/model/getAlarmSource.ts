import type { TFunction } from 'i18next';
import type { Alarm } from '../../../entities/alarm';

/** The server names the source of a lone worker emergency in English. */
export function getAlarmSource(t: TFunction, { source, details }: Alarm): string {
  return details?.emergency ? t('loneWorker.sections.loneWorker') : source;
}

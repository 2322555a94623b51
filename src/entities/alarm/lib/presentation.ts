import type { i18n, TFunction } from 'i18next';
import type { ApiSchemas } from '../../../shared/api';
import { translateServerText } from '../../../shared/i18n';
import type { IconName } from '../../../shared/ui';

type AlarmRecord = ApiSchemas['Alarm'];

const TYPE_ICONS: Record<ApiSchemas['AlarmType'], IconName> = {
  fire: 'fire',
  emergency: 'siren',
  nurse: 'firstAid',
  bms: 'thermometer',
  lift: 'lift',
  intrusion: 'intrusion',
  video: 'webcam',
  it: 'computer',
  other: 'information',
};

const CATEGORY_ICONS: Record<ApiSchemas['AlarmCategory'], IconName> = {
  heating: 'sun',
  ventilation: 'wind',
  airConditioning: 'snowflake',
  cooling: 'thermometer',
  technical: 'cogs',
};

/** In the order that filters show them. */
export const ALARM_TYPES: ApiSchemas['AlarmType'][] = [
  'fire',
  'emergency',
  'nurse',
  'bms',
  'lift',
  'intrusion',
  'video',
  'it',
  'other',
];

export const ALARM_CATEGORIES: ApiSchemas['AlarmCategory'][] = [
  'heating',
  'ventilation',
  'airConditioning',
  'cooling',
  'technical',
];

/** The protocol has no type for the baby phone, so its alarms have the type `other`. */
export function isBabyPhoneAlarm({ messageText }: Pick<AlarmRecord, 'messageText'>): boolean {
  return messageText?.key.startsWith('babyPhone') ?? false;
}

export function getAlarmIcon(
  alarm: Pick<AlarmRecord, 'type' | 'category' | 'messageText'>,
): IconName {
  if (isBabyPhoneAlarm(alarm)) return 'sleepingChild';
  return alarm.category ? CATEGORY_ICONS[alarm.category] : TYPE_ICONS[alarm.type];
}

export function getAlarmTypeName(
  t: TFunction,
  alarm: Pick<AlarmRecord, 'type' | 'messageText'>,
): string {
  return isBabyPhoneAlarm(alarm) ? t('babyPhone.title') : t(`alarms.type.${alarm.type}`);
}

export function getAlarmMessage(
  translator: i18n,
  alarm: Pick<AlarmRecord, 'message' | 'messageText'>,
): string {
  return translateServerText(translator, alarm.messageText, alarm.message);
}

/** "Boiler room, level -1"; `undefined` if `fix` names no room. */
export function describeRoom(t: TFunction, fix: ApiSchemas['PositionFix']): string | undefined {
  const { room, floor } = fix;
  return room && floor !== undefined
    ? t('loneWorker.position.roomAndFloor', { room, floor })
    : room;
}

/** The server composes a lone worker's `location` in English, so it is rebuilt from the fix. */
export function getAlarmLocation(
  t: TFunction,
  alarm: Pick<AlarmRecord, 'location' | 'details'>,
): string {
  const fix = alarm.details?.emergency?.fix;
  return (fix && describeRoom(t, fix)) || alarm.location;
}

/** "You", "Jonas Weber" or "You and 2 others"; `undefined` if nobody is responding. */
export function describeResponders(t: TFunction, alarm: AlarmRecord): string | undefined {
  const count = alarm.responderCount - 1;
  if (alarm.ownResponse === 'acknowledged') {
    return count > 0 ? t('alarms.responders.youAndOthers', { count }) : t('alarms.responders.you');
  }
  const name = alarm.responders[0]?.name;
  return name && count > 0 ? t('alarms.responders.nameAndOthers', { name, count }) : name;
}

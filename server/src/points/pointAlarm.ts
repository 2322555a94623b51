import type { NewAlarm } from '../alarms/alarmRecord.js';
import type { Schemas } from '../api/types.js';
import { DEFAULT_PRIORITY, roundValue, type Point } from './point.js';

const DEFAULT_LEVEL = 2;
const MOST_URGENT_FAULT_PRIORITY = 2;
const MAX_MESSAGE_LENGTH = 2000;
const MAX_LABEL_LENGTH = 200;
const MAX_TERMINAL_LENGTH = 50;
const LIFE_SAFETY_TYPES: Schemas['AlarmType'][] = ['fire', 'nurse', 'emergency'];

export function isShelvable({ type, priority }: Pick<NewAlarm, 'type' | 'priority'>): boolean {
  return priority > 1 && !LIFE_SAFETY_TYPES.includes(type);
}

/** A source cannot resend a shorter text, so its text is truncated instead of refused. */
function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1)}…`;
}

function truncateLabel(label?: string, maxLength = MAX_LABEL_LENGTH): string | undefined {
  return label && truncateText(label, maxLength);
}

function composeMessage({
  description,
  condition,
}: Point): Pick<NewAlarm, 'message' | 'messageText'> {
  const name = truncateText(description.name, MAX_LABEL_LENGTH);
  const createTranslatableMessage = (key: string, message: string, parameters = {}) => ({
    message,
    messageText: { key: `point.${key}`, parameters: { name, ...parameters } },
  });
  if (condition === 'silent')
    return createTranslatableMessage('silent', `No connection to ${name}`);
  if (condition === 'fault') return createTranslatableMessage('fault', `Sensor fault: ${name}`);
  const siteMessage = description.message?.trim();
  if (siteMessage) return { message: truncateText(siteMessage, MAX_MESSAGE_LENGTH) };
  if (condition !== 'high' && condition !== 'low') return { message: name };

  const limitValue = condition === 'high' ? description.highLimit : description.lowLimit;
  if (limitValue === undefined)
    return createTranslatableMessage(condition, `${name} too ${condition}`);
  const limit = `${roundValue(limitValue)} ${description.unit ?? ''}`.trim();
  const direction = condition === 'high' ? 'above' : 'below';
  // The app's text has a no-break space, so that a line never ends between the number and its unit.
  return createTranslatableMessage(direction, `${name} ${direction} ${limit}`, {
    limit: limit.replace(' ', '\u00a0'),
  });
}

export function createPlantDetails(point: Point): Schemas['PlantDetails'] {
  const { equipment, unit, lowLimit, highLimit, instructions, zone, lift } = point.description;
  return {
    pointId: point.id,
    condition: point.condition,
    value: point.value ?? undefined,
    unit,
    lowLimit: lowLimit && roundValue(lowLimit),
    highLimit: highLimit && roundValue(highLimit),
    equipment: truncateLabel(equipment),
    instructions,
    zone: truncateLabel(zone),
    lift: lift && {
      car: truncateText(lift.car, MAX_LABEL_LENGTH),
      floor: truncateLabel(lift.floor),
      extension: truncateLabel(lift.extension, MAX_TERMINAL_LENGTH),
    },
  };
}

/** The alarm for a point that is not normal. */
export function createPointAlarm(point: Point): NewAlarm {
  const { description } = point;
  const { type = 'bms', priority = DEFAULT_PRIORITY, level = DEFAULT_LEVEL } = description;
  // A broken smoke detector is a technician's job, and must not start an evacuation.
  const isFault = point.condition === 'fault';
  const alarmType = isFault ? 'bms' : type;
  return {
    ...composeMessage(point),
    type: alarmType,
    category: alarmType === 'bms' ? (description.category ?? 'technical') : undefined,
    priority: isFault ? Math.max(priority, MOST_URGENT_FAULT_PRIORITY) : priority,
    level,
    source: point.source,
    location: truncateLabel(description.location) ?? '',
    lat: description.lat,
    lng: description.lng,
    bedTerminal: truncateLabel(description.bedTerminal, MAX_TERMINAL_LENGTH),
    videoUrl: description.videoUrl,
    requiresPin: description.requiresPin,
    details: { plant: createPlantDetails(point) },
    dedupeKey: `klaxa:point:${point.id}`,
    policy: description.isClearedManually ? { canResolve: true } : undefined,
  };
}

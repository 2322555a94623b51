import { randomUUID } from 'node:crypto';
import { alarmRankSchema } from '../../site/sections/routing.js';
import { fillPlaceholders, fillPointSettings } from '../fillPlaceholders.js';
import { hasLimits } from '../pointSchema.js';
import type { SourceEvent } from '../sourceEvent.js';
import type { MqttPoint } from './schema.js';

export interface MqttMessage {
  topic: string;
  payload: Buffer;
  /** The broker replayed a retained message on subscription, or redelivered one. */
  isReplay: boolean;
}

const MAX_PAYLOAD_BYTES = 65_536;
/** A decimal number, optionally followed by a unit: `9.4`, `9,4`, `-3 °C`. */
const MEASUREMENT_PATTERN =
  /^([+-]?(?:\d+(?:[.,]\d+)?|\.\d+)(?:e[+-]?\d+)?)(?:\s*[^\s\d.,:-]\S*)?$/i;

/** Returns the topic levels that the filter's wildcards match, or `undefined` if it does not match. */
export function matchTopic(filter: string, topic: string): string[] | undefined {
  const filterLevels = filter.split('/');
  const topicLevels = topic.split('/');
  const wildcardValues: string[] = [];
  for (const [index, filterLevel] of filterLevels.entries()) {
    if (filterLevel === '#') return [...wildcardValues, topicLevels.slice(index).join('/')];
    const topicLevel = topicLevels[index];
    if (topicLevel === undefined) return undefined;
    if (filterLevel === '+') wildcardValues.push(topicLevel);
    else if (filterLevel !== topicLevel) return undefined;
  }
  return filterLevels.length === topicLevels.length ? wildcardValues : undefined;
}

function parsePayload(payload: Buffer): unknown {
  const text = payload.subarray(0, MAX_PAYLOAD_BYTES).toString().trim();
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function readPath(document: unknown, path?: string): string | undefined {
  let value = document;
  for (const key of path?.split('.') ?? []) {
    if (typeof value !== 'object' || value === null) return undefined;
    value = new Map(Object.entries(value)).get(key);
  }
  if (typeof value === 'string') return value.trim();
  const isScalar = value === null || typeof value === 'number' || typeof value === 'boolean';
  return isScalar ? JSON.stringify(value) : undefined;
}

function interpretValue(point: MqttPoint, text: string): Pick<SourceEvent, 'condition' | 'value'> {
  if (hasLimits(point)) {
    const value = Number(MEASUREMENT_PATTERN.exec(text)?.[1]?.replace(',', '.')) * point.scale;
    return Number.isFinite(value) ? { condition: 'byLimits', value } : { condition: 'fault' };
  }
  const isListed = (values: MqttPoint['alarmValues']) =>
    values.some(value => String(value).toLowerCase() === text.toLowerCase());
  if (isListed(point.alarmValues)) return { condition: 'alarm' };
  return { condition: isListed(point.normalValues) ? 'normal' : 'fault' };
}

export function getPointKeyPrefix(point: MqttPoint): string {
  return `${point.name}@`;
}

/** Returns `undefined` if the message says nothing about `point`. */
export function toSourceEvent(point: MqttPoint, message: MqttMessage): SourceEvent | undefined {
  const wildcardValues = matchTopic(point.topic, message.topic);
  // An empty payload deletes the topic's retained message.
  if (!wildcardValues || message.payload.length === 0) return undefined;

  const document = parsePayload(message.payload);
  const valueText = readPath(document, point.valuePath);
  // Devices often publish only the fields that changed.
  if (valueText === undefined && point.valuePath && typeof document === 'object') return undefined;

  const getPlaceholderValue = (name: string) =>
    /^\d+$/.test(name) ? wildcardValues[Number(name) - 1] : readPath(document, name);
  const reportedPriority = point.priorityPath && readPath(document, point.priorityPath);
  const { condition, value } = interpretValue(point, valueText ?? '');
  return {
    pointKey: getPointKeyPrefix(point) + message.topic,
    condition,
    value,
    reportId: condition === 'alarm' && !message.isReplay ? randomUUID() : undefined,
    description: {
      ...fillPointSettings(point, getPlaceholderValue),
      name: fillPlaceholders(point.name, getPlaceholderValue) || message.topic,
      priority: alarmRankSchema.safeParse(Number(reportedPriority)).data ?? point.priority,
    },
  };
}

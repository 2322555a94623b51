import { EventState, EventType, ObjectType } from '@bacnet-js/client';
import { z } from 'zod';
import type { PointCondition, PointDescription, SourceEvent } from '../sourceEvent.js';
import { formatObjectId, type BacnetConfig, type BacnetDevice } from './schema.js';
import type { EventTransition } from './services.js';
import type { ObjectId } from './tags.js';

const CONDITIONS: Record<number, PointCondition> = {
  [EventState.NORMAL]: 'normal',
  [EventState.FAULT]: 'fault',
  [EventState.HIGH_LIMIT]: 'high',
  [EventState.LOW_LIMIT]: 'low',
};

const LIFE_SAFETY_OBJECT_TYPES = [ObjectType.LIFE_SAFETY_POINT, ObjectType.LIFE_SAFETY_ZONE];

/** Trend logs use this event type to ask for an upload. It reports no condition. */
export const IGNORED_EVENT_TYPE = EventType.BUFFER_READY;

/** What AcknowledgeAlarm needs to identify a transition. */
export const referenceSchema = z.object({
  deviceInstance: z.int(),
  objectType: z.int(),
  objectInstance: z.int(),
  eventState: z.int(),
  timestamp: z.string(),
  isAckRequired: z.boolean(),
});

export function getPointKey(device: BacnetDevice, objectId: ObjectId): string {
  return `${device.instance}/${formatObjectId(objectId)}`;
}

export function describeObject(device: BacnetDevice, objectId: ObjectId): PointDescription {
  const object = formatObjectId(objectId);
  const point = device.points.find(candidate => candidate.object === object);
  return { name: `${device.name} ${object}`, equipment: device.name, ...device.defaults, ...point };
}

export function mapPriority(bacnetPriority: number, priorityBands: number[]): number {
  return priorityBands.filter(bound => bacnetPriority > bound).length + 1;
}

export function toSourceEvent(
  config: BacnetConfig,
  device: BacnetDevice,
  transition: EventTransition,
): SourceEvent {
  const { objectId, eventState, timestamp, value, exceededLimit, isAckRequired } = transition;
  const pointKey = getPointKey(device, objectId);
  const condition = CONDITIONS[eventState] ?? 'alarm';
  if (condition === 'normal') return { pointKey, condition, value };

  const isLifeSafetyAlarm =
    eventState === EventState.LIFE_SAFETY_ALARM && LIFE_SAFETY_OBJECT_TYPES.includes(objectId.type);
  return {
    pointKey,
    condition,
    value,
    reportId: timestamp,
    description: {
      type: isLifeSafetyAlarm ? 'fire' : 'bms',
      priority: mapPriority(transition.priority, config.priorityBands),
      message: transition.text,
      ...describeObject(device, objectId),
      // The device evaluates the limit, so its value overrides the site file's.
      ...(exceededLimit !== undefined && condition === 'high' && { highLimit: exceededLimit }),
      ...(exceededLimit !== undefined && condition === 'low' && { lowLimit: exceededLimit }),
    },
    reference: {
      deviceInstance: device.instance,
      objectType: objectId.type,
      objectInstance: objectId.instance,
      eventState,
      timestamp,
      isAckRequired,
    },
  };
}

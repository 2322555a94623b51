// @bacnet-js/client drops notifications with a time or sequence-number timestamp, omits event values
// and `moreEvents`, and alters timestamps that AcknowledgeAlarm must echo. These services are
// therefore coded here, with the library's enumerations.
import {
  ApplicationTag,
  EventState,
  EventType,
  NotifyType,
  PropertyIdentifier,
} from '@bacnet-js/client';
import {
  BacnetDecodeError,
  decodeDouble,
  decodeObjectId,
  decodeReal,
  decodeSigned,
  decodeTags,
  decodeText,
  decodeUnsigned,
  encodeConstructedTag,
  encodeObjectIdTag,
  encodeTag,
  encodeUnsignedTag,
  findTag,
  requireTag,
  type ObjectId,
  type Tag,
} from './tags.js';

/** An object's most recent transition, from a notification or from GetEventInformation. */
export interface EventTransition {
  objectId: ObjectId;
  eventState: EventState;
  /** The encoded BACnetTimeStamp in hexadecimal, in whichever of its three forms the device uses. */
  timestamp: string;
  /** 0 (most urgent) to 255. */
  priority: number;
  isAckRequired: boolean;
  text?: string;
  value?: number;
  exceededLimit?: number;
}

export interface EventNotification extends EventTransition {
  deviceInstance: number;
  notifyType: NotifyType;
  eventType: EventType;
}

type NumberDecoder = (tag: Tag) => number;

/** The value is parameter 0 of each of these event types. */
const RANGE_PARAMETERS: Record<number, { decode: NumberDecoder; limitTagNumber?: number }> = {
  [EventType.FLOATING_LIMIT]: { decode: decodeReal },
  [EventType.OUT_OF_RANGE]: { decode: decodeReal, limitTagNumber: 3 },
  [EventType.UNSIGNED_RANGE]: { decode: decodeUnsigned, limitTagNumber: 2 },
  [EventType.DOUBLE_OUT_OF_RANGE]: { decode: decodeDouble, limitTagNumber: 3 },
  [EventType.SIGNED_OUT_OF_RANGE]: { decode: decodeSigned, limitTagNumber: 3 },
  [EventType.UNSIGNED_OUT_OF_RANGE]: { decode: decodeUnsigned, limitTagNumber: 3 },
};

const PRESENT_VALUE_DECODERS: Record<number, NumberDecoder> = {
  [ApplicationTag.UNSIGNED_INTEGER]: decodeUnsigned,
  [ApplicationTag.SIGNED_INTEGER]: decodeSigned,
  [ApplicationTag.REAL]: decodeReal,
  [ApplicationTag.DOUBLE]: decodeDouble,
};

const SUMMARY_TAG_COUNT = 7;
const MAX_ACK_SOURCE_LENGTH = 50;
const UTF8_CHARACTER_SET = 0;

function decodeEventValues(eventValues?: Tag): Pick<EventTransition, 'value' | 'exceededLimit'> {
  const choice = eventValues?.children[0];
  const parameters = choice && RANGE_PARAMETERS[choice.number];
  if (!choice || !parameters) return {};
  const { decode, limitTagNumber } = parameters;
  const valueTag = findTag(choice.children, 0);
  const limitTag = limitTagNumber ? findTag(choice.children, limitTagNumber) : undefined;
  return { value: valueTag && decode(valueTag), exceededLimit: limitTag && decode(limitTag) };
}

export function decodeEventNotification(body: Buffer): EventNotification {
  const tags = decodeTags(body);
  const textTag = findTag(tags, 7);
  return {
    deviceInstance: decodeObjectId(requireTag(tags, 1)).instance,
    objectId: decodeObjectId(requireTag(tags, 2)),
    timestamp: requireTag(tags, 3).data.toString('hex'),
    priority: decodeUnsigned(requireTag(tags, 5)),
    eventType: decodeUnsigned(requireTag(tags, 6)),
    text: textTag && decodeText(textTag),
    notifyType: decodeUnsigned(requireTag(tags, 8)),
    isAckRequired: findTag(tags, 9)?.data[0] === 1,
    eventState: decodeUnsigned(requireTag(tags, 11)),
    ...decodeEventValues(findTag(tags, 12)),
  };
}

/** Summaries list timestamps, priorities and flags in the order off-normal, fault, normal. */
function getTransitionIndex(eventState: EventState): number {
  if (eventState === EventState.NORMAL) return 2;
  return eventState === EventState.FAULT ? 1 : 0;
}

function decodeEventSummary(tags: Tag[]): EventTransition {
  const eventState = decodeUnsigned(requireTag(tags, 1));
  const index = getTransitionIndex(eventState);
  const timestampTag = requireTag(tags, 3).children[index];
  const priorityTag = requireTag(tags, 6).children[index];
  if (!timestampTag || !priorityTag) {
    throw new BacnetDecodeError(`event summary lacks the timestamp or priority at index ${index}`);
  }
  const acknowledgedBits = requireTag(tags, 2).data[1] ?? 0;
  return {
    objectId: decodeObjectId(requireTag(tags, 0)),
    eventState,
    timestamp: timestampTag.encoding.toString('hex'),
    priority: decodeUnsigned(priorityTag),
    isAckRequired: (acknowledgedBits & (0x80 >> index)) === 0,
  };
}

export function encodeGetEventInformation(lastObjectId?: ObjectId): Buffer {
  return lastObjectId ? encodeObjectIdTag(0, lastObjectId) : Buffer.alloc(0);
}

export function decodeEventInformation(body: Buffer): {
  transitions: EventTransition[];
  hasMoreEvents: boolean;
} {
  const tags = decodeTags(body);
  const summaryTags = requireTag(tags, 0).children;
  const transitions: EventTransition[] = [];
  for (let index = 0; index < summaryTags.length; index += SUMMARY_TAG_COUNT) {
    transitions.push(decodeEventSummary(summaryTags.slice(index, index + SUMMARY_TAG_COUNT)));
  }
  return { transitions, hasMoreEvents: decodeUnsigned(requireTag(tags, 1)) === 1 };
}

export function encodeReadPresentValue(objectId: ObjectId): Buffer {
  return Buffer.concat([
    encodeObjectIdTag(0, objectId),
    encodeUnsignedTag(1, PropertyIdentifier.PRESENT_VALUE),
  ]);
}

/** Returns `undefined` for a value that is not a number. */
export function decodePresentValue(body: Buffer): number | undefined {
  const valueTag = requireTag(decodeTags(body), 3).children[0];
  return valueTag && PRESENT_VALUE_DECODERS[valueTag.number]?.(valueTag);
}

function encodeLocalDateTime(time: Date): Buffer {
  const weekday = time.getDay() || 7;
  const date = [time.getFullYear() - 1900, time.getMonth() + 1, time.getDate(), weekday];
  const clock = [time.getHours(), time.getMinutes(), time.getSeconds(), 0];
  return encodeConstructedTag(
    2,
    Buffer.of((ApplicationTag.DATE << 4) | date.length, ...date),
    Buffer.of((ApplicationTag.TIME << 4) | clock.length, ...clock),
  );
}

export function encodeAcknowledgeAlarm(
  transition: Pick<EventTransition, 'objectId' | 'eventState' | 'timestamp'>,
  acknowledgement: { processId: number; source: string; time: Date },
): Buffer {
  const source = [...acknowledgement.source].slice(0, MAX_ACK_SOURCE_LENGTH).join('');
  return Buffer.concat([
    encodeUnsignedTag(0, acknowledgement.processId),
    encodeObjectIdTag(1, transition.objectId),
    encodeUnsignedTag(2, transition.eventState),
    encodeConstructedTag(3, Buffer.from(transition.timestamp, 'hex')),
    encodeTag(4, Buffer.of(UTF8_CHARACTER_SET, ...Buffer.from(source))),
    encodeConstructedTag(5, encodeLocalDateTime(acknowledgement.time)),
  ]);
}

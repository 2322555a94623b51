import { createRequire } from 'node:module';
import type bacnet from '@bacnet-js/client';
import {
  ApplicationTag,
  ConfirmedServiceChoice,
  EventState,
  EventType,
  NotifyType,
  ObjectType,
  PduType,
  TimeStamp,
  type EventNotifyDataParams,
} from '@bacnet-js/client';
import {
  encodeConstructedTag,
  encodeObjectIdTag,
  encodeTag,
  encodeUnsignedTag,
} from '../../src/connectors/bacnet/tags.js';
import { findFreeUdpPort, LOOPBACK_HOST } from './loopback.js';

// The package is CommonJS with a default export, which Node and Vitest unwrap differently.
const BacnetClient: typeof bacnet.default = createRequire(import.meta.url)(
  '@bacnet-js/client',
).default;

/** Small, so that a client has to follow `moreEvents`. */
const SUMMARIES_PER_PAGE = 2;
const STATUS_FLAGS = { value: [0], bitsUsed: 4 };

/** An out-of-range event of an analog input. */
export interface DeviceEvent {
  instance: number;
  state: EventState;
  value: number;
  limit?: number;
  priority?: number;
  text?: string;
  /** Default: the next sequence number. */
  timeStamp?: EventNotifyDataParams['timeStamp'];
}

type StoredEvent = DeviceEvent & { priority: number; sequenceNumber: number };

function encodeSummary({ instance, state, priority, sequenceNumber }: StoredEvent): Buffer {
  const timestamp = encodeUnsignedTag(TimeStamp.SEQUENCE_NUMBER, sequenceNumber);
  return Buffer.concat([
    encodeObjectIdTag(0, { type: ObjectType.ANALOG_INPUT, instance }),
    encodeUnsignedTag(1, state),
    encodeTag(2, Buffer.of(5, 0x20)), // Only the to-normal transition is acknowledged.
    encodeConstructedTag(3, timestamp, timestamp, timestamp),
    encodeUnsignedTag(4, NotifyType.ALARM),
    encodeTag(5, Buffer.of(5, 0xe0)),
    encodeConstructedTag(6, Buffer.of(0x21, priority, 0x21, priority, 0x21, priority)),
  ]);
}

/**
 * A BACnet/IP controller. @bacnet-js/client encodes its notifications and decodes the requests, so
 * those directions test the connector's codec against another one.
 */
export async function startBacnetDevice(deviceInstance: number) {
  const [port, recipientPort] = [await findFreeUdpPort(), await findFreeUdpPort()];
  const recipient = { address: `${LOOPBACK_HOST}:${recipientPort}` };
  const client = new BacnetClient({
    port,
    interface: LOOPBACK_HOST,
    broadcastAddress: LOOPBACK_HOST,
    apduTimeout: 15_000,
  });
  await new Promise<void>(resolve => client.once('listening', resolve));
  const events = new Map<number, StoredEvent>();
  const acknowledgements: unknown[] = [];
  const firstPoll = new Promise(resolve => client.once('getEventInformation', resolve));
  let sequenceNumber = 0;

  client.on('getEventInformation', ({ invokeId = 0, payload }) => {
    const lastInstance = payload.lastReceivedObjectId?.instance ?? -1;
    const remainingEvents = [...events.values()]
      .filter(event => event.state !== EventState.NORMAL && event.instance > lastInstance)
      .sort((left, right) => left.instance - right.instance);
    const buffer = Buffer.concat([
      Buffer.of(0, 0, 0, 0, 1, 0),
      Buffer.of(PduType.COMPLEX_ACK, invokeId, ConfirmedServiceChoice.GET_EVENT_INFORMATION),
      encodeConstructedTag(0, ...remainingEvents.slice(0, SUMMARIES_PER_PAGE).map(encodeSummary)),
      encodeUnsignedTag(1, Number(remainingEvents.length > SUMMARIES_PER_PAGE)),
    ]);
    client.sendBvlc(recipient, { buffer, offset: buffer.length });
  });
  client.on('readProperty', ({ invokeId = 0, payload }) => {
    const { objectId, property } = payload;
    const value = { type: ApplicationTag.REAL, value: events.get(objectId.instance)?.value ?? 0 };
    client.readPropertyResponse(recipient, invokeId, objectId, property, value);
  });
  client.on('alarmAcknowledge', ({ invokeId = 0, payload }) => {
    acknowledgements.push(payload);
    client.simpleAckResponse(recipient, ConfirmedServiceChoice.ACKNOWLEDGE_ALARM, invokeId);
  });

  /** Changes the object without a notification, as if the notification were lost. */
  function setEvent(event: DeviceEvent): EventNotifyDataParams {
    const storedEvent = { priority: 150, ...event, sequenceNumber: ++sequenceNumber };
    events.set(event.instance, storedEvent);
    return {
      processId: 1,
      initiatingObjectId: { type: ObjectType.DEVICE, instance: deviceInstance },
      eventObjectId: { type: ObjectType.ANALOG_INPUT, instance: event.instance },
      timeStamp: event.timeStamp ?? { type: TimeStamp.SEQUENCE_NUMBER, value: sequenceNumber },
      notificationClass: 1,
      priority: storedEvent.priority,
      eventType: EventType.OUT_OF_RANGE,
      messageText: event.text,
      notifyType: NotifyType.ALARM,
      ackRequired: true,
      fromState: EventState.NORMAL,
      toState: event.state,
      outOfRangeExceedingValue: event.value,
      outOfRangeStatusFlags: STATUS_FLAGS,
      outOfRangeDeadband: 0,
      outOfRangeExceededLimit: event.limit ?? 0,
    };
  }

  return {
    port,
    /** The port on which the connector must listen. */
    recipientPort,
    acknowledgements,
    firstPoll,
    setEvent,
    setValue(instance: number, value: number): void {
      const event = events.get(instance);
      if (event) event.value = value;
    },
    /** Resolves when the connector has confirmed it. */
    sendConfirmed: (notification: EventNotifyDataParams) =>
      client.confirmedEventNotification(recipient, notification),
    sendUnconfirmed: (notification: EventNotifyDataParams) =>
      client.unconfirmedEventNotification(recipient, notification),
    stop: () => client.close(),
  };
}

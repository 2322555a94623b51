import { ConfirmedServiceChoice, NotifyType, ObjectType } from '@bacnet-js/client';
import { startPolling } from '../startPolling.js';
import type { ConnectorDriver, EventSink, RunningConnector } from '../sourceEvent.js';
import { BacnetRefusalError, openEndpoint } from './endpoint.js';
import { parseObjectId, type BacnetConfig, type BacnetDevice } from './schema.js';
import {
  decodeEventInformation,
  decodePresentValue,
  encodeAcknowledgeAlarm,
  encodeGetEventInformation,
  encodeReadPresentValue,
  type EventTransition,
} from './services.js';
import type { ObjectId } from './tags.js';
import {
  describeObject,
  getPointKey,
  IGNORED_EVENT_TYPE,
  referenceSchema,
  toSourceEvent,
} from './toSourceEvent.js';

const MAX_EVENT_PAGE_COUNT = 1000;
const ANALOG_OBJECT_TYPES = [
  ObjectType.ANALOG_INPUT,
  ObjectType.ANALOG_OUTPUT,
  ObjectType.ANALOG_VALUE,
];

function startConnector(config: BacnetConfig, sink: EventSink): RunningConnector {
  /** Per device, the points notified during its current poll, whose result is stale for them. */
  const notifiedPointKeys = new Map<BacnetDevice, Set<string>>();

  const endpoint = openEndpoint({
    config,
    logger: sink.logger,
    async onNotification(device, notification) {
      sink.recordHeartbeat(String(device.instance));
      if (notification.notifyType === NotifyType.ACK_NOTIFICATION) return;
      if (notification.eventType === IGNORED_EVENT_TYPE) return;
      const event = toSourceEvent(config, device, notification);
      notifiedPointKeys.get(device)?.add(event.pointKey);
      await sink.reportEvent(event);
    },
  });

  async function sendRequest(device: BacnetDevice, service: number, body: Buffer) {
    try {
      const response = await endpoint.sendRequest(device, service, body);
      sink.recordHeartbeat(String(device.instance));
      return response;
    } catch (error) {
      if (!(error instanceof BacnetRefusalError)) throw error;
      // A refusal is final, and also shows that the device is reachable.
      sink.recordHeartbeat(String(device.instance));
      sink.logger.warn({ err: error, device: device.name, service }, 'BACnet request was refused');
      return undefined;
    }
  }

  async function readTransitions(device: BacnetDevice): Promise<EventTransition[] | undefined> {
    const transitions: EventTransition[] = [];
    for (let pageCount = 0; pageCount < MAX_EVENT_PAGE_COUNT; pageCount++) {
      const request = encodeGetEventInformation(transitions.at(-1)?.objectId);
      const body = await sendRequest(device, ConfirmedServiceChoice.GET_EVENT_INFORMATION, request);
      if (!body) return undefined;
      const page = decodeEventInformation(body);
      transitions.push(...page.transitions);
      if (!page.hasMoreEvents) return transitions;
    }
    throw new Error(`GetEventInformation returned more than ${MAX_EVENT_PAGE_COUNT} pages`);
  }

  /** Raises and clears what lost notifications left out. Returns the objects that are abnormal. */
  async function reconcileEvents(device: BacnetDevice): Promise<ObjectId[]> {
    const staleKeys = new Set<string>();
    notifiedPointKeys.set(device, staleKeys);
    const storedPoints = await sink.listAbnormalPoints();
    const transitions = await readTransitions(device);
    if (!transitions) return [];

    const events = transitions.map(transition => toSourceEvent(config, device, transition));
    const listedKeys = new Set(events.map(event => event.pointKey));
    for (const { pointKey } of storedPoints) {
      if (pointKey.startsWith(`${device.instance}/`) && !listedKeys.has(pointKey)) {
        events.push({ pointKey, condition: 'normal' });
      }
    }
    await Promise.all(
      events.filter(event => !staleKeys.has(event.pointKey)).map(event => sink.reportEvent(event)),
    );
    return transitions.map(transition => transition.objectId);
  }

  async function pollDevice(device: BacnetDevice): Promise<void> {
    const listedObjectIds = await reconcileEvents(device);
    const configuredObjectIds = device.points.flatMap(point => parseObjectId(point.object) ?? []);
    const analogObjects = new Map(
      [...listedObjectIds, ...configuredObjectIds]
        .filter(objectId => ANALOG_OBJECT_TYPES.includes(objectId.type))
        .map(objectId => [getPointKey(device, objectId), objectId]),
    );
    for (const [pointKey, objectId] of analogObjects) {
      const request = encodeReadPresentValue(objectId);
      const body = await sendRequest(device, ConfirmedServiceChoice.READ_PROPERTY, request);
      const value = body && decodePresentValue(body);
      if (value === undefined) continue;
      const description = describeObject(device, objectId);
      await sink.reportEvent({ pointKey, condition: 'unchanged', value, description });
    }
  }

  const pollers = config.devices.map(device =>
    startPolling({
      intervalMs: config.pollIntervalSec * 1000,
      poll: () => pollDevice(device),
      logger: sink.logger.child({ device: device.name }),
    }),
  );

  return {
    async acknowledgeReport(storedReference, userName) {
      const reference = referenceSchema.parse(storedReference);
      const device = config.devices.find(({ instance }) => instance === reference.deviceInstance);
      if (!device || !reference.isAckRequired) return;
      const objectId = { type: reference.objectType, instance: reference.objectInstance };
      const request = encodeAcknowledgeAlarm(
        { ...reference, objectId },
        { processId: config.processId, source: userName, time: new Date() },
      );
      await sendRequest(device, ConfirmedServiceChoice.ACKNOWLEDGE_ALARM, request);
    },
    async stop() {
      await Promise.all([...pollers.map(poller => poller.stop()), endpoint.close()]);
    },
  };
}

export function createBacnetDriver(config: BacnetConfig): ConnectorDriver {
  const { devices, silenceTimeoutSec } = config;
  return {
    supervisedDevices: devices.map(({ instance, name }) => ({
      key: String(instance),
      name,
      silenceTimeoutSec,
    })),
    hasPoint: pointKey => devices.some(({ instance }) => pointKey.startsWith(`${instance}/`)),
    start: sink => startConnector(config, sink),
  };
}

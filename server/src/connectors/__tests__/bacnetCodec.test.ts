import { EventState } from '@bacnet-js/client';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeDatagram, encodeConfirmedRequest } from '../bacnet/datagram.js';
import { parseObjectId } from '../bacnet/schema.js';
import {
  decodeEventInformation,
  decodeEventNotification,
  decodePresentValue,
  encodeAcknowledgeAlarm,
} from '../bacnet/services.js';
import { BacnetDecodeError } from '../bacnet/tags.js';
import { mapPriority } from '../bacnet/toSourceEvent.js';

const PROPERTY_OPTIONS = { seed: 47_808, numRuns: 3000 };
const parseHex = (...parts: string[]) => Buffer.from(parts.join(''), 'hex');

/** 02:30 on 31 March 2030, a local time that does not exist in central Europe. */
const DST_GAP_TIMESTAMP = '2ea482031f07b4021e00002f';
const NOTIFICATION_BODY = parseHex(
  '0901', // Process 1
  '1c02000005', // Device 5
  '2c00000003', // analog-input:3
  `3e${DST_GAP_TIMESTAMP}3f`,
  '490159646905', // Class 1, priority 100, out of range
  '7c0554fc72', // "Tür" in ISO 8859-1
  '89009901a900b904', // Alarm, acknowledgement required, from normal to low limit
  'ce5e0cc0200000', // Value -2.5
  '1a04802c000000003c400000005fcf', // Flags, deadband 0, limit 2
);

function expectOnlyDecodeErrors(bytes: Uint8Array): void {
  const decoders = [
    decodeDatagram,
    decodeEventNotification,
    decodeEventInformation,
    decodePresentValue,
  ];
  for (const decode of decoders) {
    try {
      decode(Buffer.from(bytes));
    } catch (error) {
      expect(error).toBeInstanceOf(BacnetDecodeError);
    }
  }
}

describe('BACnet codec', () => {
  it('decodes the text, value and limit of a notification', () => {
    expect(decodeEventNotification(NOTIFICATION_BODY)).toMatchObject({
      deviceInstance: 5,
      objectId: { type: 0, instance: 3 },
      eventState: EventState.LOW_LIMIT,
      priority: 100,
      text: 'Tür',
      value: -2.5,
      exceededLimit: 2,
      isAckRequired: true,
    });
  });

  it.each([DST_GAP_TIMESTAMP, '0c0e1f1300', '1a012c'])(
    'echoes the timestamp %s in AcknowledgeAlarm',
    timestamp => {
      const body = parseHex(
        NOTIFICATION_BODY.toString('hex').replace(DST_GAP_TIMESTAMP, timestamp),
      );

      const request = encodeAcknowledgeAlarm(decodeEventNotification(body), {
        processId: 1,
        source: 'Ana',
        time: new Date(),
      });

      expect(request.toString('hex')).toContain(`3e${timestamp}3f`);
    },
  );

  it('reads the origin and route of a datagram that a BBMD and a router forwarded', () => {
    expect(
      decodeDatagram(parseHex('81040012', '7f000002bac0', '01080007010c', '1003')),
    ).toMatchObject({
      origin: { host: '127.0.0.2', port: 47_808 },
      route: { network: 7, mac: '0c' },
      apdu: { kind: 'unconfirmedRequest', service: 3 },
    });
  });

  it('addresses a request to a device behind a router', () => {
    const request = { invokeId: 9, service: 29, body: Buffer.alloc(0) };

    expect(encodeConfirmedRequest(request, { network: 7, mac: '0c' })).toEqual(
      parseHex('810a000f', '01240007010cff', '0005091d'),
    );
  });

  it('throws only decode errors for random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200 }), expectOnlyDecodeErrors),
      PROPERTY_OPTIONS,
    );
  });

  it('throws only decode errors for a truncated or altered message', () => {
    const datagram = encodeConfirmedRequest({ invokeId: 1, service: 2, body: NOTIFICATION_BODY });
    const damagedMessages = fc
      .tuple(fc.constantFrom(datagram, NOTIFICATION_BODY), fc.nat(150), fc.nat(50), fc.nat(255))
      .map(([message, length, index, byte]) =>
        Buffer.from(message)
          .fill(byte, index, index + 1)
          .subarray(0, length),
      );

    fc.assert(fc.property(damagedMessages, expectOnlyDecodeErrors), PROPERTY_OPTIONS);
  });

  it('refuses deeply nested tags', () => {
    expect(() => decodeEventNotification(Buffer.alloc(60_000, 0x0e))).toThrow(BacnetDecodeError);
  });
});

it('maps BACnet priorities to bands with inclusive upper bounds', () => {
  const priorities = [0, 63, 64, 191, 192, 255].map(value =>
    mapPriority(value, [63, 127, 191, 223]),
  );

  expect(priorities).toEqual([1, 1, 2, 3, 4, 5]);
});

it.each(['analog-value:3', 'analogValue 3', 'ANALOG_VALUE, 3', '2:3'])(
  'parses the object %s',
  text => {
    expect(parseObjectId(text)).toEqual({ type: 2, instance: 3 });
  },
);

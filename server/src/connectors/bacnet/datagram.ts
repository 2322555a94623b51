import { BvlcResultPurpose, NpduControlBit, PduConReqBit, PduType } from '@bacnet-js/client';
import { BacnetDecodeError, ByteReader } from './tags.js';

/** A device's address on a network behind a BACnet router, such as an MS/TP line. */
export interface Route {
  network: number;
  /** Hexadecimal. */
  mac: string;
}

export type Apdu =
  | { kind: 'confirmedRequest'; invokeId: number; service: number; body: Buffer }
  | { kind: 'unconfirmedRequest'; service: number; body: Buffer }
  | { kind: 'ack'; invokeId: number; body: Buffer }
  | { kind: 'refusal'; invokeId: number; body: Buffer };

export interface Datagram {
  /** The original sender of a datagram that a BBMD forwarded. */
  origin?: { host: string; port: number };
  route?: Route;
  apdu: Apdu;
}

const BACNET_IP_TYPE = 0x81;
const BVLC_HEADER_LENGTH = 4;
const NPDU_VERSION = 1;
const MAX_HOP_COUNT = 255;
/** Accepts an unsegmented response of up to 1,476 bytes. */
const MAX_RESPONSE_SIZE_FIELD = 0x05;

function readRoute(reader: ByteReader): Route {
  const network = reader.readUnsigned(2);
  return { network, mac: reader.readBytes(reader.readUnsigned()).toString('hex') };
}

function readApdu(reader: ByteReader): Apdu | undefined {
  const initialOctet = reader.readUnsigned();
  const isSegmented = (initialOctet & PduConReqBit.SEGMENTED_MESSAGE) !== 0;
  const pduType: PduType = initialOctet & 0xf0;
  switch (pduType) {
    case PduType.CONFIRMED_REQUEST: {
      if (isSegmented) throw new BacnetDecodeError('segmented requests are not supported');
      reader.readUnsigned(); // The maximum response size
      const invokeId = reader.readUnsigned();
      const service = reader.readUnsigned();
      return { kind: 'confirmedRequest', invokeId, service, body: reader.readRemainder() };
    }
    case PduType.UNCONFIRMED_REQUEST: {
      const service = reader.readUnsigned();
      return { kind: 'unconfirmedRequest', service, body: reader.readRemainder() };
    }
    case PduType.SIMPLE_ACK:
    case PduType.COMPLEX_ACK: {
      if (isSegmented) throw new BacnetDecodeError('segmented responses are not supported');
      const invokeId = reader.readUnsigned();
      reader.readUnsigned(); // The service, which the invoke id implies
      return { kind: 'ack', invokeId, body: reader.readRemainder() };
    }
    case PduType.ERROR:
    case PduType.REJECT:
    case PduType.ABORT:
      return { kind: 'refusal', invokeId: reader.readUnsigned(), body: reader.readRemainder() };
    default:
      return undefined;
  }
}

/** Returns `undefined` for link and network management messages, which carry no APDU. */
export function decodeDatagram(buffer: Buffer): Datagram | undefined {
  const reader = new ByteReader(buffer);
  const linkType = reader.readUnsigned();
  const purpose: BvlcResultPurpose = reader.readUnsigned();
  const length = reader.readUnsigned(2);
  if (linkType !== BACNET_IP_TYPE || length !== buffer.length) {
    throw new BacnetDecodeError(`invalid BVLC header: type ${linkType}, length ${length}`);
  }

  let origin: Datagram['origin'];
  if (purpose === BvlcResultPurpose.FORWARDED_NPDU) {
    origin = { host: reader.readBytes(4).join('.'), port: reader.readUnsigned(2) };
  } else if (
    purpose !== BvlcResultPurpose.ORIGINAL_UNICAST_NPDU &&
    purpose !== BvlcResultPurpose.ORIGINAL_BROADCAST_NPDU
  ) {
    return undefined;
  }

  const version = reader.readUnsigned();
  const control = reader.readUnsigned();
  if (version !== NPDU_VERSION || control & NpduControlBit.NETWORK_LAYER_MESSAGE) return undefined;
  const hasDestination = (control & NpduControlBit.DESTINATION_SPECIFIED) !== 0;
  if (hasDestination) readRoute(reader);
  const route = control & NpduControlBit.SOURCE_SPECIFIED ? readRoute(reader) : undefined;
  if (hasDestination) reader.readUnsigned(); // The hop count

  const apdu = readApdu(reader);
  return apdu && { origin, route, apdu };
}

function encodeDatagram(apdu: Buffer, control: number, route?: Route): Buffer {
  const mac = Buffer.from(route?.mac ?? '', 'hex');
  const npdu = route
    ? [
        control | NpduControlBit.DESTINATION_SPECIFIED,
        route.network >> 8,
        route.network & 0xff,
        mac.length,
        ...mac,
        MAX_HOP_COUNT,
      ]
    : [control];
  const datagram = Buffer.concat([
    Buffer.alloc(BVLC_HEADER_LENGTH),
    Buffer.of(NPDU_VERSION, ...npdu),
    apdu,
  ]);
  datagram.writeUInt8(BACNET_IP_TYPE, 0);
  datagram.writeUInt8(BvlcResultPurpose.ORIGINAL_UNICAST_NPDU, 1);
  datagram.writeUInt16BE(datagram.length, 2);
  return datagram;
}

export function encodeConfirmedRequest(
  request: { invokeId: number; service: number; body: Buffer },
  route?: Route,
): Buffer {
  const { invokeId, service, body } = request;
  const header = Buffer.of(PduType.CONFIRMED_REQUEST, MAX_RESPONSE_SIZE_FIELD, invokeId, service);
  return encodeDatagram(Buffer.concat([header, body]), NpduControlBit.EXPECTING_REPLY, route);
}

export function encodeSimpleAck(
  request: { invokeId: number; service: number },
  route?: Route,
): Buffer {
  return encodeDatagram(Buffer.of(PduType.SIMPLE_ACK, request.invokeId, request.service), 0, route);
}

const SOH = 0x01;
const STX = 0x02;
const ETX = 0x03;
export const EOT = 0x04;
const ENQ = 0x05;
export const ACK = 0x06;
export const NAK = 0x15;
const RECORD_SEPARATOR = '\x1e';
const UNIT_SEPARATOR = '\x1f';

const MAX_BLOCK_LENGTH = 4096;
const CALL_HEADER = '1';

export interface EspaCall {
  callAddress?: string;
  text?: string;
  beepCode?: string;
  isReset: boolean;
  /** 1 is an alarm, 2 high and 3 normal. */
  priority?: string;
}

export type EspaMessage =
  /** `address ENQ`: a poll, or a selection if another station was polled before it. */
  | { kind: 'enquiry'; address: string }
  | { kind: 'endOfTransmission' }
  | { kind: 'call'; call: EspaCall }
  /** An intact block that is not a call, such as a status request. */
  | { kind: 'otherBlock' }
  | { kind: 'corruptBlock' };

/** The block check character: the XOR of every byte after SOH, up to and including ETX. */
function computeChecksum(bytes: Iterable<number>): number {
  return [...bytes].reduce((checksum, byte) => checksum ^ byte, 0);
}

/** `block` runs from the header to ETX. */
function decodeBlock(block: number[], encoding: string): EspaMessage {
  if (block[1] !== STX) return { kind: 'corruptBlock' };
  if (block[0] !== CALL_HEADER.charCodeAt(0)) return { kind: 'otherBlock' };

  const body = new TextDecoder(encoding).decode(Uint8Array.from(block.slice(2, -1)));
  const records = new Map(
    body.split(RECORD_SEPARATOR).map(record => {
      const [identifier, ...units] = record.split(UNIT_SEPARATOR);
      return [identifier, units.join(' ').replace(/\s+/g, ' ').trim() || undefined];
    }),
  );
  const call = {
    callAddress: records.get('1'),
    text: records.get('2'),
    beepCode: records.get('3'),
    isReset: records.get('4') === '1',
    priority: records.get('6'),
  };
  return { kind: 'call', call };
}

/**
 * Returns a function that turns the chunks of one ESPA 4.4.4 line into messages. SOH, ENQ and EOT
 * each abandon an incomplete block, so that damage never extends to the next message.
 */
export function createEspaParser(encoding: string): (chunk: Buffer) => EspaMessage[] {
  let block: number[] | undefined;
  let previousByte = 0;

  function parseByte(byte: number): EspaMessage | undefined {
    if (block?.at(-1) === ETX) {
      const completeBlock = block;
      // If the checksum was cut off, this byte can be the start of the next block.
      block = byte === SOH ? [] : undefined;
      const isIntact = byte === computeChecksum(completeBlock);
      return isIntact ? decodeBlock(completeBlock, encoding) : { kind: 'corruptBlock' };
    }
    if (byte === ENQ || byte === EOT) {
      block = undefined;
      const address = String.fromCharCode(previousByte);
      return byte === ENQ ? { kind: 'enquiry', address } : { kind: 'endOfTransmission' };
    }
    if (byte === SOH) block = [];
    else if (block && block.length < MAX_BLOCK_LENGTH) block.push(byte);
    else if (block) {
      block = undefined;
      return { kind: 'corruptBlock' };
    }
    return undefined;
  }

  return chunk =>
    [...chunk].flatMap(byte => {
      const message = parseByte(byte);
      previousByte = byte;
      return message ?? [];
    });
}

/** One tagged value of ASHRAE 135 clause 20.2. A constructed value has `children`. */
export interface Tag {
  number: number;
  isContext: boolean;
  /** The contents octets. For a constructed value: everything between its two tags. */
  data: Buffer;
  children: Tag[];
  /** The whole encoding. */
  encoding: Buffer;
}

export class BacnetDecodeError extends Error {}

const CONTEXT_CLASS_BIT = 0x08;
const EXTENDED_TAG_NUMBER = 15;
const EXTENDED_LENGTH = 5;
const OPENING_TAG = 6;
const CLOSING_TAG = 7;
const APPLICATION_BOOLEAN = 1;
const MAX_NESTING_DEPTH = 16;
const OBJECT_INSTANCE_COUNT = 2 ** 22;
const TEXT_ENCODINGS: Record<number, string> = { 0: 'utf-8', 4: 'utf-16be', 5: 'latin1' };

export interface ObjectId {
  type: number;
  instance: number;
}

/** Reads a buffer from start to end, and throws `BacnetDecodeError` past its end. */
export class ByteReader {
  offset = 0;

  constructor(readonly buffer: Buffer) {}

  get hasMore(): boolean {
    return this.offset < this.buffer.length;
  }

  readBytes(length: number): Buffer {
    if (this.offset + length > this.buffer.length) {
      throw new BacnetDecodeError(`expected ${length} bytes at offset ${this.offset}`);
    }
    this.offset += length;
    return this.buffer.subarray(this.offset - length, this.offset);
  }

  readUnsigned(length = 1): number {
    return this.readBytes(length).readUIntBE(0, length);
  }

  readRemainder(): Buffer {
    return this.readBytes(this.buffer.length - this.offset);
  }
}

function readLength(reader: ByteReader, lengthField: number): number {
  if (lengthField < EXTENDED_LENGTH) return lengthField;
  const length = reader.readUnsigned();
  if (length === 254) return reader.readUnsigned(2);
  return length === 255 ? reader.readUnsigned(4) : length;
}

function readTagSequence(reader: ByteReader, openTagNumbers: number[]): Tag[] {
  if (openTagNumbers.length > MAX_NESTING_DEPTH) {
    throw new BacnetDecodeError(`tags are nested deeper than ${MAX_NESTING_DEPTH}`);
  }
  const tags: Tag[] = [];
  while (reader.hasMore || openTagNumbers.length > 0) {
    const startOffset = reader.offset;
    const initialOctet = reader.readUnsigned();
    const isContext = (initialOctet & CONTEXT_CLASS_BIT) !== 0;
    const lengthField = initialOctet & 0x07;
    const number =
      initialOctet >> 4 === EXTENDED_TAG_NUMBER ? reader.readUnsigned() : initialOctet >> 4;

    if (isContext && lengthField === CLOSING_TAG) {
      if (number === openTagNumbers.at(-1)) return tags;
      throw new BacnetDecodeError(`unexpected closing tag ${number} at offset ${startOffset}`);
    }
    let children: Tag[] = [];
    let data: Buffer;
    if (isContext && lengthField === OPENING_TAG) {
      children = readTagSequence(reader, [...openTagNumbers, number]);
      data = Buffer.concat(children.map(child => child.encoding));
    } else if (!isContext && number === APPLICATION_BOOLEAN) {
      data = Buffer.of(lengthField);
    } else {
      data = reader.readBytes(readLength(reader, lengthField));
    }
    const encoding = reader.buffer.subarray(startOffset, reader.offset);
    tags.push({ number, isContext, data, children, encoding });
  }
  return tags;
}

export function decodeTags(buffer: Buffer): Tag[] {
  return readTagSequence(new ByteReader(buffer), []);
}

export function findTag(tags: Tag[], number: number): Tag | undefined {
  return tags.find(tag => tag.isContext && tag.number === number);
}

export function requireTag(tags: Tag[], number: number): Tag {
  const tag = findTag(tags, number);
  if (!tag) throw new BacnetDecodeError(`context tag ${number} is missing`);
  return tag;
}

function requireLength({ data, number }: Tag, minLength: number, maxLength = minLength): Buffer {
  if (data.length >= minLength && data.length <= maxLength) return data;
  throw new BacnetDecodeError(`tag ${number} has the invalid length ${data.length}`);
}

export function decodeUnsigned(tag: Tag): number {
  return requireLength(tag, 1, 6).readUIntBE(0, tag.data.length);
}

export function decodeSigned(tag: Tag): number {
  return requireLength(tag, 1, 6).readIntBE(0, tag.data.length);
}

export function decodeReal(tag: Tag): number {
  return requireLength(tag, 4).readFloatBE();
}

export function decodeDouble(tag: Tag): number {
  return requireLength(tag, 8).readDoubleBE();
}

export function decodeObjectId(tag: Tag): ObjectId {
  const value = requireLength(tag, 4).readUInt32BE();
  return {
    type: Math.floor(value / OBJECT_INSTANCE_COUNT),
    instance: value % OBJECT_INSTANCE_COUNT,
  };
}

/** Returns `undefined` for an unsupported character set, so that the alarm is still raised. */
export function decodeText({ data }: Tag): string | undefined {
  const encoding = TEXT_ENCODINGS[data[0] ?? 0];
  return encoding && new TextDecoder(encoding).decode(data.subarray(1));
}

/** Encodes a primitive context tag with a `number` below 15 and up to 253 bytes of `data`. */
export function encodeTag(number: number, data: Buffer): Buffer {
  const initialOctet = (number << 4) | CONTEXT_CLASS_BIT;
  return data.length < EXTENDED_LENGTH
    ? Buffer.of(initialOctet | data.length, ...data)
    : Buffer.of(initialOctet | EXTENDED_LENGTH, data.length, ...data);
}

export function encodeConstructedTag(number: number, ...contents: Buffer[]): Buffer {
  const initialOctet = (number << 4) | CONTEXT_CLASS_BIT;
  return Buffer.concat([
    Buffer.of(initialOctet | OPENING_TAG),
    ...contents,
    Buffer.of(initialOctet | CLOSING_TAG),
  ]);
}

export function encodeUnsignedTag(number: number, value: number): Buffer {
  const data = Buffer.alloc(Math.ceil(value.toString(16).length / 2));
  data.writeUIntBE(value, 0, data.length);
  return encodeTag(number, data);
}

export function encodeObjectIdTag(number: number, { type, instance }: ObjectId): Buffer {
  const data = Buffer.alloc(4);
  data.writeUInt32BE(type * OBJECT_INSTANCE_COUNT + instance);
  return encodeTag(number, data);
}

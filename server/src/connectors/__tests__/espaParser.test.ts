import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeCallBlock } from '../../../dev/plant/espaPanel.js';
import { createEspaParser } from '../espa/parser.js';

const PROPERTY_OPTIONS = { seed: 444, numRuns: 3000 };
const BLOCK = encodeCallBlock({ text: 'FIRE ZONE 3', callAddress: '7', priority: '1' });
const EXPECTED_MESSAGE = {
  kind: 'call',
  call: { text: 'FIRE ZONE 3', callAddress: '7', priority: '1', isReset: false },
};

describe('ESPA parser', () => {
  it('parses a block however it is split into chunks', () => {
    for (let index = 0; index <= BLOCK.length; index++) {
      const parseChunk = createEspaParser('latin1');
      expect([BLOCK.subarray(0, index), BLOCK.subarray(index)].flatMap(parseChunk)).toEqual([
        EXPECTED_MESSAGE,
      ]);
    }
  });

  it('parses the next block after any truncated or random bytes', () => {
    const controlBytes = fc.uint8Array({ max: 6, maxLength: 30 });
    const truncatedBlocks = fc.nat(BLOCK.length).map(length => BLOCK.subarray(0, length));
    const noise = fc.oneof(fc.uint8Array({ maxLength: 300 }), controlBytes, truncatedBlocks);

    fc.assert(
      fc.property(fc.array(noise, { maxLength: 3 }), chunks => {
        const parseChunk = createEspaParser('latin1');
        parseChunk(Buffer.concat(chunks));
        expect(parseChunk(BLOCK).at(-1)).toEqual(EXPECTED_MESSAGE);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('accepts a checksum that equals a control character', () => {
    for (let code = 0x20; code < 0x80; code++) {
      for (const prefix of ['A', '0', '!', 'a']) {
        const block = encodeCallBlock({ text: prefix + String.fromCharCode(code) });
        expect(createEspaParser('latin1')(block)).toMatchObject([{ kind: 'call' }]);
      }
    }
  });

  it('reports a block without an end as corrupt', () => {
    expect(createEspaParser('latin1')(Buffer.from(`\x011\x02${'x'.repeat(5000)}`))).toEqual([
      { kind: 'corruptBlock' },
    ]);
  });
});

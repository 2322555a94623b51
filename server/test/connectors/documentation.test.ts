import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';
import { createSchemaParser } from '../../src/api/apiDocument.js';
import { connectorsSchema } from '../../src/site/sections/connectors.js';
import { parseSiteFile } from '../../src/site/siteFile.js';
import { testSite } from '../support/testSite.js';

function readExamples(fileName: string, language: string): string[] {
  const page = readFileSync(new URL(`../../../docs/${fileName}`, import.meta.url), 'utf8');
  return [...page.matchAll(new RegExp(`\`\`\`${language}\n([^\`]+)`, 'g'))].flatMap(
    match => match[1] ?? [],
  );
}

const parseSections = (text: string) => parseSiteFile(stringify(testSite) + text);

describe('documented examples', () => {
  const siteExamples = readExamples('connectors.md', 'yaml');

  it.each(siteExamples.map((example, index) => [index, example]))(
    'accepts site file example %i',
    (_index, example) => {
      expect(() => parseSections(example)).not.toThrow();
    },
  );

  it('has an example for each protocol', () => {
    for (const { shape } of connectorsSchema.unwrap().element.options) {
      expect(siteExamples.join()).toContain(`protocol: ${shape.protocol.value}`);
    }
  });

  it('accepts the example of an alarm with plant details', () => {
    const [example = ''] = readExamples('building-alarms.md', 'json');

    expect(createSchemaParser('AlarmInput')(JSON.parse(example)).plant?.lift?.car).toBe('3');
  });
});

describe('site file errors', () => {
  const modbus = { protocol: 'modbus', host: 'plc' };
  const point = { name: 'Fridge', table: 'holdingRegister', address: 0 };

  it.each([
    [{ ...modbus, points: [{ ...point, lowLimit: 8, highLimit: 2 }] }, 'highLimit (2) must exceed'],
    [{ ...modbus, points: [point, point] }, 'name must be unique, received "Fridge" twice'],
    [{ ...modbus, points: [point], pollIntervalSec: 60 }, 'at least twice pollIntervalSec'],
    [
      { protocol: 'espa', host: 'a', port: 1, rules: [{ pattern: '(' }] },
      'Invalid regular expression',
    ],
    [{ protocol: 'mqtt', url: 'mqtt://a', points: [{ name: 'A', topic: 'a/#/b' }] }, 'whole level'],
  ])('names the mistake in connector %#', (connector, expectedMessage) => {
    const text = stringify({ connectors: [{ name: 'Plant', ...connector }] });

    expect(() => parseSections(text)).toThrow(expectedMessage);
  });
});

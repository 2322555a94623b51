import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { parseCsv } from '../src/csv/parseCsv.js';
import { readCsvFile } from '../src/csv/readCsvFile.js';
import { siteSchema } from '../src/site/siteSchema.js';
import { createDirectoryFormat } from '../src/telephony/directoryCsv.js';
import { testSite } from './support/testSite.js';

const format = createDirectoryFormat(
  siteSchema.parse({ ...testSite, telephony: { dialPlan: { country: 'DE' } } }),
);
const readEntries = (text: string) => parseCsv(text, format).rows.map(({ value }) => value);

async function writeTemporaryFile(content: Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'klaxa-csv-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'input.csv'), content);
  return join(directory, 'input.csv');
}

describe('parseCsv', () => {
  it.each([
    ['commas', 'name,extension\n"Küche, Haus B",0123\n'],
    ['semicolons and CRLF', 'Name;Extension\r\nKüche, Haus B;0123\r\n'],
    ['tabs', 'name\troom\textension\nKüche, Haus B\t\t0123'],
    ["Excel's sep line", 'sep=;\nname;extension\nKüche, Haus B;0123'],
    [
      'a title and empty rows',
      'Phone list, March;\n;\n\nname;extension\n;\nKüche, Haus B;0123\n;\n',
    ],
    ['empty and unknown columns', ';EXT.;Notes; Name ;\n;0123;x;Küche, Haus B;'],
    ['a repeated header', 'name;extension\nKüche, Haus B;0123\nname;extension'],
    ['spaces around cells', 'name, extension\n "Küche,\u00a0Haus  B" , 0123 '],
    ['a line break in a cell', 'name,extension\n"Küche,\nHaus B",0123'],
    ['decomposed accents', 'name;extension\nKu\u0308che, Haus B;0123'],
    ['a text formula', 'name;extension\nKüche, Haus B;="0123"'],
    ['a leading apostrophe', "name;extension\nKüche, Haus B;'0123"],
    ['placeholders', 'name;extension;mobile;room\nKüche, Haus B;0123;n/a;-'],
  ])('reads a file with %s', (_description, text) => {
    expect(readEntries(text)).toEqual([
      { name: 'Küche, Haus B', kind: 'service', numbers: ['0123'] },
    ]);
  });

  it("lists every invalid row with the spreadsheet's row number", () => {
    expect(() => readEntries('Title\n\nname,phone\n"A\nB",1\nC,soon\n,2\nD,\nE, F,3')).toThrow(
      /row 5: phone "soon": is not a phone number\n(.*\n)?row 6: has no name\nrow 7: has no number\nrow 8: has more cells/,
    );
  });

  it.each([
    ['', /no header row with "name" or "last name", and "extension"/],
    ['name,extension\n', /no rows below/],
    ['name,phone,number\nA,1,2', /"phone" and "number" mean the same/],
    ['name,extension\n"A,1\nB,2', /Quote Not Closed/],
    [`name,extension\n${'A,1\n'.repeat(20_001)}`, /limit is 20000/],
  ])('refuses an unusable file (%#)', (text, expectedError) => {
    expect(() => readEntries(text)).toThrow(expectedError);
  });

  it('names the columns that it ignores', () => {
    expect(parseCsv('name,extension,E-mail\nA,1,a@example.org', format).ignoredHeadings).toEqual([
      'E-mail',
    ]);
  });
});

describe('readCsvFile', () => {
  const text = 'name;extension\nKüche;1';

  it.each([
    ['utf-8', Buffer.from(`\uFEFF${text}`)],
    ['utf-16le', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['windows-1252', Buffer.from(text, 'latin1')],
  ])('decodes %s', async (encoding, bytes) => {
    const { rows } = await readCsvFile(await writeTemporaryFile(bytes), format, encoding);
    expect(rows[0]?.value.name).toBe('Küche');
  });

  it('names the option for a file that is not UTF-8', async () => {
    const path = await writeTemporaryFile(Buffer.from(text, 'latin1'));
    await expect(readCsvFile(path, format)).rejects.toThrow(/--encoding/);
  });

  it('refuses a file past the size limit', async () => {
    const path = await writeTemporaryFile(Buffer.alloc(5_000_001, 'a'));
    await expect(readCsvFile(path, format)).rejects.toThrow(/5000000 bytes/);
  });
});

describe('directory rows', () => {
  it.each(['4100.0', '4100,00', '4.100', '4 100', '４１００'])(
    'reads the extension %s as 4100',
    cell => {
      expect(readEntries(`name;extension\nA;${cell}`)[0]?.numbers).toEqual(['4100']);
    },
  );

  it.each([
    ['4.93023E+11', /rounded/],
    ['3023125100', /no leading 0 or \+/],
    ['4,100', /thousands separator/],
    ['110', /public emergency number/],
  ])('refuses the extension %s and names the cause', (cell, expectedError) => {
    expect(() => readEntries(`name;extension\nA;${cell}`)).toThrow(expectedError);
  });

  it('reads German headings, where Name is the last name', () => {
    expect(
      readEntries('Name;Vorname;Durchwahl;Handy;Favorit\nCosta;Ana;4127;0171 3920011;WAHR'),
    ).toEqual([
      { name: 'Ana Costa', kind: 'person', numbers: ['4127', '0171 3920011'], isFavourite: true },
    ]);
  });
});

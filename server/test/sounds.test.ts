import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { runTransaction } from '../src/db/database.js';
import { soundRulesSchema } from '../src/site/sections/soundRules.js';
import { readSoundFiles, replaceSoundFiles } from '../src/sounds/soundFiles.js';
import { createTestSystem } from './support/testSystem.js';

const WAV_CONTENT = Buffer.from('RIFF\0\0\0\0WAVEfmt ');
const soundRules = [{ type: 'nurse' as const, file: 'chime.wav' }];

async function readRuleFile(content: Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'klaxa-sounds-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'chime.wav'), content);
  return readSoundFiles({ soundRules }, directory);
}

it("serves the site's rules and their files", async () => {
  const system = await createTestSystem({ site: { soundRules } });
  const files = await readRuleFile(WAV_CONTENT);
  await runTransaction(system.db, transaction => replaceSoundFiles(transaction, files));
  const phone = system.request((await system.addSignedInUser()).token);

  const { rules } = (await phone.get('/sound-rules').expect(200)).body;
  const download = await phone.get('/sound-files').query({ hash: rules[0].file.hash }).expect(200);

  expect(rules).toMatchObject([{ type: 'nurse', file: { name: 'chime.wav' } }]);
  expect(download.body).toEqual(WAV_CONTENT);
});

it('refuses a file that is not audio', async () => {
  await expect(readRuleFile(Buffer.from('<html>'))).rejects.toThrow('"chime.wav" is not a WAV');
});

it('refuses a file above 2 MB', async () => {
  await expect(readRuleFile(Buffer.alloc(2_097_153))).rejects.toThrow('the limit is 2097152');
});

it.each([
  [[{ type: 'fire' }], 'needs sound or file'],
  [[{ type: 'fire', level: 1, sound: 'low' }], 'level and priority must be given together'],
  [[...soundRules, ...soundRules], 'two rules have the same type'],
])('refuses the rules %j', (rules, expectedMessage) => {
  expect(() => soundRulesSchema.parse(rules)).toThrow(expectedMessage);
});

import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Transaction } from '../db/database.js';
import { getUnique } from '../lib/collections.js';
import type { Site } from '../site/siteSchema.js';

const MAX_FILE_BYTE_COUNT = 2 * 1024 * 1024;
/** WAV, M4A, MP3 with a tag, and MP3 without one. */
const AUDIO_SIGNATURE = /^(RIFF.{4}WAVE|.{4}ftyp|ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/s;

export interface SoundFile {
  /** As the site file spells it. */
  path: string;
  content: Buffer;
}

async function readSoundFile(directory: string, path: string): Promise<SoundFile> {
  const absolutePath = resolve(directory, path);
  const { size } = await stat(absolutePath);
  if (size > MAX_FILE_BYTE_COUNT) {
    throw new Error(`soundRules: "${path}" has ${size} bytes; the limit is ${MAX_FILE_BYTE_COUNT}`);
  }
  const content = await readFile(absolutePath);
  if (!AUDIO_SIGNATURE.test(content.toString('latin1', 0, 12))) {
    throw new Error(`soundRules: "${path}" is not a WAV, MP3 or M4A file`);
  }
  return { path, content };
}

/** Reads and validates the files of the site's sound rules. Paths are relative to `directory`. */
export function readSoundFiles(
  { soundRules }: Pick<Site, 'soundRules'>,
  directory: string,
): Promise<SoundFile[]> {
  const paths = getUnique(soundRules.flatMap(rule => rule.file ?? []));
  return Promise.all(paths.map(path => readSoundFile(directory, path)));
}

export async function replaceSoundFiles(
  transaction: Transaction,
  files: SoundFile[],
): Promise<void> {
  await transaction.query('DELETE FROM sound_files');
  for (const { path, content } of files) {
    await transaction.query('INSERT INTO sound_files (path, content) VALUES ($1, $2)', [
      path,
      content,
    ]);
  }
}

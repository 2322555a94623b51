import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

const SECTIONS_DIRECTORY = join(__dirname, '../seed/site');

/** The fictional hospital's site file, joined from one file per feature. */
export function readDevelopmentSite(): Record<string, unknown> {
  const sections = readdirSync(SECTIONS_DIRECTORY)
    .filter(name => name.endsWith('.yaml'))
    .map(name => readFileSync(join(SECTIONS_DIRECTORY, name), 'utf8'));
  return parse(sections.join('\n'));
}

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');

export function readProjectFile(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map(path => `${directory}/${path}`)
    .filter(path => pattern.test(path) && !path.includes('__tests__'));
}

/** The distinct first groups of `pattern` in the given files. It must match at least once. */
export function findInFiles(paths: string[], pattern: RegExp): string[] {
  const values = paths.flatMap(path =>
    [...readProjectFile(path).matchAll(pattern)].map(match => match[1]),
  );
  if (values.length === 0) throw new Error(`${pattern} matches none of ${paths.length} files`);
  return [...new Set(values)];
}

export const ADAPTER_PATHS = listProjectFiles('src/native', /\.tsx?$/);

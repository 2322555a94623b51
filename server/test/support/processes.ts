import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

type Environment = Record<string, string>;

function spawnEntry(entry: string, args: string[], environment: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry, ...args], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { PATH: process.env.PATH, ...environment },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

/** Returns standard output, or throws with standard error. */
export async function runCli(
  environment: Environment,
  args: string[],
  input = '',
): Promise<string> {
  const child = spawnEntry('src/cli/main.ts', args, environment);
  child.stdin.end(input);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (child.exitCode !== 0) throw new Error(stderr);
  return stdout.trim();
}

export async function startServerProcess(environment: Environment) {
  const child = spawnEntry('src/main.ts', [], environment);
  for await (const line of createInterface(child.stdout)) {
    const url = /"url":"(.*?)"/.exec(line)?.[1];
    if (url) return { child, url };
  }
  throw new Error(await text(child.stderr));
}

/** Writes a file that is deleted after the current test, and returns its path. */
export async function writeTemporaryFile(content: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'klaxa-input-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'input');
  await writeFile(path, content);
  return path;
}

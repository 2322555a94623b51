import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = join(__dirname, '../../server');

/** Compiles the server to server/dist. Types are left to `npm run typecheck`. */
export async function buildServer(): Promise<void> {
  const compilerPath = join(SERVER_DIRECTORY, 'node_modules/typescript/bin/tsc');
  if (!existsSync(compilerPath)) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  const options = ['--project', 'tsconfig.build.json', '--noCheck', '--noResolve'];
  await promisify(execFile)(process.execPath, [compilerPath, ...options], {
    cwd: SERVER_DIRECTORY,
  });
}

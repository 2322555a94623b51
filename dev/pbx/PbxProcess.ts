import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const OUTPUT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/** One of the PBX's programs, with everything that it has printed. */
export class PbxProcess {
  output = '';
  private readonly child: ChildProcess;
  private readonly exit: Promise<unknown>;
  private isRunning = true;

  constructor(
    private readonly command: string[],
    directory: string,
  ) {
    // stdbuf makes the output line-buffered. Debian installs Kamailio in /usr/sbin.
    this.child = spawn('stdbuf', ['-oL', ...command], {
      cwd: directory,
      env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.on('data', chunk => (this.output += chunk));
    }
    this.exit = once(this.child, 'close').finally(() => (this.isRunning = false));
  }

  async waitUntil(description: string, condition: () => boolean | Promise<boolean>): Promise<void> {
    const deadlineMs = performance.now() + OUTPUT_TIMEOUT_MS;
    while (!(await condition())) {
      if (!this.isRunning || performance.now() > deadlineMs) {
        throw new Error(`${this.command[0]} did not ${description}. Its output:\n${this.output}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async stop(): Promise<void> {
    this.child.kill();
    await this.exit;
  }
}

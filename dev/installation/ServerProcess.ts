import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { SERVER_DIRECTORY } from './buildServer';

const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

/** One Klaxa server, run as a child process. */
export class ServerProcess {
  readonly url: string;
  private child?: ChildProcess;

  constructor(
    private readonly port: number,
    private readonly environment: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  /** Resolves once the server answers. */
  async start(): Promise<void> {
    if (this.isRunning()) return this.resume();
    this.child = spawn(process.execPath, ['dist/main.js'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...this.environment, PORT: String(this.port) },
      stdio: ['ignore', 'inherit', 'inherit'],
    });

    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await this.isAnswering())) {
      if (!this.isRunning() || Date.now() > deadlineMs) {
        throw new Error(`The server on port ${this.port} did not start`);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }

  async kill(): Promise<void> {
    if (!this.child || !this.isRunning()) return;
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
  }

  /** Stops the process without closing its sockets. */
  freeze(): void {
    this.child?.kill('SIGSTOP');
  }

  resume(): void {
    this.child?.kill('SIGCONT');
  }

  isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  private isAnswering(): Promise<boolean> {
    return fetch(`${this.url}/system`).then(
      response => response.ok,
      () => false,
    );
  }
}

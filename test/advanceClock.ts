import { setImmediate } from 'node:timers/promises';
import type { FakeClock } from '../dev/fakes/clock';

const STEP_MS = 500;

/** Advances `clock` in steps, so that promises and sockets can start their next timer in between. */
export async function advanceClock(clock: FakeClock, durationMs: number): Promise<void> {
  await setImmediate();
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    clock.advance(Math.min(STEP_MS, remainingMs));
    await setImmediate();
  }
}

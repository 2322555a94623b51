import { expect } from 'vitest';
import { createTestSystem, type TestSystem, type TestSystemOptions } from './testSystem.js';

/** A system with two connected nurses (step 1 of a nurse call) and a supervisor (step 2). */
export async function createWardSystem(options?: TestSystemOptions) {
  const system = await createTestSystem(options);
  const [anna, ben, supervisor] = await Promise.all([
    system.addConnectedUser({ name: 'Anna', groupNames: ['ward', 'security', 'technicians'] }),
    system.addConnectedUser({ name: 'Ben', groupNames: ['ward', 'security', 'technicians'] }),
    system.addConnectedUser({ name: 'Sam', groupNames: ['supervisors'] }),
  ]);
  return { system, anna, ben, supervisor };
}

/** The timeline as `type` or `type:cause`. */
export async function listTimeline(system: TestSystem, alarmId: string): Promise<string[]> {
  const { timeline } = await system.getAlarm(alarmId);
  return timeline.map(({ type, cause }) => (cause ? `${type}:${cause}` : type));
}

/** Resolves once the deadline job has run, as shown by the expiry of another alarm. */
export async function waitForDeadlineJob(system: TestSystem): Promise<void> {
  const { id } = await system.raiseAlarm({ type: 'other', priority: 5 });
  await system.advanceAlarm(id, 3600);
  await expect.poll(async () => (await system.getAlarm(id)).state).toBe('cleared');
}

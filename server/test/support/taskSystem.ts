import { afterAll, beforeAll } from 'vitest';
import { createSchemaParser } from '../../src/api/apiDocument.js';
import type { Schemas } from '../../src/api/types.js';
import type { SiteInput } from '../../src/site/siteSchema.js';
import { startTestSystem, type TestSystem } from './testSystem.js';

export type ConnectedUser = Awaited<ReturnType<TestSystem['addConnectedUser']>>;

const parseTask = createSchemaParser('Task');
const parseTaskWithTimeline = createSchemaParser('TaskWithTimeline');

const taskSite = {
  managerEmail: 'manager@hospital.example',
  taskTemplates: [
    {
      id: 'repair',
      title: 'Repair',
      description: 'Bring tools.',
      groupNames: ['technicians'],
      dueInMin: 30,
    },
  ],
  alarmTemplates: [
    { id: 'fire', message: 'Fire', type: 'fire', priority: 1, raisedBy: { groupNames: ['ward'] } },
  ],
} satisfies Partial<SiteInput>;

export function sendTransition(
  { client }: ConnectedUser,
  taskId: string,
  state: Schemas['TaskState'],
  fields: Partial<Schemas['TaskTransitionFrame']> = {},
) {
  return client.sendAction({ type: 'task.transition', taskId, state, ...fields });
}

/**
 * One system for a test file: `mia` and `ben` in `ward`, `jonas` in `technicians`, and `ana` in
 * `security`. `ben` is connected to a second server.
 */
export function useTaskSystem() {
  async function startFixture() {
    const { system, stop } = await startTestSystem({ site: taskSite });
    const standby = await system.startServer();
    const [mia, ben, jonas, ana] = await Promise.all([
      system.addConnectedUser({ name: 'Mia', groupNames: ['ward'] }),
      system.addConnectedUser({ name: 'Ben', groupNames: ['ward'] }, standby),
      system.addConnectedUser({ name: 'Jonas', groupNames: ['technicians'] }),
      system.addConnectedUser({ name: 'Ana', groupNames: ['security'] }),
    ]);
    const postTask = (fields: Partial<Schemas['TaskInput']> = {}) =>
      system
        .request(system.apiKey)
        .post('/tasks')
        .send({ title: 'Prepare room', description: '', groupNames: ['ward'], ...fields });
    const createTask = async (fields?: Partial<Schemas['TaskInput']>) =>
      parseTask((await postTask(fields).expect(201)).body);
    const getTask = async (id: string) =>
      parseTaskWithTimeline((await system.request(system.apiKey).get(`/tasks/${id}`)).body);
    return { system, stop, mia, ben, jonas, ana, postTask, createTask, getTask };
  }

  let fixture: Awaited<ReturnType<typeof startFixture>>;
  beforeAll(async () => {
    fixture = await startFixture();
  });
  afterAll(() => fixture.stop());
  return () => fixture;
}

import type { ApiSchemas } from '../../src/shared/api';
import { createTask, SAMPLE_TASKS } from './sampleTasks';
import type { SeedContext } from './seedHospital';

type Step = [username: string, state: ApiSchemas['TaskState'], comment?: string];

const STEPS_BY_TASK: [keyof typeof SAMPLE_TASKS, Step[]][] = [
  [
    'defibrillator',
    [
      ['m.keller', 'accepted'],
      ['m.keller', 'closedPositive', 'Self-test passed. The pads are good until next year.'],
    ],
  ],
  ['linen', [['b.okafor', 'accepted']]],
  ['admission', []],
  ['transport', []],
];

const PORTER_TASK = {
  title: 'Bring a bed to recovery',
  description: 'Take a clean bed from the bed store.',
  location: 'Theatre 2 · Recovery',
};

const FACILITIES_TASK = {
  title: 'Fix a leaking tap',
  description: 'The tap of the hand basin drips.',
  location: 'Ward 3 · Room 110',
};

export async function seedTasks({ installation, getColleague }: SeedContext): Promise<void> {
  for (const [name, steps] of STEPS_BY_TASK) {
    const { id: taskId } = await createTask(installation, SAMPLE_TASKS[name]);
    for (const [username, state, comment] of steps) {
      await getColleague(username).sendAction({ type: 'task.transition', taskId, state, comment });
    }
  }
  await createTask(installation, PORTER_TASK, 'Porters');
  await createTask(installation, FACILITIES_TASK, 'Facilities');
  const { id: parentId } = await createTask(installation, SAMPLE_TASKS.fridge);
  const text = 'Spare seals are in the workshop, shelf 4.';
  await getColleague('b.okafor').sendAction({
    type: 'comment.add',
    parentType: 'task',
    parentId,
    text,
  });
}

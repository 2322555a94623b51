import type { ApiSchemas } from '../../src/shared/api';
import type { Installation } from '../installation';

type SampleTask = Omit<ApiSchemas['TaskInput'], 'groupNames'> & { dueInMin?: number };

export const SAMPLE_TASKS = {
  transport: {
    title: 'Take patient to radiology',
    description: 'Mr Brandt, bed 1, has a CT scan. He needs a wheelchair and portable oxygen.',
    location: 'Ward 3 · Room 108',
    requiresPin: true,
    dueInMin: 12,
  },
  fridge: {
    title: 'Replace fridge door seal',
    description: 'The seal of fridge 1 is torn. Move the stock before you take the door off.',
    location: 'Pharmacy · Cold store',
  },
  admission: {
    title: 'Prepare room for admission',
    description: 'A patient arrives from the emergency department.',
    location: 'Ward 3 · Room 112',
    dueInMin: 95,
  },
  linen: { title: 'Restock linen trolley', description: '', location: 'Ward 3 · Store' },
  defibrillator: {
    title: 'Check the defibrillator',
    description: 'Run the self-test and check the expiry date of the pads.',
    location: 'Ward 3 · Corridor',
  },
} satisfies Record<string, SampleTask>;

/** Offers a task to a group, as a task system would. */
export function createTask(
  installation: Installation,
  { dueInMin, ...task }: SampleTask,
  groupName = 'Ward 3',
) {
  const dueAt = dueInMin ? new Date(Date.now() + dueInMin * 60_000).toISOString() : undefined;
  return installation.request<ApiSchemas['Task']>('POST', '/tasks', {
    body: { ...task, dueAt, source: 'Service desk', groupNames: [groupName] },
  });
}

import type { Installation } from '../installation';
import { createTask, SAMPLE_TASKS } from '../seed/sampleTasks';
import type { PanelSection } from './types';

export function createTaskSection(installation: Installation): PanelSection {
  return {
    title: 'Tasks',
    controls: {
      'New task': () => createTask(installation, SAMPLE_TASKS.admission),
      'New task with PIN': () => createTask(installation, SAMPLE_TASKS.transport),
      'Make all overdue': () =>
        installation.query(
          'UPDATE tasks SET due_at = now() WHERE closed_at IS NULL AND NOT is_overdue',
        ),
    },
  };
}

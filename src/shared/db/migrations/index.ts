import storedValues from './001_stored_values';
import alarmsAndActions from './002_alarms_and_actions';
import tasks from './050_tasks';

/** The SQL statements of each migration, by name. A released migration never changes. */
export const MIGRATIONS: Record<string, string[]> = {
  '001_stored_values': storedValues,
  '002_alarms_and_actions': alarmsAndActions,
  '050_tasks': tasks,
};

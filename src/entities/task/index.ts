export { getFrameTaskId } from './model/overlay';
export * from './model/rules';
export * from './model/selectors';
export { deleteTasks, resetTaskVersions } from './model/taskRepository';
export { tasksSlice } from './model/tasksSlice';
export * from './model/thunks';
export type * from './model/types';
export * from './lib/presentation';

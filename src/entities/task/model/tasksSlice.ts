import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { databaseEpochChanged, systemSignedOut } from '../../../shared/api';
import type { Task, TasksState } from './types';

export interface TaskChanges {
  systemId: string;
  tasks: Task[];
  discardIds: string[];
}

const initialState: TasksState['tasks'] = {};

export const tasksSlice = createSlice({
  name: 'tasks',
  initialState,
  reducers: {
    /** Carries only records that are newer than the stored ones. */
    tasksChanged(state, { payload }: PayloadAction<TaskChanges>) {
      const tasksById = (state[payload.systemId] ??= {});
      for (const task of payload.tasks) tasksById[task.id] = task;
      for (const id of payload.discardIds) delete tasksById[id];
    },
  },
  extraReducers: builder => {
    builder.addCase(databaseEpochChanged, (state, { payload }) => {
      for (const task of Object.values(state[payload.systemId] ?? {})) task.version = 0;
    });
    builder.addCase(systemSignedOut, (state, { payload }) => {
      delete state[payload.systemId];
    });
  },
});

export const { tasksChanged } = tasksSlice.actions;

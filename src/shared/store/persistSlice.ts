import type { Action } from '@reduxjs/toolkit';
import { readStoredValue, writeStoredValue } from '../db';
import type { AppThunk, ProcessThunk } from './types';
import { watchState } from './watchers';

/** Creates the loader and the process that keep a small slice in SQLite, under its `name`. */
export function persistSlice<Name extends string, Value extends object>(
  name: Name,
  createLoadedAction: (value: Value) => Action,
) {
  return {
    loadSlice: (): AppThunk => async (dispatch, _getState, services) => {
      const value = await readStoredValue<Value>(services.device.database, name);
      if (value) dispatch(createLoadedAction(value));
    },
    startSavingSlice: (): ProcessThunk => (dispatch, _getState, services) =>
      dispatch(
        watchState(
          (state: Record<Name, Value>) => state[name],
          value => writeStoredValue(services.device.database, name, value),
        ),
      ),
  };
}

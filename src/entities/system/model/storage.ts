import { readStoredValue, writeStoredValue } from '../../../shared/db';
import { watchState, type AppThunk, type ProcessThunk } from '../../../shared/store';
import { systemsLoaded } from './systemsSlice';
import type { SystemsState } from './types';

const STORAGE_KEY = 'systems';

/** The key of a system's session token in the secure store. */
export function getTokenKey(systemId: string): string {
  return `session-token.${systemId}`;
}

export function loadSystems(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const systems = await readStoredValue<SystemsState['systems']>(device.database, STORAGE_KEY);
    if (systems) dispatch(systemsLoaded(systems));
  };
}

export function startSavingSystems(): ProcessThunk {
  return (dispatch, _getState, { device }) =>
    dispatch(
      watchState(
        (state: SystemsState) => state.systems,
        systems => writeStoredValue(device.database, STORAGE_KEY, systems),
      ),
    );
}

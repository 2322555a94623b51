import { selectSystem, selectSystems, type SystemsState } from '../../../entities/system';
import { templatesReceived } from '../../../entities/template';
import { ApiError, siteVersionChanged, systemSynchronised } from '../../../shared/api';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchAction, watchState, type AppThunk, type ProcessThunk } from '../../../shared/store';

/** Reloads the cached templates. A failed request keeps the cache and resolves to `false`. */
export function refreshTemplates(systemId: string): AppThunk<SystemsState, Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    try {
      const templates = await api.request(systemId, 'get', '/templates');
      if (selectSystem(getState(), systemId)) dispatch(templatesReceived({ systemId, templates }));
      return true;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  };
}

/** The alarms that a user can raise depend on their groups. */
function selectGroupSignature(state: SystemsState): string {
  return selectSystems(state)
    .flatMap(system => system.user.groupNames)
    .join();
}

export function startTemplateSync(): ProcessThunk<SystemsState> {
  return (dispatch, getState) => {
    const refreshSystem = ({ payload }: { payload: { systemId: string } }) =>
      dispatch(refreshTemplates(payload.systemId));
    const refreshAllSystems = () =>
      Promise.all(selectSystems(getState()).map(({ id }) => dispatch(refreshTemplates(id))));
    return combineUnsubscribes(
      dispatch(watchAction(systemSynchronised, refreshSystem)),
      dispatch(watchAction(siteVersionChanged, refreshSystem)),
      dispatch(watchState(selectGroupSignature, refreshAllSystems)),
    );
  };
}

import {
  runForEachSystem,
  selectSystem,
  watchSiteData,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { templatesReceived } from '../../../entities/template';
import { ApiError } from '../../../shared/api';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchState, type AppThunk, type ProcessThunk } from '../../../shared/store';

type State = SystemsState & ConnectionsState;

function refreshTemplates(systemId: string): AppThunk<State> {
  return async (dispatch, getState, { api }) => {
    const system = selectSystem(getState(), systemId);
    if (!system || system.user.isGuest) return;
    const templates = await api.request(systemId, 'get', '/templates');
    if (selectSystem(getState(), systemId)) dispatch(templatesReceived({ systemId, templates }));
  };
}

function watchTemplates(systemId: string): ProcessThunk<State> {
  return dispatch => {
    const refresh = () => dispatch(refreshTemplates(systemId));
    return combineUnsubscribes(
      dispatch(watchSiteData(systemId, refresh)),
      // The alarms that a user can raise depend on their groups.
      dispatch(
        watchState(
          (state: State) => selectSystem(state, systemId)?.user.groupNames.join(),
          () =>
            refresh().catch((error: unknown) => {
              // After a failed request, the next synchronisation reloads the templates.
              if (!(error instanceof ApiError)) throw error;
            }),
        ),
      ),
    );
  };
}

export function startTemplateSync(): ProcessThunk<State> {
  return runForEachSystem<State>(({ id }) => watchTemplates(id));
}

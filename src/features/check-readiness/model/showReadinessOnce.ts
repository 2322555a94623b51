import { selectSettings, updateSettings, type SettingsRootState } from '../../../entities/settings';
import { routeRequested } from '../../../shared/navigation';
import type { AppThunk } from '../../../shared/store';

export function showReadinessOnce(): AppThunk<SettingsRootState> {
  return async (dispatch, getState) => {
    if (selectSettings(getState()).hasSeenReadiness) return;
    dispatch(routeRequested({ name: 'Readiness', params: { isFirstRun: true } }));
    await dispatch(updateSettings({ hasSeenReadiness: true }));
  };
}

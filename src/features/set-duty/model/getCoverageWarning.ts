import {
  selectIsOnline,
  selectSystem,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { ApiError } from '../../../shared/api';
import type { AppThunk } from '../../../shared/store';

/** The confirmation dialog waits for this request. */
const COVERAGE_TIMEOUT_MS = 2000;

/**
 * Resolves to a warning if the user is the last reachable person on duty in a required group.
 * Without an answer there is none: the server raises its own alarm for an uncovered group.
 */
export function getCoverageWarning(
  systemId: string,
): AppThunk<ConnectionsState & SystemsState, Promise<string | undefined>> {
  return async (_dispatch, getState, { api, i18n }) => {
    const isGuest = selectSystem(getState(), systemId)?.user.isGuest;
    if (isGuest || !selectIsOnline(getState(), systemId)) return undefined;
    try {
      const options = { timeoutMs: COVERAGE_TIMEOUT_MS };
      const { soleGroupNames } = await api.request(systemId, 'get', '/duty-coverage', options);
      if (soleGroupNames.length === 0) return undefined;
      return i18n.t('alarms.duty.lastInGroups', { groups: soleGroupNames.join(', ') });
    } catch (error) {
      if (error instanceof ApiError) return undefined;
      throw error;
    }
  };
}

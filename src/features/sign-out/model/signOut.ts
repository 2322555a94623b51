import {
  selectForcedSignOuts,
  selectSystem,
  systemSignedOut,
  type SystemsState,
} from '../../../entities/system';
import { ApiError } from '../../../shared/api';
import type { AppThunk } from '../../../shared/store';

/**
 * Signs out at once and deletes the user's data and pending actions, also after a forced sign-out.
 * Resolves to whether the server has revoked the session.
 */
export function signOut(systemId: string): AppThunk<SystemsState, Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    const system =
      selectSystem(getState(), systemId) ??
      selectForcedSignOuts(getState()).find(entry => entry.system.id === systemId)?.system;
    if (!system) return false;

    // The request takes the token now. The sockets close before the server's 4401 can arrive.
    const revocation = api.request(systemId, 'post', '/auth/logout');
    dispatch(systemSignedOut({ systemId, userId: system.user.id, reason: 'user' }));
    try {
      await revocation;
      return true;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  };
}

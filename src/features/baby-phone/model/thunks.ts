import {
  listeningStarted,
  listeningStopped,
  monitorPaired,
  monitorUnpaired,
  selectBabyListener,
  selectBabyParent,
  type BabyPhoneState,
  type MonitorReference,
} from '../../../entities/baby-monitor';
import { voiceRoomJoined, voiceRoomLeft } from '../../../entities/voice-room';
import { ApiError } from '../../../shared/api';
import { ensurePermission, type AppThunk } from '../../../shared/store';
import { getRoomTarget } from './roomTarget';

export const MAX_LOCATION_LENGTH = 60;

export type BabyPhoneFailure =
  'microphoneDenied' | 'unreachable' | 'codeMalformed' | 'codeInvalid' | 'throttled';

/** Resolves to `undefined` on success. */
type SetupThunk = AppThunk<BabyPhoneState, Promise<BabyPhoneFailure | undefined>>;

function getFailure(error: unknown): BabyPhoneFailure {
  if (!(error instanceof ApiError)) throw error;
  if (error.code === 'pairingCodeInvalid') return 'codeInvalid';
  return error.code === 'throttled' ? 'throttled' : 'unreachable';
}

export function startListening(systemId: string, location: string): SetupThunk {
  return async (dispatch, _getState, { api }) => {
    if (!(await dispatch(ensurePermission('microphone')))) return 'microphoneDenied';
    try {
      const body = { location };
      const monitor = await api.request(systemId, 'put', '/baby-phone/listener', { body });
      // A joined channel would keep the audio session from the baby phone.
      dispatch(voiceRoomLeft('channel'));
      dispatch(listeningStarted({ systemId, monitor }));
    } catch (error) {
      return getFailure(error);
    }
  };
}

/** Stops at once, also offline: the server then reports the listener as disconnected. */
export function stopListening(): SetupThunk {
  return async (dispatch, getState, { api }) => {
    const listener = selectBabyListener(getState());
    if (!listener) return;
    dispatch(listeningStopped());
    return api.request(listener.systemId, 'delete', '/baby-phone/listener').catch(getFailure);
  };
}

/** Accepts the code with spaces, dashes or full-width digits. */
export function pairWithListener(systemId: string, typedCode: string): SetupThunk {
  return async (dispatch, _getState, { api }) => {
    const code = typedCode.normalize('NFKC').replace(/[\s-]/g, '');
    if (!/^[0-9]{6}$/.test(code)) return 'codeMalformed';
    try {
      const monitor = await api.request(systemId, 'put', '/baby-phone/parent', { body: { code } });
      dispatch(monitorPaired({ systemId, monitor }));
    } catch (error) {
      return getFailure(error);
    }
  };
}

/** Unpairs at once. Offline, the server keeps the pairing until the listener stops. */
export function unpairFromListener(): SetupThunk {
  return async (dispatch, getState, { api }) => {
    const parent = selectBabyParent(getState());
    if (!parent) return;
    dispatch(monitorUnpaired());
    return api.request(parent.systemId, 'delete', '/baby-phone/parent').catch(getFailure);
  };
}

export function listenIn(reference: MonitorReference) {
  return voiceRoomJoined(getRoomTarget(reference));
}

import { systemSignedOut } from '../../../entities/system';
import { watchAction, type ProcessThunk } from '../../../shared/store';
import { verificationEnded } from './pinSlice';
import { deletePinVerifier } from './pinVerifier';

/** A sign-out cancels an open verification and removes that system's verifier. */
export function startPinCleanup(): ProcessThunk {
  return (dispatch, _getState, { device }) =>
    dispatch(
      watchAction(systemSignedOut, ({ payload }) => {
        dispatch(verificationEnded(undefined));
        return deletePinVerifier(device.secureStore, payload.systemId);
      }),
    );
}

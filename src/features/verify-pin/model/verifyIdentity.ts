import type { ApiSchemas } from '../../../shared/api';
import { watchAction, type AppThunk } from '../../../shared/store';
import { addFailure, getRemainingLockMs, savePinLock } from './pinLock';
import {
  selectPinLock,
  selectVerificationRequest,
  verificationEnded,
  verificationRequested,
  type PinRootState,
  type VerificationRequest,
} from './pinSlice';
import { isPinCorrect } from './pinVerifier';

type VerificationOutcome = ApiSchemas['VerificationMethod'] | undefined;

/** Opens PIN Verify. Resolves to the method that the user passed, or `undefined` if cancelled. */
export function verifyIdentity(
  request: VerificationRequest,
): AppThunk<PinRootState, Promise<VerificationOutcome>> {
  return (dispatch, getState) =>
    new Promise(resolve => {
      // One entry of the PIN confirms one action, so an earlier request is cancelled.
      if (selectVerificationRequest(getState())) dispatch(verificationEnded(undefined));
      const stopWatching = dispatch(
        watchAction(verificationEnded, ({ payload: method }) => {
          stopWatching();
          resolve(method);
        }),
      );
      dispatch(verificationRequested(request));
    });
}

export function submitPin(pin: string): AppThunk<PinRootState> {
  return async (dispatch, getState, { device: { clock, haptics, secureStore } }) => {
    const request = selectVerificationRequest(getState());
    const lock = selectPinLock(getState());
    if (!request || getRemainingLockMs(lock, clock.getMonotonicMs()) > 0) return;

    if (await isPinCorrect(secureStore, request.systemId, pin)) {
      await dispatch(acceptVerification(request, 'pin'));
    } else {
      haptics.play('error');
      await dispatch(savePinLock(addFailure(lock, clock.getMonotonicMs())));
    }
  };
}

export function submitBiometrics(): AppThunk<PinRootState> {
  return async (dispatch, getState, { device: { biometrics, clock }, i18n }) => {
    const request = selectVerificationRequest(getState());
    if (!request || getRemainingLockMs(selectPinLock(getState()), clock.getMonotonicMs()) > 0)
      return;

    const prompt = { title: i18n.t('pin.biometricPrompt'), cancelLabel: i18n.t('common.cancel') };
    if (await biometrics.verifyUser(prompt))
      await dispatch(acceptVerification(request, 'biometric'));
  };
}

function acceptVerification(
  request: VerificationRequest,
  method: ApiSchemas['VerificationMethod'],
): AppThunk<PinRootState> {
  return async (dispatch, getState, { device }) => {
    await dispatch(savePinLock({ failureCount: 0 }));
    if (selectVerificationRequest(getState()) !== request) return;
    device.haptics.play('success');
    dispatch(verificationEnded(method));
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../../../entities/settings';
import { selectForcedSignOuts, selectIsSignedIn, type AlarmSystem } from '../../../entities/system';
import {
  signIn,
  signInInputSchema,
  type SignInFailure,
  type SignInInput,
  type SignInOutcome,
} from '../../../features/sign-in';
import { signOut } from '../../../features/sign-out';
import { writePinVerifier } from '../../../features/verify-pin';
import { useAppDispatch, useDevice, useServices } from '../../../shared/store';
import { useConfirmation } from '../../../shared/ui';

export interface SignInProblem {
  status: Exclude<SignInFailure, 'unconfirmedCleartext'> | 'storageError' | 'sessionRevoked';
  retryAfterSec?: number;
}

export function useSignInForm(
  linkedAddress: string | undefined,
  onSignedIn?: () => void,
  replacedSystem?: AlarmSystem,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter, permissions, secureStore } = useDevice();
  const requestConfirmation = useConfirmation();
  const { realtime } = useServices();
  const forcedSignOuts = useSelector(selectForcedSignOuts);
  const forcedSignOut = replacedSystem ? undefined : forcedSignOuts.at(-1);
  const { lastAddress } = useSelector(selectSettings);
  const isAddingSystem = useSelector(selectIsSignedIn);
  const [problem, setProblem] = useState<SignInProblem | undefined>(
    forcedSignOut && { status: forcedSignOut.reason },
  );
  const form = useForm({
    resolver: zodResolver(signInInputSchema),
    defaultValues: {
      address: forcedSignOut?.system.signInUrl ?? (isAddingSystem ? '' : lastAddress),
      username: forcedSignOut?.system.user.username ?? '',
      pin: '',
      enrolmentCode: '',
    },
  });

  useEffect(() => {
    if (linkedAddress) form.setValue('address', linkedAddress);
  }, [linkedAddress, form]);

  const replacement = replacedSystem && {
    system: replacedSystem,
    async endSession() {
      // Signing out deletes the queue, so the previous user's actions go first.
      await realtime.waitUntilIdle(replacedSystem.id);
      await dispatch(signOut(replacedSystem.id));
    },
  };

  async function signInWithConfirmation(input: SignInInput): Promise<SignInOutcome> {
    const outcome = await dispatch(signIn(input, replacement));
    if (outcome.status !== 'unconfirmedCleartext') return outcome;
    const isCleartextConfirmed = await requestConfirmation({
      title: t('signIn.cleartext.title'),
      message: t('signIn.cleartext.message'),
      confirmLabel: t('signIn.cleartext.confirm'),
      isDestructive: true,
    });
    return isCleartextConfirmed
      ? dispatch(signIn({ ...input, isCleartextConfirmed }, replacement))
      : outcome;
  }

  const submitForm = form.handleSubmit(async input => {
    setProblem(undefined);
    try {
      await permissions.requestAccess('localNetwork');
      const outcome = await signInWithConfirmation(input);
      if (outcome.status === 'signedIn') {
        await writePinVerifier(secureStore, outcome.systemId, input.pin);
        await dispatch(updateSettings({ lastAddress: input.address }));
        onSignedIn?.();
      } else if (outcome.status !== 'unconfirmedCleartext') {
        setProblem({ status: outcome.status, retryAfterSec: outcome.retryAfterSec });
      }
    } catch (error) {
      crashReporter.reportError(error);
      setProblem({ status: 'storageError' });
    }
  });

  return { form, problem, submitForm };
}

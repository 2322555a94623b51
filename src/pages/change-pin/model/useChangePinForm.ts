import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { signInInputSchema } from '../../../features/sign-in';
import { writePinVerifier } from '../../../features/verify-pin';
import { ApiError } from '../../../shared/api';
import { useServices } from '../../../shared/store';

const { pin } = signInInputSchema.shape;

const pinChangeSchema = z
  .object({ currentPin: pin, newPin: pin, repeatedPin: pin })
  .refine(fields => fields.newPin === fields.repeatedPin, { path: ['repeatedPin'] });

interface PinChangeProblem {
  status: 'wrongPin' | 'throttled' | 'unreachable' | 'storageError';
  retryAfterSec?: number;
}

function classifyError({ code, problem }: ApiError): PinChangeProblem {
  if (code === 'throttled') return { status: 'throttled', retryAfterSec: problem?.retryAfterSec };
  return { status: code === 'wrongCredentials' ? 'wrongPin' : 'unreachable' };
}

export function useChangePinForm(systemId: string, onChanged: () => void) {
  const { api, device } = useServices();
  const [problem, setProblem] = useState<PinChangeProblem>();
  const form = useForm({
    resolver: zodResolver(pinChangeSchema),
    defaultValues: { currentPin: '', newPin: '', repeatedPin: '' },
  });

  const submitForm = form.handleSubmit(async ({ currentPin, newPin }) => {
    setProblem(undefined);
    try {
      await api.request(systemId, 'post', '/auth/pin', { body: { currentPin, newPin } });
      await writePinVerifier(device.secureStore, systemId, newPin);
      onChanged();
    } catch (error) {
      if (error instanceof ApiError) return setProblem(classifyError(error));
      device.crashReporter.reportError(error);
      setProblem({ status: 'storageError' });
    }
  });

  return { form, problem, submitForm };
}

import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { Clock } from '../../device';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 10_000;

const problemSchema = z.looseObject({ title: z.string(), status: z.number(), code: z.string() });

export interface HttpRequest extends Omit<AxiosRequestConfig, 'signal' | 'timeout'> {
  timeoutMs?: number;
  signal?: AbortSignal;
}

function getFailureMessage(error: unknown): string {
  if (!isAxiosError(error)) return String(error);
  // React Native reports only "Network Error", and puts the platform's message in responseText.
  const platformMessage: unknown = error.request?.responseText;
  return [error.code, error.message, platformMessage].filter(Boolean).join(': ');
}

/** Resolves with a response of any status, and rejects with an `ApiError` if none arrives. */
export async function sendHttpRequest<Body>(
  clock: Clock,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...config }: HttpRequest,
): Promise<AxiosResponse<Body>> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const cancelTimeout = clock.setTimer(timeoutMs, abortRequest);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    return await axios.request<Body>({
      ...config,
      signal: controller.signal,
      validateStatus: null,
      proxy: false,
    });
  } catch (error) {
    if (signal?.aborted) throw new ApiError('cancelled', 'The request was cancelled');
    const message = isCancel(error) ? `No response in ${timeoutMs} ms` : getFailureMessage(error);
    throw new ApiError('unreachable', message);
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Returns the body of a successful API response, and throws an `ApiError` for any other. */
export function readResponseBody<Body>({ status, headers, data }: AxiosResponse<Body>): Body {
  // A captive portal answers any request with 200 and a page.
  const isHtml = String(headers['content-type']).includes('text/html');
  if (status >= 200 && status < 300 && !isHtml) return data;

  const problem = problemSchema.safeParse(data).data;
  if (!problem) {
    throw new ApiError('unexpectedResponse', `Status ${status} without an API body`, { status });
  }
  throw new ApiError(problem.code, `${status} ${problem.title}`, { status, problem });
}

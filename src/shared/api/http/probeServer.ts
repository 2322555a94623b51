import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import type { DeviceServices, NetworkState } from '../../device';
import { PROTOCOL_VERSION } from '../protocol';
import type { Diagnosis } from '../types';
import { ApiError } from './ApiError';
import { sendHttpRequest } from './sendHttpRequest';

const NETWORK_AUTHENTICATION_REQUIRED = 511;

// The platforms give only a message, and iOS translates it. -98xx are its TLS status codes.
const CERTIFICATE_ERROR_PATTERN =
  /certif|CERT_|not verified|zertifikat|сертификат|证书|証明書|-98(07|08|1[2-5]|43)\b/i;

const identitySchema = z.object({
  product: z.literal('klaxa'),
  systemId: z.string(),
  protocolVersion: z.number(),
});

export type ProbeResult =
  | { isKlaxaServer: true; systemId: string; roundTripMs: number }
  | { isKlaxaServer: false; diagnosis: Diagnosis };

export interface ProbeOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
  /** The address is known to belong to a Klaxa server, so a page in its place is an interception. */
  isKnownAddress?: boolean;
}

/** Classifies a connection that failed with the platform's `message`. */
export function diagnoseTransportError(message: string, network: NetworkState): Diagnosis {
  if (network.type === 'none') return 'noNetwork';
  if (network.isCaptivePortal) return 'captivePortal';
  return CERTIFICATE_ERROR_PATTERN.test(message) ? 'untrustedCertificate' : 'unreachable';
}

function isRedirectedToOtherHost(response: AxiosResponse, baseUrl: string): boolean {
  // XMLHttpRequest and Node name the final URL differently.
  const finalUrl: unknown = response.request?.responseURL ?? response.request?.res?.responseUrl;
  if (typeof finalUrl !== 'string' || finalUrl === '') return false;
  return new URL(finalUrl).host !== new URL(baseUrl).host;
}

/** Asks `baseUrl` for its identity. It sends no credentials, so any address is safe. */
export async function probeServer(
  { clock, network }: Pick<DeviceServices, 'clock' | 'network'>,
  baseUrl: string,
  { isKnownAddress = false, ...options }: ProbeOptions = {},
): Promise<ProbeResult> {
  const startedAtMs = clock.getMonotonicMs();
  let response: AxiosResponse<unknown>;
  try {
    response = await sendHttpRequest(clock, { url: `${baseUrl}/system`, ...options });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const diagnosis = diagnoseTransportError(error.message, network.getState());
    return { isKlaxaServer: false, diagnosis };
  }

  const identity = identitySchema.safeParse(response.data).data;
  if (identity) {
    if (identity.protocolVersion > PROTOCOL_VERSION) {
      return { isKlaxaServer: false, diagnosis: 'appTooOld' };
    }
    const roundTripMs = Math.round(clock.getMonotonicMs() - startedAtMs);
    return { isKlaxaServer: true, systemId: identity.systemId, roundTripMs };
  }

  const { type, isCaptivePortal } = network.getState();
  const isIntercepted =
    response.status < 400 && (isKnownAddress || isRedirectedToOtherHost(response, baseUrl));
  if (
    isCaptivePortal ||
    response.status === NETWORK_AUTHENTICATION_REQUIRED ||
    (type === 'wifi' && isIntercepted)
  ) {
    return { isKlaxaServer: false, diagnosis: 'captivePortal' };
  }
  // A reverse proxy answers 5xx for a server that is down.
  const diagnosis = response.status >= 500 ? 'unreachable' : 'notKlaxaServer';
  return { isKlaxaServer: false, diagnosis };
}

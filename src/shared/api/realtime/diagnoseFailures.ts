import { probeServer } from '../http/probeServer';
import { isSessionRefusal } from '../protocol';
import type { ConnectionProblem } from '../types';
import type { AddressFailure } from './AddressRace';
import { selectMainProblem } from './problems';
import type { RealtimeDevice } from './types';

const PROBE_TIMEOUT_MS = 5000;

interface DiagnosisRequest {
  device: RealtimeDevice;
  systemId: string;
  failures: AddressFailure[];
  signal: AbortSignal;
}

/** A failed WebSocket reveals almost nothing, so this asks each address over HTTP. */
export async function diagnoseFailures({
  device,
  systemId,
  failures,
  signal,
}: DiagnosisRequest): Promise<ConnectionProblem> {
  const diagnoseFailure = async ({ url, problem }: AddressFailure): Promise<ConnectionProblem> => {
    if (problem !== 'unreachable' && !isSessionRefusal(problem)) return problem;
    const options = { signal, timeoutMs: PROBE_TIMEOUT_MS, isKnownAddress: true };
    const result = await probeServer(device, url, options);
    // Another site can use the same private address. Its refusal must not end this session.
    if (result.isKlaxaServer) return result.systemId === systemId ? problem : 'otherSystem';
    return isSessionRefusal(problem) ? problem : result.diagnosis;
  };
  return selectMainProblem(await Promise.all(failures.map(diagnoseFailure)));
}

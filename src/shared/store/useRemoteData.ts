import { useEffect, useEffectEvent, useState } from 'react';

export interface RemoteData<Data> {
  /** The last successful result. It stays while a reload runs or fails. */
  data?: Data;
  /** The failure of the last request. */
  error?: unknown;
}

/**
 * Calls `load` on mount and whenever `refreshKey` changes. At most one request runs at a time, so a
 * burst of changes causes one further request.
 */
export function useRemoteData<Data>(
  load: () => Promise<Data>,
  refreshKey: string,
): RemoteData<Data> {
  const [result, setResult] = useState<RemoteData<Data>>({});
  const [request, setRequest] = useState({ key: refreshKey, isRunning: true });
  if (!request.isRunning && request.key !== refreshKey) {
    setRequest({ key: refreshKey, isRunning: true });
  }

  const runRequest = useEffectEvent(async () => {
    try {
      setResult({ data: await load() });
    } catch (error) {
      setResult(({ data }) => ({ data, error }));
    }
    setRequest(({ key }) => ({ key, isRunning: false }));
  });
  useEffect(() => void runRequest(), [request.key]);

  return result;
}

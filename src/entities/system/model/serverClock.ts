import { useSelector } from 'react-redux';
import { useClockValue, type AppThunk } from '../../../shared/store';
import { selectClockOffsetMs } from './selectors';
import type { SystemsState } from './types';

/** Like `useClockValue`, with the time of the system's server. */
export function useServerClockValue<Value extends string | number | boolean | undefined>(
  systemId: string,
  computeValue: (serverNowMs: number) => Value,
): Value {
  const offsetMs = useSelector((state: SystemsState) => selectClockOffsetMs(state, systemId));
  return useClockValue(nowMs => computeValue(nowMs + offsetMs));
}

export function getServerNowMs(systemId: string): AppThunk<SystemsState, number> {
  return (_dispatch, getState, { realtime }) =>
    realtime.getServerNowMs(systemId, selectClockOffsetMs(getState(), systemId));
}

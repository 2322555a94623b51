import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectDefaultLineSystemId, selectLine, type CallsRootState } from '../../../entities/call';
import { resolveDialTarget, type DialTarget } from '../../../shared/dial-plan';

/** How `number` would be dialled on the system's line, or on the default line. */
export function useDialTarget(number: string, systemId?: string): DialTarget | undefined {
  const dialPlan = useSelector(
    (state: CallsRootState) =>
      selectLine(state, systemId ?? selectDefaultLineSystemId(state)).dialPlan,
  );
  return useMemo(() => resolveDialTarget(number, dialPlan), [number, dialPlan]);
}

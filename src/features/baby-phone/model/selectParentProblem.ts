import { selectBabyParent, type BabyPhoneState } from '../../../entities/baby-monitor';
import { selectIsOnline, type ConnectionsState } from '../../../entities/system';

export type ParentProblem =
  'offline' | 'connectionLost' | 'disconnected' | 'microphoneStopped' | 'stopped';

/** Why the paired room is not monitored, if that is so. */
export function selectParentProblem(
  state: BabyPhoneState & ConnectionsState,
): ParentProblem | undefined {
  const parent = selectBabyParent(state);
  if (!parent) return undefined;
  if (parent.monitor.state === 'stopped') return 'stopped';
  if (!selectIsOnline(state, parent.systemId)) return 'offline';
  if (parent.monitor.state !== 'listening') return parent.monitor.state;
  return parent.connection === 'connected' ? undefined : 'connectionLost';
}

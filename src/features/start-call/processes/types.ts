import type { ConnectionsState, DutyState } from '../../../entities/system';
import type { selectCurrentRouteName } from '../../../shared/navigation';
import type { StartCallState } from '../model/startCall';

export type TelephonyState = StartCallState &
  ConnectionsState &
  DutyState &
  Parameters<typeof selectCurrentRouteName>[0];

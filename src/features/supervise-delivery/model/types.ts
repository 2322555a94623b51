import type { SettingsRootState } from '../../../entities/settings';
import type { ConnectionsState, DutyState } from '../../../entities/system';

export type DeliveryState = ConnectionsState & DutyState & SettingsRootState;

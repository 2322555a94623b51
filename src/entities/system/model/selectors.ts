import type { ActionFrame, SystemStatus } from '../../../shared/api';
import type { AlarmSystem, ConnectionsState, SystemsState } from './types';

/** Duty state includes the duty changes that wait in the action queue. */
export interface DutyState extends SystemsState {
  pendingActions: { systemId: string; frame: ActionFrame }[];
}

const INITIAL_STATUS: SystemStatus = { state: 'connecting', servers: [], isFailedOver: false };

/** The signed-in systems, in the order of sign-in. */
export const selectSystems = (state: SystemsState) => state.systems.items;

export const selectIsSignedIn = (state: SystemsState) => state.systems.items.length > 0;

/** A guest can use only the baby phone. */
export function selectIsGuest(state: SystemsState): boolean {
  return selectIsSignedIn(state) && state.systems.items.every(system => system.user.isGuest);
}

export const selectForcedSignOuts = (state: SystemsState) => state.systems.forcedSignOuts;

export function selectSystem(state: SystemsState, systemId: string): AlarmSystem | undefined {
  return state.systems.items.find(system => system.id === systemId);
}

/** The system's name if there are several systems to tell apart. */
export function selectSystemLabel(state: SystemsState, systemId: string): string | undefined {
  return state.systems.items.length > 1 ? selectSystem(state, systemId)?.profile.name : undefined;
}

export function selectClockOffsetMs(state: SystemsState, systemId: string): number {
  return selectSystem(state, systemId)?.clockOffsetMs ?? 0;
}

export function selectIsOnDuty(state: DutyState, systemId: string): boolean {
  return state.pendingActions.reduce(
    (isOnDuty, action) =>
      action.systemId === systemId && action.frame.type === 'duty.set'
        ? action.frame.isOnDuty
        : isOnDuty,
    selectSystem(state, systemId)?.user.isOnDuty ?? false,
  );
}

export function selectIsOnDutyInAnySystem(state: DutyState): boolean {
  return state.systems.items.some(system => selectIsOnDuty(state, system.id));
}

export function selectConnectionStatus(state: ConnectionsState, systemId: string): SystemStatus {
  return state.connections.statusBySystemId[systemId] ?? INITIAL_STATUS;
}

export function selectIsOnline(state: ConnectionsState, systemId: string): boolean {
  return selectConnectionStatus(state, systemId).state === 'online';
}

export function selectAreAllSystemsOnline(state: SystemsState & ConnectionsState): boolean {
  return state.systems.items.every(system => selectIsOnline(state, system.id));
}

export const selectNetwork = (state: ConnectionsState) => state.connections.network;

export const selectConnectionLog = (state: ConnectionsState) => state.connections.log;

export const selectConnectionStatuses = (state: ConnectionsState) =>
  state.connections.statusBySystemId;

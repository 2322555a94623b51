import { persistSlice } from '../../../shared/store';
import { systemsLoaded, systemsSlice } from './systemsSlice';

/** The key of a system's session token in the secure store. */
export function getTokenKey(systemId: string): string {
  return `session-token.${systemId}`;
}

export const { loadSlice: loadSystems, startSavingSlice: startSavingSystems } = persistSlice(
  systemsSlice.name,
  systemsLoaded,
);

import { combineSlices } from '@reduxjs/toolkit';
import { alarmsSlice } from '../../entities/alarm';
import { pendingActionsSlice } from '../../entities/pending-action';
import { settingsSlice } from '../../entities/settings';
import { connectionsSlice, systemsSlice } from '../../entities/system';
import { responseRefusalsSlice } from '../../features/respond-to-alarm';
import { pinSlice } from '../../features/verify-pin';
import { navigationSlice } from '../../shared/navigation';

// prettier-ignore
export const rootReducer = combineSlices(
  alarmsSlice,
  connectionsSlice,
  navigationSlice,
  pendingActionsSlice,
  pinSlice,
  responseRefusalsSlice,
  settingsSlice,
  systemsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

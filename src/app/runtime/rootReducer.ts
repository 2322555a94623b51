import { combineSlices } from '@reduxjs/toolkit';
import { alarmsSlice } from '../../entities/alarm';
import { callsSlice } from '../../entities/call';
import { contactsSlice } from '../../entities/contact';
import { pendingActionsSlice } from '../../entities/pending-action';
import { settingsSlice } from '../../entities/settings';
import { soundRulesSlice } from '../../entities/sound-rule';
import { connectionsSlice, systemsSlice } from '../../entities/system';
import { annunciationSlice } from '../../features/annunciate-alarm';
import { responseRefusalsSlice } from '../../features/respond-to-alarm';
import { pinSlice } from '../../features/verify-pin';
import { navigationSlice } from '../../shared/navigation';

// prettier-ignore
export const rootReducer = combineSlices(
  alarmsSlice,
  annunciationSlice,
  callsSlice,
  connectionsSlice,
  contactsSlice,
  navigationSlice,
  pendingActionsSlice,
  pinSlice,
  responseRefusalsSlice,
  settingsSlice,
  soundRulesSlice,
  systemsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

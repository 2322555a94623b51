import { combineSlices } from '@reduxjs/toolkit';
import { alarmsSlice } from '../../entities/alarm';
import { babyPhoneSlice } from '../../entities/baby-monitor';
import { callsSlice } from '../../entities/call';
import { contactsSlice } from '../../entities/contact';
import { draftsSlice } from '../../entities/draft';
import { pendingActionsSlice } from '../../entities/pending-action';
import { settingsSlice } from '../../entities/settings';
import { siteDataSlice } from '../../entities/site-data';
import { soundRulesSlice } from '../../entities/sound-rule';
import { connectionsSlice, systemsSlice } from '../../entities/system';
import { tasksSlice } from '../../entities/task';
import { templatesSlice } from '../../entities/template';
import { uploadProgressSlice, uploadsSlice } from '../../entities/upload';
import { voiceSlice } from '../../entities/voice-room';
import { annunciationSlice } from '../../features/annunciate-alarm';
import { recordRefusalsSlice } from '../../features/report-refusals';
import { loneWorkerSlice } from '../../features/protect-lone-worker';
import { pinSlice } from '../../features/verify-pin';
import { navigationSlice } from '../../shared/navigation';

// prettier-ignore
export const rootReducer = combineSlices(
  babyPhoneSlice,
  alarmsSlice,
  annunciationSlice,
  callsSlice,
  connectionsSlice,
  contactsSlice,
  draftsSlice,
  loneWorkerSlice,
  navigationSlice,
  pendingActionsSlice,
  pinSlice,
  recordRefusalsSlice,
  settingsSlice,
  siteDataSlice,
  soundRulesSlice,
  systemsSlice,
  tasksSlice,
  templatesSlice,
  uploadProgressSlice,
  uploadsSlice,
  voiceSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
